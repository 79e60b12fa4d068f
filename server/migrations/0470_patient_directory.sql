-- Up Migration

-- Phones download the patients that their last snapshot did not see. Triggers cover every way to write one.
ALTER TABLE patients ADD COLUMN transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id();
CREATE INDEX ON patients (clinic_id, transaction_id);

CREATE FUNCTION set_transaction_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.transaction_id = pg_current_xact_id();
  RETURN NEW;
END;
$$;

CREATE TRIGGER set_transaction_id BEFORE UPDATE ON patients
  FOR EACH ROW EXECUTE FUNCTION set_transaction_id();

-- The tombstones, which are kept until the clinic is erased.
CREATE TABLE deleted_patients (
  id uuid PRIMARY KEY,
  clinic_id uuid NOT NULL,
  transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id()
);
CREATE INDEX ON deleted_patients (clinic_id, transaction_id);

CREATE FUNCTION insert_deleted_patients() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO deleted_patients (id, clinic_id) SELECT id, clinic_id FROM old_patients;
  RETURN NULL;
END;
$$;

CREATE TRIGGER insert_deleted_patients AFTER DELETE ON patients
  REFERENCING OLD TABLE AS old_patients
  FOR EACH STATEMENT EXECUTE FUNCTION insert_deleted_patients();
