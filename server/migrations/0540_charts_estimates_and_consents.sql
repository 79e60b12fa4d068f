-- Up Migration

CREATE FUNCTION are_tooth_surfaces(surfaces text[]) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN surfaces <@ ARRAY['M', 'O', 'I', 'D', 'B', 'L'];

CREATE FUNCTION is_procedure_mark(mark text) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN mark IN ('extraction', 'filling', 'crown', 'bridge', 'implant', 'root_filling');

CREATE TABLE tooth_findings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  clinic_id uuid NOT NULL,
  patient_id uuid NOT NULL,
  tooth integer NOT NULL CHECK (is_fdi_tooth(tooth)),
  type text NOT NULL CHECK (type IN ('missing', 'filling', 'crown', 'bridge', 'implant', 'root_filling', 'decay')),
  surfaces text[] NOT NULL CHECK (are_tooth_surfaces(surfaces)),
  date date NOT NULL,
  recorded_by_user_id uuid NOT NULL REFERENCES users,
  version integer NOT NULL DEFAULT 1,
  CHECK (surfaces = '{}' OR type IN ('filling', 'decay')),
  FOREIGN KEY (clinic_id, patient_id) REFERENCES patients (clinic_id, id) ON DELETE CASCADE
);
CREATE INDEX ON tooth_findings (patient_id);
CREATE TRIGGER advance_version BEFORE UPDATE ON tooth_findings FOR EACH ROW EXECUTE FUNCTION advance_version();

CREATE TABLE estimates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  clinic_id uuid NOT NULL,
  patient_id uuid NOT NULL,
  amount_currency text NOT NULL,
  subtotal numeric NOT NULL CHECK (subtotal >= 0),
  discount numeric NOT NULL CHECK (discount BETWEEN 0 AND subtotal),
  -- NULL when the discount was entered as an amount.
  discount_percent numeric CHECK (discount_percent BETWEEN 0 AND 100),
  created_at timestamptz(3) NOT NULL,
  accepted_at timestamptz(3),
  version integer NOT NULL DEFAULT 1,
  UNIQUE (clinic_id, id),
  FOREIGN KEY (clinic_id, patient_id) REFERENCES patients (clinic_id, id) ON DELETE CASCADE,
  FOREIGN KEY (clinic_id, amount_currency) REFERENCES organisations (id, currency) ON DELETE CASCADE
);
CREATE INDEX ON estimates (patient_id);
CREATE TRIGGER advance_version BEFORE UPDATE ON estimates FOR EACH ROW EXECUTE FUNCTION advance_version();

-- A line copies its plan item, so that an estimate stays as the patient received it.
CREATE TABLE estimate_lines (
  clinic_id uuid NOT NULL,
  estimate_id uuid NOT NULL,
  line_index integer NOT NULL,
  plan_item_id uuid,
  tooth integer,
  surfaces text[] NOT NULL,
  procedure text NOT NULL,
  mark text,
  phase integer NOT NULL,
  price numeric NOT NULL,
  PRIMARY KEY (estimate_id, line_index),
  FOREIGN KEY (clinic_id, estimate_id) REFERENCES estimates (clinic_id, id) ON DELETE CASCADE,
  FOREIGN KEY (clinic_id, plan_item_id) REFERENCES plan_items (clinic_id, id) ON DELETE SET NULL (plan_item_id)
);
CREATE INDEX ON estimate_lines (plan_item_id);

ALTER TABLE price_list_items ADD COLUMN mark text CHECK (is_procedure_mark(mark));

ALTER TABLE plan_items
  ADD COLUMN surfaces text[] NOT NULL DEFAULT '{}' CHECK (are_tooth_surfaces(surfaces)),
  ADD COLUMN mark text CHECK (is_procedure_mark(mark)),
  ADD COLUMN phase integer NOT NULL DEFAULT 1 CHECK (phase > 0),
  -- Who will do a planned item, or who did a done one.
  ADD COLUMN dentist_user_id uuid REFERENCES users,
  -- The item's share of the discount of estimate_id, the last accepted estimate that holds it.
  ADD COLUMN discount numeric NOT NULL DEFAULT 0,
  ADD COLUMN estimate_id uuid,
  ADD CHECK (discount BETWEEN 0 AND price),
  ADD FOREIGN KEY (clinic_id, estimate_id) REFERENCES estimates (clinic_id, id) ON DELETE SET NULL (estimate_id);
CREATE INDEX ON plan_items (estimate_id) WHERE estimate_id IS NOT NULL;

-- NULL when the line belongs to the invoice's dentist.
ALTER TABLE invoice_lines ADD COLUMN dentist_user_id uuid REFERENCES users;

-- Work can be invoiced before it is done, so its line follows a later change of the item's dentist.
CREATE FUNCTION copy_dentist_to_invoice_line() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  WITH changed_lines AS (
    UPDATE invoice_lines SET dentist_user_id = NEW.dentist_user_id
    WHERE plan_item_id = NEW.id AND dentist_user_id IS DISTINCT FROM NEW.dentist_user_id
    RETURNING invoice_id
  )
  UPDATE invoices SET version = version + 1 WHERE id IN (SELECT invoice_id FROM changed_lines);
  RETURN NULL;
END
$$;
CREATE TRIGGER copy_dentist_to_invoice_line AFTER UPDATE OF dentist_user_id ON plan_items
  FOR EACH ROW WHEN (NEW.dentist_user_id IS DISTINCT FROM OLD.dentist_user_id)
  EXECUTE FUNCTION copy_dentist_to_invoice_line();

CREATE TABLE consent_templates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  title text NOT NULL,
  text text NOT NULL,
  version integer NOT NULL DEFAULT 1
);
CREATE INDEX ON consent_templates (clinic_id);
CREATE TRIGGER advance_version BEFORE UPDATE ON consent_templates FOR EACH ROW EXECUTE FUNCTION advance_version();

-- A consent copies the title and text of its template.
CREATE TABLE consents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  clinic_id uuid NOT NULL,
  patient_id uuid NOT NULL,
  title text NOT NULL,
  text text NOT NULL,
  signer_name text NOT NULL,
  signer_role text NOT NULL CHECK (signer_role IN ('patient', 'guardian')),
  -- SVG path data.
  signature text NOT NULL,
  signed_at timestamptz(3) NOT NULL,
  recorded_by_user_id uuid NOT NULL REFERENCES users,
  -- The PDF that was rendered at signing.
  file_id uuid NOT NULL,
  FOREIGN KEY (clinic_id, patient_id) REFERENCES patients (clinic_id, id) ON DELETE CASCADE,
  FOREIGN KEY (clinic_id, file_id) REFERENCES files (organisation_id, id)
);
CREATE INDEX ON consents (patient_id);
CREATE INDEX ON consents (file_id);

CREATE FUNCTION reject_consent_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'a consent is immutable except for patient_id';
END
$$;
CREATE TRIGGER reject_update
  BEFORE UPDATE OF title, text, signer_name, signer_role, signature, signed_at, recorded_by_user_id, file_id ON consents
  FOR EACH ROW EXECUTE FUNCTION reject_consent_change();

CREATE OR REPLACE VIEW file_references AS
  SELECT file_id FROM organisation_photos
  UNION ALL SELECT file_id FROM health_file_attachments
  UNION ALL SELECT file_id FROM lab_case_files
  UNION ALL SELECT photo_file_id FROM products
  UNION ALL SELECT photo_file_id FROM dentist_profiles
  UNION ALL SELECT before_file_id FROM profile_cases
  UNION ALL SELECT after_file_id FROM profile_cases
  UNION ALL SELECT file_id FROM imports
  UNION ALL SELECT file_id FROM consents;
