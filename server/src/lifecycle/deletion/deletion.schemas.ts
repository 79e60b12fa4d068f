import { z } from 'zod';
import { organisationSchema } from '../../accounts/index.js';
import { instantSchema, nameSchema } from '../../shared/schemas.js';

const { id, type, name } = organisationSchema.shape;

const ownedOrganisationSchema = z
  .object({ id, type, name })
  .meta({ id: 'OwnedOrganisation' });

const completesAtSchema = instantSchema.meta({
  description: 'From this instant on, the deletion cannot be undone.',
});

export const scheduledDeletionSchema = z
  .object({ completesAt: completesAtSchema })
  .meta({ id: 'ScheduledDeletion' });

export const accountDeletionPreviewSchema = z
  .object({
    completesAt: completesAtSchema,
    blockingOrganisations: z.array(ownedOrganisationSchema).meta({
      description: 'They have other members but no other owner.',
    }),
    includedOrganisations: z.array(ownedOrganisationSchema).meta({
      description:
        'They have no other member, and are deleted with the account.',
    }),
  })
  .meta({ id: 'AccountDeletionPreview' });

export const organisationDeletionRequestSchema = z.object({
  name: nameSchema.meta({
    description: "The organisation's name, in any letter case.",
  }),
});

export const deletedOrganisationSchema = z
  .object({ id, type, name, completesAt: completesAtSchema })
  .meta({ id: 'DeletedOrganisation' });

export type ScheduledDeletion = z.output<typeof scheduledDeletionSchema>;
export type AccountDeletionPreview = z.output<
  typeof accountDeletionPreviewSchema
>;
export type DeletedOrganisation = z.output<typeof deletedOrganisationSchema>;
