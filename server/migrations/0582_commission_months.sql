-- Up Migration

-- A cache of each dentist's totals in a past month, so that a balance does not read a clinic's whole history.
-- A job inserts the rows, the triggers below delete those that a write outdates, and a reader computes the missing ones.
CREATE TABLE commission_months (
  clinic_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  -- A reader ignores the rows of a time zone that the clinic no longer has.
  time_zone text NOT NULL,
  month text COLLATE "C" NOT NULL,
  period tstzrange NOT NULL,
  -- An array of { dentistUserId, collected, labCost, hasPendingCost }.
  totals json NOT NULL,
  PRIMARY KEY (clinic_id, time_zone, month)
);

-- Writers hold this advisory lock in shared mode and the job in exclusive mode,
-- so the job never stores totals that lack an uncommitted write.
CREATE FUNCTION get_commission_lock_key(clinic_id uuid) RETURNS bigint LANGUAGE sql IMMUTABLE
RETURN hashtextextended('commission_months/' || clinic_id::text, 0);

CREATE FUNCTION invalidate_commission_month(target_clinic_id uuid, instant timestamptz) RETURNS void
LANGUAGE plpgsql STRICT AS $$
BEGIN
  PERFORM pg_advisory_xact_lock_shared(get_commission_lock_key(target_clinic_id));
  DELETE FROM commission_months WHERE clinic_id = target_clinic_id AND period @> instant;
END
$$;

-- The fields of OLD are NULL on an insert, and those of NEW on a delete.
CREATE FUNCTION invalidate_commission_months() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  CASE TG_TABLE_NAME
    WHEN 'allocations' THEN
      PERFORM invalidate_commission_month(OLD.clinic_id, OLD.allocated_at);
      PERFORM invalidate_commission_month(NEW.clinic_id, NEW.allocated_at);
    WHEN 'invoices' THEN
      PERFORM invalidate_commission_month(clinic_id, allocated_at) FROM allocations WHERE invoice_id = NEW.id;
    WHEN 'invoice_lines' THEN
      PERFORM invalidate_commission_month(clinic_id, allocated_at)
      FROM allocations WHERE invoice_id = coalesce(NEW.invoice_id, OLD.invoice_id);
    WHEN 'lab_cases' THEN
      PERFORM invalidate_commission_month(OLD.clinic_id, OLD.delivered_at);
      PERFORM invalidate_commission_month(NEW.clinic_id, NEW.delivered_at);
    WHEN 'case_costs' THEN
      PERFORM invalidate_commission_month(clinic_id, delivered_at) FROM lab_cases WHERE id = NEW.case_id;
  END CASE;
  RETURN NULL;
END
$$;

CREATE TRIGGER invalidate_commission_months AFTER INSERT OR UPDATE OR DELETE ON allocations
  FOR EACH ROW EXECUTE FUNCTION invalidate_commission_months();
CREATE TRIGGER invalidate_commission_months AFTER UPDATE OF dentist_user_id ON invoices
  FOR EACH ROW EXECUTE FUNCTION invalidate_commission_months();
CREATE TRIGGER invalidate_commission_months AFTER INSERT OR UPDATE OR DELETE ON invoice_lines
  FOR EACH ROW EXECUTE FUNCTION invalidate_commission_months();
CREATE TRIGGER invalidate_commission_months AFTER UPDATE OF price, delivered_at, dentist_user_id OR DELETE ON lab_cases
  FOR EACH ROW EXECUTE FUNCTION invalidate_commission_months();
CREATE TRIGGER invalidate_commission_months AFTER INSERT OR UPDATE ON case_costs
  FOR EACH ROW EXECUTE FUNCTION invalidate_commission_months();
