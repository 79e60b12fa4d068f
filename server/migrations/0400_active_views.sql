-- Up Migration

-- A deleted organisation's rows stay in their tables, and the active_* views hide them.
ALTER TABLE memberships DISABLE TRIGGER organisation_not_deleted;
ALTER TABLE patient_links DISABLE TRIGGER organisation_not_deleted;
ALTER TABLE booking_requests DISABLE TRIGGER organisation_not_deleted;
ALTER TABLE enrolments DISABLE TRIGGER organisation_not_deleted;

INSERT INTO memberships SELECT * FROM suspended.memberships;
INSERT INTO weekly_hours SELECT * FROM suspended.weekly_hours;
INSERT INTO days_off SELECT * FROM suspended.days_off;
INSERT INTO patient_links SELECT * FROM suspended.patient_links;
INSERT INTO appointment_grants SELECT * FROM suspended.appointment_grants;
INSERT INTO booking_requests SELECT * FROM suspended.booking_requests;
INSERT INTO enrolments OVERRIDING SYSTEM VALUE SELECT * FROM suspended.enrolments;
DROP SCHEMA suspended CASCADE;

ALTER TABLE memberships ENABLE TRIGGER organisation_not_deleted;
ALTER TABLE patient_links ENABLE TRIGGER organisation_not_deleted;
ALTER TABLE booking_requests ENABLE TRIGGER organisation_not_deleted;
ALTER TABLE enrolments ENABLE TRIGGER organisation_not_deleted;

-- An erased organisation has no rows in these tables, so organisation_deletions lists every one to hide.
-- A view keeps the columns that its table had, so a migration that adds a column repeats the view's statement.
CREATE OR REPLACE VIEW active_memberships AS
  SELECT * FROM memberships
  WHERE NOT EXISTS (SELECT FROM organisation_deletions deletions WHERE deletions.organisation_id = memberships.organisation_id);

CREATE OR REPLACE VIEW active_weekly_hours AS
  SELECT * FROM weekly_hours
  WHERE NOT EXISTS (SELECT FROM organisation_deletions deletions WHERE deletions.organisation_id = weekly_hours.organisation_id);

CREATE OR REPLACE VIEW active_days_off AS
  SELECT * FROM days_off
  WHERE NOT EXISTS (SELECT FROM organisation_deletions deletions WHERE deletions.organisation_id = days_off.clinic_id);

CREATE OR REPLACE VIEW active_patient_links AS
  SELECT * FROM patient_links
  WHERE NOT EXISTS (SELECT FROM organisation_deletions deletions WHERE deletions.organisation_id = patient_links.clinic_id);

CREATE OR REPLACE VIEW active_booking_requests AS
  SELECT * FROM booking_requests
  WHERE NOT EXISTS (SELECT FROM organisation_deletions deletions WHERE deletions.organisation_id = booking_requests.clinic_id);

CREATE OR REPLACE VIEW active_enrolments AS
  SELECT * FROM enrolments
  WHERE NOT EXISTS (SELECT FROM organisation_deletions deletions WHERE deletions.organisation_id = enrolments.academy_id);

CREATE OR REPLACE VIEW active_appointment_grants AS
  SELECT * FROM appointment_grants
  WHERE NOT EXISTS (
    SELECT FROM appointments JOIN organisation_deletions deletions ON deletions.organisation_id = appointments.clinic_id
    WHERE appointments.id = appointment_grants.appointment_id
  );

CREATE OR REPLACE VIEW appointment_viewers AS
  SELECT appointments.id AS appointment_id, links.user_id, links.dependant_id
  FROM active_patient_links links
  JOIN appointments ON appointments.patient_id = links.patient_id
  UNION ALL
  SELECT grants.appointment_id, grants.user_id, grants.dependant_id
  FROM active_appointment_grants grants
  JOIN appointments ON appointments.id = grants.appointment_id
  WHERE NOT EXISTS (
    SELECT FROM patient_links links
    WHERE links.patient_id = appointments.patient_id AND links.user_id = grants.user_id
  );

CREATE OR REPLACE VIEW public_dentist_profiles AS
  SELECT user_id, display_name, slug, skills, photo_file_id
  FROM dentist_profiles
  JOIN users ON users.id = dentist_profiles.user_id
  WHERE published
    AND deletion_requested_at IS NULL
    AND EXISTS (SELECT FROM active_memberships WHERE active_memberships.user_id = users.id AND treats_patients);

-- Deleting an organisation deletes what users received as its members.
CREATE INDEX ON notifications (organisation_id) WHERE organisation_id IS NOT NULL;
