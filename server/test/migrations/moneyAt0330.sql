-- Invoices and payments as the release with migration 0330 stored them. Never adapt it to a later schema.
DO $$
DECLARE
  clinic uuid := (SELECT id FROM organisations WHERE name = 'Nile Smile Clinic');
  dentist uuid := (SELECT id FROM users WHERE phone = '+201000000001');
  first_day timestamptz := '2026-12-01T08:00Z';
BEGIN
  INSERT INTO patients (clinic_id, name)
  SELECT clinic, unnest('{Overpaid,Credited,Refunded,Rediscounted,Indebted,Voided,Scheduled}'::text[]);

  -- Invoice n is issued on day n. Invoice 10 is that of a deleted patient.
  INSERT INTO invoices (clinic_id, patient_id, number, currency, subtotal, discount, paid_total, created_at, issued_at, voided_at)
  SELECT clinic, (SELECT id FROM patients WHERE name = patient_name), number, 'EGP', subtotal, discount, 0.00,
    first_day + number * interval '1 day', first_day + number * interval '1 day',
    CASE WHEN is_void THEN first_day + interval '20 days' END
  FROM (VALUES
    (2, 'Overpaid', 450.00, 0.00, false),
    (3, 'Overpaid', 200.00, 0.00, false),
    (4, 'Credited', 300.00, 0.00, false),
    (5, 'Refunded', 300.00, 120.00, false),
    (6, 'Rediscounted', 300.00, 40.00, false),
    (7, 'Indebted', 300.00, 0.00, false),
    (8, 'Voided', 300.00, 0.00, true),
    (9, 'Voided', 100.00, 0.00, false),
    (10, NULL, 300.00, 50.00, true),
    (11, 'Scheduled', 300.00, 0.00, false),
    (12, 'Scheduled', 50.00, 0.00, false)
  ) AS fields (number, patient_name, subtotal, discount, is_void);
  UPDATE invoice_counters SET last_number = 12 WHERE clinic_id = clinic;

  INSERT INTO invoice_lines (clinic_id, invoice_id, line_index, description, qty, unit_price)
  SELECT clinic, id, 1, CASE WHEN patient_id IS NULL THEN '' ELSE 'Filling' END, 1, subtotal FROM invoices WHERE number > 1;

  INSERT INTO payments (clinic_id, invoice_id, amount, method, paid_at, reason, still_owed, added_discount, recorded_at, recorded_by_user_id)
  SELECT clinic, id, amount, 'cash', first_day + day_offset * interval '1 day',
    CASE WHEN amount < 0 AND patient_id IS NOT NULL THEN 'Goodwill' END, still_owed, added_discount,
    first_day + day_offset * interval '1 day', dentist
  FROM (VALUES
    (2, 2, 500.00, false, 0),
    (3, 3, 150.00, false, 0),
    (4, 4, 400.00, false, 0),
    (4, 5, -30.00, false, 0),
    (5, 5, 280.00, false, 0),
    (5, 6, -100.00, false, 100.00),
    (6, 6, 300.00, false, 0),
    (6, 7, -100.00, false, 100.00),
    (7, 7, 300.00, false, 0),
    (7, 8, -100.00, true, 0),
    (8, 8, 350.00, false, 0),
    (10, 10, 300.00, false, 0),
    (10, 11, -50.00, false, 50.00),
    (11, 11, 100.00, false, 0),
    (12, 12, 180.00, false, 0)
  ) AS fields (number, day_offset, amount, still_owed, added_discount)
  JOIN invoices USING (number);
  UPDATE invoices SET (paid_total, last_paid_at) = (
    SELECT coalesce(sum(amount), 0.00), max(paid_at) FROM payments WHERE invoice_id = invoices.id
  );

  INSERT INTO instalments (clinic_id, invoice_id, number, due_date, amount, amount_due, paid_at)
  SELECT clinic, id, part, date '2026-11-12' + part * interval '1 month', 100.00,
    CASE WHEN part = 1 THEN 0.00 ELSE 100.00 END, CASE WHEN part = 1 THEN last_paid_at END
  FROM invoices, generate_series(1, 3) part WHERE number = 11;

  -- A visit on the day of the upgrade that has been invoiced.
  WITH visit AS (
    INSERT INTO appointments (clinic_id, patient_id, starts_at, duration_min, ends_at, reason, prep_notes, status)
    SELECT clinic, id, now(), 30, now() + interval '30 minutes', 'Filling', '', 'attended' FROM patients WHERE name = 'Indebted'
    RETURNING id
  )
  UPDATE invoices SET appointment_id = visit.id FROM visit WHERE number = 7;
END
$$;
