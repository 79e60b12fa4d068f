import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import type {
  ConsentTemplate,
  NewConsentTemplate,
} from './consentTemplates.schemas.js';

const TEMPLATE_COLUMNS = sql`id, title, text, version`;

function selectTemplates(clinicId: string): Sql {
  return sql`SELECT ${TEMPLATE_COLUMNS} FROM consent_templates WHERE clinic_id = ${clinicId}`;
}

export function listConsentTemplates(
  db: Database,
  clinicId: string,
): Promise<ConsentTemplate[]> {
  return queryRows(
    db,
    sql`${selectTemplates(clinicId)} ORDER BY normalize_search_text(title) COLLATE "C", id`,
  );
}

export async function countConsentTemplates(
  db: Database,
  clinicId: string,
): Promise<number> {
  const { templateCount } = await queryRow<{ templateCount: number }>(
    db,
    sql`SELECT count(*)::integer AS template_count FROM consent_templates WHERE clinic_id = ${clinicId}`,
  );
  return templateCount;
}

export function findConsentTemplate(
  db: Database,
  clinicId: string,
  id: string,
): Promise<ConsentTemplate | undefined> {
  return queryOptionalRow(db, sql`${selectTemplates(clinicId)} AND id = ${id}`);
}

export function lockConsentTemplate(
  db: Database,
  clinicId: string,
  id: string,
): Promise<ConsentTemplate | undefined> {
  return queryOptionalRow(
    db,
    sql`${selectTemplates(clinicId)} AND id = ${id} FOR UPDATE`,
  );
}

export function insertConsentTemplate(
  db: Database,
  clinicId: string,
  { title, text }: NewConsentTemplate,
): Promise<ConsentTemplate> {
  return queryRow(
    db,
    sql`
      INSERT INTO consent_templates (clinic_id, title, text) VALUES (${clinicId}, ${title}, ${text})
      RETURNING ${TEMPLATE_COLUMNS}`,
  );
}

export function updateConsentTemplate(
  db: Database,
  { id, title, text }: ConsentTemplate,
): Promise<ConsentTemplate> {
  return queryRow(
    db,
    sql`UPDATE consent_templates SET title = ${title}, text = ${text} WHERE id = ${id} RETURNING ${TEMPLATE_COLUMNS}`,
  );
}

export async function deleteConsentTemplate(
  db: Database,
  id: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM consent_templates WHERE id = ${id}`,
  );
}
