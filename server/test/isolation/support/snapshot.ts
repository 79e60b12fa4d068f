import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { dependencies, queryDatabase } from '../../support/server.js';

const { pool, config } = dependencies;

function listTables() {
  return queryDatabase(`
    SELECT
      table_schema || '.' || table_name AS name, 'snapshot.' || table_schema || '_' || table_name AS copy,
      string_agg(quote_ident(column_name), ', ') AS columns
    FROM information_schema.tables JOIN information_schema.columns USING (table_schema, table_name)
    WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND is_generated = 'NEVER'
    GROUP BY table_schema, table_name`);
}

/** Foreign keys are checked at the end of a statement, so the order of the parts does not matter. */
function combineStatements(statements) {
  const parts = statements.map(
    (statement, index) => `part_${index} AS (${statement})`,
  );
  return `WITH ${parts.join(', ')} SELECT`;
}

function buildStatements(tables) {
  const selectRows = table =>
    `(SELECT array_agg(entry::text ORDER BY entry::text) FROM ${table} entry)`;
  return {
    // The audit log rejects a DELETE while its organisation has members.
    deleteMemberships: 'DELETE FROM memberships',
    deleteRows: combineStatements(
      tables.map(({ name }) => `DELETE FROM ${name}`),
    ),
    insertRows: combineStatements(
      tables.map(
        ({ name, copy, columns }) =>
          `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE SELECT ${columns} FROM ${copy}`,
      ),
    ),
    // The triggers add each inserted entry and payment to a balance that already includes it.
    restoreBalances:
      'UPDATE partner_accounts SET balance = copy.balance FROM snapshot.public_partner_accounts copy WHERE copy.id = partner_accounts.id',
    selectDeletedFiles:
      'SELECT id FROM snapshot.public_files EXCEPT SELECT id FROM files',
    selectChangedTables: tables
      .map(
        ({ name, copy }) =>
          `SELECT '${name}' AS name WHERE ${selectRows(name)} IS DISTINCT FROM ${selectRows(copy)}`,
      )
      .join(' UNION ALL '),
  };
}

/** Copies every table and stored file, so that a test can undo a write instead of creating its records again. */
export async function takeSnapshot() {
  const tables = await listTables();
  const statements = buildStatements(tables);
  await queryDatabase('CREATE SCHEMA snapshot');
  // Restoring inserts the memberships of deleted organisations too.
  await queryDatabase(
    'ALTER TABLE memberships DISABLE TRIGGER organisation_not_deleted',
  );
  // Restoring deletes every patient before it inserts them again.
  await queryDatabase(
    'ALTER TABLE patients DISABLE TRIGGER insert_deleted_patients',
  );
  for (const { name, copy } of tables) {
    await queryDatabase(`CREATE TABLE ${copy} AS TABLE ${name}`);
  }
  const fileDirectory = await mkdtemp(join(tmpdir(), 'cuspline-snapshot-'));
  await cp(config.FILE_DIRECTORY, fileDirectory, { recursive: true });
  afterAll(() => rm(fileDirectory, { recursive: true }));

  async function runStatement(name) {
    const { rows } = await pool.query({ name, text: statements[name] });
    return rows;
  }

  return {
    async restoreState() {
      if ((await runStatement('selectDeletedFiles')).length > 0) {
        await cp(fileDirectory, config.FILE_DIRECTORY, {
          recursive: true,
          force: false,
        });
      }
      await runStatement('deleteMemberships');
      await runStatement('deleteRows');
      await runStatement('insertRows');
      await runStatement('restoreBalances');
    },
    async listChangedTables() {
      const rows = await runStatement('selectChangedTables');
      return rows.map(row => row.name);
    },
  };
}
