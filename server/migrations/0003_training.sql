-- Up Migration

CREATE TYPE pose_status AS ENUM ('learning', 'competent', 'mastered');
CREATE TYPE flow_type AS ENUM ('training', 'warmup', 'routine');
CREATE TYPE music_kind AS ENUM ('spotify', 'youtube');

CREATE TABLE pose_progress (
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  pose_id uuid NOT NULL REFERENCES poses,
  status pose_status,
  is_favorite boolean NOT NULL DEFAULT false,
  note text NOT NULL DEFAULT '' CHECK (char_length(note) <= 2000),
  status_changed_at timestamptz(3),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  status_stamp stamp NOT NULL,
  is_favorite_stamp stamp NOT NULL,
  note_stamp stamp NOT NULL,
  PRIMARY KEY (user_id, pose_id)
);

CREATE TABLE flows (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 80),
  type flow_type NOT NULL,
  description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 1000),
  cover_key text REFERENCES media ON DELETE SET NULL,
  music_url text CHECK (char_length(music_url) <= 2000),
  music_kind music_kind,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  -- The row stays, so that a late edit from another phone cannot bring it back.
  deleted_at timestamptz(3),
  title_stamp stamp NOT NULL,
  type_stamp stamp NOT NULL,
  description_stamp stamp NOT NULL,
  cover_key_stamp stamp NOT NULL,
  music_url_stamp stamp NOT NULL,
  items_stamp stamp NOT NULL,
  CONSTRAINT music_has_a_kind CHECK ((music_url IS NULL) = (music_kind IS NULL))
);
CREATE INDEX ON flows (owner_id, created_at, id);
CREATE INDEX ON flows (cover_key) WHERE cover_key IS NOT NULL;

CREATE TABLE flow_items (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  flow_id uuid NOT NULL REFERENCES flows ON DELETE CASCADE,
  pose_id uuid NOT NULL REFERENCES poses,
  position integer NOT NULL CHECK (position >= 0 AND position < 200),
  cue text CHECK (char_length(cue) <= 200),
  PRIMARY KEY (flow_id, id),
  UNIQUE (flow_id, position)
);
