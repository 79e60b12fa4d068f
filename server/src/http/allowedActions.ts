// A record with a status tells its viewer what they can do next. Each feature has a
// `<record>Rules.ts`, whose transitions and predicates serve both that list and the service's guards.
import { z } from 'zod';
import type { MemberContext } from '../context.js';
import { hasPermission } from './permissions.js';

/** A record as a repository or a service returns it. Its route adds `allowedActions`. */
export type WithoutActions<Schema extends z.ZodType> = Omit<
  z.output<Schema>,
  'allowedActions'
>;

/** `id` names the enum in openapi.json. */
export function createActionsSchema<const Action extends string>(
  id: string,
  actions: Action[],
) {
  return z.array(z.enum(actions).meta({ id })).meta({
    description:
      "What the viewer can do now, given their role, their party and the record's status.",
  });
}

/** Returns the actions whose condition is true. */
export function listAllowedActions<Action extends string>(
  conditions: Record<Action, boolean>,
): Action[] {
  return (Object.keys(conditions) as Action[]).filter(
    action => conditions[action],
  );
}

export function canWriteRecords({
  role,
  organisation,
}: MemberContext): boolean {
  return hasPermission(role, organisation.type, 'records.write');
}
