-- Up Migration

-- A sign-in sets this on the account's other sessions. Their next use is then
-- recorded at once, and the limit of sessions spares them.
ALTER TABLE sessions ADD renewal_due boolean NOT NULL DEFAULT false;

CREATE INDEX ON sign_in_codes (email);

-- Lets a phone learn that its account was deleted. Nothing here names the account.
CREATE TABLE deleted_sessions (
  token_hash bytea PRIMARY KEY,
  expires_at timestamptz(3) NOT NULL
);

CREATE FUNCTION remember_sessions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO deleted_sessions
  SELECT token_hash, expires_at FROM sessions WHERE user_id = OLD.id;
  RETURN OLD;
END $$;

-- A trigger, because staff delete accounts too.
CREATE TRIGGER remember_sessions BEFORE DELETE ON profiles
  FOR EACH ROW EXECUTE FUNCTION remember_sessions();
