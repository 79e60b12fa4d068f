-- Up Migration

-- Orders patients by one word of search_text, counted from 1, and then by name.
-- The word is truncated to keep the key within the size of an index entry.
CREATE FUNCTION get_word_sort_key(search_text text, word_number integer) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN left(split_part(search_text, ' ', word_number), 20) || ' ' || search_text;

-- A search for a common father's or family name reads one page of these instead of sorting every match.
CREATE INDEX patients_second_word_index ON patients (clinic_id, archived, get_word_sort_key(search_text, 2), id);
CREATE INDEX patients_third_word_index ON patients (clinic_id, archived, get_word_sort_key(search_text, 3), id);
CREATE INDEX patients_fourth_word_index ON patients (clinic_id, archived, get_word_sort_key(search_text, 4), id);

-- Reports read these indexes alone. A clinic's entries are adjacent there, while its rows lie among other clinics'.
DROP INDEX payments_clinic_id_paid_at_id_amount_idx;
CREATE INDEX payments_report_index ON payments (clinic_id, paid_at, id) INCLUDE (amount, method, invoice_id);
CREATE INDEX invoices_dentist_index ON invoices (clinic_id, id) INCLUDE (dentist_user_id);
DROP INDEX invoices_clinic_id_open_period_idx;
CREATE INDEX invoices_open_period_index ON invoices USING gist (clinic_id, open_period)
  INCLUDE (id, subtotal, total, paid_total, last_paid_at) WHERE NOT isempty(open_period);

-- An invoice search and the map also read their indexes alone.
DROP INDEX invoices_patient_id_created_at_id_idx;
CREATE INDEX invoices_patient_index ON invoices (patient_id, created_at, id) INCLUDE (clinic_id, status);

DROP INDEX organisations_map_index;
CREATE INDEX organisations_map_index ON organisations (country, lat, lng) INCLUDE (type) WHERE published;
CREATE INDEX organisations_lng_index ON organisations (country, lng) INCLUDE (type) WHERE published;
