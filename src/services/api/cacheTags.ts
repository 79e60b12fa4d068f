import { addTagTypes, api, type NotificationBatch } from './generated';

/** Refetches every query in use. */
export function refreshServerData() {
  return api.util.invalidateTags([...addTagTypes]);
}

/** Refetches the queries in use that read a resource which `batch` reports as changed. */
export function refreshChangedData({
  changes,
  needsRefetch,
  items,
}: NotificationBatch) {
  if (needsRefetch) {
    return refreshServerData();
  }
  const resources = changes.map(change => change.resource);
  return api.util.invalidateTags(
    items.length > 0 ? [...resources, 'notifications'] : resources,
  );
}
