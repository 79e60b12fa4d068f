-- Up Migration

-- A row applies from start_month until the dentist's next row. It stays after the dentist has left.
CREATE TABLE commission_terms (
  clinic_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  dentist_user_id uuid NOT NULL REFERENCES users,
  start_month text COLLATE "C" NOT NULL CHECK (start_month ~ '^\d{4}-\d{2}$'),
  percent numeric NOT NULL CHECK (percent BETWEEN 0 AND 100),
  lab_cost_deduction text NOT NULL CHECK (lab_cost_deduction IN ('none', 'before_percent', 'after_percent')),
  -- Counts the changes to all the dentist's terms, so the latest row has the current version.
  version integer NOT NULL,
  PRIMARY KEY (clinic_id, dentist_user_id, start_month)
);
CREATE INDEX ON commission_terms (dentist_user_id);

CREATE TABLE payouts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL,
  dentist_user_id uuid NOT NULL REFERENCES users,
  amount numeric NOT NULL CHECK (amount > 0),
  amount_currency text NOT NULL,
  date date NOT NULL,
  version integer NOT NULL DEFAULT 1,
  FOREIGN KEY (clinic_id, amount_currency) REFERENCES organisations (id, currency) ON DELETE CASCADE
);
CREATE INDEX ON payouts (clinic_id, dentist_user_id, date) INCLUDE (amount);
CREATE INDEX ON payouts (dentist_user_id, clinic_id);
CREATE TRIGGER advance_version BEFORE UPDATE ON payouts FOR EACH ROW EXECUTE FUNCTION advance_version();

-- The dentists who have earnings at a clinic, including those who have left it.
CREATE VIEW commission_dentists AS
  SELECT * FROM (
    SELECT clinic_id, dentist_user_id FROM commission_terms
    UNION SELECT clinic_id, dentist_user_id FROM payouts
  ) dentists
  WHERE NOT EXISTS (SELECT FROM organisation_deletions WHERE organisation_id = clinic_id);

-- What a case that is priced in another currency cost the clinic in its own.
CREATE TABLE case_costs (
  case_id uuid PRIMARY KEY,
  clinic_id uuid NOT NULL,
  amount numeric NOT NULL CHECK (amount >= 0),
  amount_currency text NOT NULL,
  -- The case's price when amount was entered.
  case_price numeric NOT NULL,
  version integer NOT NULL DEFAULT 1,
  FOREIGN KEY (clinic_id, case_id) REFERENCES lab_cases (clinic_id, id) ON DELETE CASCADE,
  FOREIGN KEY (clinic_id, amount_currency) REFERENCES organisations (id, currency) ON DELETE CASCADE
);
CREATE INDEX ON case_costs (clinic_id);
CREATE TRIGGER advance_version BEFORE UPDATE ON case_costs FOR EACH ROW EXECUTE FUNCTION advance_version();

-- A payment to a partner, or a payout, has at most one expense, which changes only through that source.
ALTER TABLE expenses
  ADD COLUMN partner_payment_id uuid UNIQUE REFERENCES partner_payments ON DELETE CASCADE,
  ADD COLUMN payout_id uuid UNIQUE REFERENCES payouts ON DELETE CASCADE,
  ADD CHECK (num_nonnulls(partner_payment_id, payout_id) <= 1);

-- Lets billing read whom such an expense paid.
CREATE VIEW expense_sources AS
  SELECT payments.id, 'partner_payment' AS type, coalesce(provider_org_id, accounts.id) AS payee_id,
    coalesce(providers.name, external_provider_name) AS payee_name
  FROM partner_payments payments
  JOIN partner_accounts accounts ON accounts.id = account_id
  LEFT JOIN organisations providers ON providers.id = provider_org_id
  UNION ALL
  SELECT payouts.id, 'payout', dentist_user_id, display_name FROM payouts JOIN users ON users.id = dentist_user_id;
