import { z } from 'zod';
import { isValidSnapshot } from '../db/snapshots.js';
import { idSchema } from '../shared/schemas.js';
import { RESOURCE_NAMES } from './resources.js';

const CURSOR = /^\d{1,15}_[1-9]\d{0,14}:[1-9]\d{0,14}:(\d{1,15}(,\d{1,15})*)?$/;

/** The time and the database snapshot of the previous read. */
export const changeCursorSchema = z
  .string()
  .max(8000)
  .regex(CURSOR, 'must be the nextChangeCursor of the previous poll')
  .transform(cursor => {
    const [epochMs, snapshot = ''] = cursor.split('_');
    return { readAt: new Date(Number(epochMs)), snapshot };
  })
  .refine(
    ({ snapshot }) => isValidSnapshot(snapshot),
    'must be the nextChangeCursor of the previous poll',
  );

const resourceChangeSchema = z
  .object({
    resource: z.enum(RESOURCE_NAMES).meta({ id: 'Resource' }),
    ids: z.array(idSchema).nullable().meta({
      description:
        "The changed records; for a part of a record, such as a patient's plan, that record. Null when any may have changed.",
    }),
  })
  .meta({ id: 'ResourceChange' });

export const changeBatchSchema = z.object({
  changes: z.array(resourceChangeSchema).meta({
    description: 'One for each resource that changed after changeCursor.',
  }),
  needsRefetch: z.boolean().meta({
    description:
      'The changes are unknown or too many to list, so the client must read all its data again.',
  }),
  nextChangeCursor: z.string(),
});

export type ChangeCursor = z.output<typeof changeCursorSchema>;
export type ResourceChange = z.output<typeof resourceChangeSchema>;
export type ChangeBatch = z.output<typeof changeBatchSchema>;
