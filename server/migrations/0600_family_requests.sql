-- Up Migration

ALTER TABLE organisations ADD COLUMN accepts_new_patients boolean NOT NULL DEFAULT false;

-- A request has one row for each family member. Its rows share group_id, the preferences and the status.
ALTER TABLE booking_requests
  ADD COLUMN group_id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- Orders the rows of a group. The id of the first one is the id of the request.
  ADD COLUMN member_index integer NOT NULL DEFAULT 0,
  ADD COLUMN dentist_user_id uuid REFERENCES users,
  -- The appointment that the request asks to move.
  ADD COLUMN moved_appointment_id uuid,
  -- True when nobody in the family had visited the clinic.
  ADD COLUMN is_new_patient boolean NOT NULL DEFAULT false,
  ADD UNIQUE (group_id, member_index),
  ADD FOREIGN KEY (clinic_id, moved_appointment_id) REFERENCES appointments (clinic_id, id) ON DELETE CASCADE;

DROP INDEX booking_requests_one_pending;
CREATE UNIQUE INDEX booking_requests_one_pending ON booking_requests (user_id, dependant_id, clinic_id, moved_appointment_id)
  NULLS NOT DISTINCT WHERE status = 'requested';
CREATE INDEX ON booking_requests (moved_appointment_id) WHERE moved_appointment_id IS NOT NULL;
CREATE INDEX ON booking_requests (clinic_id, created_at, id);
CREATE INDEX patients_candidate_index ON patients (clinic_id, birth_date, phone) WHERE birth_date IS NOT NULL;

CREATE OR REPLACE VIEW active_booking_requests AS
  SELECT * FROM booking_requests
  WHERE NOT EXISTS (SELECT FROM organisation_deletions deletions WHERE deletions.organisation_id = booking_requests.clinic_id);

-- A request to move an appointment is obsolete once that appointment is moved, cancelled or over.
CREATE FUNCTION withdraw_move_requests() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE booking_requests SET status = 'cancelled' WHERE moved_appointment_id = NEW.id AND status = 'requested';
  RETURN NULL;
END
$$;

CREATE TRIGGER withdraw_move_requests AFTER UPDATE ON appointments
  FOR EACH ROW WHEN (NEW.starts_at <> OLD.starts_at OR NEW.status <> OLD.status)
  EXECUTE FUNCTION withdraw_move_requests();

-- Otherwise, accepting the proposal would undo a reassignment that the clinic made after the request.
CREATE FUNCTION copy_dentist_to_move_requests() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE booking_requests SET dentist_user_id = NEW.dentist_user_id WHERE moved_appointment_id = NEW.id AND status = 'requested';
  RETURN NULL;
END
$$;

CREATE TRIGGER copy_dentist_to_move_requests AFTER UPDATE ON appointments
  FOR EACH ROW WHEN (NEW.dentist_user_id IS DISTINCT FROM OLD.dentist_user_id)
  EXECUTE FUNCTION copy_dentist_to_move_requests();

-- The messages of these codes now name the family member.
UPDATE notifications
SET params = params::jsonb || jsonb_build_object('personName', coalesce(
  (
    SELECT dependants.name FROM booking_requests requests JOIN dependants ON dependants.id = requests.dependant_id
    WHERE requests.user_id = notifications.user_id AND notifications.record_id IN (requests.id, requests.appointment_id)
    LIMIT 1
  ),
  (SELECT display_name FROM users WHERE users.id = notifications.user_id)
))
WHERE code IN ('booking_request_accepted', 'booking_request_declined', 'booking_request_expired');
