import { raw } from 'sql-template-tag';
import {
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import type { FileOwner, FileSummary } from './files.schemas.js';

const FILE_COLUMNS = sql`id, name, content_type, size, is_image`;

/** Builds a FileSummary in a query that joins `files`. */
export const FILE_SUMMARY_JSON = sql`
  json_build_object(
    'id', files.id, 'name', files.name, 'contentType', files.content_type,
    'size', files.size, 'isImage', files.is_image
  )`;

function buildOwnerCondition({ organisationId, userId }: FileOwner): Sql {
  return organisationId === undefined
    ? sql`user_id = ${userId}`
    : sql`organisation_id = ${organisationId}`;
}

/** Returns a condition on `files` that holds when no foreign key of any table refers to the row. */
async function buildUnreferencedCondition(db: Database): Promise<Sql> {
  const conditions = await queryColumn<string>(
    db,
    sql`
      SELECT format('NOT EXISTS (SELECT FROM %s referrer WHERE referrer.%I = files.id)', conrelid::regclass, referring.attname) AS condition
      FROM pg_constraint
      JOIN pg_attribute referred ON referred.attrelid = confrelid AND referred.attname = 'id'
      JOIN pg_attribute referring
        ON referring.attrelid = conrelid AND referring.attnum = conkey[array_position(confkey, referred.attnum)]
      WHERE confrelid = 'files'::regclass
      ORDER BY condition`,
  );
  return raw(['true', ...conditions].join(' AND '));
}

export function insertFile(
  db: Database,
  owner: FileOwner,
  values: FileSummary & {
    overheadSize: number;
    uploadedByUserId: string;
    createdAt: Date;
  },
): Promise<FileSummary> {
  return queryRow(
    db,
    sql`
      INSERT INTO files (
        id, organisation_id, user_id, uploaded_by_user_id, name, content_type, size, overhead_size, is_image, created_at
      ) VALUES (
        ${values.id}, ${owner.organisationId ?? null}, ${owner.userId ?? null}, ${values.uploadedByUserId},
        ${values.name}, ${values.contentType}, ${values.size}, ${values.overheadSize}, ${values.isImage}, ${values.createdAt}
      )
      RETURNING ${FILE_COLUMNS}`,
  );
}

export function findFile(
  db: Database,
  id: string,
): Promise<FileSummary | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${FILE_COLUMNS} FROM files WHERE id = ${id}`,
  );
}

export function findUploadedFile(
  db: Database,
  owner: FileOwner,
  uploadedByUserId: string,
  id: string,
): Promise<FileSummary | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT ${FILE_COLUMNS} FROM files
      WHERE id = ${id} AND ${buildOwnerCondition(owner)} AND uploaded_by_user_id = ${uploadedByUserId}`,
  );
}

/** The lock keeps the files from being deleted before the transaction has attached them. */
export function lockOwnedFiles(
  db: Database,
  owner: FileOwner,
  ids: string[],
): Promise<FileSummary[]> {
  return queryRows(
    db,
    sql`SELECT ${FILE_COLUMNS} FROM files WHERE id = ANY(${ids}) AND ${buildOwnerCondition(owner)} FOR KEY SHARE`,
  );
}

export function listExistingFileIds(
  db: Database,
  ids: string[],
): Promise<string[]> {
  return queryColumn(db, sql`SELECT id FROM files WHERE id = ANY(${ids})`);
}

export async function listUnreferencedFileIds(
  db: Database,
  createdBefore: Date,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`SELECT id FROM files WHERE created_at < ${createdBefore} AND ${await buildUnreferencedCondition(db)}`,
  );
}

/** Returns the ids of the deleted rows. */
export async function deleteUnreferencedFiles(
  db: Database,
  ids: string[],
): Promise<string[]> {
  // Skips the files that a concurrent transaction is attaching. The DELETE is a
  // second statement so that it sees every reference committed before the lock.
  const lockedIds = await queryColumn<string>(
    db,
    sql`SELECT id FROM files WHERE id = ANY(${ids}) FOR UPDATE SKIP LOCKED`,
  );
  return queryColumn(
    db,
    sql`DELETE FROM files WHERE id = ANY(${lockedIds}) AND ${await buildUnreferencedCondition(db)} RETURNING id`,
  );
}
