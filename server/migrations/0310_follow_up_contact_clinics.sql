-- Up Migration

-- Lets the list of contacted patients start from one clinic's recent contacts.
ALTER TABLE follow_up_contacts ADD COLUMN clinic_id uuid;
UPDATE follow_up_contacts SET clinic_id = appointments.clinic_id FROM appointments WHERE id = appointment_id;
ALTER TABLE follow_up_contacts ALTER COLUMN clinic_id SET NOT NULL;
CREATE INDEX ON follow_up_contacts (clinic_id, kind, contacted_at) INCLUDE (appointment_id, appointment_start);

CREATE FUNCTION copy_appointment_clinic() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.clinic_id = (SELECT clinic_id FROM appointments WHERE id = NEW.appointment_id);
  RETURN NEW;
END;
$$;

CREATE TRIGGER copy_appointment_clinic BEFORE INSERT ON follow_up_contacts
  FOR EACH ROW EXECUTE FUNCTION copy_appointment_clinic();
