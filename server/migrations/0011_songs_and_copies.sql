-- Up Migration

-- True while music_title and music_seconds are still those of an earlier song.
ALTER TABLE flows ADD song_changed boolean NOT NULL DEFAULT false;

-- One row.
CREATE TABLE copy_secret (secret text NOT NULL);
INSERT INTO copy_secret VALUES (concat(gen_random_uuid(), gen_random_uuid()));

-- Shows which poses a share had, once nothing of its sender is left to show it.
CREATE FUNCTION copy_proof(share_id uuid, recipient_id uuid, pose_ids uuid[])
RETURNS text LANGUAGE sql STABLE AS $$
  SELECT left(encode(sha256(convert_to(concat(
    secret, share_id, recipient_id,
    ARRAY(SELECT DISTINCT id FROM unnest(pose_ids) id WHERE id IS NOT NULL ORDER BY id)
  ), 'UTF8')), 'hex'), 32) FROM copy_secret
$$;
