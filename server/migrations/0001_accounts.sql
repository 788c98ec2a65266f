-- Up Migration

-- A time as the API writes it, for answers that are built in SQL.
CREATE FUNCTION iso(moment timestamptz) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT to_char(moment AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
$$;

CREATE FUNCTION languages() RETURNS text[] LANGUAGE sql IMMUTABLE AS $$
  SELECT '{en,cs,de,es,fr,it,nl,pl,pt,sk,el,ru,uk}'::text[]
$$;

-- "C" judges only A to Z: a locale may disagree with the API about other letters.
CREATE DOMAIN email_address AS text CHECK (
  VALUE = lower(btrim(VALUE) COLLATE "C") AND VALUE LIKE '_%@_%' AND char_length(VALUE) <= 254
);

-- When a field was last written. The last write wins field by field, so each
-- field that phones edit has one of these beside it.
CREATE DOMAIN stamp AS timestamptz(3) DEFAULT '-infinity';

CREATE TYPE theme AS ENUM ('light', 'dark', 'system');
CREATE TYPE provider AS ENUM ('apple', 'google');
CREATE TYPE plan AS ENUM ('monthly', 'yearly');
CREATE TYPE platform AS ENUM ('ios', 'android');

CREATE TABLE profiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email email_address NOT NULL UNIQUE,
  -- False while only a provider that does not vouch for the address has named it.
  email_confirmed boolean NOT NULL DEFAULT true,
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 40),
  language text NOT NULL DEFAULT 'system'
    CHECK (language = 'system' OR language = ANY (languages())),
  theme theme NOT NULL DEFAULT 'system',
  push_enabled boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  display_name_stamp stamp NOT NULL,
  language_stamp stamp NOT NULL,
  theme_stamp stamp NOT NULL,
  push_enabled_stamp stamp NOT NULL
);

CREATE TABLE identities (
  provider provider NOT NULL,
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  -- Apple's, kept only so that deleting the account can revoke it.
  refresh_token text,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX ON identities (user_id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
  code_hash bytea PRIMARY KEY,
  email email_address NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

-- The furthest expiry that any receipt has shown for each store subscription.
CREATE TABLE purchases (
  id text PRIMARY KEY,
  plan plan NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE entitlements (
  user_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
  premium boolean NOT NULL DEFAULT true,
  plan plan,
  expires_at timestamptz(3),
  purchase_id text UNIQUE REFERENCES purchases,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT no_expiry_is_written_as_null CHECK (isfinite(expires_at))
);

-- The columns are those that rate-limiter-flexible expects, in its order.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE DOMAIN semver AS text CHECK (VALUE ~ '^[0-9]+\.[0-9]+\.[0-9]+$');

CREATE TABLE app_versions (
  platform platform PRIMARY KEY,
  latest semver NOT NULL,
  min_supported semver NOT NULL,
  store_url text NOT NULL CHECK (store_url LIKE 'https://%'),
  CONSTRAINT latest_is_at_least_min_supported
    CHECK (string_to_array(latest, '.')::numeric[] >= string_to_array(min_supported, '.')::numeric[])
);

-- Apple numbers an app when it is listed. Until then, a search finds it.
CREATE FUNCTION default_store_url() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.store_url := CASE NEW.platform
    WHEN 'ios' THEN 'https://apps.apple.com/search?term=Lyrid'
    WHEN 'android' THEN 'https://play.google.com/store/apps/details?id=app.lyrid'
  END;
  RETURN NEW;
END $$;

CREATE TRIGGER default_store_url BEFORE INSERT OR UPDATE ON app_versions
  FOR EACH ROW WHEN (NEW.store_url IS NULL) EXECUTE FUNCTION default_store_url();

INSERT INTO app_versions (platform, latest, min_supported)
VALUES ('ios', '1.0.0', '1.0.0'), ('android', '1.0.0', '1.0.0');
