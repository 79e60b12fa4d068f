-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone text UNIQUE,
  email text UNIQUE,
  -- Empty until the user has given a name.
  display_name text NOT NULL DEFAULT '',
  locale text NOT NULL CHECK (locale IN ('en', 'ar')),
  country text NOT NULL,
  lock_enabled boolean NOT NULL DEFAULT false,
  deletion_requested_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  destination text NOT NULL,
  code_hash text NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sign_in_codes (destination);

CREATE TABLE sign_in_attempts (
  destination text PRIMARY KEY,
  failure_count integer NOT NULL DEFAULT 0,
  locked_until timestamptz(3),
  attempted_at timestamptz(3) NOT NULL
);

CREATE TABLE rate_limit_counters (
  key text PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key text NOT NULL,
  request_hash text NOT NULL,
  response_body json,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, key)
);
