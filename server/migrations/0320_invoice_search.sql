-- Up Migration

-- A search for a common name reads this copy from an index in date order, instead of looking up each invoice's patient.
-- Two triggers keep it equal to the patient's search_text, and NULL once the patient is deleted.
ALTER TABLE invoices ADD COLUMN patient_search_text text COLLATE "C";

DROP INDEX invoices_clinic_id_created_at_id_idx, invoices_clinic_id_status_created_at_id_idx;

-- The lock waits for a concurrent change of the patient, whose trigger would not see a new invoice.
CREATE FUNCTION lock_patient_search_text(patient_id uuid) RETURNS text LANGUAGE sql
RETURN (SELECT search_text FROM patients WHERE id = patient_id FOR SHARE);

-- Fills the column by rewriting the table, where an UPDATE would insert each row into every index again.
ALTER TABLE invoices ALTER COLUMN patient_search_text TYPE text COLLATE "C" USING lock_patient_search_text(patient_id);

CREATE INDEX invoices_date_index ON invoices (clinic_id, created_at, id) INCLUDE (patient_search_text);
CREATE INDEX invoices_status_index ON invoices (clinic_id, status, created_at, id) INCLUDE (patient_search_text);

CREATE FUNCTION copy_patient_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.patient_search_text = lock_patient_search_text(NEW.patient_id);
  RETURN NEW;
END;
$$;

CREATE TRIGGER copy_patient_search_text BEFORE INSERT OR UPDATE OF patient_id ON invoices
  FOR EACH ROW EXECUTE FUNCTION copy_patient_search_text();

CREATE FUNCTION update_invoice_search_texts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE invoices SET patient_search_text = NEW.search_text WHERE patient_id = NEW.id;
  RETURN NULL;
END;
$$;

CREATE TRIGGER update_invoice_search_texts AFTER UPDATE ON patients
  FOR EACH ROW WHEN (OLD.search_text <> NEW.search_text) EXECUTE FUNCTION update_invoice_search_texts();
