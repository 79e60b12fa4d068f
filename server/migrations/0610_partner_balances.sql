-- Up Migration

-- The entries less the payments that lower it. The triggers below maintain it, so that a list of accounts
-- does not read their whole history.
ALTER TABLE partner_accounts ADD COLUMN balance numeric NOT NULL DEFAULT 0;

UPDATE partner_accounts SET balance =
  (SELECT coalesce(sum(amount), 0) FROM partner_entries WHERE account_id = partner_accounts.id)
  - (SELECT coalesce(sum(amount), 0) FROM partner_payments WHERE account_id = partner_accounts.id AND lowers_balance);

CREATE FUNCTION add_to_partner_balance(account_id uuid, amount numeric) RETURNS void LANGUAGE plpgsql STRICT AS $$
BEGIN
  UPDATE partner_accounts SET balance = balance + amount WHERE id = account_id;
END
$$;

-- The fields of OLD are NULL on an insert, and those of NEW on a delete.
CREATE FUNCTION update_partner_balance() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  CASE TG_TABLE_NAME
    WHEN 'partner_entries' THEN
      PERFORM add_to_partner_balance(OLD.account_id, -OLD.amount);
      PERFORM add_to_partner_balance(NEW.account_id, NEW.amount);
    WHEN 'partner_payments' THEN
      PERFORM add_to_partner_balance(OLD.account_id, OLD.amount) WHERE OLD.lowers_balance;
      PERFORM add_to_partner_balance(NEW.account_id, -NEW.amount) WHERE NEW.lowers_balance;
  END CASE;
  RETURN NULL;
END
$$;

CREATE TRIGGER update_partner_balance AFTER INSERT OR UPDATE OF account_id, amount OR DELETE ON partner_entries
  FOR EACH ROW EXECUTE FUNCTION update_partner_balance();
CREATE TRIGGER update_partner_balance AFTER INSERT OR UPDATE OR DELETE ON partner_payments
  FOR EACH ROW EXECUTE FUNCTION update_partner_balance();
