import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import { instantSchema } from '../../shared/schemas.js';
import type { ImportOptions, ListImport } from './imports.schemas.js';

const IMPORT_COLUMNS = sql`id, kind, status, file_name, progress, preview, created_at, expires_at, version`;

export interface StoredImport extends ListImport {
  fileId: string | null;
  options: ImportOptions;
}

export function findImport(
  db: Database,
  organisationId: string,
  id: string,
  now: Date,
): Promise<StoredImport | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT ${IMPORT_COLUMNS}, file_id, options FROM imports
      WHERE organisation_id = ${organisationId} AND id = ${id} AND expires_at > ${now}`,
  );
}

export async function lockImport(
  db: Database,
  organisationId: string,
  id: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`SELECT FROM imports WHERE organisation_id = ${organisationId} AND id = ${id} FOR NO KEY UPDATE`,
  );
}

export function listImports(
  db: Database,
  organisationId: string,
  page: PageQuery,
  now: Date,
): Promise<Page<ListImport>> {
  return queryPage<ListImport>(
    db,
    {
      columns: IMPORT_COLUMNS,
      from: sql`imports`,
      where: sql`organisation_id = ${organisationId} AND expires_at > ${now}`,
      sortKey: sql`created_at`,
      sortKeySchema: instantSchema,
      direction: 'DESC',
    },
    page,
  );
}

export function insertImport(
  db: Database,
  organisationId: string,
  values: Pick<StoredImport, 'kind' | 'fileId' | 'fileName' | 'preview'>,
  { now, expiresAt }: { now: Date; expiresAt: Date },
): Promise<{ id: string }> {
  return queryRow(
    db,
    sql`
      INSERT INTO imports (organisation_id, kind, file_id, file_name, preview, created_at, expires_at)
      VALUES (
        ${organisationId}, ${values.kind}, ${values.fileId}, ${values.fileName}, ${values.preview},
        ${now}, ${expiresAt}
      )
      RETURNING id`,
  );
}

export async function updatePreview(
  db: Database,
  id: string,
  { options, preview }: Pick<StoredImport, 'options' | 'preview'>,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE imports SET status = 'preview', options = ${options}, preview = ${preview} WHERE id = ${id}`,
  );
}

export async function deleteImport(db: Database, id: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM imports WHERE id = ${id}`);
}

/** Returns the ids of the files that the deleted imports referred to. */
export async function deleteExpiredImports(
  db: Database,
  now: Date,
): Promise<string[]> {
  const rows = await queryRows<Pick<StoredImport, 'fileId'>>(
    db,
    sql`DELETE FROM imports WHERE expires_at <= ${now} RETURNING file_id`,
  );
  return rows.flatMap(row => row.fileId ?? []);
}

export async function deleteCompletedImports(
  db: Database,
  organisationId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM imports WHERE organisation_id = ${organisationId} AND status = 'completed'`,
  );
}

export async function deleteOrganisationImports(
  db: Database,
  organisationId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM imports WHERE organisation_id = ${organisationId}`,
  );
}

export async function deleteUserImports(
  db: Database,
  userId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM imports WHERE started_by_user_id = ${userId}`,
  );
}
