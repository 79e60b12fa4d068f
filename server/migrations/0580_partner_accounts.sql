-- Up Migration

-- The account between a provider and a clinic. At most one of the two has not joined.
CREATE TABLE partner_accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Neither party cascades: an erased organisation keeps an anonymised row, and the other keeps the account.
  provider_org_id uuid REFERENCES organisations,
  external_provider_name text,
  clinic_id uuid REFERENCES organisations,
  customer_id uuid UNIQUE,
  CHECK (num_nonnulls(provider_org_id, external_provider_name) = 1),
  CHECK (num_nonnulls(clinic_id, customer_id) = 1),
  CHECK (num_nonnulls(provider_org_id, clinic_id) > 0),
  UNIQUE (provider_org_id, clinic_id),
  FOREIGN KEY (provider_org_id, customer_id) REFERENCES customers (provider_org_id, id) ON DELETE CASCADE
);
-- The spellings of a name that have one search key share an account.
CREATE UNIQUE INDEX partner_accounts_external_key ON partner_accounts (clinic_id, build_search_key(external_provider_name));
CREATE INDEX lab_cases_external_provider_index ON lab_cases (clinic_id, build_search_key(external_provider_name))
  WHERE external_provider_name IS NOT NULL;

-- Everything on an account except its payments.
CREATE TABLE partner_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES partner_accounts,
  type text NOT NULL CHECK (type IN ('case', 'price_change', 'order', 'charge', 'credit')),
  case_id uuid REFERENCES lab_cases ON DELETE CASCADE,
  order_id uuid UNIQUE REFERENCES orders ON DELETE CASCADE,
  -- Positive when it raises what the clinic owes. NULL while a delivered case has no price.
  amount numeric CHECK (amount IS NOT NULL OR type = 'case'),
  date date NOT NULL,
  reason text NOT NULL DEFAULT '',
  created_at timestamptz(3) NOT NULL,
  version integer NOT NULL DEFAULT 1,
  CHECK ((case_id IS NOT NULL) = (type IN ('case', 'price_change'))),
  CHECK ((order_id IS NOT NULL) = (type = 'order')),
  CHECK (type = 'price_change' OR (amount < 0) = (type = 'credit'))
);
CREATE INDEX ON partner_entries (account_id, date) INCLUDE (amount);
CREATE INDEX partner_entries_unpriced_index ON partner_entries (account_id) WHERE amount IS NULL;
CREATE INDEX ON partner_entries (case_id);
CREATE UNIQUE INDEX partner_entries_one_per_case ON partner_entries (case_id) WHERE type = 'case';
CREATE TRIGGER advance_version BEFORE UPDATE ON partner_entries FOR EACH ROW EXECUTE FUNCTION advance_version();

CREATE TABLE partner_payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES partner_accounts,
  amount numeric NOT NULL CHECK (amount > 0),
  method text NOT NULL CHECK (method IN ('cash', 'card', 'transfer')),
  date date NOT NULL,
  recorded_by text NOT NULL CHECK (recorded_by IN ('clinic', 'provider')),
  -- The answer of the party that did not record the payment.
  status text NOT NULL CHECK (status IN ('unconfirmed', 'confirmed', 'disputed')),
  dispute_reason text NOT NULL DEFAULT '',
  lowers_balance boolean NOT NULL GENERATED ALWAYS AS (recorded_by = 'provider' OR status = 'confirmed') STORED,
  created_at timestamptz(3) NOT NULL,
  version integer NOT NULL DEFAULT 1
);
CREATE INDEX ON partner_payments (account_id, date) INCLUDE (amount, lowers_balance);
CREATE INDEX partner_payments_open_index ON partner_payments (account_id) WHERE status <> 'confirmed';
CREATE TRIGGER advance_version BEFORE UPDATE ON partner_payments FOR EACH ROW EXECUTE FUNCTION advance_version();

-- The parties of every case and order have an account, as does every customer.
CREATE FUNCTION open_partner_account() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  CASE TG_TABLE_NAME
    WHEN 'lab_cases' THEN
      INSERT INTO partner_accounts (provider_org_id, external_provider_name, clinic_id)
      VALUES (NEW.provider_org_id, NEW.external_provider_name, NEW.clinic_id) ON CONFLICT DO NOTHING;
    WHEN 'orders' THEN
      INSERT INTO partner_accounts (provider_org_id, clinic_id) VALUES (NEW.store_id, NEW.clinic_id) ON CONFLICT DO NOTHING;
    WHEN 'customers' THEN
      INSERT INTO partner_accounts (provider_org_id, customer_id) VALUES (NEW.provider_org_id, NEW.id) ON CONFLICT DO NOTHING;
  END CASE;
  RETURN NULL;
END
$$;

CREATE TRIGGER open_partner_account AFTER INSERT OR UPDATE OF external_provider_name ON lab_cases
  FOR EACH ROW WHEN (NEW.clinic_id IS NOT NULL) EXECUTE FUNCTION open_partner_account();
CREATE TRIGGER open_partner_account AFTER INSERT ON orders
  FOR EACH ROW WHEN (NEW.clinic_id IS NOT NULL) EXECUTE FUNCTION open_partner_account();
CREATE TRIGGER open_partner_account AFTER INSERT ON customers
  FOR EACH ROW EXECUTE FUNCTION open_partner_account();

-- The existing partners start with empty accounts, because their delivered work was settled outside the app.
-- An external provider's account takes the spelling of its first case, as it does from the trigger.
INSERT INTO partner_accounts (provider_org_id, external_provider_name, clinic_id)
SELECT provider_org_id, external_provider_name, clinic_id FROM lab_cases
GROUP BY provider_org_id, external_provider_name, clinic_id
ORDER BY min(number)
ON CONFLICT DO NOTHING;

INSERT INTO partner_accounts (provider_org_id, clinic_id) SELECT DISTINCT store_id, clinic_id FROM orders;

-- An account charges only in its provider's currency, so the work without a price now follows a change of that currency.
UPDATE lab_cases SET currency = issuer.currency, fraction_digits = issuer.fraction_digits
FROM organisations issuer
WHERE issuer.id = coalesce(provider_org_id, clinic_id) AND price IS NULL AND lab_cases.currency <> issuer.currency;

UPDATE price_requests SET currency = issuer.currency, fraction_digits = issuer.fraction_digits
FROM organisations issuer
WHERE issuer.id = to_org_id AND quote_price IS NULL AND price_requests.currency <> issuer.currency;
