-- Up Migration

ALTER TABLE follow_up_contacts
  DROP CONSTRAINT follow_up_contacts_kind_check,
  ADD CONSTRAINT follow_up_contacts_kind_check CHECK (kind IN ('confirmation', 'missed', 'recall'));

-- The clinic has contacted a patient about their planned work. plan_item_id is the latest planned item at that time.
CREATE TABLE planned_work_contacts (
  plan_item_id uuid PRIMARY KEY,
  clinic_id uuid NOT NULL,
  contacted_at timestamptz(3) NOT NULL,
  FOREIGN KEY (clinic_id, plan_item_id) REFERENCES plan_items (clinic_id, id) ON DELETE CASCADE
);
CREATE INDEX ON planned_work_contacts (clinic_id, contacted_at);

CREATE INDEX appointments_missed_index ON appointments (clinic_id, starts_at, id) WHERE status = 'no_show';
CREATE INDEX plan_items_planned_index ON plan_items (clinic_id, created_at, id) WHERE status = 'planned';
