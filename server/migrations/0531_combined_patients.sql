-- Up Migration

-- Appends the allergies, conditions or medications that entries lacks, ignoring case.
-- The result is NULL, which means "not asked", only when both lists are.
CREATE FUNCTION combine_health_entries(entries text[], other_entries text[]) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE WHEN other_entries IS NULL THEN entries ELSE entries || ARRAY(
  SELECT other_entry FROM unnest(other_entries) other_entry
  WHERE lower(other_entry COLLATE "und-x-icu") NOT IN (SELECT lower(entry COLLATE "und-x-icu") FROM unnest(entries) entry)
) END;

-- Returns each text's key after a space. A generated column cannot call array_to_string, which is not immutable.
CREATE FUNCTION build_search_keys(texts text[]) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN (SELECT string_agg(' ' || build_search_key(item), '') FROM unnest(texts) item);

ALTER TABLE patients
  -- The numbers of the files that were merged into this one, or NULL when there are none.
  ADD COLUMN former_file_numbers text[],
  DROP COLUMN search_text;
ALTER TABLE patients ADD COLUMN search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (
  build_search_key(name) || coalesce(' ' || build_search_key(file_number), '')
    || coalesce(build_search_keys(former_file_numbers), '')
    || coalesce(' ' || replace(phone, '+', '00'), '') || coalesce(' ' || national_phone, '')
) STORED;
CREATE INDEX patients_search_index ON patients (clinic_id, archived, search_text, id);
CREATE INDEX patients_trigram_index ON patients USING gin (clinic_id, search_text gin_trgm_ops, name_key gin_trgm_ops)
  WITH (gin_pending_list_limit = 128);
CREATE INDEX patients_merged_index ON patients (clinic_id) WHERE former_file_numbers IS NOT NULL;
ANALYZE patients;

-- The patient who received the deleted patient's records.
ALTER TABLE deleted_patients ADD COLUMN merged_into_id uuid;
CREATE INDEX ON deleted_patients (merged_into_id) WHERE merged_into_id IS NOT NULL;
