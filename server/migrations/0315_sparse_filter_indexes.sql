-- Up Migration

-- A clinic that sends only one kind of case would otherwise read them all to list the other kind.
CREATE INDEX ON lab_cases (clinic_id, kind, created_at, id);

-- The directory belongs to no clinic, so its trigrams are hashed with the nil id.
CREATE FUNCTION list_directory_trigram_keys(search_text text) RETURNS integer[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN list_trigram_keys('00000000-0000-0000-0000-000000000000', search_text);

CREATE INDEX organisations_trigram_index ON organisations USING gin (list_directory_trigram_keys(search_text))
  WITH (fastupdate = off);
