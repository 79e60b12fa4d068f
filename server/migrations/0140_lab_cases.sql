-- Up Migration

CREATE TABLE lab_cases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Neither party cascades: an erased organisation keeps an anonymised row, and the other keeps the case.
  clinic_id uuid NOT NULL REFERENCES organisations,
  provider_org_id uuid REFERENCES organisations,
  -- Replaces provider_org_id for a provider that has not joined.
  external_provider_name text,
  -- NULL once the patient has been deleted.
  patient_id uuid,
  remake_of_case_id uuid,
  kind text NOT NULL CHECK (kind IN ('lab_case', 'imaging_referral')),
  number integer NOT NULL,
  status text NOT NULL DEFAULT 'received' CHECK (status IN ('received', 'in_work', 'ready', 'delivered')),
  work_type text,
  teeth integer[] NOT NULL,
  shade text,
  material text,
  study_type text,
  region text,
  instructions text NOT NULL,
  due_date date NOT NULL,
  price numeric CHECK (price >= 0),
  currency text NOT NULL,
  fraction_digits integer NOT NULL,
  created_at timestamptz(3) NOT NULL,
  delivered_at timestamptz(3),
  CHECK ((provider_org_id IS NULL) <> (external_provider_name IS NULL)),
  CHECK ((status = 'delivered') = (delivered_at IS NOT NULL)),
  CHECK (kind = 'lab_case' OR (num_nonnulls(work_type, shade, material) = 0 AND teeth = '{}')),
  CHECK (kind = 'imaging_referral' OR num_nonnulls(study_type, region) = 0),
  UNIQUE (clinic_id, id),
  FOREIGN KEY (clinic_id, patient_id) REFERENCES patients (clinic_id, id) ON DELETE SET NULL (patient_id),
  FOREIGN KEY (clinic_id, remake_of_case_id) REFERENCES lab_cases (clinic_id, id) ON DELETE SET NULL (remake_of_case_id)
);
CREATE UNIQUE INDEX lab_cases_number_key ON lab_cases (coalesce(provider_org_id, clinic_id), number);
CREATE INDEX ON lab_cases (clinic_id, created_at, id);
CREATE INDEX ON lab_cases (clinic_id, status, due_date, id);
CREATE INDEX ON lab_cases (clinic_id, delivered_at, id) WHERE delivered_at IS NOT NULL;
CREATE INDEX ON lab_cases (provider_org_id, created_at, id);
CREATE INDEX ON lab_cases (provider_org_id, status, due_date, id);
CREATE INDEX ON lab_cases (provider_org_id, delivered_at, id) WHERE delivered_at IS NOT NULL;
CREATE INDEX ON lab_cases (patient_id, created_at, id);
CREATE INDEX ON lab_cases (remake_of_case_id) WHERE remake_of_case_id IS NOT NULL;

-- A provider numbers the cases that it receives, and a clinic those of its external providers.
CREATE TABLE lab_case_counters (
  organisation_id uuid PRIMARY KEY REFERENCES organisations ON DELETE CASCADE,
  last_number integer NOT NULL
);

CREATE TABLE lab_case_events (
  case_id uuid NOT NULL REFERENCES lab_cases ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  type text NOT NULL CHECK (type IN ('received', 'in_work', 'ready', 'delivered', 'edited', 'priced', 'results_added')),
  actor_user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (case_id, sequence_number)
);

CREATE TABLE lab_case_comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  case_id uuid NOT NULL REFERENCES lab_cases ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  author_org_id uuid NOT NULL REFERENCES organisations,
  author_user_id uuid NOT NULL REFERENCES users,
  text text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3),
  UNIQUE (case_id, id)
);

CREATE TABLE lab_case_files (
  sequence_number bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  case_id uuid NOT NULL REFERENCES lab_cases ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('attachment', 'result', 'comment')),
  comment_id uuid,
  -- Either party can own the file, and erasing that party removes it from the case.
  file_id uuid NOT NULL REFERENCES files ON DELETE CASCADE,
  -- The clinic's copy of a result, for as long as the health file holds it.
  saved_patient_id uuid,
  saved_file_id uuid,
  CHECK ((purpose = 'comment') = (comment_id IS NOT NULL)),
  UNIQUE NULLS NOT DISTINCT (case_id, purpose, comment_id, file_id),
  FOREIGN KEY (case_id, comment_id) REFERENCES lab_case_comments (case_id, id) ON DELETE CASCADE,
  FOREIGN KEY (saved_patient_id, saved_file_id) REFERENCES health_file_attachments (patient_id, file_id) ON DELETE SET NULL
);
CREATE INDEX ON lab_case_files (file_id);
CREATE INDEX ON lab_case_files (saved_file_id) WHERE saved_file_id IS NOT NULL;
