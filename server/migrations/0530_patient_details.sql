-- Up Migration

ALTER TABLE patients
  -- The day on which an age was entered, less that age. It is not birth_date, which identifies a person.
  ADD COLUMN estimated_birth_date date,
  ADD COLUMN sex text CHECK (sex IN ('female', 'male')),
  ADD COLUMN address text,
  ADD COLUMN national_id text,
  ADD COLUMN note text,
  ADD CHECK (birth_date IS NULL OR estimated_birth_date IS NULL);

-- Returns 93 for 93, 0093 and A-93. A longer number is a phone number or a national id, not part of a sequence.
CREATE FUNCTION parse_file_sequence_number(file_number text) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN substring(file_number FROM '^[^0-9]*([0-9]{1,8})$')::integer;

CREATE INDEX patients_file_sequence_index ON patients (clinic_id, parse_file_sequence_number(file_number));
