-- Up Migration

-- Hashes each run of three characters within a word together with the clinic, so that a search reads
-- no other clinic's entries. pg_trgm cannot do that, and indexes no Arabic under the C locale.
CREATE FUNCTION list_trigram_keys(clinic_id uuid, search_text text) RETURNS integer[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (
  SELECT array_agg(hashtext(substr(word, start_index, 3)) # uuid_hash(clinic_id))
  FROM string_to_table(search_text, ' ') word, generate_series(1, length(word) - 2) start_index
);

-- Every search reads the whole pending list, so it is kept short (in kB).
CREATE INDEX patients_trigram_index ON patients USING gin (list_trigram_keys(clinic_id, search_text))
  WITH (gin_pending_list_limit = 128);

DROP INDEX appointments_reminder_index;
CREATE INDEX appointments_reminder_index ON appointments (starts_at)
  WHERE status = 'confirmed' AND reminded_start IS DISTINCT FROM starts_at;

CREATE INDEX ON lab_cases (clinic_id, due_date, id) WHERE status NOT IN ('delivered', 'cancelled');
CREATE INDEX ON lab_cases (provider_org_id, due_date, id) WHERE status NOT IN ('delivered', 'cancelled');

CREATE INDEX ON group_buy_joins (clinic_id, joined_at, group_buy_id);

CREATE INDEX organisations_partner_index ON organisations (country, search_text, id)
  INCLUDE (type) WHERE published AND type IN ('lab', 'imaging', 'store');

-- The ids that occur in response_body, by which an erasure finds the response.
ALTER TABLE idempotency_keys ADD COLUMN response_ids uuid[];
CREATE INDEX ON idempotency_keys USING gin (response_ids) WHERE response_ids IS NOT NULL;
