-- Up Migration

-- A payment belongs to a patient, and allocations tie it to invoices.
ALTER TABLE payments
  -- NULL once the patient has been deleted.
  ADD COLUMN patient_id uuid,
  -- The invoice on which the payment was recorded, if any. Its allocations say which invoices it covers.
  ALTER COLUMN invoice_id DROP NOT NULL,
  ADD COLUMN amount_currency text,
  ADD COLUMN is_deposit boolean NOT NULL DEFAULT false,
  -- The part of a deposit that has not been applied. Negative on a refund of a deposit.
  ADD COLUMN held_amount numeric NOT NULL DEFAULT 0 CHECK (held_amount BETWEEN least(amount, 0) AND greatest(amount, 0)),
  ADD COLUMN note text NOT NULL DEFAULT '',
  -- The payments of one checkout share a number. A refund has none.
  ADD COLUMN receipt_number integer,
  ADD COLUMN version integer NOT NULL DEFAULT 1;

UPDATE payments SET patient_id = numbered.patient_id, amount_currency = currency, receipt_number = numbered.receipt_number
FROM (
  SELECT payments.id, invoices.patient_id, currency,
    CASE WHEN amount > 0 THEN
      row_number() OVER (PARTITION BY payments.clinic_id, amount > 0 ORDER BY recorded_at, payments.id)
    END AS receipt_number
  FROM payments JOIN invoices ON invoices.id = invoice_id
) numbered
WHERE numbered.id = payments.id;

ALTER TABLE payments
  ALTER COLUMN amount_currency SET NOT NULL,
  ADD CHECK ((receipt_number IS NULL) = (amount < 0)),
  ADD UNIQUE (clinic_id, id),
  ADD FOREIGN KEY (clinic_id, amount_currency) REFERENCES organisations (id, currency) ON DELETE CASCADE,
  ADD FOREIGN KEY (clinic_id, patient_id) REFERENCES patients (clinic_id, id) ON DELETE SET NULL (patient_id);
CREATE INDEX ON payments (patient_id, paid_at);
CREATE INDEX ON payments (clinic_id, receipt_number);

CREATE TABLE receipt_counters (
  clinic_id uuid PRIMARY KEY REFERENCES organisations ON DELETE CASCADE,
  last_number integer NOT NULL
);
INSERT INTO receipt_counters SELECT clinic_id, max(receipt_number) FROM payments WHERE amount > 0 GROUP BY clinic_id;

CREATE TABLE allocations (
  sequence_number bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  clinic_id uuid NOT NULL,
  payment_id uuid NOT NULL,
  invoice_id uuid NOT NULL,
  -- Negative for a refund, and for the release of an earlier allocation.
  amount numeric NOT NULL CHECK (amount <> 0),
  allocated_at timestamptz(3) NOT NULL,
  FOREIGN KEY (clinic_id, payment_id) REFERENCES payments (clinic_id, id) ON DELETE CASCADE,
  FOREIGN KEY (clinic_id, invoice_id) REFERENCES invoices (clinic_id, id) ON DELETE CASCADE
);
CREATE INDEX ON allocations (payment_id);
CREATE INDEX ON allocations (invoice_id);
CREATE INDEX ON allocations (clinic_id, allocated_at) INCLUDE (invoice_id, amount);

CREATE TABLE write_offs (
  id uuid PRIMARY KEY,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  clinic_id uuid NOT NULL,
  invoice_id uuid NOT NULL,
  -- Set when a refund caused the write-off, which then changes only with that refund.
  refund_id uuid UNIQUE,
  amount numeric NOT NULL CHECK (amount > 0),
  reason text NOT NULL,
  written_off_at timestamptz(3) NOT NULL,
  -- An array of { dueDate, amount }: what the write-off took from each instalment, and its removal gives back.
  instalment_reductions jsonb NOT NULL DEFAULT '[]',
  version integer NOT NULL DEFAULT 1,
  FOREIGN KEY (clinic_id, invoice_id) REFERENCES invoices (clinic_id, id) ON DELETE CASCADE,
  FOREIGN KEY (clinic_id, refund_id) REFERENCES payments (clinic_id, id) ON DELETE CASCADE
);
CREATE INDEX ON write_offs (invoice_id);

-- The discount that a refund added becomes a write-off, up to the invoice's present discount.
INSERT INTO write_offs (id, clinic_id, invoice_id, refund_id, amount, reason, written_off_at)
SELECT * FROM (
  SELECT payments.id, payments.clinic_id, invoice_id, payments.id AS refund_id,
    least(added_discount, discount + added_discount - sum(added_discount) OVER running) AS amount,
    coalesce(reason, '') AS reason, greatest(paid_at, issued_at) AS written_off_at
  FROM payments JOIN invoices ON invoices.id = invoice_id
  WHERE added_discount > 0
  WINDOW running AS (PARTITION BY invoice_id ORDER BY paid_at, payments.id)
) refunds
WHERE amount > 0
ORDER BY written_off_at;

ALTER TABLE payments DROP COLUMN added_discount;

-- The excess on an invoice that is not void becomes credit. It is taken from the latest payments.
CREATE TEMPORARY TABLE credits ON COMMIT DROP AS
SELECT * FROM (
  SELECT payments.id AS payment_id, payments.patient_id, paid_at,
    least(amount, paid_total - total + amount - sum(amount) OVER running) AS amount
  FROM payments JOIN invoices ON invoices.id = invoice_id
  WHERE amount > 0 AND voided_at IS NULL AND paid_total > total
  WINDOW running AS (PARTITION BY invoice_id ORDER BY paid_at DESC, payments.id)
) excesses
WHERE amount > 0;

INSERT INTO allocations (clinic_id, payment_id, invoice_id, amount, allocated_at)
SELECT payments.clinic_id, payments.id, invoice_id, payments.amount - coalesce(credits.amount, 0),
  greatest(payments.paid_at, issued_at)
FROM payments
JOIN invoices ON invoices.id = invoice_id
LEFT JOIN credits ON payment_id = payments.id
WHERE payments.amount IS DISTINCT FROM credits.amount
ORDER BY payments.paid_at;

DROP VIEW patient_balances;
ALTER TABLE invoices
  DROP COLUMN total,
  DROP COLUMN status,
  DROP COLUMN open_period,
  ADD COLUMN write_off_total numeric NOT NULL DEFAULT 0,
  -- Voiding turned the invoice's payments into credit. Otherwise a void invoice keeps them.
  ADD COLUMN payments_released boolean NOT NULL DEFAULT false CHECK (voided_at IS NOT NULL OR NOT payments_released),
  -- The local date of issued_at, which is the due date of an invoice without instalments.
  ADD COLUMN issue_date date;

UPDATE invoices SET
  issue_date = (issued_at AT TIME ZONE time_zone)::date,
  write_off_total = round(0, fraction_digits),
  paid_total = CASE WHEN voided_at IS NULL THEN least(paid_total, subtotal - discount) ELSE paid_total END
FROM organisations WHERE organisations.id = clinic_id;

UPDATE invoices SET write_off_total = amount, discount = discount - amount
FROM (SELECT invoice_id, sum(amount) AS amount FROM write_offs GROUP BY invoice_id) totals
WHERE invoice_id = id;

-- paid_total is now the sum of the allocations, and last_paid_at the date of the latest allocation or write-off.
ALTER TABLE invoices
  ADD COLUMN total numeric NOT NULL GENERATED ALWAYS AS (subtotal - discount - write_off_total) STORED,
  ADD COLUMN status text NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN voided_at IS NOT NULL THEN 'void'
      WHEN issued_at IS NULL THEN 'draft'
      WHEN paid_total >= subtotal - discount - write_off_total THEN 'paid'
      WHEN paid_total > 0 THEN 'partly_paid'
      ELSE 'issued'
    END
  ) STORED,
  ADD COLUMN open_period tstzrange NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN issued_at IS NULL THEN 'empty'
      WHEN voided_at IS NULL AND paid_total < subtotal - discount - write_off_total THEN tstzrange(issued_at, NULL, '()')
      ELSE tstzrange(issued_at, greatest(issued_at, coalesce(voided_at, last_paid_at)), '(]')
    END
  ) STORED,
  ADD CHECK (write_off_total BETWEEN 0 AND subtotal - discount),
  ADD CHECK (voided_at IS NOT NULL OR paid_total <= subtotal - discount - write_off_total),
  ADD CHECK ((issue_date IS NULL) = (issued_at IS NULL));

-- Dropping the generated columns dropped the indexes that included them.
CREATE INDEX invoices_patient_index ON invoices (patient_id, created_at, id) INCLUDE (clinic_id, status);
CREATE INDEX invoices_status_index ON invoices (clinic_id, status, created_at, id);
CREATE INDEX invoices_open_period_index ON invoices USING gist (clinic_id, open_period)
  INCLUDE (id, total, paid_total, last_paid_at) WHERE NOT isempty(open_period);

-- One row for each unpaid instalment, and for each unpaid invoice without instalments.
CREATE VIEW dues AS
  SELECT invoices.clinic_id, patient_id, invoices.id AS invoice_id, invoices.number AS invoice_number,
    instalments.number AS instalment_number, coalesce(due_date, issue_date) AS due_date,
    coalesce(amount_due, total - paid_total) AS amount
  FROM invoices
  LEFT JOIN instalments ON invoice_id = invoices.id AND amount_due > 0
  WHERE status IN ('issued', 'partly_paid');

-- A patient never has both credit and an amount due. The credits and the dues are each laid out
-- as consecutive ranges of one running total, and each overlap of two ranges is an allocation.
CREATE TEMPORARY TABLE credit_allocations ON COMMIT DROP AS
SELECT clinic_id, payment_id, invoice_id, instalment_number, paid_at,
  upper(credit_range * due_range) - lower(credit_range * due_range) AS amount
FROM (
  SELECT *, numrange(sum(amount) OVER running - amount, sum(amount) OVER running) AS credit_range
  FROM credits WINDOW running AS (PARTITION BY patient_id ORDER BY paid_at, payment_id)
) credits
JOIN (
  SELECT *, numrange(sum(amount) OVER running - amount, sum(amount) OVER running) AS due_range
  FROM dues WINDOW running AS (PARTITION BY patient_id ORDER BY due_date, invoice_number, instalment_number)
) dues ON dues.patient_id = credits.patient_id AND credit_range && due_range;

INSERT INTO allocations (clinic_id, payment_id, invoice_id, amount, allocated_at)
SELECT invoices.clinic_id, payment_id, invoice_id, amount, greatest(paid_at, issued_at)
FROM credit_allocations JOIN invoices ON id = invoice_id;

UPDATE instalments SET
  amount_due = amount_due - covered.amount,
  paid_at = CASE WHEN amount_due = covered.amount THEN covered.paid_at END
FROM (
  SELECT invoice_id, instalment_number, sum(amount) AS amount, max(greatest(paid_at, issued_at)) AS paid_at
  FROM credit_allocations JOIN invoices ON id = invoice_id
  GROUP BY invoice_id, instalment_number
) covered
WHERE covered.invoice_id = instalments.invoice_id AND instalment_number = number;

UPDATE invoices SET (paid_total, last_paid_at) = (SELECT sum(amount), max(allocated_at) FROM allocations WHERE invoice_id = id)
WHERE id IN (SELECT invoice_id FROM credit_allocations);

-- The totals of a patient's invoices and payments, updated in the transaction that changes them.
CREATE TABLE patient_accounts (
  patient_id uuid PRIMARY KEY,
  clinic_id uuid NOT NULL,
  amount_due numeric NOT NULL CHECK (amount_due >= 0),
  credit numeric NOT NULL CHECK (credit >= 0),
  deposit numeric NOT NULL CHECK (deposit >= 0),
  earliest_due_date date CHECK ((earliest_due_date IS NULL) = (amount_due = 0)),
  version integer NOT NULL DEFAULT 1,
  CHECK (amount_due = 0 OR credit = 0),
  FOREIGN KEY (clinic_id, patient_id) REFERENCES patients (clinic_id, id) ON DELETE CASCADE
);

INSERT INTO patient_accounts (patient_id, clinic_id, amount_due, credit, deposit, earliest_due_date)
SELECT patient_id, clinic_id, sum(amount_due), sum(credit), 0, min(due_date)
FROM (
  SELECT patient_id, clinic_id, amount AS amount_due, 0 AS credit, due_date FROM dues
  UNION ALL
  SELECT patient_id, clinic_id, 0, amount, NULL FROM payments
  UNION ALL
  SELECT patient_id, clinic_id, 0, -paid_total, NULL FROM invoices
) entries
WHERE patient_id IS NOT NULL
GROUP BY patient_id, clinic_id;

CREATE INDEX ON patient_accounts (clinic_id, amount_due, patient_id) WHERE amount_due > 0;
CREATE INDEX ON patient_accounts (clinic_id, earliest_due_date, patient_id) WHERE amount_due > 0;

-- Lets the domains that precede billing read a patient's figures. A patient without money has no row.
CREATE VIEW patient_balances AS
  SELECT patient_id, amount_due - credit AS balance, amount_due, deposit FROM patient_accounts;
