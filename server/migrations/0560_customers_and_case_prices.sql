-- Up Migration

-- A customer of a lab, imaging centre or store that has not joined. Only that provider reads it.
CREATE TABLE customers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  provider_org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  name text NOT NULL,
  phone text NOT NULL,
  search_text text COLLATE "C" NOT NULL
    GENERATED ALWAYS AS (build_search_key(name) || ' ' || replace(phone, '+', '00')) STORED,
  created_at timestamptz(3) NOT NULL,
  version integer NOT NULL DEFAULT 1,
  UNIQUE (provider_org_id, id)
);
CREATE UNIQUE INDEX customers_search_index ON customers (provider_org_id, search_text);
CREATE TRIGGER advance_version BEFORE UPDATE ON customers FOR EACH ROW EXECUTE FUNCTION advance_version();

-- A row without a clinic or a customer applies to all of them, and one without a material to every material.
CREATE TABLE case_prices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  provider_org_id uuid NOT NULL,
  clinic_id uuid REFERENCES organisations ON DELETE CASCADE,
  customer_id uuid,
  work_type text,
  material text,
  study_type text,
  unit text NOT NULL CHECK (unit IN ('tooth', 'case')),
  price numeric NOT NULL CHECK (price >= 0),
  amount_currency text NOT NULL,
  version integer NOT NULL DEFAULT 1,
  CHECK (num_nonnulls(clinic_id, customer_id) <= 1),
  CHECK (num_nonnulls(work_type, study_type) = 1),
  CHECK (study_type IS NULL OR (material IS NULL AND unit = 'case')),
  UNIQUE NULLS NOT DISTINCT (provider_org_id, work_type, study_type, material, clinic_id, customer_id),
  FOREIGN KEY (provider_org_id, amount_currency) REFERENCES organisations (id, currency) ON DELETE CASCADE,
  FOREIGN KEY (provider_org_id, customer_id) REFERENCES customers (provider_org_id, id) ON DELETE CASCADE
);
CREATE INDEX ON case_prices (clinic_id) WHERE clinic_id IS NOT NULL;
CREATE TRIGGER advance_version BEFORE UPDATE ON case_prices FOR EACH ROW EXECUTE FUNCTION advance_version();

ALTER TABLE lab_cases
  ALTER COLUMN clinic_id DROP NOT NULL,
  ADD COLUMN customer_id uuid,
  -- Replaces patient_id on a customer's case.
  ADD COLUMN customer_patient_name text,
  -- Stays after the dentist has left, because their commission depends on it.
  ADD COLUMN dentist_user_id uuid REFERENCES users,
  ADD COLUMN technician_user_id uuid,
  ADD COLUMN plan_item_id uuid,
  ADD COLUMN try_in_of_case_id uuid,
  -- NULL on a remake that is older than this column.
  ADD COLUMN remake_cost_bearer text CHECK (remake_cost_bearer IN ('clinic', 'provider')),
  ADD COLUMN price_request_id uuid REFERENCES price_requests ON DELETE SET NULL,
  -- True on the one case of a quote that is charged for it.
  ADD COLUMN has_quote_price boolean NOT NULL DEFAULT false,
  -- True while the price comes from case_prices, so that it follows an edit of the prescription.
  ADD COLUMN has_list_price boolean NOT NULL DEFAULT false,
  ADD CHECK (num_nonnulls(clinic_id, customer_id) = 1),
  ADD CHECK (
    customer_id IS NULL OR (provider_org_id IS NOT NULL AND num_nonnulls(patient_id, dentist_user_id, plan_item_id) = 0)
  ),
  ADD CHECK (customer_id IS NOT NULL OR customer_patient_name IS NULL),
  ADD CHECK (num_nonnulls(try_in_of_case_id, remake_of_case_id) <= 1),
  ADD FOREIGN KEY (provider_org_id, customer_id) REFERENCES customers (provider_org_id, id),
  ADD FOREIGN KEY (provider_org_id, technician_user_id) REFERENCES memberships (organisation_id, user_id)
    ON DELETE SET NULL (technician_user_id),
  ADD FOREIGN KEY (clinic_id, plan_item_id) REFERENCES plan_items (clinic_id, id) ON DELETE SET NULL (plan_item_id),
  ADD FOREIGN KEY (clinic_id, try_in_of_case_id) REFERENCES lab_cases (clinic_id, id)
    ON DELETE SET NULL (try_in_of_case_id),
  ADD UNIQUE (customer_id, id);

-- A composite foreign key is not checked while clinic_id is NULL, so a customer's links need their own.
ALTER TABLE lab_cases
  ADD FOREIGN KEY (customer_id, remake_of_case_id) REFERENCES lab_cases (customer_id, id)
    ON DELETE SET NULL (remake_of_case_id),
  ADD FOREIGN KEY (customer_id, try_in_of_case_id) REFERENCES lab_cases (customer_id, id)
    ON DELETE SET NULL (try_in_of_case_id);

CREATE UNIQUE INDEX lab_cases_one_per_quote ON lab_cases (price_request_id) WHERE has_quote_price;
CREATE INDEX ON lab_cases (price_request_id) WHERE price_request_id IS NOT NULL;
CREATE INDEX ON lab_cases (try_in_of_case_id) WHERE try_in_of_case_id IS NOT NULL;
CREATE INDEX ON lab_cases (plan_item_id) WHERE plan_item_id IS NOT NULL;
CREATE INDEX ON lab_cases (provider_org_id, clinic_id, status, due_date, id);
CREATE INDEX ON lab_cases (customer_id, status, due_date, id) WHERE customer_id IS NOT NULL;
CREATE INDEX ON lab_cases (provider_org_id, technician_user_id, status, due_date, id) WHERE technician_user_id IS NOT NULL;
CREATE INDEX lab_cases_customer_patient_index ON lab_cases
  USING gin (provider_org_id, (build_search_key(customer_patient_name) COLLATE "C") gin_trgm_ops)
  WITH (gin_pending_list_limit = 128) WHERE customer_patient_name IS NOT NULL;

ALTER TABLE lab_case_events
  -- Both are NULL on an event that changed no price, or that is older than these columns.
  ADD COLUMN old_price numeric,
  ADD COLUMN new_price numeric,
  DROP CONSTRAINT lab_case_events_type_check,
  ADD CONSTRAINT lab_case_events_type_check CHECK (type IN (
    'received', 'in_work', 'ready', 'delivered', 'cancelled', 'edited', 'priced', 'results_added', 'result_removed'
  ));

ALTER TABLE orders
  ALTER COLUMN clinic_id DROP NOT NULL,
  ADD COLUMN customer_id uuid,
  -- The accepted quote that became this order.
  ADD COLUMN price_request_id uuid REFERENCES price_requests ON DELETE SET NULL,
  ADD CHECK (num_nonnulls(clinic_id, customer_id) = 1),
  ADD FOREIGN KEY (store_id, customer_id) REFERENCES customers (provider_org_id, id);
CREATE INDEX ON orders (customer_id, created_at, id) WHERE customer_id IS NOT NULL;
CREATE UNIQUE INDEX orders_one_per_quote ON orders (price_request_id) WHERE price_request_id IS NOT NULL;

ALTER TABLE products ADD COLUMN category text;
CREATE INDEX products_category_index ON products (store_id, category, search_text, id) WHERE category IS NOT NULL;
-- Not unique, because a store keeps the SKUs that already differ only by letter case.
CREATE INDEX products_lower_sku_index ON products (store_id, lower(sku COLLATE "und-x-icu"));
CREATE OR REPLACE TRIGGER advance_version
  BEFORE UPDATE OF sku, name, category, price, low_stock_threshold, photo_file_id ON products
  FOR EACH ROW EXECUTE FUNCTION advance_version();
