// Optimistic concurrency for clinical text, which two people may edit at once.
import { z } from 'zod';
import type { UserContext } from '../../context.js';
import { sql, type Sql } from '../../db/query.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { instantSchema } from '../../shared/schemas.js';

export const revisionSchema = z.object({
  version: z.int().meta({ description: '0 until the first save.' }),
  updatedAt: instantSchema.nullable(),
  updatedByName: z.string().nullable(),
});

export const versionInputSchema = z
  .int32()
  .min(0)
  .meta({ description: 'The version that was edited. A stale one gets 409.' });

/** Returns the fields of `revisionSchema`, from the outer-joined `table`. */
export function buildRevisionColumns(table: Sql): Sql {
  return sql`
    coalesce(${table}.version, 0) AS version, ${table}.updated_at,
    (SELECT display_name FROM users WHERE users.id = ${table}.updated_by_user_id) AS updated_by_name`;
}

export interface NewRevision {
  version: number;
  updatedAt: Date;
  updatedByUserId: string;
}

/** Throws a 409 unless the edit is based on the current version. The caller holds the record's lock. */
export function createNextRevision(
  { now, userId }: UserContext,
  currentVersion: number,
  editedVersion: number,
): NewRevision {
  assertCurrentVersion({ version: currentVersion }, editedVersion);
  return {
    version: currentVersion + 1,
    updatedAt: now,
    updatedByUserId: userId,
  };
}
