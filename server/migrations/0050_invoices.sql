-- Up Migration

CREATE TABLE invoices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  -- NULL on a void invoice whose patient has been deleted.
  patient_id uuid,
  appointment_id uuid,
  dentist_user_id uuid REFERENCES users,
  number integer,
  currency text NOT NULL,
  subtotal numeric NOT NULL CHECK (subtotal >= 0),
  discount numeric NOT NULL CHECK (discount BETWEEN 0 AND subtotal),
  total numeric NOT NULL GENERATED ALWAYS AS (subtotal - discount) STORED,
  -- The sum of the invoice's payments, updated in the transaction that changes them.
  paid_total numeric NOT NULL CHECK (paid_total >= 0),
  status text NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN voided_at IS NOT NULL THEN 'void'
      WHEN issued_at IS NULL THEN 'draft'
      WHEN paid_total >= subtotal - discount THEN 'paid'
      WHEN paid_total > 0 THEN 'partly_paid'
      ELSE 'issued'
    END
  ) STORED,
  created_at timestamptz(3) NOT NULL,
  issued_at timestamptz(3),
  voided_at timestamptz(3),
  -- The latest paid_at of the invoice's payments, updated with paid_total.
  last_paid_at timestamptz(3),
  -- Nothing was due outside this period, so the report of any month reads only the invoices open at its end.
  open_period tstzrange NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN issued_at IS NULL THEN 'empty'
      WHEN voided_at IS NULL AND paid_total < subtotal - discount THEN tstzrange(issued_at, NULL, '()')
      ELSE tstzrange(issued_at, greatest(issued_at, coalesce(voided_at, last_paid_at)), '(]')
    END
  ) STORED,
  -- Counts the changes that a concurrent correction could overwrite. Payments are not among them.
  version integer NOT NULL DEFAULT 1,
  CHECK ((number IS NULL) = (issued_at IS NULL)),
  CHECK (patient_id IS NOT NULL OR voided_at IS NOT NULL),
  UNIQUE (clinic_id, id),
  UNIQUE (clinic_id, number),
  FOREIGN KEY (clinic_id, patient_id) REFERENCES patients (clinic_id, id) ON DELETE SET NULL (patient_id),
  FOREIGN KEY (clinic_id, appointment_id) REFERENCES appointments (clinic_id, id) ON DELETE SET NULL (appointment_id)
);
CREATE INDEX ON invoices (clinic_id, created_at, id);
CREATE INDEX ON invoices (clinic_id, status, created_at, id);
CREATE INDEX ON invoices (patient_id, created_at, id);
CREATE INDEX ON invoices (appointment_id);
CREATE INDEX ON invoices USING gist (clinic_id, open_period) WHERE NOT isempty(open_period);
CREATE UNIQUE INDEX invoices_one_per_appointment ON invoices (appointment_id) WHERE voided_at IS NULL;

CREATE TABLE invoice_counters (
  clinic_id uuid PRIMARY KEY REFERENCES organisations ON DELETE CASCADE,
  last_number integer NOT NULL
);

CREATE TABLE invoice_lines (
  clinic_id uuid NOT NULL,
  invoice_id uuid NOT NULL,
  line_index integer NOT NULL,
  description text NOT NULL,
  qty integer NOT NULL CHECK (qty > 0),
  unit_price numeric NOT NULL CHECK (unit_price >= 0),
  -- Cleared when the invoice is voided, so that a plan item is on at most one invoice that is not void.
  plan_item_id uuid,
  PRIMARY KEY (invoice_id, line_index),
  FOREIGN KEY (clinic_id, invoice_id) REFERENCES invoices (clinic_id, id) ON DELETE CASCADE
);
CREATE UNIQUE INDEX invoice_lines_one_per_plan_item ON invoice_lines (plan_item_id) WHERE plan_item_id IS NOT NULL;

CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL,
  invoice_id uuid NOT NULL,
  amount numeric NOT NULL CHECK (amount <> 0),
  method text NOT NULL CHECK (method IN ('cash', 'card', 'transfer')),
  paid_at timestamptz(3) NOT NULL,
  -- The next three columns apply to a refund, which is a payment with a negative amount.
  reason text CHECK (reason IS NULL OR amount < 0),
  still_owed boolean NOT NULL DEFAULT false CHECK (NOT still_owed OR amount < 0),
  added_discount numeric NOT NULL DEFAULT 0 CHECK (added_discount BETWEEN 0 AND greatest(-amount, 0)),
  recorded_at timestamptz(3) NOT NULL,
  recorded_by_user_id uuid NOT NULL REFERENCES users,
  FOREIGN KEY (clinic_id, invoice_id) REFERENCES invoices (clinic_id, id) ON DELETE CASCADE
);
CREATE INDEX ON payments (clinic_id, paid_at, id) INCLUDE (amount);
CREATE INDEX ON payments (invoice_id);
