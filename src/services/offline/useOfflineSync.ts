import { useEffect, useRef } from 'react';
import { useForegroundListener } from '../../shared/hooks/useForegroundListener';
import { useAppDispatch } from '../../shared/redux/hooks';
import { expiredEntriesRemoved } from '../../shared/redux/offlineCacheSlice';
import type { NotificationBatch } from '../api/generated';
import { syncOfflineData } from './syncOfflineData';
import { SyncScheduler } from './SyncScheduler';

/** Keeps the offline data of `userId` current. Returns the function to call with each batch of the change feed. */
export function useOfflineSync(
  userId: string | undefined,
): (batch: NotificationBatch) => void {
  const dispatch = useAppDispatch();
  const schedulerRef = useRef<SyncScheduler>(undefined);

  useForegroundListener(() =>
    dispatch(expiredEntriesRemoved({ now: Date.now() })),
  );
  useEffect(() => {
    dispatch(expiredEntriesRemoved({ now: Date.now() }));
    const scheduler = new SyncScheduler((pending, signal) =>
      dispatch(syncOfflineData(pending, signal)),
    );
    schedulerRef.current = scheduler;
    return () => scheduler.stop();
  }, [dispatch, userId]);

  return batch => schedulerRef.current?.addBatch(batch);
}
