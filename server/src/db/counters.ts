import { sql, type Sql } from './query.js';

const COUNTERS = {
  invoice: {
    table: sql`invoice_counters`,
    ownerColumn: sql`clinic_id`,
    firstNumber: 1,
  },
  receipt: {
    table: sql`receipt_counters`,
    ownerColumn: sql`clinic_id`,
    firstNumber: 1,
  },
  labCase: {
    table: sql`lab_case_counters`,
    ownerColumn: sql`organisation_id`,
    firstNumber: 1001,
  },
  order: {
    table: sql`order_counters`,
    ownerColumn: sql`store_id`,
    firstNumber: 1001,
  },
};

/**
 * Returns a statement that takes the organisation's next `count` numbers and yields the `last_number`. The
 * counter row stays locked until the commit and rolls back with it, so numbers have no gaps.
 */
export function buildCounterIncrement(
  recordType: keyof typeof COUNTERS,
  organisationId: string,
  count = 1,
): Sql {
  const { table, ownerColumn, firstNumber } = COUNTERS[recordType];
  return sql`
    INSERT INTO ${table} (${ownerColumn}, last_number) VALUES (${organisationId}, ${firstNumber + count - 1})
    ON CONFLICT (${ownerColumn}) DO UPDATE SET last_number = ${table}.last_number + ${count}
    RETURNING last_number`;
}
