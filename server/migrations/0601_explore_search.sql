-- Up Migration

-- Adds the address. Dropping the column drops its indexes too.
ALTER TABLE organisations
  DROP COLUMN search_text,
  ADD COLUMN search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (
    build_search_key(name) || ' ' || build_search_key(city) || ' ' || build_search_key(address)
  ) STORED;
CREATE INDEX organisations_search_index ON organisations (country, search_text, id) WHERE published;
CREATE INDEX organisations_partner_index ON organisations (country, search_text, id)
  WHERE published AND type IN ('lab', 'imaging', 'store');
CREATE INDEX organisations_trigram_index ON organisations USING gin (search_text gin_trgm_ops)
  WITH (fastupdate = off) WHERE published;

-- The keys of texts, separated by spaces. Its search_path is fixed for the same reason as that of build_search_key.
CREATE FUNCTION join_search_keys(texts text[]) RETURNS text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE SET search_path FROM CURRENT AS $$
BEGIN
  RETURN (SELECT coalesce(string_agg(build_search_key(item), ' '), '') FROM unnest(texts) item);
END;
$$;

ALTER TABLE dentist_profiles
  ADD COLUMN skill_keys text COLLATE "C" NOT NULL GENERATED ALWAYS AS (join_search_keys(skills)) STORED;
CREATE INDEX dentist_profiles_trigram_index ON dentist_profiles USING gin (skill_keys gin_trgm_ops)
  WITH (fastupdate = off) WHERE published;

ALTER TABLE users
  ADD COLUMN display_name_key text COLLATE "C" NOT NULL GENERATED ALWAYS AS (build_search_key(display_name)) STORED;
CREATE INDEX users_trigram_index ON users USING gin (display_name_key gin_trgm_ops) WITH (fastupdate = off);

CREATE OR REPLACE VIEW public_dentist_profiles AS
  SELECT user_id, display_name, slug, skills, photo_file_id, display_name_key, skill_keys
  FROM dentist_profiles
  JOIN users ON users.id = dentist_profiles.user_id
  WHERE published
    AND deletion_requested_at IS NULL
    AND EXISTS (SELECT FROM active_memberships WHERE active_memberships.user_id = users.id AND treats_patients);

-- The hidden page of a dentist without a clinic would otherwise become public when they join one.
-- A clinic that was deleted with the dentist's account counts, because a sign-in restores both.
UPDATE dentist_profiles SET published = false
WHERE published
  AND NOT EXISTS (SELECT FROM active_memberships WHERE user_id = dentist_profiles.user_id AND treats_patients)
  AND NOT EXISTS (SELECT FROM organisation_deletions WHERE account_user_id = dentist_profiles.user_id);

ANALYZE organisations, dentist_profiles, users;
