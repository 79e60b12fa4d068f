-- Up Migration

ALTER TABLE enrolments
  -- The course's fee when the participant enrolled.
  ADD COLUMN agreed_fee numeric CHECK (agreed_fee >= 0),
  -- A guest is a participant whom the academy added, and who has no user_id.
  ADD COLUMN guest_name text,
  ADD COLUMN guest_phone text,
  ALTER COLUMN user_id DROP NOT NULL,
  ADD CHECK (num_nonnulls(guest_name, guest_phone) = CASE WHEN user_id IS NULL THEN 2 ELSE 0 END),
  ADD UNIQUE (course_id, guest_phone);

-- Earlier fees were not recorded, so the current one is the best estimate.
UPDATE enrolments SET agreed_fee = fee FROM courses WHERE courses.id = course_id;
ALTER TABLE enrolments ALTER COLUMN agreed_fee SET NOT NULL;

CREATE OR REPLACE VIEW active_enrolments AS
  SELECT * FROM enrolments
  WHERE NOT EXISTS (SELECT FROM organisation_deletions deletions WHERE deletions.organisation_id = enrolments.academy_id);
