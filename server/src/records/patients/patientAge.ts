import { DateTime } from 'luxon';
import { sql, type Sql } from '../../db/query.js';

/** Returns the birth date of a person who turns `age` on `today`. */
export function estimateBirthDate(age: number, today: string): string {
  return DateTime.fromISO(today, { zone: 'utc' })
    .minus({ years: age })
    .toFormat('yyyy-MM-dd');
}

export function computeAge(birthDate: string, today: string): number {
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}

/** Returns an SQL expression for the exact or approximate age of a row of `patients` on `today`. */
export function buildPatientAge(today: string): Sql {
  return sql`date_part('year', age(${today}::timestamp, coalesce(patients.birth_date, patients.estimated_birth_date)))::integer`;
}
