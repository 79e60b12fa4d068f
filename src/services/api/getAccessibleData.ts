import { isAccessLost, isApiError } from '../axios/apiError';

/** A query keeps its last data after a failure. This drops it once the record is deleted or forbidden. */
export function getAccessibleData<Data>({
  currentData,
  error,
}: {
  currentData?: Data;
  error?: unknown;
}): Data | undefined {
  return isApiError(error) && isAccessLost(error) ? undefined : currentData;
}
