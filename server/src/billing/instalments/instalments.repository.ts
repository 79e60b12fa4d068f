import { empty, executeStatement, sql, type Database } from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page } from '../../http/pagination.js';
import { dateSchema } from '../../shared/schemas.js';
import type {
  DueInstalment,
  DueInstalmentQuery,
  InstalmentValues,
} from './instalments.schemas.js';

/** Updates rows in place, so that an instalment keeps its id when a payment covers it. */
export async function saveInstalments(
  db: Database,
  clinicId: string,
  invoiceId: string,
  instalments: InstalmentValues[],
): Promise<void> {
  await executeStatement(
    db,
    sql`
      WITH removed AS (DELETE FROM instalments WHERE invoice_id = ${invoiceId} AND number > ${instalments.length})
      INSERT INTO instalments (clinic_id, invoice_id, due_date, amount, amount_due, paid_at, number)
      SELECT ${clinicId}, ${invoiceId}, schedule.*
      FROM unnest(
        ${instalments.map(instalment => instalment.dueDate)}::date[],
        ${instalments.map(instalment => instalment.amount)}::numeric[],
        ${instalments.map(instalment => instalment.amountDue)}::numeric[],
        ${instalments.map(instalment => instalment.paidAt)}::timestamptz[]
      ) WITH ORDINALITY AS schedule
      ON CONFLICT (invoice_id, number) DO UPDATE SET
        due_date = excluded.due_date, amount = excluded.amount,
        amount_due = excluded.amount_due, paid_at = excluded.paid_at`,
  );
}

export function listDueInstalments(
  db: Database,
  clinicId: string,
  today: string,
  { status, ...page }: DueInstalmentQuery,
): Promise<Page<DueInstalment>> {
  return queryPage<DueInstalment>(
    db,
    {
      columns: sql`
        due.id, invoice_id, due.number, due_date, amount, amount_due,
        (SELECT max(number) FROM instalments WHERE invoice_id = due.invoice_id) AS instalment_count,
        invoices.number::text AS invoice_number, patients.name AS patient_name, patients.phone AS patient_phone`,
      from: sql`
        instalments AS due
        JOIN invoices ON invoices.id = due.invoice_id
        JOIN patients ON patients.id = invoices.patient_id`,
      where: sql`
        due.clinic_id = ${clinicId} AND due.paid_at IS NULL AND invoices.issued_at IS NOT NULL
        ${status === 'overdue' ? sql`AND due_date < ${today}` : empty}
        ${status === 'upcoming' ? sql`AND due_date >= ${today}` : empty}`,
      sortKey: sql`due_date`,
      sortKeySchema: dateSchema,
      id: sql`due.id`,
      direction: 'ASC',
    },
    page,
  );
}
