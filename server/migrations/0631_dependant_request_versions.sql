-- Up Migration

-- The clinic chooses a file by the dependant's name and birth date, so a change to either makes its answer stale.
CREATE FUNCTION advance_dependant_request_versions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE booking_requests SET version = version + 1
  WHERE id IN (
    SELECT id FROM booking_requests
    WHERE group_id IN (
      SELECT group_id FROM booking_requests WHERE user_id = NEW.user_id AND dependant_id = NEW.id AND status = 'requested'
    )
    -- An answer locks the rows of a request in this order too.
    ORDER BY group_id, member_index FOR NO KEY UPDATE
  );
  RETURN NULL;
END
$$;

CREATE TRIGGER advance_dependant_request_versions AFTER UPDATE ON dependants
  FOR EACH ROW WHEN (NEW.name <> OLD.name OR NEW.birth_date <> OLD.birth_date)
  EXECUTE FUNCTION advance_dependant_request_versions();
