-- Up Migration

-- One description that a clinic sends to one or more partners. Only the clinic reads it whole.
CREATE TABLE price_comparisons (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  description text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (clinic_id, id)
);
CREATE INDEX ON price_comparisons (clinic_id, created_at, id);

CREATE TABLE price_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  comparison_id uuid NOT NULL,
  from_clinic_id uuid NOT NULL,
  to_org_id uuid NOT NULL REFERENCES organisations,
  quote_price numeric CHECK (quote_price >= 0),
  lead_days integer CHECK (lead_days >= 0),
  quote_note text NOT NULL DEFAULT '',
  currency text NOT NULL,
  fraction_digits integer NOT NULL,
  outcome text CHECK (outcome IN ('accepted', 'declined')),
  status text NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN outcome IS NOT NULL THEN 'closed'
      WHEN quote_price IS NOT NULL THEN 'quoted'
      ELSE 'open'
    END
  ) STORED,
  created_at timestamptz(3) NOT NULL,
  CHECK ((quote_price IS NULL) = (lead_days IS NULL)),
  CHECK (outcome IS DISTINCT FROM 'accepted' OR quote_price IS NOT NULL),
  UNIQUE (comparison_id, to_org_id),
  FOREIGN KEY (from_clinic_id, comparison_id) REFERENCES price_comparisons (clinic_id, id) ON DELETE CASCADE
);
CREATE INDEX ON price_requests (from_clinic_id, created_at, id);
CREATE INDEX ON price_requests (to_org_id, created_at, id);
CREATE INDEX ON price_requests (to_org_id, status, created_at, id);
