-- Up Migration

-- The file, the preview and the problems hold patient data, so a job deletes all three at expires_at.
CREATE TABLE imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organisation_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('patients', 'products')),
  status text NOT NULL DEFAULT 'preview' CHECK (status IN ('preview', 'running', 'completed', 'failed')),
  -- The file is deleted as soon as its rows have been saved.
  file_id uuid CHECK ((file_id IS NULL) = (status = 'completed')),
  file_name text NOT NULL,
  -- What the user has chosen. The rest is derived from the file.
  options json NOT NULL DEFAULT '{}',
  preview json NOT NULL,
  progress real NOT NULL DEFAULT 0 CHECK (progress BETWEEN 0 AND 1),
  started_by_user_id uuid REFERENCES users ON DELETE CASCADE,
  -- Changes with each attempt, so that an attempt that was presumed dead cannot commit.
  run_id uuid,
  attempt_count integer NOT NULL DEFAULT 0,
  heartbeat_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  FOREIGN KEY (organisation_id, file_id) REFERENCES files (organisation_id, id) ON DELETE CASCADE
);
CREATE INDEX ON imports (organisation_id, created_at, id);
CREATE INDEX ON imports (file_id);
-- Two concurrent imports of one list would each find its rows new.
CREATE UNIQUE INDEX imports_one_running ON imports (organisation_id) WHERE status = 'running';

CREATE TABLE import_problems (
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  row_number integer NOT NULL,
  column_name text NOT NULL,
  value text NOT NULL,
  code text NOT NULL,
  is_row_skipped boolean NOT NULL,
  PRIMARY KEY (import_id, sequence_number)
);
