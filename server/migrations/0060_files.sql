-- Up Migration

-- Other tables refer to a file through a foreign key, which is how the clean-up
-- job tells the files in use from the abandoned ones.
CREATE TABLE files (
  id uuid PRIMARY KEY,
  -- The owner is an organisation or a user.
  organisation_id uuid REFERENCES organisations ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  uploaded_by_user_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  content_type text NOT NULL,
  size integer NOT NULL CHECK (size > 0),
  -- True when the content was decoded, so that a thumbnail and a photo exist.
  is_image boolean NOT NULL,
  created_at timestamptz(3) NOT NULL,
  CHECK ((organisation_id IS NULL) <> (user_id IS NULL)),
  UNIQUE (organisation_id, id),
  UNIQUE (user_id, id)
);
