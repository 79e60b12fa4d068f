-- Up Migration

-- Who has recently read a record that anyone may open, and so receives its changes. A job deletes the rows after a few hours.
CREATE TABLE change_subscriptions (
  record_id uuid NOT NULL,
  recipient_id uuid NOT NULL,
  read_at timestamptz(3) NOT NULL,
  PRIMARY KEY (record_id, recipient_id)
);
