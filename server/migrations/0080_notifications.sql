-- Up Migration

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Set when the user receives it as a member, so that it ends with the membership.
  organisation_id uuid,
  patient_id uuid REFERENCES patients ON DELETE CASCADE,
  code text NOT NULL,
  record_id uuid NOT NULL,
  params jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  -- Orders rows with equal created_at. Transactions commit in another order, so it cannot be a cursor.
  insertion_order bigint GENERATED ALWAYS AS IDENTITY,
  -- The cursor of the long poll. NULL until the first poll after the commit.
  sequence_number integer,
  UNIQUE (user_id, sequence_number),
  FOREIGN KEY (organisation_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON notifications (user_id, created_at, insertion_order);
CREATE INDEX notifications_unread_index ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (patient_id) WHERE patient_id IS NOT NULL;
CREATE INDEX ON notifications (record_id);
CREATE INDEX ON notifications (created_at);

CREATE TABLE notification_counters (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  last_sequence_number integer NOT NULL
);

CREATE TABLE devices (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  -- Identifies one installation of the app.
  push_token text NOT NULL,
  platform text NOT NULL CHECK (platform IN ('android', 'ios', 'web')),
  name text NOT NULL,
  last_opened_at timestamptz(3) NOT NULL
);
