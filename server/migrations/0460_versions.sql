-- Up Migration

-- Every editable record has a version. A trigger advances it, so that jobs, imports and cascades do too.
CREATE FUNCTION advance_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.version := OLD.version + 1;
  RETURN NEW;
END
$$;

ALTER TABLE appointments ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE booking_requests ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE courses ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE days_off ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE dentist_profiles ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE dependants ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE enrolments ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE expenses ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE group_buys ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE imports ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE lab_case_comments ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE lab_cases ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE memberships ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE orders ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE organisations ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE patients ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE plan_items ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE price_comparisons ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE price_list_items ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE price_requests ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE products ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE profile_cases ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE users ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE weekly_hours ADD COLUMN version integer NOT NULL DEFAULT 1;

CREATE TRIGGER advance_version BEFORE UPDATE ON booking_requests FOR EACH ROW EXECUTE FUNCTION advance_version();
CREATE TRIGGER advance_version BEFORE UPDATE ON days_off FOR EACH ROW EXECUTE FUNCTION advance_version();
CREATE TRIGGER advance_version BEFORE UPDATE ON dentist_profiles FOR EACH ROW EXECUTE FUNCTION advance_version();
CREATE TRIGGER advance_version BEFORE UPDATE ON dependants FOR EACH ROW EXECUTE FUNCTION advance_version();
CREATE TRIGGER advance_version BEFORE UPDATE ON enrolments FOR EACH ROW EXECUTE FUNCTION advance_version();
CREATE TRIGGER advance_version BEFORE UPDATE ON expenses FOR EACH ROW EXECUTE FUNCTION advance_version();
CREATE TRIGGER advance_version BEFORE UPDATE ON group_buys FOR EACH ROW EXECUTE FUNCTION advance_version();
CREATE TRIGGER advance_version BEFORE UPDATE ON imports FOR EACH ROW EXECUTE FUNCTION advance_version();
CREATE TRIGGER advance_version BEFORE UPDATE ON lab_case_comments FOR EACH ROW EXECUTE FUNCTION advance_version();
CREATE TRIGGER advance_version BEFORE UPDATE ON lab_cases FOR EACH ROW EXECUTE FUNCTION advance_version();
CREATE TRIGGER advance_version BEFORE UPDATE ON memberships FOR EACH ROW EXECUTE FUNCTION advance_version();
CREATE TRIGGER advance_version BEFORE UPDATE ON orders FOR EACH ROW EXECUTE FUNCTION advance_version();
CREATE TRIGGER advance_version BEFORE UPDATE ON organisations FOR EACH ROW EXECUTE FUNCTION advance_version();
CREATE TRIGGER advance_version BEFORE UPDATE ON patients FOR EACH ROW EXECUTE FUNCTION advance_version();
CREATE TRIGGER advance_version BEFORE UPDATE ON plan_items FOR EACH ROW EXECUTE FUNCTION advance_version();
CREATE TRIGGER advance_version BEFORE UPDATE ON price_comparisons FOR EACH ROW EXECUTE FUNCTION advance_version();
CREATE TRIGGER advance_version BEFORE UPDATE ON price_list_items FOR EACH ROW EXECUTE FUNCTION advance_version();
CREATE TRIGGER advance_version BEFORE UPDATE ON price_requests FOR EACH ROW EXECUTE FUNCTION advance_version();
CREATE TRIGGER advance_version BEFORE UPDATE ON profile_cases FOR EACH ROW EXECUTE FUNCTION advance_version();
CREATE TRIGGER advance_version BEFORE UPDATE ON users FOR EACH ROW EXECUTE FUNCTION advance_version();
CREATE TRIGGER advance_version BEFORE UPDATE ON weekly_hours FOR EACH ROW EXECUTE FUNCTION advance_version();

-- Sending a reminder does not change the appointment.
CREATE TRIGGER advance_version BEFORE UPDATE ON appointments
  FOR EACH ROW WHEN (NEW.reminded_start IS NOT DISTINCT FROM OLD.reminded_start) EXECUTE FUNCTION advance_version();

-- Stock is left out, so that an order does not make a price edit stale. An edit of the stock sends expectedStock.
CREATE TRIGGER advance_version BEFORE UPDATE OF sku, name, price, low_stock_threshold, photo_file_id ON products
  FOR EACH ROW EXECUTE FUNCTION advance_version();

-- The counts are left out, so that an enrolment makes neither an edit nor another enrolment stale.
CREATE TRIGGER advance_version BEFORE UPDATE OF title, description, venue, starts_at, ends_at, seats, fee ON courses
  FOR EACH ROW EXECUTE FUNCTION advance_version();

CREATE OR REPLACE VIEW active_memberships AS
  SELECT * FROM memberships
  WHERE NOT EXISTS (SELECT FROM organisation_deletions deletions WHERE deletions.organisation_id = memberships.organisation_id);

CREATE OR REPLACE VIEW active_weekly_hours AS
  SELECT * FROM weekly_hours
  WHERE NOT EXISTS (SELECT FROM organisation_deletions deletions WHERE deletions.organisation_id = weekly_hours.organisation_id);

CREATE OR REPLACE VIEW active_days_off AS
  SELECT * FROM days_off
  WHERE NOT EXISTS (SELECT FROM organisation_deletions deletions WHERE deletions.organisation_id = days_off.clinic_id);

CREATE OR REPLACE VIEW active_booking_requests AS
  SELECT * FROM booking_requests
  WHERE NOT EXISTS (SELECT FROM organisation_deletions deletions WHERE deletions.organisation_id = booking_requests.clinic_id);

CREATE OR REPLACE VIEW active_enrolments AS
  SELECT * FROM enrolments
  WHERE NOT EXISTS (SELECT FROM organisation_deletions deletions WHERE deletions.organisation_id = enrolments.academy_id);
