// Optimistic concurrency: a write names the version of the record that its user saw.
import { z } from 'zod';
import { ConflictError } from './errors.js';

export const versionSchema = z
  .int()
  .meta({ description: 'Increases with each change to the record.' });

export const seenVersionSchema = z.int32().min(0).optional().meta({
  description:
    'The version that the user saw. A stale one gets 409 `stale_version`.',
});

/** The body of a decision that has no other input, such as closing or declining. */
export const decisionSchema = z.object({ version: seenVersionSchema });

export type Decision = z.output<typeof decisionSchema>;

/** Returns the body of a PATCH: any of the fields of `fieldsSchema`, and the version that was edited. */
export function createChangesSchema<Shape extends z.ZodRawShape>(
  fieldsSchema: z.ZodObject<Shape>,
) {
  return fieldsSchema.partial().extend({ version: seenVersionSchema });
}

/** Throws a 409 when `record` has changed since `seenVersion`. The caller holds the record's lock. */
export function assertCurrentVersion(
  record: { version: number },
  seenVersion: number | undefined,
): void {
  if (seenVersion !== undefined && seenVersion !== record.version) {
    throw new ConflictError(
      'stale_version',
      `version must be ${record.version}, received ${seenVersion}`,
    );
  }
}
