-- Up Migration

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE check_violation USING MESSAGE = TG_ARGV[0];
END $$;

CREATE TABLE media (
  key text PRIMARY KEY,
  content_type text NOT NULL
    CHECK (content_type IN ('image/jpeg', 'image/png', 'image/webp', 'video/mp4')),
  data bytea NOT NULL CHECK (octet_length(data) > 0),
  -- Set for a flow cover, null for the catalog's media.
  owner_id uuid REFERENCES profiles ON DELETE CASCADE,
  -- When a cover was last uploaded, put on a flow or taken off one.
  used_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT key_is_url_safe CHECK (key ~ '^[A-Za-z0-9][A-Za-z0-9._-]{0,199}$'),
  CONSTRAINT video_key_ends_in_mp4 CHECK ((content_type = 'video/mp4') = (key LIKE '%.mp4'))
);
-- Uncompressed, so that reading a range of a video reads only that range.
ALTER TABLE media ALTER data SET STORAGE EXTERNAL;
CREATE INDEX ON media (owner_id);

CREATE TRIGGER never_rewritten BEFORE UPDATE ON media FOR EACH ROW
  WHEN (OLD.key <> NEW.key OR OLD.data <> NEW.data)
  EXECUTE FUNCTION refuse_change('Phones cache media by key: insert the new file under a new key');

CREATE TYPE difficulty AS ENUM ('beginner', 'intermediate', 'advanced');

CREATE DOMAIN translations AS jsonb
  CONSTRAINT has_english CHECK (jsonb_typeof(VALUE) = 'object' AND VALUE ? 'en')
  CONSTRAINT keys_are_language_codes CHECK (VALUE - languages() = '{}')
  CONSTRAINT values_are_text CHECK (NOT VALUE @? 'strict $.* ? (@.type() != "string")');

CREATE TABLE poses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  slug text NOT NULL UNIQUE CHECK (slug <> ''),
  names translations NOT NULL,
  alt_names text[] NOT NULL DEFAULT '{}' CHECK (array_position(alt_names, NULL) IS NULL),
  difficulty difficulty NOT NULL,
  description translations NOT NULL DEFAULT '{"en": ""}',
  photo_keys text[] NOT NULL CHECK (array_position(photo_keys, NULL) IS NULL),
  video_key text REFERENCES media CHECK (video_key LIKE '%.mp4'),
  thumb_key text NOT NULL REFERENCES media CHECK (thumb_key NOT LIKE '%.mp4'),
  -- Teaching order within the level. By default a pose comes last.
  sort_order integer NOT NULL DEFAULT 1000000,
  added_at timestamptz(3) NOT NULL DEFAULT now() CHECK (isfinite(added_at)),
  published boolean NOT NULL DEFAULT true,
  -- The cursor of GET /poses. A trigger sets it.
  revision bigint NOT NULL DEFAULT 0,
  CONSTRAINT has_english_name CHECK (names ->> 'en' ~ '\S'),
  CONSTRAINT has_a_photo CHECK (cardinality(photo_keys) > 0)
);
CREATE INDEX ON poses (revision);
CREATE INDEX ON poses (thumb_key);
CREATE INDEX ON poses (video_key);
CREATE INDEX ON poses USING gin (photo_keys) WITH (fastupdate = off);

CREATE TRIGGER never_deleted BEFORE DELETE ON poses FOR EACH ROW
  EXECUTE FUNCTION refuse_change('Phones and flows keep poses: set published = false instead');

-- Editors take turns, so revisions commit in order and a phone's cursor never
-- passes an edit that commits late.
CREATE FUNCTION lock_catalog() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(hashtextextended('catalog', 0));
  RETURN NULL;
END $$;

CREATE TRIGGER lock_catalog BEFORE INSERT OR UPDATE ON poses
  FOR EACH STATEMENT EXECUTE FUNCTION lock_catalog();

CREATE SEQUENCE pose_revisions OWNED BY poses.revision;

CREATE FUNCTION set_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.revision := nextval('pose_revisions');
  RETURN NEW;
END $$;

CREATE TRIGGER set_revision BEFORE INSERT OR UPDATE ON poses
  FOR EACH ROW EXECUTE FUNCTION set_revision();

-- An array cannot be a foreign key, so two triggers do that job for photo_keys.
CREATE FUNCTION require_photos() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  photo text;
BEGIN
  FOREACH photo IN ARRAY NEW.photo_keys LOOP
    PERFORM FROM media
      WHERE key = photo AND content_type LIKE 'image/%' AND owner_id IS NULL
      FOR KEY SHARE;
    IF NOT FOUND THEN
      RAISE foreign_key_violation
        USING MESSAGE = format('Pose %s: media has no picture with the key %s', NEW.slug, photo);
    END IF;
  END LOOP;
  RETURN NULL;
END $$;

CREATE TRIGGER require_photos AFTER INSERT OR UPDATE OF photo_keys ON poses
  FOR EACH ROW EXECUTE FUNCTION require_photos();

CREATE FUNCTION keep_photos() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM poses WHERE photo_keys @> ARRAY[OLD.key]) THEN
    RAISE foreign_key_violation USING MESSAGE = format('A pose still shows %s', OLD.key);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER keep_photos AFTER DELETE ON media
  FOR EACH ROW WHEN (OLD.owner_id IS NULL) EXECUTE FUNCTION keep_photos();
