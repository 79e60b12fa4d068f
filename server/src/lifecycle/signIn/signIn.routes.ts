import {
  signInRequestSchema,
  signInResultSchema,
} from '../../accounts/index.js';
import { definePublicRoute } from '../../http/route.js';
import { signInUser } from './signIn.service.js';

export const signInRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifyCode',
    summary: 'Exchange a sign-in code for a token',
    body: signInRequestSchema,
    response: signInResultSchema,
    handle: (context, { body }) => signInUser(context, body),
  }),
];
