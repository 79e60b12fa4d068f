import pg from 'pg';
import {
  executeStatement,
  queryRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { sendStatement } from '../../db/sendStatement.js';
import { escapeSpreadsheetText } from './csv.js';

const FETCH_ROW_COUNT = 500;

const { BOOL, DATE, JSONB, TEXT, TIMESTAMP, TIMESTAMPTZ } = pg.types.builtins;

/** Drops the fraction and the offset, with which a spreadsheet would not recognise the time. */
function formatTimestamp(value: string): string {
  return value.slice(0, 'YYYY-MM-DD HH:mm:ss'.length);
}

// Amounts keep PostgreSQL's text, which has the fraction digits that were stored.
const cellTypes = new pg.TypeOverrides();
cellTypes.setTypeParser(BOOL, value => (value === 't' ? 'yes' : 'no'));
cellTypes.setTypeParser(DATE, value => value);
cellTypes.setTypeParser(JSONB, escapeSpreadsheetText);
cellTypes.setTypeParser(TEXT, escapeSpreadsheetText);
cellTypes.setTypeParser(TIMESTAMP, formatTimestamp);
cellTypes.setTypeParser(TIMESTAMPTZ, formatTimestamp);

/** Makes all queries of the transaction `db` read one snapshot, with instants in `timeZone`. */
export async function startSnapshot(
  db: Database,
  timeZone: string,
): Promise<void> {
  await sendStatement(db, {
    text: 'SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY',
  });
  await executeStatement(
    db,
    sql`SELECT set_config('timezone', ${timeZone}, true), set_config('cursor_tuple_fraction', '1', true)`,
  );
}

/** Yields the column names of `query`, then its rows as cells, a batch at a time. `db` must be a transaction. */
export async function* readCellBatches(
  db: Database,
  { text, values }: Sql,
): AsyncGenerator<unknown[][]> {
  function fetchBatch() {
    return sendStatement(db, {
      text: `FETCH ${FETCH_ROW_COUNT} FROM export_rows`,
      types: cellTypes,
    });
  }

  await sendStatement(db, {
    text: `DECLARE export_rows NO SCROLL CURSOR FOR ${text}`,
    values,
  });
  let batch = await fetchBatch();
  yield [batch.fields.map(field => field.name)];
  while (batch.rows.length > 0) {
    yield batch.rows;
    batch = await fetchBatch();
  }
  await sendStatement(db, { text: 'CLOSE export_rows' });
}

/** `path` is the file's path in the archive. */
export function buildFileTable(fileIds: Sql): Sql {
  return sql`
    SELECT id, 'files/' || id || '/' || name AS path, content_type, size, created_at
    FROM files WHERE id IN (${fileIds}) ORDER BY created_at, id`;
}

export function listFiles(
  db: Database,
  fileIds: Sql,
): Promise<{ id: string; path: string }[]> {
  return queryRows(
    db,
    sql`SELECT id, path FROM (${buildFileTable(fileIds)}) files`,
  );
}

export function listFileSizes(
  db: Database,
  fileIds: Sql,
): Promise<{ id: string; name: string; size: number }[]> {
  return queryRows(
    db,
    sql`SELECT id, name, size FROM files WHERE id IN (${fileIds}) ORDER BY created_at, id`,
  );
}

export async function countRows(db: Database, query: Sql): Promise<number> {
  const { rowCount } = await queryRow<{ rowCount: number }>(
    db,
    sql`SELECT count(*)::integer AS row_count FROM (${query}) rows`,
  );
  return rowCount;
}

export function listLinkedPatients(
  db: Database,
  userId: string,
): Promise<{ clinicId: string; patientId: string }[]> {
  return queryRows(
    db,
    sql`SELECT clinic_id, patient_id FROM active_patient_links WHERE user_id = ${userId}`,
  );
}
