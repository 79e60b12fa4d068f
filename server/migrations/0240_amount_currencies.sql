-- Up Migration

-- A row names the currency in which its amount was read, and the foreign key ties that to the
-- organisation's. When a first amount and a change of currency are concurrent, one of them fails.
-- The column accepts NULL so that running instances of the previous release can still insert.
DO $$
DECLARE
  table_name text;
  owner_column text;
BEGIN
  FOR table_name, owner_column IN VALUES
    ('expenses', 'clinic_id'),
    ('price_list_items', 'clinic_id'),
    ('plan_items', 'clinic_id'),
    ('products', 'store_id'),
    ('courses', 'academy_id')
  LOOP
    EXECUTE format(
      'ALTER TABLE %1$I ADD COLUMN amount_currency text;
      UPDATE %1$I SET amount_currency = currency FROM organisations WHERE organisations.id = %2$I;
      ALTER TABLE %1$I ADD FOREIGN KEY (%2$I, amount_currency) REFERENCES organisations (id, currency) ON DELETE CASCADE',
      table_name,
      owner_column
    );
  END LOOP;
END;
$$;
