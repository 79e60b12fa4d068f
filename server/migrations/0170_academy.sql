-- Up Migration

CREATE TABLE courses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  academy_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  title text NOT NULL,
  description text NOT NULL,
  venue text NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
  seats integer NOT NULL CHECK (seats > 0),
  fee numeric NOT NULL CHECK (fee >= 0),
  -- Both counts are updated in the transaction that changes the enrolments.
  enrolled_count integer NOT NULL DEFAULT 0 CHECK (enrolled_count <= seats),
  waitlisted_count integer NOT NULL DEFAULT 0,
  UNIQUE (academy_id, id)
);
CREATE INDEX ON courses (academy_id, ends_at, id);
CREATE INDEX ON courses (starts_at, id);

CREATE TABLE enrolments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  academy_id uuid NOT NULL,
  course_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL CHECK (status IN ('enrolled', 'waitlisted', 'cancelled')),
  -- Orders the waitlist. Enrolling again takes a new number.
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  paid boolean NOT NULL DEFAULT false,
  requested_at timestamptz(3) NOT NULL,
  UNIQUE (user_id, course_id),
  FOREIGN KEY (academy_id, course_id) REFERENCES courses (academy_id, id) ON DELETE CASCADE
);
CREATE INDEX ON enrolments (course_id, status, sequence_number);
