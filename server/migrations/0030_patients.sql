-- Up Migration

-- Folds text for search. NFKD separates accents and hamza from their letters,
-- the pattern removes those marks, tatweel, direction controls and punctuation,
-- and translate() unifies digit scripts and the remaining letter variants.
CREATE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN translate(
  regexp_replace(
    lower(normalize(input, NFKD) COLLATE "und-x-icu") COLLATE "C",
    '[\u0300-\u036f\u0610-\u061a\u061c\u0640\u064b-\u065f\u0670\u200b-\u2015\u202a-\u202e\u2066-\u2069+().,''’`-]',
    '',
    'g'
  ),
  '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹ىیةکٱıøłđ',
  '01234567890123456789ييهكاiold'
);

CREATE TABLE patients (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  name text NOT NULL,
  phone text,
  -- The digits of phone as dialled inside its country, for search.
  national_phone text,
  birth_date date,
  file_number text,
  archived boolean NOT NULL DEFAULT false,
  -- Starts with the name, so that it also gives the list its order.
  search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (
    normalize_search_text(
      name || coalesce(' ' || file_number, '') || coalesce(' 00' || phone, '') || coalesce(' ' || national_phone, '')
    )
  ) STORED,
  -- Equal for two spellings of one name; finds likely duplicates.
  name_key text COLLATE "C" NOT NULL GENERATED ALWAYS AS (replace(normalize_search_text(name), ' ', '')) STORED,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (clinic_id, id),
  CONSTRAINT patients_file_number_key UNIQUE (clinic_id, file_number)
);
CREATE INDEX patients_search_index ON patients (clinic_id, archived, search_text, id);
CREATE INDEX ON patients (clinic_id, name_key);
