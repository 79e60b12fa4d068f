-- Up Migration

CREATE TABLE dependants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  birth_date date NOT NULL,
  relation text NOT NULL,
  UNIQUE (user_id, id)
);

CREATE TABLE patient_link_codes (
  code_hash text PRIMARY KEY,
  clinic_id uuid NOT NULL,
  patient_id uuid NOT NULL,
  -- The number of wrong birth dates entered with this code.
  failure_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL,
  FOREIGN KEY (clinic_id, patient_id) REFERENCES patients (clinic_id, id) ON DELETE CASCADE
);
CREATE INDEX ON patient_link_codes (patient_id);

-- Lets a user read one patient record.
CREATE TABLE patient_links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL,
  patient_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- NULL when the record is the user's own; otherwise the user is a guardian.
  dependant_id uuid,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (patient_id, user_id),
  UNIQUE NULLS NOT DISTINCT (user_id, dependant_id, clinic_id),
  FOREIGN KEY (clinic_id, patient_id) REFERENCES patients (clinic_id, id) ON DELETE CASCADE,
  FOREIGN KEY (user_id, dependant_id) REFERENCES dependants (user_id, id) ON DELETE CASCADE
);
CREATE UNIQUE INDEX patient_links_one_own_account ON patient_links (patient_id) WHERE dependant_id IS NULL;

-- Lets a user follow one appointment, which a clinic booked for their request on a record that they are not linked to.
CREATE TABLE appointment_grants (
  appointment_id uuid PRIMARY KEY REFERENCES appointments ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  dependant_id uuid,
  FOREIGN KEY (user_id, dependant_id) REFERENCES dependants (user_id, id) ON DELETE CASCADE
);
CREATE INDEX ON appointment_grants (user_id, dependant_id);

-- One row for each user who follows an appointment.
CREATE VIEW appointment_viewers AS
  SELECT appointments.id AS appointment_id, links.user_id, links.dependant_id
  FROM patient_links links
  JOIN appointments ON appointments.patient_id = links.patient_id
  UNION ALL
  SELECT grants.appointment_id, grants.user_id, grants.dependant_id
  FROM appointment_grants grants
  JOIN appointments ON appointments.id = grants.appointment_id
  WHERE NOT EXISTS (
    SELECT 1 FROM patient_links links
    WHERE links.patient_id = appointments.patient_id AND links.user_id = grants.user_id
  );

CREATE TABLE booking_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- NULL when the request is for the user.
  dependant_id uuid,
  -- The link under which the request was sent. Ending the link withdraws the request.
  link_id uuid REFERENCES patient_links ON DELETE CASCADE,
  reason text NOT NULL,
  preferred_date date NOT NULL,
  preferred_start timestamptz(3),
  status text NOT NULL DEFAULT 'requested'
    CHECK (status IN ('requested', 'confirmed', 'declined', 'cancelled', 'expired')),
  appointment_id uuid CHECK (appointment_id IS NULL OR status = 'confirmed'),
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  FOREIGN KEY (user_id, dependant_id) REFERENCES dependants (user_id, id) ON DELETE CASCADE,
  FOREIGN KEY (clinic_id, appointment_id) REFERENCES appointments (clinic_id, id) ON DELETE SET NULL (appointment_id)
);
CREATE UNIQUE INDEX booking_requests_one_pending ON booking_requests (user_id, dependant_id, clinic_id)
  NULLS NOT DISTINCT WHERE status = 'requested';
CREATE INDEX booking_requests_pending_index ON booking_requests (clinic_id, expires_at, id) WHERE status = 'requested';
CREATE INDEX ON booking_requests (user_id, created_at, id);
CREATE INDEX ON booking_requests (clinic_id, appointment_id);
CREATE INDEX ON booking_requests (link_id);
