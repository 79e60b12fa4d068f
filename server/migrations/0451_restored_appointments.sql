-- Up Migration

-- Deleting a clinic cancels its future appointments. One that a concurrent request confirmed
-- again would stay hidden, and would occupy its dentist's time at every other clinic.
CREATE TRIGGER organisation_not_deleted_on_restore BEFORE UPDATE ON appointments
  FOR EACH ROW WHEN (OLD.status <> 'confirmed' AND NEW.status = 'confirmed')
  EXECUTE FUNCTION reject_deleted_organisation('clinic_id');
