-- Up Migration

-- A NULL amount_currency bypasses the foreign key to the organisation's currency.
UPDATE expenses SET amount_currency = currency FROM organisations
WHERE organisations.id = clinic_id AND amount_currency IS NULL;
ALTER TABLE expenses ALTER COLUMN amount_currency SET NOT NULL;

UPDATE price_list_items SET amount_currency = currency FROM organisations
WHERE organisations.id = clinic_id AND amount_currency IS NULL;
ALTER TABLE price_list_items ALTER COLUMN amount_currency SET NOT NULL;

UPDATE plan_items SET amount_currency = currency FROM organisations
WHERE organisations.id = clinic_id AND amount_currency IS NULL;
ALTER TABLE plan_items ALTER COLUMN amount_currency SET NOT NULL;

UPDATE products SET amount_currency = currency FROM organisations
WHERE organisations.id = store_id AND amount_currency IS NULL;
ALTER TABLE products ALTER COLUMN amount_currency SET NOT NULL;

UPDATE courses SET amount_currency = currency FROM organisations
WHERE organisations.id = academy_id AND amount_currency IS NULL;
ALTER TABLE courses ALTER COLUMN amount_currency SET NOT NULL;

-- The INSERT names clinic_id, and the foreign key checks that it is the appointment's.
DROP TRIGGER copy_appointment_clinic ON follow_up_contacts;
DROP FUNCTION copy_appointment_clinic;

ALTER TABLE follow_up_contacts
  DROP CONSTRAINT follow_up_contacts_appointment_id_fkey,
  ADD FOREIGN KEY (clinic_id, appointment_id) REFERENCES appointments (clinic_id, id) ON DELETE CASCADE;
