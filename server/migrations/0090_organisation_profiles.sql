-- Up Migration

ALTER TABLE organisations ADD COLUMN description text NOT NULL DEFAULT '';

CREATE TABLE organisation_photos (
  organisation_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  -- 0 is the cover photo.
  photo_index integer NOT NULL CHECK (photo_index >= 0),
  file_id uuid NOT NULL UNIQUE,
  PRIMARY KEY (organisation_id, photo_index),
  FOREIGN KEY (organisation_id, file_id) REFERENCES files (organisation_id, id) ON DELETE CASCADE
);
