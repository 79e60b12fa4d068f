-- Up Migration

-- A dentist who has asked to delete their account takes no new booking.
CREATE OR REPLACE FUNCTION lock_dentist_state(
  booked_clinic_id uuid, booked_user_id uuid, period tstzrange, ignored_appointment_id uuid,
  OUT is_dentist boolean, OUT is_busy boolean
) LANGUAGE plpgsql VOLATILE AS $$
BEGIN
  PERFORM lock_dentist_time(booked_user_id);
  is_dentist = EXISTS (
    SELECT FROM active_memberships JOIN users ON users.id = user_id
    WHERE organisation_id = booked_clinic_id AND user_id = booked_user_id AND treats_patients
      AND deletion_requested_at IS NULL
  );
  is_busy = EXISTS (
    SELECT FROM appointments
    WHERE dentist_user_id = booked_user_id AND tstzrange(starts_at, ends_at) && period
      AND status IN ('confirmed', 'attended') AND NOT is_walk_in AND id IS DISTINCT FROM ignored_appointment_id
  );
END;
$$;
