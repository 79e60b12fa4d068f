import { empty, queryRows, sql, type Database } from '../../db/query.js';
import type { Patient } from '../../records/index.js';
import type { ImportedProduct } from './imports.schemas.js';

export interface PatientIdentity extends Pick<
  Patient,
  'phone' | 'birthDate' | 'fileNumber'
> {
  /** The normalised name, which is equal for all variants of its spelling. */
  nameKey: string;
}

export function listPatientIdentities(
  db: Database,
  clinicId: string,
  { afterId, limit }: { afterId?: string; limit: number },
): Promise<(PatientIdentity & { id: string })[]> {
  return queryRows(
    db,
    sql`
      SELECT id, name_key, phone, birth_date, file_number FROM patients
      WHERE clinic_id = ${clinicId} ${afterId ? sql`AND id > ${afterId}` : empty}
      ORDER BY id
      LIMIT ${limit}`,
  );
}

/** Returns the `name_key` that each of `names` would be stored with. */
export async function listNameKeys(
  db: Database,
  names: string[],
): Promise<string[]> {
  const rows = await queryRows<{ nameKey: string }>(
    db,
    sql`
      SELECT build_search_key(name) AS name_key
      FROM unnest(${names}::text[]) WITH ORDINALITY AS names (name, name_index)
      ORDER BY name_index`,
  );
  return rows.map(row => row.nameKey);
}

export function listProductsAfterSku(
  db: Database,
  storeId: string,
  afterSku: string,
  limit: number,
): Promise<ImportedProduct[]> {
  return queryRows(
    db,
    sql`
      SELECT sku, name, price, stock, low_stock_threshold FROM products
      WHERE store_id = ${storeId} AND sku > ${afterSku}
      ORDER BY sku
      LIMIT ${limit}`,
  );
}
