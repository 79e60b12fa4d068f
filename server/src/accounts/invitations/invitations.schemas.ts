import { z } from 'zod';
import { organisationTypeSchema, roleSchema } from '../../shared/roles.js';
import { idSchema, instantSchema } from '../../shared/schemas.js';
import { destinationSchema } from '../auth/auth.schemas.js';

export const invitationSchema = z
  .object({
    id: idSchema,
    organisationId: idSchema,
    organisationName: z.string(),
    organisationType: organisationTypeSchema,
    destination: z.string(),
    role: roleSchema,
    expiresAt: instantSchema,
  })
  .meta({ id: 'Invitation' });

export const newInvitationSchema = z.object({
  destination: destinationSchema,
  role: roleSchema,
});

export type Invitation = z.output<typeof invitationSchema>;
export type NewInvitation = z.output<typeof newInvitationSchema>;
