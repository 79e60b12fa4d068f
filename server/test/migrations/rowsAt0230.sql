-- At least one row in every table, in the schema of migration 0230. Never adapt it to a later schema.
DO $$
DECLARE
  instant timestamptz := '2027-01-20T08:00Z';
  expiry timestamptz := '2027-02-02T00:00Z';
  dentist uuid := gen_random_uuid();
  guardian uuid := gen_random_uuid();
  clinic uuid := gen_random_uuid();
  lab uuid := gen_random_uuid();
  store uuid := gen_random_uuid();
  academy uuid := gen_random_uuid();
  deleted_clinic uuid := gen_random_uuid();
  deleted_academy uuid := gen_random_uuid();
  hidden_patient uuid := gen_random_uuid();
  hidden_appointment uuid := gen_random_uuid();
  patient uuid := gen_random_uuid();
  dependant uuid := gen_random_uuid();
  appointment uuid := gen_random_uuid();
  plan_item uuid := gen_random_uuid();
  invoice uuid := gen_random_uuid();
  clinic_file uuid := gen_random_uuid();
  dentist_file uuid := gen_random_uuid();
  lab_case uuid := gen_random_uuid();
  product uuid := gen_random_uuid();
BEGIN
  INSERT INTO users (id, phone, display_name, locale, country) VALUES
    (dentist, '+201000000001', 'Dr. Karim Adel', 'en', 'EG'),
    (guardian, '+201000000002', 'منى حسن', 'ar', 'EG');
  INSERT INTO sessions (user_id, created_at, expires_at) VALUES (dentist, instant, expiry);
  INSERT INTO devices SELECT id, 'installation-1', 'android', 'Pixel 8', instant FROM sessions;
  INSERT INTO sign_in_codes (destination, code_hash, expires_at) VALUES ('+201000000002', 'hash', expiry);
  INSERT INTO sign_in_attempts VALUES ('+201000000002', 1, NULL, instant);
  INSERT INTO rate_limit_counters VALUES ('codes:+201000000002', 1, expiry);
  INSERT INTO idempotency_keys VALUES (dentist, 'key-1', 'hash', '{"code":"7K3M9QXA"}', expiry, ARRAY[patient]);

  INSERT INTO organisations (id, type, name, currency, fraction_digits, published, deleted, country, city, address, lat, lng, time_zone)
  SELECT *, 'EG', 'Cairo', '12 El Nasr Street', 30.04, 31.24, 'Africa/Cairo'
  FROM (VALUES
    (clinic, 'clinic', 'Nile Smile Clinic', 'EGP', 2, true, false),
    (lab, 'lab', 'Delta Dental Lab', 'EGP', 2, true, false),
    (store, 'store', 'متجر الأسنان', 'KWD', 3, true, false),
    (academy, 'academy', 'Cairo Dental Academy', 'USD', 2, true, false),
    (deleted_clinic, 'clinic', 'Giza Clinic', 'EGP', 2, false, true)
  ) AS fields;
  INSERT INTO memberships (organisation_id, user_id, role, treats_patients)
  SELECT id, dentist, 'owner', type = 'clinic' FROM organisations WHERE NOT deleted;
  INSERT INTO invitations (organisation_id, destination, role, expires_at) VALUES (clinic, 'salma@example.com', 'frontdesk', expiry);
  INSERT INTO weekly_hours VALUES (clinic, NULL, '[{"weekday":1,"start":"09:00","end":"17:00"}]');
  INSERT INTO days_off (clinic_id, start_date, end_date, note) VALUES (clinic, '2027-03-10', '2027-03-12', 'Eid');
  INSERT INTO files VALUES
    (clinic_file, clinic, NULL, dentist, 'x-ray.png', 'image/png', 2048, true, instant),
    (dentist_file, NULL, dentist, dentist, 'portrait.jpg', 'image/jpeg', 4096, true, instant);
  INSERT INTO organisation_photos VALUES (clinic, 0, clinic_file);

  INSERT INTO patients (id, clinic_id, name, phone, national_phone, birth_date, file_number)
  VALUES (patient, clinic, 'ليلى أحمد', '+201001234567', '01001234567', '2015-05-06', '00417');
  INSERT INTO health_files VALUES (patient, clinic, '{Penicillin}', '{Asthma}', '{}', 2, instant, dentist);
  INSERT INTO health_file_attachments VALUES (clinic, patient, clinic_file, instant);
  INSERT INTO appointments (id, clinic_id, patient_id, dentist_user_id, starts_at, duration_min, ends_at, reason, prep_notes, status)
  VALUES (appointment, clinic, patient, dentist, instant, 30, instant + interval '30 minutes', 'Toothache', '', 'attended');
  INSERT INTO visit_notes VALUES (appointment, clinic, 'Deep caries on 36.', 1, instant, dentist);
  INSERT INTO follow_up_contacts VALUES (appointment, 'confirmation', instant, instant);
  INSERT INTO price_list_items (clinic_id, procedure, price) VALUES (clinic, 'Filling', 500.00);
  INSERT INTO plan_items (id, clinic_id, patient_id, tooth, procedure, price, status, done_at, created_at)
  VALUES (plan_item, clinic, patient, 36, 'Filling', 500.00, 'done', instant, instant);

  INSERT INTO invoices (id, clinic_id, patient_id, appointment_id, number, currency, subtotal, discount, paid_total, created_at, issued_at, last_paid_at)
  VALUES (invoice, clinic, patient, appointment, 1, 'EGP', 500.00, 50.00, 200.00, instant, instant, instant);
  INSERT INTO invoice_counters VALUES (clinic, 1);
  INSERT INTO invoice_lines VALUES (clinic, invoice, 1, 'Filling', 1, 500.00, plan_item);
  INSERT INTO payments (clinic_id, invoice_id, amount, method, paid_at, recorded_at, recorded_by_user_id)
  VALUES (clinic, invoice, 200.00, 'cash', instant, instant, dentist);
  INSERT INTO instalments (clinic_id, invoice_id, number, due_date, amount, amount_due) VALUES (clinic, invoice, 1, '2027-02-20', 250.00, 250.00);
  INSERT INTO expenses (clinic_id, category, amount, date, note) VALUES (clinic, 'rent', 75.50, '2027-01-05', '');
  INSERT INTO audit_entries (organisation_id, actor_user_id, is_actor_member, action, patient_id, created_at)
  VALUES (clinic, dentist, true, 'health_file_read', patient, instant);

  INSERT INTO dependants VALUES (dependant, guardian, 'ليلى', '2015-05-06', 'child');
  INSERT INTO patient_link_codes VALUES ('hash', clinic, patient, 0, expiry);
  INSERT INTO patient_links (clinic_id, patient_id, user_id, dependant_id, created_at) VALUES (clinic, patient, guardian, dependant, instant);
  INSERT INTO appointment_grants VALUES (appointment, guardian, dependant);
  INSERT INTO booking_requests (clinic_id, user_id, reason, preferred_date, created_at, expires_at)
  VALUES (clinic, guardian, 'Check-up', '2027-02-01', instant, expiry);
  INSERT INTO notifications (user_id, patient_id, code, record_id, params, created_at, sequence_number)
  VALUES (guardian, patient, 'appointment_moved', appointment, '{"clinicName":"Nile Smile Clinic"}', instant, 1);
  INSERT INTO notification_counters VALUES (guardian, 1);

  INSERT INTO lab_cases (id, clinic_id, provider_org_id, patient_id, kind, number, teeth, instructions, due_date, price, currency, fraction_digits, created_at)
  VALUES (lab_case, clinic, lab, patient, 'lab_case', 1001, '{36}', 'Light contact.', '2027-02-10', 900.00, 'EGP', 2, instant);
  INSERT INTO lab_case_counters VALUES (lab, 1001);
  INSERT INTO lab_case_events (case_id, type, actor_user_id, created_at) VALUES (lab_case, 'received', dentist, instant);
  INSERT INTO lab_case_comments (case_id, author_org_id, author_user_id, text, created_at) VALUES (lab_case, lab, dentist, 'Which shade?', instant);
  INSERT INTO lab_case_files (case_id, purpose, file_id) VALUES (lab_case, 'attachment', clinic_file);
  INSERT INTO price_comparisons (clinic_id, description, created_at) VALUES (clinic, 'Six veneers', instant);
  INSERT INTO price_requests (comparison_id, from_clinic_id, to_org_id, quote_price, lead_days, currency, fraction_digits, created_at)
  SELECT id, clinic, lab, 1200.00, 5, 'EGP', 2, instant FROM price_comparisons;

  INSERT INTO products (id, store_id, sku, name, price, stock) VALUES (product, store, '0042', 'Nitrile gloves', 2.375, 10);
  INSERT INTO group_buys (store_id, product_id, product_name, unit_price, currency, fraction_digits, min_qty, deadline, created_at)
  VALUES (store, product, 'Nitrile gloves', 2.000, 'KWD', 3, 5, expiry, instant);
  INSERT INTO group_buy_joins (group_buy_id, clinic_id, qty, joined_at) SELECT id, clinic, 2, instant FROM group_buys;
  INSERT INTO orders (store_id, clinic_id, number, currency, fraction_digits, total, note, created_at)
  VALUES (store, clinic, 1001, 'KWD', 3, 4.750, '', instant);
  INSERT INTO order_counters VALUES (store, 1001);
  INSERT INTO order_lines SELECT store, id, 1, product, '0042', 'Nitrile gloves', 2, 2.375 FROM orders;

  INSERT INTO dentist_profiles VALUES (dentist, 'karim-adel', 'Endodontist.', '{Endodontics}', dentist_file, true);
  INSERT INTO profile_cases (user_id, caption, before_file_id, after_file_id, consent_confirmed_at, created_at)
  VALUES (dentist, 'Veneers', dentist_file, dentist_file, instant, instant);
  INSERT INTO courses (academy_id, title, description, venue, starts_at, ends_at, seats, fee, enrolled_count)
  VALUES (academy, 'Rotary endodontics', '', 'Hall 1', '2027-02-10T07:00Z', '2027-02-10T14:00Z', 20, 150.00, 1);
  INSERT INTO enrolments (academy_id, course_id, user_id, status, requested_at) SELECT academy, id, guardian, 'enrolled', instant FROM courses;

  INSERT INTO imports (organisation_id, kind, status, file_name, preview, created_at, expires_at)
  VALUES (clinic, 'patients', 'completed', 'patients.csv', '{}', instant, instant);
  INSERT INTO import_problems (import_id, row_number, column_name, value, code, is_row_skipped)
  SELECT id, 2, 'Mobile', '123', 'invalid_phone', false FROM imports;

  INSERT INTO organisation_deletions VALUES (deleted_clinic, '2027-02-19T08:00Z', true, NULL);
  INSERT INTO suspended.memberships VALUES (deleted_clinic, dentist, 'owner', true, instant);
  INSERT INTO suspended.weekly_hours SELECT deleted_clinic, NULL, shifts FROM weekly_hours;
  INSERT INTO suspended.days_off VALUES (gen_random_uuid(), deleted_clinic, NULL, '2027-03-10', '2027-03-12', 'Eid');
  UPDATE organisations SET deleted = false WHERE id = deleted_clinic;
  INSERT INTO patients (id, clinic_id, name) VALUES (hidden_patient, deleted_clinic, 'Mona Hassan');
  INSERT INTO appointments (id, clinic_id, patient_id, starts_at, duration_min, ends_at, reason, prep_notes, status)
  VALUES (hidden_appointment, deleted_clinic, hidden_patient, instant, 30, instant + interval '30 minutes', '', '', 'attended');
  UPDATE organisations SET deleted = true WHERE id = deleted_clinic;
  INSERT INTO suspended.patient_links VALUES (gen_random_uuid(), deleted_clinic, hidden_patient, guardian, NULL, instant);
  INSERT INTO suspended.appointment_grants VALUES (hidden_appointment, guardian, NULL);
  INSERT INTO suspended.booking_requests (id, clinic_id, user_id, reason, preferred_date, status, created_at, expires_at)
  VALUES (gen_random_uuid(), deleted_clinic, guardian, 'Check-up', '2027-02-01', 'cancelled', instant, expiry);

  INSERT INTO organisations (id, type, name, currency, fraction_digits, deleted, country, city, address, time_zone)
  VALUES (deleted_academy, 'academy', 'Giza Academy', 'USD', 2, true, 'EG', 'Giza', '3 Pyramids Road', 'Africa/Cairo');
  INSERT INTO organisation_deletions VALUES (deleted_academy, '2027-02-19T08:00Z', false, NULL);
  INSERT INTO courses (academy_id, title, description, venue, starts_at, ends_at, seats, fee)
  VALUES (deleted_academy, 'Implant basics', '', 'Hall 2', '2027-02-10T07:00Z', '2027-02-10T14:00Z', 20, 150.00);
  INSERT INTO suspended.enrolments
  SELECT gen_random_uuid(), academy_id, id, guardian, 'cancelled', nextval('enrolments_sequence_number_seq'), false, instant
  FROM courses WHERE academy_id = deleted_academy;
END;
$$;
