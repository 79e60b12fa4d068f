-- Up Migration

CREATE TABLE weekly_hours (
  organisation_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  -- NULL for the organisation's own hours. A dentist's row replaces those for that dentist.
  dentist_user_id uuid,
  -- An array of { weekday, start, end }, which is always read and replaced whole.
  shifts json NOT NULL CHECK (json_typeof(shifts) = 'array'),
  UNIQUE NULLS NOT DISTINCT (organisation_id, dentist_user_id),
  FOREIGN KEY (organisation_id, dentist_user_id) REFERENCES memberships ON DELETE CASCADE
);

CREATE TABLE days_off (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  -- NULL when the whole clinic is closed.
  dentist_user_id uuid,
  start_date date NOT NULL,
  -- Inclusive.
  end_date date NOT NULL CHECK (end_date >= start_date),
  note text NOT NULL,
  FOREIGN KEY (clinic_id, dentist_user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON days_off (clinic_id, end_date);
