-- Up Migration

-- The trigger locks the account, so it runs only for the columns that the balance depends on.
-- An erasure clears dispute_reason before it locks the cases, and must not hold their account then.
CREATE OR REPLACE TRIGGER update_partner_balance
  AFTER INSERT OR UPDATE OF account_id, amount, recorded_by, status OR DELETE ON partner_payments
  FOR EACH ROW EXECUTE FUNCTION update_partner_balance();
