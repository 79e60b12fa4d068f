import type { OrganisationSettings } from '../../accounts/index.js';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import { textSortKeySchema } from '../../shared/schemas.js';
import type {
  CasePrice,
  CasePriceValues,
  CaseWork,
} from './casePrices.schemas.js';

const PARTNER_ID = sql`coalesce(clinic_id, customer_id)`;

const PRICE_COLUMNS = sql`
  case_prices.id, ${PARTNER_ID} AS partner_id, coalesce(clinic.name, customers.name) AS partner_name,
  work_type, material, study_type, unit, price, case_prices.version`;

const PRICE_TABLES = sql`
  case_prices
  LEFT JOIN organisations clinic ON clinic.id = clinic_id
  LEFT JOIN customers ON customers.id = customer_id`;

/** Hides the prices of a deleted clinic, which return if it is restored. */
function buildOwnPriceCondition(providerId: string): Sql {
  return sql`case_prices.provider_org_id = ${providerId} AND clinic.deleted IS NOT TRUE`;
}

/** Lists the prices for everyone, and then those of each clinic or customer by its name. */
export function listCasePrices(
  db: Database,
  providerId: string,
  page: PageQuery,
): Promise<Page<CasePrice>> {
  return queryPage<CasePrice>(
    db,
    {
      columns: PRICE_COLUMNS,
      from: PRICE_TABLES,
      where: buildOwnPriceCondition(providerId),
      sortKey: sql`concat_ws(
        ' ', left(coalesce(clinic.search_text, customers.search_text, ''), 60), ${PARTNER_ID}, work_type, study_type, material
      ) COLLATE "C"`,
      sortKeySchema: textSortKeySchema,
      id: sql`case_prices.id`,
      direction: 'ASC',
    },
    page,
  );
}

export function lockCasePriceRow(
  db: Database,
  providerId: string,
  id: string,
): Promise<CasePrice | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT ${PRICE_COLUMNS} FROM ${PRICE_TABLES}
      WHERE ${buildOwnPriceCondition(providerId)} AND case_prices.id = ${id}
      FOR NO KEY UPDATE OF case_prices`,
  );
}

/** Finds the price of the same work for the same clinic or customer. */
export function findEqualCasePrice(
  db: Database,
  providerId: string,
  values: CasePriceValues,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT id FROM case_prices
      WHERE provider_org_id = ${providerId} AND (work_type = ${values.workType} OR study_type = ${values.studyType})
        AND material IS NOT DISTINCT FROM ${values.material}
        AND ${PARTNER_ID} IS NOT DISTINCT FROM ${values.clinicId ?? values.customerId}`,
  );
}

/** Prefers a price of the sender's own, and then one that names the material. */
export function findApplicablePrice(
  db: Database,
  providerId: string,
  senderId: string | null,
  { workType, material, studyType, currency }: CaseWork & { currency: string },
): Promise<Pick<CasePrice, 'unit' | 'price'> | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT unit, price FROM case_prices
      WHERE provider_org_id = ${providerId} AND (work_type = ${workType} OR study_type = ${studyType})
        AND (material IS NULL OR material = ${material}) AND amount_currency = ${currency}
        AND (${PARTNER_ID} IS NULL OR ${PARTNER_ID} = ${senderId})
      ORDER BY ${PARTNER_ID} NULLS LAST, material NULLS LAST
      LIMIT 1`,
  );
}

export function insertCasePrice(
  db: Database,
  provider: OrganisationSettings,
  values: CasePriceValues,
): Promise<{ id: string }> {
  return queryRow(
    db,
    sql`
      INSERT INTO case_prices (
        provider_org_id, amount_currency, clinic_id, customer_id, work_type, material, study_type, unit, price
      ) VALUES (
        ${provider.id}, ${provider.currency}, ${values.clinicId}, ${values.customerId},
        ${values.workType}, ${values.material}, ${values.studyType}, ${values.unit}, ${values.price}
      )
      RETURNING id`,
  );
}

export async function updateCasePrice(
  db: Database,
  id: string,
  values: CasePriceValues,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE case_prices SET
        clinic_id = ${values.clinicId}, customer_id = ${values.customerId}, work_type = ${values.workType},
        material = ${values.material}, study_type = ${values.studyType}, unit = ${values.unit}, price = ${values.price}
      WHERE id = ${id}`,
  );
}

export async function deleteCasePrice(db: Database, id: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM case_prices WHERE id = ${id}`);
}
