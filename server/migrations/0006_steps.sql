-- Up Migration

CREATE TYPE side AS ENUM ('left', 'right');

ALTER TABLE pose_progress
  ADD own_name text CHECK (char_length(own_name) BETWEEN 1 AND 60),
  ADD own_name_stamp stamp NOT NULL;

ALTER TABLE flow_items
  ALTER pose_id DROP NOT NULL,
  ADD label text CHECK (char_length(label) BETWEEN 1 AND 60),
  ADD side side,
  ADD seconds integer CHECK (seconds BETWEEN 1 AND 600),
  ADD CONSTRAINT has_a_pose_or_a_label CHECK (pose_id IS NOT NULL OR label IS NOT NULL);

ALTER TABLE flows
  ADD music_title text CHECK (char_length(music_title) BETWEEN 1 AND 80),
  ADD music_title_stamp stamp NOT NULL,
  ADD music_seconds integer CHECK (music_seconds BETWEEN 1 AND 7200),
  ADD music_seconds_stamp stamp NOT NULL,
  -- When each part of the list was last written: {"order": …, "<item id>.cue": …}.
  ADD item_stamps jsonb NOT NULL DEFAULT '{}',
  -- The latest last. No merge brings these back.
  ADD removed_item_ids uuid[] NOT NULL DEFAULT '{}',
  ALTER title DROP NOT NULL,
  ALTER type DROP NOT NULL,
  ADD CONSTRAINT has_a_title_and_a_type_until_deleted
    CHECK (deleted_at IS NOT NULL OR (title IS NOT NULL AND type IS NOT NULL));

-- Every pose and cover that a flow has had, and since when. A recipient's copy may
-- have those from before their share ended.
CREATE TABLE flow_pose_history (
  flow_id uuid NOT NULL REFERENCES flows ON DELETE CASCADE,
  pose_id uuid NOT NULL REFERENCES poses,
  added_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (flow_id, pose_id)
);

CREATE TABLE flow_cover_history (
  flow_id uuid NOT NULL REFERENCES flows ON DELETE CASCADE,
  cover_key text NOT NULL REFERENCES media ON DELETE CASCADE,
  added_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (flow_id, cover_key)
);
CREATE INDEX ON flow_cover_history (cover_key);

CREATE FUNCTION remember_poses() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO flow_pose_history (flow_id, pose_id)
  SELECT flow_id, pose_id FROM added WHERE pose_id IS NOT NULL
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER remember_poses AFTER INSERT ON flow_items REFERENCING NEW TABLE AS added
  FOR EACH STATEMENT EXECUTE FUNCTION remember_poses();

CREATE FUNCTION remember_cover() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO flow_cover_history (flow_id, cover_key) VALUES (NEW.id, NEW.cover_key)
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER remember_cover AFTER INSERT OR UPDATE OF cover_key ON flows
  FOR EACH ROW WHEN (NEW.cover_key IS NOT NULL) EXECUTE FUNCTION remember_cover();

-- A deleted flow keeps nothing that its owner wrote.
DELETE FROM flow_items WHERE flow_id IN (SELECT id FROM flows WHERE deleted_at IS NOT NULL);
UPDATE flows SET title = NULL, type = NULL, description = '', music_url = NULL, music_kind = NULL
WHERE deleted_at IS NOT NULL;

-- These count from now, so a share that has already ended reveals none of them.
INSERT INTO flow_pose_history (flow_id, pose_id) SELECT DISTINCT flow_id, pose_id FROM flow_items;
INSERT INTO flow_cover_history (flow_id, cover_key)
SELECT id, cover_key FROM flows WHERE cover_key IS NOT NULL;
