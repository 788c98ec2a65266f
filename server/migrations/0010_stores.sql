-- Up Migration

-- A purchase is one store subscription, as the store last described its latest period.
ALTER TABLE purchases
  -- Null until the first payment.
  ALTER expires_at DROP NOT NULL,
  ADD user_id uuid REFERENCES profiles ON DELETE SET NULL,
  ADD owned_since timestamptz(3) NOT NULL DEFAULT now(),
  ADD paid_at timestamptz(3),
  ADD stated_at timestamptz(3) NOT NULL DEFAULT 'epoch',
  ADD revoked_at timestamptz(3),
  ADD order_id text,
  ADD renews boolean NOT NULL DEFAULT false,
  ADD grace_until timestamptz(3),
  ADD renewal_stated_at timestamptz(3) NOT NULL DEFAULT 'epoch',
  -- For a store that has to be asked.
  ADD receipt text,
  ADD check_at timestamptz(3);

UPDATE purchases p SET paid_at = expires_at,
  user_id = (SELECT user_id FROM entitlements WHERE purchase_id = p.id);

ALTER TABLE purchases ALTER paid_at SET NOT NULL;

CREATE INDEX ON purchases (user_id);
CREATE INDEX ON purchases (order_id);
CREATE INDEX ON purchases (check_at);

ALTER TABLE entitlements
  -- What a purchase set expires_at to. If the two differ, staff have written the row.
  ADD store_until timestamptz(3),
  -- A grant from staff that a longer purchase covers. It returns after a refund.
  ADD granted_until timestamptz(3);

UPDATE entitlements e SET store_until = p.expires_at
FROM purchases p WHERE p.id = e.purchase_id;

ALTER TABLE entitlements DROP purchase_id;

-- The ids of voided orders, and of purchases that others have replaced.
CREATE TABLE withdrawals (
  id text PRIMARY KEY,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

-- What an account reported while its store could not be asked.
CREATE TABLE unconfirmed_receipts (
  user_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
  receipt text NOT NULL,
  check_at timestamptz(3) NOT NULL DEFAULT now()
);
