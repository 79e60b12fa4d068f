-- Up Migration

CREATE TABLE products (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  sku text NOT NULL,
  name text NOT NULL,
  price numeric NOT NULL CHECK (price >= 0),
  stock integer NOT NULL CHECK (stock >= 0),
  low_stock_threshold integer NOT NULL DEFAULT 5 CHECK (low_stock_threshold >= 0),
  photo_file_id uuid,
  -- Starts with the name, so that it also gives the list its order.
  search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search_text(name || ' ' || sku)) STORED,
  UNIQUE (store_id, id),
  UNIQUE (store_id, sku),
  FOREIGN KEY (store_id, photo_file_id) REFERENCES files (organisation_id, id) ON DELETE SET NULL (photo_file_id)
);
CREATE INDEX products_search_index ON products (store_id, search_text, id);
CREATE INDEX products_low_stock_index ON products (store_id, search_text, id) WHERE stock <= low_stock_threshold;
CREATE INDEX ON products (photo_file_id) WHERE photo_file_id IS NOT NULL;

-- Group buys and orders belong to both parties, so they do not cascade from either organisation.
CREATE TABLE group_buys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store_id uuid NOT NULL REFERENCES organisations,
  -- NULL on an ended group buy whose product has been deleted; product_name then names it.
  product_id uuid,
  product_name text NOT NULL,
  unit_price numeric NOT NULL CHECK (unit_price >= 0),
  currency text NOT NULL,
  fraction_digits integer NOT NULL,
  min_qty integer NOT NULL CHECK (min_qty > 0),
  deadline timestamptz(3) NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'reached', 'closed', 'failed')),
  created_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3),
  CHECK ((ended_at IS NULL) = (status IN ('open', 'reached'))),
  CHECK (product_id IS NOT NULL OR ended_at IS NOT NULL),
  UNIQUE (store_id, id),
  FOREIGN KEY (store_id, product_id) REFERENCES products (store_id, id) ON DELETE SET NULL (product_id)
);
CREATE INDEX ON group_buys (store_id, created_at, id);
CREATE INDEX ON group_buys (product_id);
CREATE INDEX ON group_buys (deadline) WHERE ended_at IS NULL;

CREATE TABLE group_buy_joins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  group_buy_id uuid NOT NULL REFERENCES group_buys ON DELETE CASCADE,
  clinic_id uuid NOT NULL REFERENCES organisations,
  qty integer NOT NULL CHECK (qty > 0),
  joined_at timestamptz(3) NOT NULL,
  UNIQUE (clinic_id, group_buy_id)
);
CREATE INDEX ON group_buy_joins (group_buy_id, joined_at, id);

CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store_id uuid NOT NULL REFERENCES organisations,
  clinic_id uuid NOT NULL REFERENCES organisations,
  group_buy_id uuid,
  number integer NOT NULL,
  status text NOT NULL DEFAULT 'new' CHECK (status IN ('new', 'confirmed', 'shipped', 'delivered', 'cancelled')),
  currency text NOT NULL,
  fraction_digits integer NOT NULL,
  total numeric NOT NULL CHECK (total >= 0),
  note text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  confirmed_at timestamptz(3),
  shipped_at timestamptz(3),
  delivered_at timestamptz(3),
  cancelled_at timestamptz(3),
  cancelled_by text CHECK (cancelled_by IN ('clinic', 'store')),
  cancellation_reason text,
  CHECK ((cancelled_by IS NOT NULL) = (status = 'cancelled')),
  UNIQUE (store_id, id),
  UNIQUE (store_id, number),
  CONSTRAINT orders_one_per_join UNIQUE (group_buy_id, clinic_id),
  FOREIGN KEY (store_id, group_buy_id) REFERENCES group_buys (store_id, id)
);
CREATE INDEX ON orders (store_id, created_at, id);
CREATE INDEX ON orders (store_id, status, created_at, id);
CREATE INDEX ON orders (clinic_id, created_at, id);
CREATE INDEX ON orders (clinic_id, status, created_at, id);

CREATE TABLE order_counters (
  store_id uuid PRIMARY KEY REFERENCES organisations ON DELETE CASCADE,
  last_number integer NOT NULL
);

-- A line copies the product's SKU, name and price, so that it outlives changes to the product.
CREATE TABLE order_lines (
  store_id uuid NOT NULL,
  order_id uuid NOT NULL,
  line_index integer NOT NULL,
  product_id uuid,
  sku text NOT NULL,
  name text NOT NULL,
  qty integer NOT NULL CHECK (qty > 0),
  unit_price numeric NOT NULL CHECK (unit_price >= 0),
  PRIMARY KEY (order_id, line_index),
  UNIQUE (product_id, order_id),
  FOREIGN KEY (store_id, order_id) REFERENCES orders (store_id, id) ON DELETE CASCADE,
  FOREIGN KEY (store_id, product_id) REFERENCES products (store_id, id) ON DELETE SET NULL (product_id)
);
