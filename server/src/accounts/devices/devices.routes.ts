import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineUserRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { listDevices } from './devices.repository.js';
import {
  deviceRegistrationSchema,
  deviceSchema,
  newDeviceSchema,
} from './devices.schemas.js';
import { registerDevice, signOutDevice } from './devices.service.js';

export const deviceRoutes = [
  defineUserRoute({
    method: 'post',
    path: '/me/devices',
    operationId: 'registerDevice',
    summary: "Register or update this session's device",
    changes: ['devices'],
    body: newDeviceSchema,
    response: deviceRegistrationSchema,
    status: 201,
    handle: (context, { body }) => registerDevice(context, body),
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/devices',
    operationId: 'listDevices',
    summary: 'List the signed-in devices, latest sign-in first',
    reads: ['devices'],
    query: pageQuerySchema,
    response: createPageSchema(deviceSchema),
    handle: (context, { query }) =>
      listDevices(context.db, context, context.now, query),
  }),
  defineUserRoute({
    method: 'delete',
    path: '/me/devices/{id}',
    operationId: 'signOutDevice',
    summary: 'Sign a device out',
    changes: ['devices'],
    params: idParamsSchema,
    handle: (context, { params }) => signOutDevice(context, params.id),
  }),
];
