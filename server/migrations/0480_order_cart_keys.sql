-- Up Migration

-- A cart can stay on a phone for longer than an Idempotency-Key lasts, so its key is kept with the order.
ALTER TABLE orders ADD COLUMN cart_key text;
CREATE UNIQUE INDEX orders_one_per_cart ON orders (clinic_id, cart_key) WHERE cart_key IS NOT NULL;
