-- Up Migration

-- A provider's cases span many clinics, so its search cannot start from their patients' index.
-- Two triggers keep this copy equal to the patient's name_key, and NULL once the patient is deleted.
ALTER TABLE lab_cases ADD COLUMN patient_name_key text COLLATE "C";
UPDATE lab_cases SET patient_name_key = name_key FROM patients WHERE patients.id = patient_id;

CREATE FUNCTION copy_patient_name_key() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- The lock waits for a concurrent change of name, whose trigger would not see this row.
  NEW.patient_name_key = (SELECT name_key FROM patients WHERE id = NEW.patient_id FOR SHARE);
  RETURN NEW;
END;
$$;

CREATE TRIGGER copy_patient_name_key BEFORE INSERT OR UPDATE OF patient_id ON lab_cases
  FOR EACH ROW EXECUTE FUNCTION copy_patient_name_key();

CREATE FUNCTION update_case_name_keys() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE lab_cases SET patient_name_key = NEW.name_key WHERE patient_id = NEW.id;
  RETURN NULL;
END;
$$;

CREATE TRIGGER update_case_name_keys AFTER UPDATE OF name ON patients
  FOR EACH ROW WHEN (OLD.name_key <> NEW.name_key) EXECUTE FUNCTION update_case_name_keys();

CREATE INDEX ON lab_cases USING gin (list_trigram_keys(clinic_id, patient_name_key)) WITH (fastupdate = off);
CREATE INDEX ON lab_cases USING gin (list_trigram_keys(provider_org_id, patient_name_key)) WITH (fastupdate = off);
CREATE INDEX ON lab_cases (clinic_id, number);
CREATE INDEX ON lab_cases (provider_org_id, number);

-- The planner needs statistics on the indexed expressions to tell a rare word from a common one.
ANALYZE lab_cases, organisations;
