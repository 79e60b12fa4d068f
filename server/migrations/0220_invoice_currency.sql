-- Up Migration

-- When a clinic's first invoice and a change of its currency are concurrent, one of them fails.
ALTER TABLE organisations ADD UNIQUE (id, currency);

ALTER TABLE invoices ADD FOREIGN KEY (clinic_id, currency) REFERENCES organisations (id, currency) ON DELETE CASCADE;
