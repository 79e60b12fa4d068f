-- Up Migration

CREATE TABLE dentist_profiles (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  slug text COLLATE "C" NOT NULL UNIQUE CHECK (slug ~ '^[a-z0-9]+(-[a-z0-9]+)*$'),
  bio text NOT NULL,
  skills text[] NOT NULL,
  photo_file_id uuid,
  published boolean NOT NULL,
  FOREIGN KEY (user_id, photo_file_id) REFERENCES files (user_id, id) ON DELETE SET NULL (photo_file_id)
);
CREATE INDEX ON dentist_profiles (photo_file_id);

CREATE TABLE profile_cases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  caption text NOT NULL,
  before_file_id uuid NOT NULL,
  after_file_id uuid NOT NULL,
  -- When the dentist confirmed the patient's consent to publishing these two photos.
  consent_confirmed_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (user_id, before_file_id) REFERENCES files (user_id, id) ON DELETE CASCADE,
  FOREIGN KEY (user_id, after_file_id) REFERENCES files (user_id, id) ON DELETE CASCADE
);
CREATE INDEX ON profile_cases (user_id);
CREATE INDEX ON profile_cases (before_file_id);
CREATE INDEX ON profile_cases (after_file_id);

-- The one definition of a page that others can see. A dentist who has left every
-- clinic no longer has the editor and could not unpublish, so that page is hidden too.
CREATE VIEW public_dentist_profiles AS
SELECT user_id, display_name, slug, skills, photo_file_id
FROM dentist_profiles
JOIN users ON users.id = dentist_profiles.user_id
WHERE published
  AND deletion_requested_at IS NULL
  AND EXISTS (SELECT FROM memberships WHERE memberships.user_id = users.id AND treats_patients);
