-- Up Migration

-- One row for each use of a stored file. A job deletes the files that have none,
-- so a migration that adds a foreign key to files adds its column here.
CREATE VIEW file_references AS
  SELECT file_id FROM organisation_photos
  UNION ALL SELECT file_id FROM health_file_attachments
  UNION ALL SELECT file_id FROM lab_case_files
  UNION ALL SELECT photo_file_id FROM products
  UNION ALL SELECT photo_file_id FROM dentist_profiles
  UNION ALL SELECT before_file_id FROM profile_cases
  UNION ALL SELECT after_file_id FROM profile_cases
  UNION ALL SELECT file_id FROM imports;

-- Lets the domains that precede billing read a patient's balance.
CREATE VIEW patient_balances AS
  SELECT id AS patient_id, (
    SELECT coalesce(sum(total - paid_total), 0) FROM invoices
    WHERE invoices.patient_id = patients.id AND status NOT IN ('draft', 'void')
  ) AS balance
  FROM patients;

-- The organisation that a notification names, when its record belongs to another one.
ALTER TABLE notifications ADD COLUMN named_organisation_id uuid REFERENCES organisations;
CREATE INDEX ON notifications (named_organisation_id) WHERE named_organisation_id IS NOT NULL;

UPDATE notifications SET named_organisation_id = joins.clinic_id
FROM group_buy_joins joins
JOIN organisations clinics ON clinics.id = joins.clinic_id
WHERE notifications.record_id = joins.group_buy_id AND notifications.params ->> 'clinicName' = clinics.name;
