-- Up Migration

-- The same rule as historyOf in src/rules/training/history.ts.
CREATE FUNCTION history_of(edits jsonb) RETURNS jsonb LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
  history jsonb := '[]';
  edit record;
BEGIN
  FOR edit IN SELECT value AS status, key AS at FROM jsonb_each_text(edits) ORDER BY key LOOP
    CONTINUE WHEN edit.status IS NOT DISTINCT FROM history -> -1 ->> 'status';
    IF edit.at::timestamptz - (history -> -1 ->> 'at')::timestamptz < '1 minute' THEN
      history := history - -1;
    END IF;
    IF edit.status IS DISTINCT FROM history -> -1 ->> 'status' THEN
      history := history || to_jsonb(edit);
    END IF;
    IF jsonb_array_length(history) > 50 THEN
      history := history - 0;
    END IF;
  END LOOP;
  RETURN history;
END $$;

-- Past 150 edits, only the latest 50 stay, and those that the history is made of.
CREATE FUNCTION trim_status_edits(edits jsonb) RETURNS jsonb LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
  IF jsonb_array_length(jsonb_path_query_array(edits, '$.*')) <= 150 THEN
    RETURN edits;
  END IF;
  RETURN (
    SELECT jsonb_object_agg(at, edits -> at) FROM (
      (SELECT at FROM jsonb_object_keys(edits) at ORDER BY at DESC LIMIT 50)
      UNION SELECT change ->> 'at' FROM jsonb_array_elements(history_of(edits)) change
    ) kept
  );
END $$;

ALTER TABLE pose_progress
  ADD weak_side side,
  ADD weak_side_stamp stamp NOT NULL,
  -- Each status that was sent, by its stamp. One that changed nothing may yet, when an older one arrives.
  ADD status_edits jsonb NOT NULL DEFAULT '{}',
  ADD history jsonb NOT NULL GENERATED ALWAYS AS (history_of(status_edits)) STORED;

UPDATE pose_progress
SET status_edits = jsonb_build_object(
  iso(status_changed_at), status,
  iso(greatest(status_changed_at, status_stamp)), status
)
WHERE status_changed_at IS NOT NULL;

-- Set once a picture has been an entry's photo. Nobody but its owner gets it after that.
ALTER TABLE media ADD is_private boolean NOT NULL DEFAULT false;

CREATE TABLE log_entries (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  -- As on the phone's calendar, in no time zone.
  day date,
  pose_id uuid REFERENCES poses,
  label text CHECK (char_length(label) BETWEEN 1 AND 60),
  side side,
  note text NOT NULL DEFAULT '' CHECK (char_length(note) <= 500),
  photo_key text REFERENCES media ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  -- The row stays, emptied, so that a late edit or a repeat cannot bring it back.
  deleted_at timestamptz(3),
  day_stamp stamp NOT NULL,
  pose_id_stamp stamp NOT NULL,
  label_stamp stamp NOT NULL,
  side_stamp stamp NOT NULL,
  note_stamp stamp NOT NULL,
  photo_key_stamp stamp NOT NULL,
  CONSTRAINT has_a_day_until_deleted CHECK (deleted_at IS NOT NULL OR day IS NOT NULL),
  CONSTRAINT has_a_pose_or_a_label_until_deleted
    CHECK (deleted_at IS NOT NULL OR pose_id IS NOT NULL OR label IS NOT NULL)
);
CREATE INDEX ON log_entries (user_id, deleted_at);
CREATE INDEX ON log_entries (photo_key) WHERE photo_key IS NOT NULL;
