import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import { FILE_SUMMARY_JSON } from '../../platform/index.js';
import type { LabCaseComment } from './labCases.schemas.js';

const SELECT_COMMENTS = sql`
  SELECT
    lab_case_comments.id, author_org_id, users.display_name AS author_name, text,
    lab_case_comments.created_at, edited_at IS NOT NULL AS is_edited, lab_case_comments.version,
    (
      SELECT coalesce(json_agg(${FILE_SUMMARY_JSON} ORDER BY lab_case_files.sequence_number), '[]')
      FROM lab_case_files
      JOIN files ON files.id = file_id
      WHERE lab_case_files.case_id = lab_case_comments.case_id AND comment_id = lab_case_comments.id
    ) AS attachments
  FROM lab_case_comments
  JOIN users ON users.id = author_user_id`;

export function listComments(
  db: Database,
  caseId: string,
): Promise<LabCaseComment[]> {
  return queryRows(
    db,
    sql`${SELECT_COMMENTS} WHERE case_id = ${caseId} ORDER BY sequence_number`,
  );
}

export function findComment(
  db: Database,
  caseId: string,
  id: string,
): Promise<LabCaseComment | undefined> {
  return queryOptionalRow(
    db,
    sql`${SELECT_COMMENTS} WHERE case_id = ${caseId} AND lab_case_comments.id = ${id}`,
  );
}

export async function insertComment(
  db: Database,
  values: {
    caseId: string;
    authorOrgId: string;
    authorUserId: string;
    text: string;
    createdAt: Date;
  },
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    db,
    sql`
      INSERT INTO lab_case_comments (case_id, author_org_id, author_user_id, text, created_at)
      VALUES (${values.caseId}, ${values.authorOrgId}, ${values.authorUserId}, ${values.text}, ${values.createdAt})
      RETURNING id`,
  );
  return id;
}

export async function updateComment(
  db: Database,
  id: string,
  text: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE lab_case_comments SET text = ${text}, edited_at = ${now} WHERE id = ${id}`,
  );
}

export async function deleteComment(db: Database, id: string): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM lab_case_comments WHERE id = ${id}`,
  );
}
