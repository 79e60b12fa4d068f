import { z } from 'zod';
import { definePublicRoute, defineUserRoute } from '../../http/route.js';
import { accountSchema } from '../users/users.schemas.js';
import {
  channelSchema,
  codeRequestSchema,
  destinationChangeSchema,
} from './auth.schemas.js';
import { consumeCode, sendCode } from './codes.service.js';
import { parseDestination } from './destination.js';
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
    changes: ['devices'],
    handle: context => revokeSession(context, context.sessionId),
  }),
  defineUserRoute({
    method: 'put',
    path: '/me/destination',
    operationId: 'changeDestination',
    summary:
      'Add or replace the phone number or email address, with a code from sendCode',
    changes: ['account', 'invitations'],
    body: destinationChangeSchema,
    response: accountSchema,
    managesTransaction: true,
    async handle(context, { body, runWrite }) {
      const destination = parseDestination(body.destination, body.country);
      await consumeCode(context, destination, body.code);
      return runWrite(transaction =>
        changeDestination(transaction, destination),
      );
    },
  }),
];
