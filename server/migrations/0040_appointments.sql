-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE appointments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL,
  patient_id uuid NOT NULL,
  -- NULL after the dentist has left the clinic, until the appointment is reassigned.
  dentist_user_id uuid REFERENCES users,
  starts_at timestamptz(3) NOT NULL,
  duration_min integer NOT NULL CHECK (duration_min BETWEEN 5 AND 480),
  ends_at timestamptz(3) NOT NULL CHECK (ends_at - starts_at = duration_min * interval '1 minute'),
  reason text NOT NULL,
  prep_notes text NOT NULL,
  status text NOT NULL DEFAULT 'confirmed' CHECK (status IN ('confirmed', 'attended', 'no_show', 'cancelled')),
  patient_confirmed boolean NOT NULL DEFAULT false,
  arrived_at timestamptz(3),
  -- The value of starts_at when the last reminder was sent, so that a move gets a new one.
  reminded_start timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (clinic_id, id),
  FOREIGN KEY (clinic_id, patient_id) REFERENCES patients (clinic_id, id) ON DELETE CASCADE,
  CONSTRAINT appointments_no_overlap EXCLUDE USING gist (dentist_user_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
    WHERE (status IN ('confirmed', 'attended'))
);
CREATE INDEX ON appointments (clinic_id, starts_at, id);
CREATE INDEX ON appointments (dentist_user_id, starts_at, id);
CREATE INDEX ON appointments (patient_id, starts_at, id);
CREATE INDEX appointments_unassigned_index ON appointments (clinic_id, starts_at, id)
  WHERE dentist_user_id IS NULL AND status = 'confirmed';
CREATE INDEX appointments_reminder_index ON appointments (starts_at) WHERE status = 'confirmed';
