-- Up Migration

-- Serialises writes to one dentist's time until the transaction ends. The
-- exclusion constraint alone also prevents overlaps, but deadlocks under contention.
CREATE FUNCTION lock_dentist_time(dentist_user_id uuid) RETURNS void LANGUAGE sql
RETURN pg_advisory_xact_lock(hashtextextended(dentist_user_id::text, 0));

-- Locks the dentist's time and then reads it, in one round trip. A single statement could not do both:
-- its snapshot would predate the wait for the lock, while each statement of a volatile function takes its own.
CREATE FUNCTION lock_dentist_state(
  booked_clinic_id uuid, booked_user_id uuid, period tstzrange, ignored_appointment_id uuid,
  OUT is_dentist boolean, OUT is_busy boolean
) LANGUAGE plpgsql VOLATILE AS $$
BEGIN
  PERFORM lock_dentist_time(booked_user_id);
  is_dentist = EXISTS (
    SELECT FROM active_memberships
    WHERE organisation_id = booked_clinic_id AND user_id = booked_user_id AND treats_patients
  );
  is_busy = EXISTS (
    SELECT FROM appointments
    WHERE dentist_user_id = booked_user_id AND tstzrange(starts_at, ends_at) && period
      AND status IN ('confirmed', 'attended') AND id IS DISTINCT FROM ignored_appointment_id
  );
END;
$$;
