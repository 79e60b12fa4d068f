-- Up Migration

-- FDI notation: quadrants 1 to 4 have eight permanent teeth, and quadrants 5 to 8 five primary teeth.
CREATE FUNCTION is_fdi_tooth(tooth integer) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (tooth / 10 BETWEEN 1 AND 4 AND tooth % 10 BETWEEN 1 AND 8)
  OR (tooth / 10 BETWEEN 5 AND 8 AND tooth % 10 BETWEEN 1 AND 5);

CREATE TABLE price_list_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  procedure text NOT NULL,
  price numeric NOT NULL CHECK (price >= 0),
  search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search_text(procedure)) STORED
);
-- Hashed, because normalisation can expand a text beyond the size limit of an index row.
CREATE UNIQUE INDEX price_list_items_procedure_key ON price_list_items (clinic_id, md5(search_text));

CREATE TABLE plan_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  clinic_id uuid NOT NULL,
  patient_id uuid NOT NULL,
  tooth integer CHECK (is_fdi_tooth(tooth)),
  -- Copied from the price list, so that a later change to the list leaves the plan as it was agreed.
  procedure text NOT NULL,
  price numeric NOT NULL CHECK (price >= 0),
  status text NOT NULL CHECK (status IN ('planned', 'done', 'cancelled')),
  done_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  CHECK ((status = 'done') = (done_at IS NOT NULL)),
  UNIQUE (clinic_id, id),
  FOREIGN KEY (clinic_id, patient_id) REFERENCES patients (clinic_id, id) ON DELETE CASCADE
);
CREATE INDEX ON plan_items (patient_id);

-- A patient has no row until the health file is first saved.
CREATE TABLE health_files (
  patient_id uuid PRIMARY KEY,
  clinic_id uuid NOT NULL,
  -- NULL until the patient has been asked; empty when none are known.
  allergies text[],
  conditions text[] NOT NULL,
  medications text[] NOT NULL,
  version integer NOT NULL CHECK (version > 0),
  updated_at timestamptz(3) NOT NULL,
  updated_by_user_id uuid NOT NULL REFERENCES users,
  FOREIGN KEY (clinic_id, patient_id) REFERENCES patients (clinic_id, id) ON DELETE CASCADE
);

CREATE TABLE visit_notes (
  appointment_id uuid PRIMARY KEY,
  clinic_id uuid NOT NULL,
  -- Empty after the note has been removed; the row stays so that its version keeps counting.
  text text NOT NULL,
  version integer NOT NULL CHECK (version > 0),
  updated_at timestamptz(3) NOT NULL,
  updated_by_user_id uuid NOT NULL REFERENCES users,
  FOREIGN KEY (clinic_id, appointment_id) REFERENCES appointments (clinic_id, id) ON DELETE CASCADE
);

CREATE TABLE health_file_attachments (
  clinic_id uuid NOT NULL,
  patient_id uuid NOT NULL,
  file_id uuid NOT NULL,
  attached_at timestamptz(3) NOT NULL,
  PRIMARY KEY (patient_id, file_id),
  FOREIGN KEY (clinic_id, patient_id) REFERENCES patients (clinic_id, id) ON DELETE CASCADE,
  FOREIGN KEY (clinic_id, file_id) REFERENCES files (organisation_id, id)
);
CREATE INDEX ON health_file_attachments (file_id);
