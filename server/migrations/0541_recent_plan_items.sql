-- Up Migration

CREATE INDEX ON plan_items (clinic_id, sequence_number);
