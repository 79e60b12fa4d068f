import {
  executeStatement,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import type { ImportProblem } from './imports.schemas.js';

export async function deleteProblems(
  db: Database,
  importId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM import_problems WHERE import_id = ${importId}`,
  );
}

export async function insertProblems(
  db: Database,
  importId: string,
  problems: ImportProblem[],
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO import_problems (import_id, row_number, column_name, value, code, is_row_skipped)
      SELECT ${importId}, *
      FROM unnest(
        ${problems.map(problem => problem.rowNumber)}::integer[],
        ${problems.map(problem => problem.columnName)}::text[],
        ${problems.map(problem => problem.value)}::text[],
        ${problems.map(problem => problem.code)}::text[],
        ${problems.map(problem => problem.isRowSkipped)}::boolean[]
      )`,
  );
}

export function listProblemsAfter(
  db: Database,
  importId: string,
  afterSequenceNumber: string,
  limit: number,
): Promise<(ImportProblem & { sequenceNumber: string })[]> {
  return queryRows(
    db,
    sql`
      SELECT sequence_number, row_number, column_name, value, code, is_row_skipped FROM import_problems
      WHERE import_id = ${importId} AND sequence_number > ${afterSequenceNumber}
      ORDER BY sequence_number
      LIMIT ${limit}`,
  );
}
