-- Up Migration

ALTER TABLE organisations ADD COLUMN chair_count integer CHECK (chair_count > 0);

ALTER TABLE appointments
  -- A walk-in starts at its arrival and reserves no time. Its dentist is NULL while it waits for any dentist.
  ADD COLUMN is_walk_in boolean NOT NULL DEFAULT false,
  ADD COLUMN seated_at timestamptz(3) CHECK (seated_at IS NULL OR arrived_at IS NOT NULL),
  -- Shared by the appointments that were booked as one series.
  ADD COLUMN series_id uuid,
  -- True for a visit from before the day of this migration, which never enters the lists of Today.
  ADD COLUMN precedes_waiting_room boolean NOT NULL DEFAULT true;

ALTER TABLE appointments ALTER COLUMN precedes_waiting_room SET DEFAULT false;
UPDATE appointments SET precedes_waiting_room = false
FROM organisations
WHERE organisations.id = clinic_id AND starts_at >= date_trunc('day', now(), time_zone);

ALTER TABLE appointments
  DROP CONSTRAINT appointments_no_overlap,
  ADD CONSTRAINT appointments_no_overlap EXCLUDE USING gist (dentist_user_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
    WHERE (status IN ('confirmed', 'attended') AND NOT is_walk_in);

CREATE INDEX appointments_present_index ON appointments (clinic_id, arrived_at)
  WHERE status = 'confirmed' AND arrived_at IS NOT NULL AND NOT precedes_waiting_room;
CREATE INDEX appointments_checkout_index ON appointments (clinic_id, starts_at, id)
  WHERE status = 'attended' AND checked_out_at IS NULL AND NOT precedes_waiting_room;
CREATE INDEX appointments_series_index ON appointments (series_id, starts_at) WHERE series_id IS NOT NULL;

CREATE OR REPLACE FUNCTION lock_dentist_state(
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
      AND status IN ('confirmed', 'attended') AND NOT is_walk_in AND id IS DISTINCT FROM ignored_appointment_id
  );
END;
$$;
