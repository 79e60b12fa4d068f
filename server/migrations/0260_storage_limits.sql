-- Up Migration

-- The bytes that a file takes on disk beyond its size: its photo, its thumbnail and whole blocks.
ALTER TABLE files ADD COLUMN overhead_size integer NOT NULL DEFAULT 0 CHECK (overhead_size >= 0);

CREATE INDEX ON files (uploaded_by_user_id) INCLUDE (size, overhead_size);
CREATE INDEX ON files (organisation_id) INCLUDE (size, overhead_size);
