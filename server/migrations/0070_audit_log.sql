-- Up Migration

CREATE TABLE audit_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  organisation_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  actor_user_id uuid NOT NULL REFERENCES users,
  -- False for a patient or a guardian who acted through a linked account.
  is_actor_member boolean NOT NULL,
  action text NOT NULL,
  -- Not a foreign key, because the entry outlives the patient unchanged. Names
  -- are joined when the log is read, so a deleted patient leaves none.
  patient_id uuid,
  invoice_number integer,
  old_amount numeric,
  new_amount numeric,
  member_user_id uuid REFERENCES users,
  old_role text,
  new_role text,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON audit_entries (organisation_id, sequence_number);
CREATE INDEX ON audit_entries (organisation_id, action, sequence_number);
CREATE INDEX audit_entries_reads_index ON audit_entries (patient_id, actor_user_id, created_at)
  WHERE action = 'health_file_read';

CREATE FUNCTION reject_audit_entry_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'audit_entries is append-only: % is not allowed', TG_OP;
END;
$$;

CREATE FUNCTION has_members(target_organisation_id uuid) RETURNS boolean LANGUAGE sql
RETURN EXISTS (
  SELECT FROM organisations JOIN memberships ON memberships.organisation_id = organisations.id
  WHERE organisations.id = target_organisation_id
);

CREATE TRIGGER reject_update BEFORE UPDATE OR TRUNCATE ON audit_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_entry_change();

-- An organisation keeps an owner until it is erased, so only erasure can delete entries.
CREATE TRIGGER reject_delete BEFORE DELETE ON audit_entries
  FOR EACH ROW WHEN (has_members(OLD.organisation_id)) EXECUTE FUNCTION reject_audit_entry_change();
