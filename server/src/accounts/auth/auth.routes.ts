import { z } from 'zod';
import { definePublicRoute, defineUserRoute } from '../../http/route.js';
import { accountSchema } from '../users/users.schemas.js';
import {
  channelSchema,
  codeRequestSchema,
  destinationChangeSchema,
} from './auth.schemas.js';
import { sendCode } from './codes.service.js';
import { changeDestination } from './destinationChange.service.js';
import { revokeSession } from './sessions.service.js';

export const authRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/auth/channels',
    operationId: 'listChannels',
    summary: 'List the configured sign-in channels',
    response: z.object({ channels: z.array(channelSchema) }),
    handle: async ({ dependencies }) => ({
      channels: dependencies.codeSender.channels,
    }),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/code',
    operationId: 'sendCode',
    summary: 'Send a sign-in code, and return the normalised destination',
    body: codeRequestSchema,
    response: z.object({ destination: z.string() }),
    handle: (context, { body, request }) => sendCode(context, body, request.ip),
  }),
  defineUserRoute({
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'Revoke the token of this request',
    handle: context => revokeSession(context, context.sessionId),
  }),
  defineUserRoute({
    method: 'put',
    path: '/me/destination',
    operationId: 'changeDestination',
    summary:
      'Add or replace the phone number or email address, with a code from sendCode',
    body: destinationChangeSchema,
    response: accountSchema,
    managesTransaction: true,
    handle: (context, { body }) => changeDestination(context, body),
  }),
];
