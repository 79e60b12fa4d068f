-- Up Migration

ALTER TABLE invoice_lines
  ADD FOREIGN KEY (clinic_id, plan_item_id) REFERENCES plan_items (clinic_id, id) ON DELETE SET NULL (plan_item_id);

CREATE TABLE instalments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL,
  invoice_id uuid NOT NULL,
  -- Counts from 1 in order of due_date.
  number integer NOT NULL CHECK (number > 0),
  due_date date NOT NULL,
  amount numeric NOT NULL CHECK (amount > 0),
  -- amount_due and paid_at follow from the invoice's payments, and change in the same transaction.
  amount_due numeric NOT NULL CHECK (amount_due BETWEEN 0 AND amount),
  paid_at timestamptz(3),
  CHECK ((amount_due = 0) = (paid_at IS NOT NULL)),
  UNIQUE (invoice_id, number),
  FOREIGN KEY (clinic_id, invoice_id) REFERENCES invoices (clinic_id, id) ON DELETE CASCADE
);
CREATE INDEX ON instalments (clinic_id, due_date, id) WHERE paid_at IS NULL;

CREATE TABLE expenses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  -- The key of a standard category, or a name that the clinic chose.
  category text NOT NULL CHECK (category <> ''),
  amount numeric NOT NULL CHECK (amount > 0),
  date date NOT NULL,
  note text NOT NULL
);
CREATE INDEX ON expenses (clinic_id, date, id);
CREATE INDEX ON expenses (clinic_id, category, date, id);
