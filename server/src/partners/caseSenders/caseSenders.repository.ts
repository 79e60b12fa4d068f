// The senders of a lab or imaging centre are its customers, and the clinics that sent it a case or a price request.
import { queryRows, sql, type Database, type Sql } from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import { queryConcatenatedPage } from '../../db/queryConcatenatedPage.js';
import { buildSearchCondition, buildSearchLists } from '../../db/search.js';
import { selectDistinct } from '../../db/selectDistinct.js';
import type { Page } from '../../http/pagination.js';
import type { CaseSender, CaseSenderQuery } from './caseSenders.schemas.js';

const SENDER_COLUMNS = sql`id, name, is_customer`;

function buildSenderTable(providerId: string): Sql {
  const caseClinicIds = selectDistinct(
    sql`clinic_id`,
    sql`lab_cases`,
    sql`provider_org_id = ${providerId}`,
  );
  const requestClinicIds = selectDistinct(
    sql`from_clinic_id`,
    sql`price_requests`,
    sql`to_org_id = ${providerId}`,
  );
  return sql`(
    SELECT id, name, false AS is_customer, split_part(search_text, ' ', 1) AS search_text FROM organisations
    WHERE id = ANY(ARRAY(${caseClinicIds}) || ARRAY(${requestClinicIds})) AND NOT deleted
    UNION ALL
    SELECT id, name, true, search_text FROM customers WHERE provider_org_id = ${providerId}
  ) senders`;
}

export function listCaseSenders(
  db: Database,
  providerId: string,
  { query, ...page }: CaseSenderQuery,
): Promise<Page<CaseSender>> {
  const lists = buildSearchLists(
    {
      columns: SENDER_COLUMNS,
      from: buildSenderTable(providerId),
      where: sql`true`,
    },
    query,
  );
  return queryConcatenatedPage<CaseSender>(db, lists, page);
}

export function listMatchingSenderIds(
  db: Database,
  providerId: string,
  query: string,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`SELECT id FROM ${buildSenderTable(providerId)} WHERE ${buildSearchCondition(sql`search_text`, query)}`,
  );
}

export async function findCaseSender(
  db: Database,
  providerId: string,
  id: string,
): Promise<CaseSender | undefined> {
  const [sender] = await queryRows<CaseSender>(
    db,
    sql`SELECT ${SENDER_COLUMNS} FROM ${buildSenderTable(providerId)} WHERE id = ${id}`,
  );
  return sender;
}
