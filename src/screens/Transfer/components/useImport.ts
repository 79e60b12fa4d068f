import { useEffect, useState } from 'react';
import { refreshServerData } from '../../../services/api/cacheTags';
import { useGetImportQuery } from '../../../services/api/generated';
import { useAppDispatch } from '../../../shared/redux/hooks';

const POLLING_INTERVAL_MS = 700;

/** Loads an import, and follows its progress while it runs. */
export function useImport(organisationId: string, id: string) {
  const dispatch = useAppDispatch();
  const [pollingInterval, setPollingInterval] = useState(0);
  const query = useGetImportQuery({ organisationId, id }, { pollingInterval });
  const status = query.currentData?.status;

  useEffect(() => {
    setPollingInterval(status === 'running' ? POLLING_INTERVAL_MS : 0);
    // The job has written records without a request of this app, so no list knows of them yet.
    if (status === 'completed') {
      dispatch(refreshServerData());
    }
  }, [status, dispatch]);

  return query;
}
