-- Up Migration

-- Stays true when an attended visit is reopened. An older attended visit gets it with its next update.
ALTER TABLE appointments ADD COLUMN was_attended boolean NOT NULL DEFAULT false;
