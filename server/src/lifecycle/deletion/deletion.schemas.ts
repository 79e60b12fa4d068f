import { z } from 'zod';
import { organisationSchema } from '../../accounts/index.js';
import { OPEN_RECORD_KINDS } from '../../domain.js';
import { instantSchema, nameSchema } from '../../shared/schemas.js';

const { id, type, name } = organisationSchema.shape;

const ownedOrganisationSchema = z
  .object({ id, type, name })
  .meta({ id: 'OwnedOrganisation' });

const blockingOrganisationSchema = z
  .object({ id, type, name, hasOtherMembers: z.boolean() })
  .meta({ id: 'BlockingOrganisation' });

const completesAtSchema = instantSchema.meta({
  description: 'From this instant on, the deletion cannot be undone.',
});

export const scheduledDeletionSchema = z
  .object({ completesAt: completesAtSchema })
  .meta({ id: 'ScheduledDeletion' });

export const accountDeletionPreviewSchema = z
  .object({
    completesAt: completesAtSchema,
    blockingOrganisations: z.array(blockingOrganisationSchema).meta({
      description:
        'They have no other owner, and either other members or records that a deletion would cancel.',
    }),
    includedOrganisations: z.array(ownedOrganisationSchema).meta({
      description:
        'They have no other member and nothing to cancel, and are deleted with the account.',
    }),
  })
  .meta({ id: 'AccountDeletionPreview' });

export const organisationDeletionPreviewSchema = z
  .object({
    completesAt: completesAtSchema,
    cancellations: z
      .array(z.object({ kind: z.enum(OPEN_RECORD_KINDS), count: z.int() }))
      .meta({
        description:
          'The records that the deletion cancels at once. Restoring does not bring them back.',
      }),
  })
  .meta({ id: 'OrganisationDeletionPreview' });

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

export type OrganisationDeletionPreview = z.output<
  typeof organisationDeletionPreviewSchema
>;
