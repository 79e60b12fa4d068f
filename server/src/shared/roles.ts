import { z } from 'zod';

export const organisationTypeSchema = z
  .enum(['clinic', 'lab', 'imaging', 'store', 'academy'])
  .meta({ id: 'OrganisationType' });

export const roleSchema = z
  .enum(['owner', 'frontdesk', 'dentist', 'staff'])
  .meta({ id: 'Role' });

export const permissionSchema = z
  .enum([
    'records.read',
    'records.write',
    'money.manage',
    'operations.manage',
    'organisation.administer',
  ])
  .meta({ id: 'Permission' });

export type OrganisationType = z.output<typeof organisationTypeSchema>;
export type Role = z.output<typeof roleSchema>;
export type Permission = z.output<typeof permissionSchema>;
