import type { Request } from 'express';
import type { Context, MemberContext, UserContext } from '../context.js';
import { findSessionAccess } from '../modules/auth/sessions.repository.js';
import { readSessionId } from '../modules/auth/tokens.js';
import type {
  OrganisationType,
  Permission,
} from '../modules/organisations/organisations.schemas.js';
import { assertPermission } from '../modules/organisations/permissions.js';
import { idSchema } from '../shared/schemas.js';
import { ForbiddenError, UnauthorizedError } from './errors.js';

export interface MemberRule {
  permission: Permission;
  /** The organisation types that have the route; all types when omitted. */
  organisationTypes?: readonly OrganisationType[];
}

async function loadSessionAccess(
  context: Context,
  request: Request,
  organisationId: string | null,
) {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const sessionId = token && readSessionId(context, token);
  const access =
    sessionId &&
    (await findSessionAccess(context.db, sessionId, organisationId));
  if (!access) {
    throw new UnauthorizedError();
  }
  return { ...access, sessionId };
}

export async function authenticateUser(
  context: Context,
  request: Request,
): Promise<UserContext> {
  const { userId, sessionId } = await loadSessionAccess(context, request, null);
  return { ...context, userId, sessionId };
}

/** Reads the membership on each request, so that a removal or a role change takes effect at once. */
export async function authenticateMember(
  context: Context,
  request: Request,
  rule: MemberRule,
): Promise<MemberContext> {
  const organisationId =
    idSchema.safeParse(request.params.organisationId).data ?? null;
  const { userId, sessionId, role, organisation } = await loadSessionAccess(
    context,
    request,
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
  return { ...context, userId, sessionId, role, organisation };
}
