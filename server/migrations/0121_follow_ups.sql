-- Up Migration

-- The clinic has contacted a patient: to confirm the appointment, or to recall them after it.
CREATE TABLE follow_up_contacts (
  appointment_id uuid NOT NULL REFERENCES appointments ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('confirmation', 'recall')),
  -- The contact stops counting when the appointment is moved from this start.
  appointment_start timestamptz(3) NOT NULL,
  contacted_at timestamptz(3) NOT NULL,
  PRIMARY KEY (appointment_id, kind)
);
