import type { OperationId } from '../api/apiRequest';
import { api, type NotificationBatch, type Resource } from '../api/generated';

/** What the change feed has reported since the last synchronisation. */
export interface PendingChanges extends Pick<
  NotificationBatch,
  'changes' | 'needsRefetch'
> {
  /** When the last batch arrived, in epoch milliseconds. */
  receivedAt: number;
}

/** Returns the `reads` of the operation's route. Only `enhanceEndpoints` exposes an endpoint's definition. */
function listReadResources(operationId: OperationId): Resource[] {
  let resources: Resource[] = [];
  api.enhanceEndpoints({
    endpoints: {
      [operationId](definition: { providesTags: Resource[] }) {
        resources = definition.providesTags;
      },
    },
  });
  return resources;
}

function listReadChanges(
  { changes }: PendingChanges,
  operationId: OperationId,
) {
  const resources = listReadResources(operationId);
  return changes.filter(change => resources.includes(change.resource));
}

export function isOutdated(
  pending: PendingChanges,
  operationId: OperationId,
): boolean {
  return (
    pending.needsRefetch || listReadChanges(pending, operationId).length > 0
  );
}

/** Lists the changed records that the operation reads. Returns undefined when any may have changed. */
export function listChangedIds(
  pending: PendingChanges,
  operationId: OperationId,
): string[] | undefined {
  const ids = listReadChanges(pending, operationId).flatMap(
    change => change.ids,
  );
  return !pending.needsRefetch && ids.every(id => id !== null)
    ? [...new Set(ids)]
    : undefined;
}
