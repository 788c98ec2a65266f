-- Up Migration

-- The sweep erases it some time after the flow is deleted.
ALTER TABLE flow_shares
  ALTER recipient_email DROP NOT NULL,
  ADD CONSTRAINT has_an_address_until_revoked
    CHECK (revoked_at IS NOT NULL OR recipient_email IS NOT NULL);

-- It starts as the sign-up's language, and follows what the phone reports.
ALTER TABLE profiles RENAME first_language TO phone_language;

CREATE OR REPLACE FUNCTION keep_first_language() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.phone_language := NEW.language;
  RETURN NEW;
END $$;

-- When each address was last added or removed, by its hash.
ALTER TABLE classes ADD address_stamps jsonb NOT NULL DEFAULT '{}';
