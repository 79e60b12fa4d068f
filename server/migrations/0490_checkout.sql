-- Up Migration

-- When the visit was paid for, left to be paid later, or not charged.
ALTER TABLE appointments ADD COLUMN checked_out_at timestamptz(3);

-- Older visits are not waiting for a checkout, so their rows are not rewritten.
UPDATE appointments SET checked_out_at = issued_at
FROM invoices
WHERE appointment_id = appointments.id AND voided_at IS NULL AND starts_at > now() - interval '2 days';

-- Finds the patients who share a phone number.
CREATE INDEX patients_shared_phone_index ON patients (clinic_id, phone);
