import { z } from 'zod';
import { roleSchema } from '../../shared/roles.js';
import { idSchema } from '../../shared/schemas.js';

export const memberSchema = z
  .object({
    userId: idSchema,
    displayName: z.string(),
    role: roleSchema,
    treatsPatients: z.boolean(),
  })
  .meta({ id: 'Member' });

export const memberParamsSchema = z.object({ userId: idSchema });

export const memberChangesSchema = z
  .object({ role: roleSchema, treatsPatients: z.boolean() })
  .partial();

export type Member = z.output<typeof memberSchema>;
export type MemberChanges = z.output<typeof memberChangesSchema>;
