import { expect, it } from 'vitest';
import { queryDatabase } from '../support/server.js';

it('gives each active_* view every column of its table', async () => {
  const missingColumns = await queryDatabase(`
    SELECT viewname, column_name
    FROM pg_views JOIN information_schema.columns ON viewname = 'active_' || table_name
    EXCEPT
    SELECT table_name, column_name FROM information_schema.columns`);

  expect(missingColumns).toEqual([]);
});

it('lists each foreign key to files in file_references', async () => {
  const missingColumns = await queryDatabase(`
    SELECT conrelid::regclass::text AS table_name, attname::text AS column_name
    FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[cardinality(conkey)]
    WHERE confrelid = 'files'::regclass
    EXCEPT
    SELECT table_name, column_name FROM information_schema.view_column_usage WHERE view_name = 'file_references'`);

  expect(missingColumns).toEqual([]);
});
