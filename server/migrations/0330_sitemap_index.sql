-- Up Migration

-- Counting the sitemap's parts, and skipping to one, read this index alone.
CREATE INDEX dentist_profiles_sitemap_index ON dentist_profiles (slug) WHERE published;
