-- Up Migration

CREATE TYPE pose_kind AS ENUM ('pose', 'mount', 'dismount', 'roll', 'beat', 'spin', 'conditioning');

CREATE FUNCTION count_places(tags text[]) RETURNS bigint LANGUAGE sql IMMUTABLE AS $$
  SELECT count(*) FROM unnest(tags) tag WHERE tag IN ('under', 'on-bar', 'inside', 'on-top')
$$;

CREATE FUNCTION has_repeats(list anyarray) RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
  SELECT count(entry) > count(DISTINCT entry) FROM unnest(list) entry
$$;

CREATE FUNCTION are_contacts(contacts jsonb) RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
  SELECT count(*) = jsonb_array_length(contacts) FROM jsonb_array_elements(contacts) contact
  WHERE contact @? 'strict $ ? (@.x >= 0 && @.x <= 1 && @.y >= 0 && @.y <= 1)'
    AND contact ->> 'part' IN ('hand', 'elbow', 'arm', 'armpit', 'shoulder', 'neck', 'chest',
      'belly', 'side', 'back', 'pelvis', 'hips', 'seat', 'thigh', 'knee', 'shin', 'ankle', 'foot')
$$;

ALTER TABLE poses
  ADD kind pose_kind NOT NULL DEFAULT 'pose',
  ADD tags text[] NOT NULL DEFAULT '{}',
  -- What bears the weight, and where that is on the first picture.
  ADD contacts jsonb NOT NULL DEFAULT '[]',
  ADD learn_first uuid[] NOT NULL DEFAULT '{}',
  ADD leads_to uuid[] NOT NULL DEFAULT '{}',
  -- Phones may hold the pose, and so must hear that it is withdrawn. A trigger sets it.
  ADD was_published boolean NOT NULL DEFAULT true,
  ADD CONSTRAINT tags_are_known CHECK (tags <@ ARRAY[
    'under', 'on-bar', 'inside', 'on-top',
    'inverted', 'seated', 'standing', 'split', 'backbend', 'no-hands',
    'knees', 'hips', 'back', 'elbows', 'shoulders', 'feet', 'hands-only',
    'two-straps', 'spotter']),
  ADD CONSTRAINT has_one_place_at_most CHECK (count_places(tags) <= 1),
  ADD CONSTRAINT contacts_have_a_known_part_and_x_and_y_from_0_to_1 CHECK (are_contacts(contacts)),
  ADD CONSTRAINT has_three_to_learn_first_at_most CHECK (cardinality(learn_first) <= 3),
  ADD CONSTRAINT links_to_other_poses CHECK (id <> ALL (learn_first || leads_to)),
  ADD CONSTRAINT lists_have_no_repeats
    CHECK (NOT (has_repeats(tags) OR has_repeats(learn_first) OR has_repeats(leads_to)));

CREATE FUNCTION set_was_published() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.was_published := NEW.published OR (TG_OP = 'UPDATE' AND OLD.was_published);
  RETURN NEW;
END $$;

CREATE TRIGGER set_was_published BEFORE INSERT OR UPDATE ON poses
  FOR EACH ROW EXECUTE FUNCTION set_was_published();

-- Stands in for foreign keys. Poses are never deleted, so one side is enough.
CREATE FUNCTION require_linked_poses() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  linked uuid;
BEGIN
  FOREACH linked IN ARRAY NEW.learn_first || NEW.leads_to LOOP
    IF NOT EXISTS (SELECT FROM poses WHERE id = linked) THEN
      RAISE foreign_key_violation
        USING MESSAGE = format('Pose %s: no pose has the id %L', NEW.slug, linked);
    END IF;
  END LOOP;
  RETURN NULL;
END $$;

CREATE TRIGGER require_linked_poses AFTER INSERT OR UPDATE OF learn_first, leads_to ON poses
  FOR EACH ROW EXECUTE FUNCTION require_linked_poses();

-- For staff, who know poses by their slugs.
CREATE FUNCTION pose_id(wanted text) RETURNS uuid LANGUAGE plpgsql STABLE AS $$
DECLARE
  found_id uuid := (SELECT id FROM poses WHERE slug = wanted);
BEGIN
  IF found_id IS NULL THEN
    RAISE no_data_found USING MESSAGE = format('No pose has the slug %s', wanted);
  END IF;
  RETURN found_id;
END $$;

-- Markers placed for one picture would point at the wrong things on another.
CREATE FUNCTION clear_contacts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.contacts := '[]';
  RETURN NEW;
END $$;

CREATE TRIGGER clear_contacts BEFORE UPDATE ON poses FOR EACH ROW
  WHEN (OLD.photo_keys[1] <> NEW.photo_keys[1] AND OLD.contacts = NEW.contacts)
  EXECUTE FUNCTION clear_contacts();
