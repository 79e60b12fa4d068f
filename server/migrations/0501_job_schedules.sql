-- Up Migration

-- The next occurrence of each scheduled job, by the database's clock.
CREATE TABLE job_schedules (
  name text PRIMARY KEY,
  next_run_at timestamptz(3) NOT NULL
);
