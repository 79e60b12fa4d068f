import { sql } from '../../db/query.js';

/** Ends an INSERT into `health_files`, so that it adds its entries to an existing row. */
export const COMBINE_ON_CONFLICT = sql`
  ON CONFLICT (patient_id) DO UPDATE SET
    allergies = combine_health_entries(health_files.allergies, excluded.allergies),
    conditions = combine_health_entries(health_files.conditions, excluded.conditions),
    medications = combine_health_entries(health_files.medications, excluded.medications),
    version = health_files.version + 1, updated_at = excluded.updated_at,
    updated_by_user_id = excluded.updated_by_user_id`;
