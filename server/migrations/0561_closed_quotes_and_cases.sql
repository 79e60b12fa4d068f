-- Up Migration

-- Accepting a quote now closes the other requests of its comparison.
UPDATE price_requests SET outcome = 'declined'
WHERE outcome IS NULL AND comparison_id IN (SELECT comparison_id FROM price_requests WHERE outcome = 'accepted');

-- Deleting a patient now cancels their open cases.
UPDATE lab_cases SET status = 'cancelled'
WHERE clinic_id IS NOT NULL AND patient_id IS NULL AND status IN ('received', 'in_work', 'ready');

CREATE INDEX ON price_requests (to_org_id, from_clinic_id);
