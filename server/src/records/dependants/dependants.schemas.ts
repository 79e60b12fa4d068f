import { z } from 'zod';
import { createChangesSchema, versionSchema } from '../../http/versions.js';
import {
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  nameSchema,
} from '../../shared/schemas.js';

export const dependantSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    birthDate: dateSchema,
    relation: z.string(),
    version: versionSchema,
  })
  .meta({ id: 'Dependant' });

export const newDependantSchema = z.object({
  name: nameSchema,
  birthDate: dateSchema,
  relation: createRequiredTextSchema(40),
});

export const dependantChangesSchema = createChangesSchema(newDependantSchema);

/** The dependant to whom a record belongs. Both fields are null when it belongs to the user. */
export const familyMemberSchema = z.object({
  dependantId: idSchema.nullable(),
  dependantName: z.string().nullable(),
});

export type Dependant = z.output<typeof dependantSchema>;
export type NewDependant = z.output<typeof newDependantSchema>;
export type DependantChanges = z.output<typeof dependantChangesSchema>;

/** A user or, with `dependantId`, one of their dependants. */
export interface FamilyMember {
  userId: string;
  dependantId: string | null;
}
