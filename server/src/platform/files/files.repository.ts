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

function buildOwnerCondition({ organisationId, userId }: FileOwner): Sql {
  return organisationId === undefined
    ? sql`user_id = ${userId}`
    : sql`organisation_id = ${organisationId}`;
}

// The view file_references lists every column that refers to a file.
const IS_UNREFERENCED = sql`NOT EXISTS (SELECT FROM file_references WHERE file_id = files.id)`;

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

/** Ids are random, so the first ones are a sample of all files. */
export function listSampleFileIds(
  db: Database,
  limit: number,
): Promise<string[]> {
  return queryColumn(db, sql`SELECT id FROM files ORDER BY id LIMIT ${limit}`);
}

export function listUnreferencedFileIds(
  db: Database,
  createdBefore: Date,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`SELECT id FROM files WHERE created_at < ${createdBefore} AND ${IS_UNREFERENCED}`,
  );
}

/** Returns the deleted rows. */
export async function deleteUnreferencedFiles(
  db: Database,
  ids: string[],
): Promise<{ id: string; ownerId: string }[]> {
  // Skips the files that a concurrent transaction is attaching. The DELETE is a
  // second statement so that it sees every reference committed before the lock.
  const lockedIds = await queryColumn<string>(
    db,
    sql`SELECT id FROM files WHERE id = ANY(${ids}) FOR UPDATE SKIP LOCKED`,
  );
  return queryRows(
    db,
    sql`
      DELETE FROM files WHERE id = ANY(${lockedIds}) AND ${IS_UNREFERENCED}
      RETURNING id, coalesce(organisation_id, user_id) AS owner_id`,
  );
}

/** `ownerId` is the id of an organisation or a user. Returns the ids of the deleted rows. */
export function deleteUnreferencedOwnedFiles(
  db: Database,
  ownerId: string,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`DELETE FROM files WHERE ${ownerId} IN (organisation_id, user_id) AND ${IS_UNREFERENCED} RETURNING id`,
  );
}
