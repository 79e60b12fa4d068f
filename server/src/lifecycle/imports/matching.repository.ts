import { empty, queryRows, sql, type Database } from '../../db/query.js';
import {
  buildPatientAge,
  buildPatientBalance,
  type Patient,
} from '../../records/index.js';
import type { ImportedPatient, ImportedProduct } from './imports.schemas.js';

export interface PatientIdentity extends Pick<
  Patient,
  'phone' | 'birthDate' | 'fileNumber'
> {
  /** The normalised name, which is equal for all variants of its spelling. */
  nameKey: string;
  /** Set for a saved patient, and for a row of Cuspline's own export. */
  id?: string;
  formerFileNumbers?: string[] | null;
}

export function listPatientIdentities(
  db: Database,
  clinicId: string,
  { afterId, limit }: { afterId?: string; limit: number },
): Promise<(PatientIdentity & { id: string })[]> {
  return queryRows(
    db,
    sql`
      SELECT id, name_key, phone, birth_date, file_number, former_file_numbers FROM patients
      WHERE clinic_id = ${clinicId} ${afterId ? sql`AND id > ${afterId}` : empty}
      ORDER BY id
      LIMIT ${limit}`,
  );
}

/** `balance` is null for a patient without an invoice, who can still get an opening balance. */
export function listSavedPatients(
  db: Database,
  ids: string[],
  { today, fractionDigits }: { today: string; fractionDigits: number },
): Promise<(ImportedPatient & { id: string })[]> {
  return queryRows(
    db,
    sql`
      SELECT id, name, phone, birth_date, ${buildPatientAge(today)} AS age, file_number, sex, address, national_id,
        note, archived, allergies, conditions, medications,
        (
          SELECT ${buildPatientBalance(sql`patients.id`, fractionDigits)}
          FROM invoices WHERE invoices.patient_id = patients.id LIMIT 1
        ) AS balance
      FROM patients LEFT JOIN health_files ON health_files.patient_id = patients.id AND patient_id = ANY(${ids})
      WHERE id = ANY(${ids})`,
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
      SELECT sku, name, price, stock, low_stock_threshold, category FROM products
      WHERE store_id = ${storeId} AND sku > ${afterSku}
      ORDER BY sku
      LIMIT ${limit}`,
  );
}
