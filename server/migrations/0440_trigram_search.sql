-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

-- CASCADE drops the triggers and the indexes that call these functions.
DROP FUNCTION copy_patient_search_text, update_invoice_search_texts, lock_patient_search_text,
  copy_patient_name_key, update_case_name_keys,
  list_directory_trigram_keys, list_trigram_keys, get_word_sort_key CASCADE;

-- Dropping a column drops its indexes too.
ALTER TABLE lab_cases DROP COLUMN patient_name_key;
ALTER TABLE invoices DROP COLUMN patient_search_text;
CREATE INDEX invoices_date_index ON invoices (clinic_id, created_at, id);

-- Equal for two spellings of one name. It is the normalised text without whitespace and the minus sign
-- (the first line of the pattern), and without Unicode's Default_Ignorable_Code_Point class (the others).
-- PL/pgSQL keeps its plans for the session, where an SQL function would be planned again for each search.
-- The fixed search_path lets a restore, which runs with an empty one, compute the generated columns.
CREATE FUNCTION build_search_key(input text) RETURNS text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE SET search_path FROM CURRENT AS $$
BEGIN
  RETURN regexp_replace(
    normalize_search_text(input) COLLATE "C",
    '[\s\u0085\u1680\u2028\u2029\u2212'
      '\u00ad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u3164'
      '\ufe00-\ufe0f\ufeff\uffa0\ufff0-\ufff8\U0001bca0-\U0001bca3\U0001d173-\U0001d17a\U000e0000-\U000e0fff]',
    '',
    'g'
  );
END;
$$;

-- The LIKE pattern of the texts that contain the key of word.
CREATE FUNCTION build_search_pattern(word text) RETURNS text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
  RETURN '%' || regexp_replace(build_search_key(word), '[%_\\]', '\\\&', 'g') || '%';
END;
$$;

-- Each search_text holds the keys of the searchable fields, separated by spaces.
-- It starts with the name's, so that it also gives a list its order.
ALTER TABLE patients
  DROP COLUMN name_key,
  DROP COLUMN search_text,
  ADD COLUMN name_key text COLLATE "C" NOT NULL GENERATED ALWAYS AS (build_search_key(name)) STORED,
  ADD COLUMN search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (
    build_search_key(name) || coalesce(' ' || build_search_key(file_number), '')
      || coalesce(' ' || replace(phone, '+', '00'), '') || coalesce(' ' || national_phone, '')
  ) STORED;
CREATE INDEX ON patients (clinic_id, name_key);
CREATE INDEX patients_search_index ON patients (clinic_id, archived, search_text, id);
-- A search of lab cases matches name_key alone. Every search reads the whole pending list, so it is kept short (in kB).
CREATE INDEX patients_trigram_index ON patients USING gin (clinic_id, search_text gin_trgm_ops, name_key gin_trgm_ops)
  WITH (gin_pending_list_limit = 128);

ALTER TABLE products
  DROP COLUMN search_text,
  ADD COLUMN search_text text COLLATE "C" NOT NULL
    GENERATED ALWAYS AS (build_search_key(name) || ' ' || build_search_key(sku)) STORED;
CREATE INDEX products_search_index ON products (store_id, search_text, id);
CREATE INDEX products_low_stock_index ON products (store_id, search_text, id) WHERE stock <= low_stock_threshold;
CREATE INDEX products_trigram_index ON products USING gin (store_id, search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 128);

ALTER TABLE organisations
  DROP COLUMN search_text,
  ADD COLUMN search_text text COLLATE "C" NOT NULL
    GENERATED ALWAYS AS (build_search_key(name) || ' ' || build_search_key(city)) STORED;
CREATE INDEX organisations_search_index ON organisations (country, search_text, id) WHERE published;
CREATE INDEX organisations_partner_index ON organisations (country, search_text, id)
  WHERE published AND type IN ('lab', 'imaging', 'store');
CREATE INDEX organisations_trigram_index ON organisations USING gin (search_text gin_trgm_ops)
  WITH (fastupdate = off) WHERE published;

-- The planner needs statistics on the new columns to tell a rare word from a common one.
ANALYZE patients, products, organisations;
