-- Up Migration

-- The change feed: one row for each write and recipient. A job deletes the rows after a few hours.
CREATE TABLE changes (
  -- An organisation, whose members read the row, or a user.
  recipient_id uuid NOT NULL,
  resources text[] NOT NULL,
  -- The id of the changed record of resources[1]. NULL when any of its records may have changed.
  record_id uuid,
  -- A reader's cursor is a snapshot, which tells the transactions that it has seen from the others.
  transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id(),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON changes (recipient_id, transaction_id);
