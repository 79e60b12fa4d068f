import type { Request } from 'express';
import type { Context, MemberContext, UserContext } from '../context.js';
import type { OrganisationType, Permission } from '../shared/roles.js';
import { idSchema } from '../shared/schemas.js';
import { ForbiddenError, UnauthorizedError } from './errors.js';
import { assertPermission } from './permissions.js';
import type { AccessLoader } from './sessionAccess.js';
import type { TokenReader } from './tokens.js';

export interface MemberRule {
  permission: Permission;
  /** The organisation types that have the route; all types when omitted. */
  organisationTypes?: readonly OrganisationType[];
}

export interface AuthenticationInput {
  request: Request;
  readToken: TokenReader;
  accessLoader: AccessLoader;
}

async function loadSessionAccess(
  context: Context,
  { request, readToken, accessLoader }: AuthenticationInput,
  organisationId: string | null,
) {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const sessionId = token && readToken(token, context.now);
  if (!sessionId) {
    throw new UnauthorizedError();
  }
  const access = await accessLoader.load({ sessionId, organisationId });
  if (access.userId === null) {
    throw new UnauthorizedError();
  }
  return { sessionId, ...access, userId: access.userId };
}

export async function authenticateUser(
  context: Context,
  input: AuthenticationInput,
): Promise<UserContext> {
  const { userId, sessionId } = await loadSessionAccess(context, input, null);
  return { userId, sessionId, ...context, tenantId: userId };
}

/** Reads the membership on each request, so that a removal or a role change takes effect at once. */
export async function authenticateMember(
  context: Context,
  input: AuthenticationInput,
  rule: MemberRule,
): Promise<MemberContext> {
  const organisationId =
    idSchema.safeParse(input.request.params.organisationId).data ?? null;
  const { userId, sessionId, role, organisation } = await loadSessionAccess(
    context,
    input,
    organisationId,
  );
  if (role === null) {
    throw new ForbiddenError(
      'the user is not a member of organisationId',
      'not_a_member',
    );
  }
  if (
    rule.organisationTypes &&
    !rule.organisationTypes.includes(organisation.type)
  ) {
    throw new ForbiddenError(
      `the route is not available to organisation type ${organisation.type}`,
    );
  }
  assertPermission(role, organisation.type, rule.permission);
  return {
    userId,
    sessionId,
    role,
    organisation,
    ...context,
    tenantId: organisation.id,
  };
}
