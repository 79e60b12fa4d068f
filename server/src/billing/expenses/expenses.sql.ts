import { sql } from '../../db/query.js';

export const EXPENSE_COLUMNS = sql`id, clinic_id, category, amount, date, note, version`;
