-- Up Migration

CREATE INDEX ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

ALTER TABLE organisations
  -- Stays true on the anonymised row of an erased organisation.
  ADD COLUMN deleted boolean NOT NULL DEFAULT false,
  ADD CHECK (NOT (deleted AND published));

ALTER TABLE lab_cases
  DROP CONSTRAINT lab_cases_status_check,
  -- Only the deletion of one of its parties cancels a case.
  ADD CONSTRAINT lab_cases_status_check CHECK (status IN ('received', 'in_work', 'ready', 'delivered', 'cancelled'));

-- Restoring and erasing both start by deleting this row, so only one of them can succeed.
CREATE TABLE organisation_deletions (
  organisation_id uuid PRIMARY KEY REFERENCES organisations ON DELETE CASCADE,
  completes_at timestamptz(3) NOT NULL,
  was_published boolean NOT NULL,
  -- Set when the organisation was deleted with the account of its only member. It is
  -- not erased before that account, so a sign-in that saves the account saves both.
  account_user_id uuid REFERENCES users ON DELETE SET NULL
);

-- Holds the rows through which users reached a deleted organisation, until it is restored
-- or erased. No other query reads this schema, so none needs a condition on deletion.
-- A column that is added to one of the original tables must be added here too.
CREATE SCHEMA suspended;

CREATE TABLE suspended.memberships (
  LIKE memberships,
  PRIMARY KEY (organisation_id, user_id),
  FOREIGN KEY (organisation_id) REFERENCES organisations ON DELETE CASCADE,
  FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON suspended.memberships (user_id);

CREATE TABLE suspended.weekly_hours (
  LIKE weekly_hours,
  FOREIGN KEY (organisation_id) REFERENCES organisations ON DELETE CASCADE,
  FOREIGN KEY (dentist_user_id) REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON suspended.weekly_hours (organisation_id);

CREATE TABLE suspended.days_off (
  LIKE days_off,
  FOREIGN KEY (clinic_id) REFERENCES organisations ON DELETE CASCADE,
  FOREIGN KEY (dentist_user_id) REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON suspended.days_off (clinic_id);

CREATE TABLE suspended.patient_links (
  LIKE patient_links,
  FOREIGN KEY (clinic_id, patient_id) REFERENCES patients (clinic_id, id) ON DELETE CASCADE,
  FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE,
  FOREIGN KEY (user_id, dependant_id) REFERENCES dependants (user_id, id) ON DELETE CASCADE
);
CREATE INDEX ON suspended.patient_links (clinic_id, patient_id);
CREATE INDEX ON suspended.patient_links (user_id);

CREATE TABLE suspended.appointment_grants (
  LIKE appointment_grants,
  PRIMARY KEY (appointment_id),
  FOREIGN KEY (appointment_id) REFERENCES appointments ON DELETE CASCADE,
  FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE,
  FOREIGN KEY (user_id, dependant_id) REFERENCES dependants (user_id, id) ON DELETE CASCADE
);
CREATE INDEX ON suspended.appointment_grants (user_id);

CREATE TABLE suspended.booking_requests (
  LIKE booking_requests,
  FOREIGN KEY (clinic_id) REFERENCES organisations ON DELETE CASCADE,
  FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE,
  FOREIGN KEY (user_id, dependant_id) REFERENCES dependants (user_id, id) ON DELETE CASCADE
);
CREATE INDEX ON suspended.booking_requests (clinic_id);
CREATE INDEX ON suspended.booking_requests (user_id);

CREATE TABLE suspended.enrolments (
  LIKE enrolments,
  FOREIGN KEY (academy_id) REFERENCES organisations ON DELETE CASCADE
);
CREATE INDEX ON suspended.enrolments (academy_id);

-- Stops a write that passed its access check just before a deletion. The arguments name the
-- columns that hold an organisation id. A deletion locks its organisation FOR UPDATE, so it
-- either waits for the write and then cancels or suspends the new row, or commits first.
CREATE FUNCTION reject_deleted_organisation() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  column_name text;
BEGIN
  FOREACH column_name IN ARRAY TG_ARGV LOOP
    IF (SELECT deleted FROM organisations WHERE id = (to_jsonb(NEW) ->> column_name)::uuid FOR KEY SHARE) THEN
      RAISE foreign_key_violation USING
        MESSAGE = format('%s.%s refers to a deleted organisation', TG_TABLE_NAME, column_name),
        CONSTRAINT = TG_NAME;
    END IF;
  END LOOP;
  RETURN NEW;
END;
$$;

CREATE TRIGGER organisation_not_deleted BEFORE INSERT ON memberships
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_organisation('organisation_id');
CREATE TRIGGER organisation_not_deleted BEFORE INSERT ON invitations
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_organisation('organisation_id');
CREATE TRIGGER organisation_not_deleted BEFORE INSERT ON appointments
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_organisation('clinic_id');
CREATE TRIGGER organisation_not_deleted BEFORE INSERT ON patient_link_codes
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_organisation('clinic_id');
CREATE TRIGGER organisation_not_deleted BEFORE INSERT ON patient_links
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_organisation('clinic_id');
CREATE TRIGGER organisation_not_deleted BEFORE INSERT ON booking_requests
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_organisation('clinic_id');
CREATE TRIGGER organisation_not_deleted BEFORE INSERT ON lab_cases
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_organisation('clinic_id', 'provider_org_id');
CREATE TRIGGER organisation_not_deleted BEFORE INSERT ON price_requests
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_organisation('from_clinic_id', 'to_org_id');
CREATE TRIGGER organisation_not_deleted BEFORE INSERT ON orders
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_organisation('clinic_id', 'store_id');
CREATE TRIGGER organisation_not_deleted BEFORE INSERT ON group_buys
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_organisation('store_id');
CREATE TRIGGER organisation_not_deleted BEFORE INSERT ON group_buy_joins
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_organisation('clinic_id');
CREATE TRIGGER organisation_not_deleted BEFORE INSERT ON enrolments
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_organisation('academy_id');
