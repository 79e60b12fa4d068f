-- Up Migration

CREATE TABLE organisations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  type text NOT NULL CHECK (type IN ('clinic', 'lab', 'imaging', 'store', 'academy')),
  name text NOT NULL,
  country text NOT NULL,
  city text NOT NULL,
  address text NOT NULL,
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  phone text,
  time_zone text NOT NULL,
  currency text NOT NULL,
  fraction_digits integer NOT NULL CHECK (fraction_digits BETWEEN 0 AND 4),
  published boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK ((lat IS NULL) = (lng IS NULL))
);

CREATE TABLE memberships (
  organisation_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('owner', 'frontdesk', 'dentist', 'staff')),
  -- True for dentists, and for clinic owners who can be booked.
  treats_patients boolean NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (organisation_id, user_id),
  CHECK (role = 'owner' OR treats_patients = (role = 'dentist'))
);
CREATE INDEX ON memberships (user_id);

CREATE TABLE invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organisation_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  destination text NOT NULL,
  role text NOT NULL CHECK (role IN ('owner', 'frontdesk', 'dentist', 'staff')),
  expires_at timestamptz(3) NOT NULL,
  UNIQUE (organisation_id, destination)
);
CREATE INDEX ON invitations (destination);
