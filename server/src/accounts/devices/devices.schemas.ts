import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../../shared/schemas.js';

const platformSchema = z
  .enum(['android', 'ios'])
  .meta({ id: 'DevicePlatform' });

export const newDeviceSchema = z.object({
  pushToken: createRequiredTextSchema(400).meta({
    description: 'Identifies one installation of the app.',
  }),
  platform: platformSchema,
  name: createTextSchema(120).optional(),
});

export const deviceSchema = z
  .object({
    id: idSchema,
    platform: platformSchema
      .nullable()
      .meta({ description: 'Null for a session that has not registered.' }),
    name: z.string(),
    signedInAt: instantSchema,
    lastOpenedAt: instantSchema,
    isCurrent: z.boolean(),
  })
  .meta({ id: 'Device' });

export const deviceRegistrationSchema = deviceSchema
  .extend({
    cursor: z
      .string()
      .meta({ description: 'Makes the long poll start at the sign-in.' }),
  })
  .meta({ id: 'DeviceRegistration' });

export type NewDevice = z.output<typeof newDeviceSchema>;
export type Device = z.output<typeof deviceSchema>;
export type DeviceRegistration = z.output<typeof deviceRegistrationSchema>;
