-- Up Migration

CREATE TABLE classes (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  name text CHECK (char_length(name) BETWEEN 1 AND 60),
  emails text[] NOT NULL DEFAULT '{}' CHECK (cardinality(emails) <= 50),
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  -- The row stays, emptied, so that a late edit from another phone cannot bring it back.
  deleted_at timestamptz(3),
  name_stamp stamp NOT NULL,
  emails_stamp stamp NOT NULL,
  CONSTRAINT has_a_name_until_deleted CHECK (deleted_at IS NOT NULL OR name IS NOT NULL)
);
CREATE INDEX ON classes (owner_id);

CREATE TABLE flow_links (
  flow_id uuid PRIMARY KEY REFERENCES flows ON DELETE CASCADE,
  token text NOT NULL UNIQUE
);

-- Revisions. A stamp cannot tell that a flow has changed: an edit made offline has an old one.

ALTER TABLE flows
  ADD revision integer NOT NULL DEFAULT 0,
  ADD content_hash text;

-- Storing a flow's items ends by stamping its row, so this sees those edits too.
CREATE FUNCTION count_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.content_hash := md5(concat(
    -- What its owner writes is what has a stamp beside it.
    (SELECT jsonb_object_agg(key, value) FROM to_jsonb(NEW) flow, jsonb_each(flow)
      WHERE flow ? (key || '_stamp')),
    (SELECT array_agg(item ORDER BY position) FROM flow_items item WHERE flow_id = NEW.id)
  ));
  IF NEW.content_hash IS DISTINCT FROM OLD.content_hash THEN
    NEW.revision := OLD.revision + 1;
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER count_revision BEFORE UPDATE ON flows
  FOR EACH ROW EXECUTE FUNCTION count_revision();

-- Brings every flow to revision 1, which is where the existing shares start.
UPDATE flows SET revision = 0;

ALTER TABLE flow_shares
  ADD message text CHECK (char_length(message) BETWEEN 1 AND 200),
  ADD opened_revision integer NOT NULL DEFAULT 1;
ALTER TABLE flow_shares ALTER opened_revision SET DEFAULT 0;

CREATE OR REPLACE VIEW received_shares AS
  SELECT s.id, s.flow_id, s.sender_id, s.recipient_id, s.seen_at,
    coalesce(s.restored_at, s.created_at) AS created_at, s.message, s.opened_revision, f.revision
  FROM flow_shares s
  JOIN flows f ON f.id = s.flow_id AND f.deleted_at IS NULL
  WHERE s.revoked_at IS NULL AND s.left_at IS NULL AND NOT EXISTS (
    SELECT FROM blocks b WHERE b.user_id = s.recipient_id AND b.sender_id = s.sender_id
  );

-- Replies.

CREATE TABLE replies (
  id uuid PRIMARY KEY,
  share_id uuid NOT NULL REFERENCES flow_shares ON DELETE CASCADE,
  -- The share's sender, repeated so that an inbox need not go through all their shares.
  reader_id uuid NOT NULL,
  item_id uuid,
  text text NOT NULL CHECK (char_length(text) <= 500),
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  seen_at timestamptz(3),
  -- When the reader reported it, or their block turned it away.
  hidden_at timestamptz(3)
);
CREATE INDEX ON replies (share_id);
CREATE INDEX ON replies (reader_id);

-- What owners may see. A reply outlasts its writer's leaving or blocking, which its going would tell.
CREATE VIEW received_replies AS
  SELECT r.id, r.share_id, s.flow_id, r.reader_id, s.recipient_id AS writer_id,
    r.item_id, r.text, r.created_at, r.seen_at
  FROM replies r
  JOIN flow_shares s ON s.id = r.share_id AND s.revoked_at IS NULL
  WHERE r.hidden_at IS NULL AND NOT EXISTS (
    SELECT FROM blocks b WHERE b.user_id = r.reader_id AND b.sender_id = s.recipient_id
  );

-- A report is of a share, with its flow and message, or of a reply.
ALTER TABLE reports
  ALTER flow DROP NOT NULL,
  ADD message text,
  ADD reply_id uuid UNIQUE REFERENCES replies ON DELETE SET NULL,
  ADD reply text;

ALTER TABLE pushes
  ADD reply_id uuid REFERENCES replies ON DELETE CASCADE,
  DROP CONSTRAINT pushes_device_token_share_id_key,
  ADD UNIQUE NULLS NOT DISTINCT (device_token, share_id, reply_id);
CREATE INDEX ON pushes (reply_id) WHERE reply_id IS NOT NULL;

CREATE FUNCTION erase_sharing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM flow_links WHERE flow_id = NEW.id;
  -- First, since it waits for a reply that is being written.
  UPDATE flow_shares SET message = NULL WHERE flow_id = NEW.id;
  DELETE FROM replies r USING flow_shares s WHERE s.id = r.share_id AND s.flow_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER erase_sharing AFTER UPDATE OF deleted_at ON flows FOR EACH ROW
  WHEN (OLD.deleted_at IS NULL AND NEW.deleted_at IS NOT NULL) EXECUTE FUNCTION erase_sharing();

-- Whatever can change an inbox names its user on the channel "news", also when staff do it.

CREATE FUNCTION announce_news(user_id uuid) RETURNS void LANGUAGE sql AS $$
  SELECT pg_notify('news', user_id::text)
$$;

CREATE FUNCTION share_news() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Also for a held share, which then takes as long as any other.
  PERFORM announce_news(coalesce(NEW.recipient_id, OLD.recipient_id));
  IF TG_OP = 'DELETE' OR NEW.revoked_at IS NOT NULL THEN
    PERFORM announce_news(OLD.sender_id);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER share_news AFTER INSERT OR UPDATE OR DELETE ON flow_shares
  FOR EACH ROW EXECUTE FUNCTION share_news();

CREATE FUNCTION flow_news() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM announce_news(recipient_id), announce_news(sender_id)
  FROM flow_shares WHERE flow_id = NEW.id AND revoked_at IS NULL;
  RETURN NULL;
END $$;

CREATE TRIGGER flow_news AFTER UPDATE ON flows
  FOR EACH ROW WHEN (OLD.revision <> NEW.revision) EXECUTE FUNCTION flow_news();

CREATE FUNCTION reply_news() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM announce_news(recipient_id), announce_news(sender_id)
  FROM flow_shares WHERE id = NEW.share_id;
  RETURN NULL;
END $$;

CREATE TRIGGER reply_news AFTER INSERT OR UPDATE ON replies
  FOR EACH ROW EXECUTE FUNCTION reply_news();

CREATE FUNCTION block_news() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM announce_news(coalesce(NEW.user_id, OLD.user_id));
  RETURN NULL;
END $$;

CREATE TRIGGER block_news AFTER INSERT OR DELETE ON blocks
  FOR EACH ROW EXECUTE FUNCTION block_news();

-- Mail.

ALTER TABLE profiles
  ADD mail_enabled boolean NOT NULL DEFAULT true,
  ADD mail_enabled_stamp stamp NOT NULL,
  -- The phone's at sign-up. It words the mail of someone whose language is "system".
  ADD first_language text NOT NULL DEFAULT 'en' CHECK (first_language = ANY (languages()));

UPDATE profiles SET first_language = language WHERE language <> 'system';

CREATE FUNCTION keep_first_language() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.first_language := NEW.language;
  RETURN NEW;
END $$;

CREATE TRIGGER keep_first_language BEFORE INSERT ON profiles
  FOR EACH ROW WHEN (NEW.language <> 'system') EXECUTE FUNCTION keep_first_language();

-- One row. It salts the hashes of addresses, and signs unsubscribe links.
CREATE TABLE mail_secret (secret text NOT NULL);
INSERT INTO mail_secret VALUES (concat(gen_random_uuid(), gen_random_uuid()));

CREATE FUNCTION hash_address(email text) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT left(encode(sha256(convert_to(secret || email, 'UTF8')), 'hex'), 32) FROM mail_secret
$$;

CREATE TABLE unsubscribes (
  address_hash text PRIMARY KEY,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

-- The last week's mail about shares, which its limits count.
CREATE TABLE share_mails (
  -- No foreign key: a mail still counts once its share is gone.
  share_id uuid PRIMARY KEY,
  sender_id uuid REFERENCES profiles ON DELETE SET NULL,
  address_hash text NOT NULL,
  is_invitation boolean NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- False while the mail is being handed over.
  is_sent boolean NOT NULL DEFAULT false
);
CREATE INDEX ON share_mails (sender_id);
CREATE INDEX ON share_mails (address_hash);
