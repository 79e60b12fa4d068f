import { listSoleOwnerships } from '../../accounts/index.js';
import { publishChange } from '../../changes/publishChange.js';
import { RESOURCE_NAMES } from '../../changes/resources.js';
import type { Context } from '../../context.js';
import { MANIFESTS_IN_ERASURE_ORDER } from '../domainManifests.js';
import {
  deleteOrganisationImports,
  deleteUserImports,
} from '../imports/imports.repository.js';
import { lockDueUser } from './accountDeletion.repository.js';
import { getRequestCutoff } from './gracePeriod.js';
import {
  claimDueDeletion,
  detachDeletionsFromAccount,
} from './organisationDeletion.repository.js';
import {
  deleteOrganisation,
  deleteOrganisationNotifications,
  publishOrganisationChange,
} from './organisationDeletion.service.js';

/** Does nothing unless the organisation's deletion is still due. Call it in a transaction. */
export async function eraseOrganisation(
  context: Context,
  id: string,
): Promise<void> {
  const { db, now } = context;
  if (!(await claimDueDeletion(db, id, now))) {
    return;
  }
  await publishOrganisationChange(context, id);
  await deleteOrganisationNotifications(context, id);
  await deleteOrganisationImports(db, id);
  for (const manifest of MANIFESTS_IN_ERASURE_ORDER) {
    await manifest.eraseOrganisation?.(context, id);
  }
}

/** Does nothing unless the account's deletion is still due. Call it in a transaction. */
export async function eraseAccount(
  context: Context,
  userId: string,
): Promise<void> {
  const { db, now } = context;
  if (!(await lockDueUser(db, userId, getRequestCutoff(now)))) {
    return;
  }
  // A request in flight during the deletion request can have created or restored an organisation.
  for (const { organisation } of await listSoleOwnerships(context, userId)) {
    await deleteOrganisation({ ...context, userId }, organisation.id, {
      isWithAccount: true,
    });
  }
  await publishChange(context, {
    resources: ['account', ...RESOURCE_NAMES],
    recordId: userId,
  });
  await detachDeletionsFromAccount(db, userId);
  await deleteUserImports(db, userId);
  for (const manifest of MANIFESTS_IN_ERASURE_ORDER) {
    await manifest.eraseUser?.(context, userId);
  }
}
