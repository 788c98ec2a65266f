-- Up Migration

CREATE TABLE flow_shares (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  flow_id uuid NOT NULL REFERENCES flows ON DELETE CASCADE,
  sender_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  recipient_email email_address NOT NULL,
  -- Null while the share is held for an address with no account.
  recipient_id uuid REFERENCES profiles ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  revoked_at timestamptz(3),
  seen_at timestamptz(3),
  -- When the recipient removed it, or their block turned it away. The sender
  -- still sees the share: its going would tell them that the address has an account.
  left_at timestamptz(3),
  -- When sharing again brought it back. Only the recipient sees this date.
  restored_at timestamptz(3)
);
CREATE UNIQUE INDEX ON flow_shares (flow_id, recipient_email) WHERE revoked_at IS NULL;
CREATE INDEX ON flow_shares (flow_id);
CREATE INDEX ON flow_shares (sender_id, created_at);
CREATE INDEX ON flow_shares (recipient_id);
CREATE INDEX ON flow_shares (recipient_email);

CREATE TABLE blocks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  sender_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (user_id, sender_id)
);
CREATE INDEX ON blocks (sender_id);

-- What recipients may see. The inbox, covers, copies and pushes all ask this view.
CREATE VIEW received_shares AS
  SELECT s.id, s.flow_id, s.sender_id, s.recipient_id, s.seen_at,
    coalesce(s.restored_at, s.created_at) AS created_at
  FROM flow_shares s
  JOIN flows f ON f.id = s.flow_id AND f.deleted_at IS NULL
  WHERE s.revoked_at IS NULL AND s.left_at IS NULL AND NOT EXISTS (
    SELECT FROM blocks b WHERE b.user_id = s.recipient_id AND b.sender_id = s.sender_id
  );

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  share_id uuid UNIQUE REFERENCES flow_shares ON DELETE SET NULL,
  reporter_id uuid REFERENCES profiles ON DELETE SET NULL,
  sender_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  -- The flow as it was when reported, since its owner can go on editing it.
  flow jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON reports (reporter_id);
CREATE INDEX ON reports (sender_id);

CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  platform platform NOT NULL,
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON device_tokens (user_id);

CREATE TABLE pushes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  device_token text NOT NULL REFERENCES device_tokens ON DELETE CASCADE,
  share_id uuid NOT NULL REFERENCES flow_shares ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  UNIQUE (device_token, share_id)
);
CREATE INDEX ON pushes (share_id);
