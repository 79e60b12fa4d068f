import { z } from 'zod';
import { createChangesSchema, versionSchema } from '../../http/versions.js';
import { roleSchema } from '../../shared/roles.js';
import { idSchema } from '../../shared/schemas.js';

export const memberSchema = z
  .object({
    userId: idSchema,
    displayName: z.string(),
    role: roleSchema,
    treatsPatients: z.boolean(),
    isLeaving: z.boolean().meta({
      description:
        'Whether the user has asked to delete their account. They are then offered for no new booking.',
    }),
    version: versionSchema,
  })
  .meta({ id: 'Member' });

export const memberParamsSchema = z.object({ userId: idSchema });

export const memberChangesSchema = createChangesSchema(
  z.object({ role: roleSchema, treatsPatients: z.boolean() }),
);

export type Member = z.output<typeof memberSchema>;
export type MemberChanges = z.output<typeof memberChangesSchema>;
