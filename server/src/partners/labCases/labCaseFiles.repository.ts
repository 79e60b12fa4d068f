import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import type { FileSummary } from '../../platform/index.js';

/** One of a case's lists of files. */
export type FileGroup =
  | { caseId: string; purpose: 'attachment' | 'result'; commentId?: never }
  | { caseId: string; purpose: 'comment'; commentId: string };

function buildGroupCondition({ caseId, purpose, commentId }: FileGroup): Sql {
  return sql`case_id = ${caseId} AND purpose = ${purpose} AND comment_id IS NOT DISTINCT FROM ${commentId ?? null}`;
}

export function listGroupFiles(
  db: Database,
  group: FileGroup,
): Promise<FileSummary[]> {
  return queryRows(
    db,
    sql`
      SELECT files.id, name, content_type, size, is_image
      FROM lab_case_files
      JOIN files ON files.id = file_id
      WHERE ${buildGroupCondition(group)}
      ORDER BY sequence_number`,
  );
}

export function findCaseFile(
  db: Database,
  caseId: string,
  fileId: string,
): Promise<{ fileId: string } | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT file_id FROM lab_case_files WHERE case_id = ${caseId} AND file_id = ${fileId}`,
  );
}

/** Returns the ids of the files that the group did not hold yet. */
export function linkFiles(
  db: Database,
  group: FileGroup,
  fileIds: string[],
): Promise<string[]> {
  return queryColumn(
    db,
    sql`
      INSERT INTO lab_case_files (case_id, purpose, comment_id, file_id)
      SELECT ${group.caseId}, ${group.purpose}, ${group.commentId ?? null}, unnest(${fileIds}::uuid[])
      ON CONFLICT DO NOTHING
      RETURNING file_id`,
  );
}

/** Returns the ids of the unlinked files. */
export function unlinkOtherFiles(
  db: Database,
  group: FileGroup,
  keptFileIds: string[],
): Promise<string[]> {
  return queryColumn(
    db,
    sql`DELETE FROM lab_case_files WHERE ${buildGroupCondition(group)} AND file_id <> ALL(${keptFileIds}) RETURNING file_id`,
  );
}

/** Returns the ids of the unlinked files. */
export function unlinkAllFiles(
  db: Database,
  caseIds: string[],
): Promise<string[]> {
  return queryColumn(
    db,
    sql`DELETE FROM lab_case_files WHERE case_id = ANY(${caseIds}) RETURNING file_id`,
  );
}

export function listUnsavedResultIds(
  db: Database,
  caseId: string,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`
      SELECT file_id FROM lab_case_files
      WHERE case_id = ${caseId} AND purpose = 'result' AND saved_file_id IS NULL
      ORDER BY sequence_number`,
  );
}

export async function markResultSaved(
  db: Database,
  values: {
    caseId: string;
    fileId: string;
    savedPatientId: string;
    savedFileId: string;
  },
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE lab_case_files SET saved_patient_id = ${values.savedPatientId}, saved_file_id = ${values.savedFileId}
      WHERE case_id = ${values.caseId} AND purpose = 'result' AND file_id = ${values.fileId}`,
  );
}
