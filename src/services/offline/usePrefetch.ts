import { useEffect, useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useForegroundListener } from '../../shared/hooks/useForegroundListener';
import { selectIsOffline } from '../../shared/redux/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import {
  expiredEntriesRemoved,
  selectCacheEntries,
} from '../../shared/redux/offlineCacheSlice';
import {
  selectAccount,
  selectActiveMembership,
} from '../../shared/redux/sessionSlice';
import type { AppThunk } from '../../shared/redux/store';
import { addToDate, getToday } from '../../utils/dates';
import { api, type Organisation } from '../api/generated';
import { MY_VISIT_QUERIES } from './myVisitQueries';
import { refreshPatientDirectory } from './patientDirectory';

const DAYS_AHEAD = 7;
// Lets the visible screen load first.
const START_DELAY_MS = 4000;
const REPEAT_INTERVAL_MS = 10 * 60_000;
const FETCH_OPTIONS = { subscribe: false, forceRefetch: true };

function prefetchClinic({
  id: organisationId,
  timeZone,
}: Organisation): AppThunk {
  return async dispatch => {
    for (let dayOffset = 0; dayOffset <= DAYS_AHEAD; dayOffset += 1) {
      const date = addToDate(getToday(timeZone), dayOffset, 'days');
      await dispatch(
        api.endpoints.getDaySchedule.initiate(
          { organisationId, date },
          FETCH_OPTIONS,
        ),
      );
    }
    await dispatch(
      refreshPatientDirectory(`/organisations/${organisationId}/patients`),
    );
  };
}

function prefetchOfflineData(): AppThunk {
  return async (dispatch, getState) => {
    dispatch(expiredEntriesRemoved({ now: Date.now() }));
    const account = selectAccount(getState());
    const organisation = selectActiveMembership(getState())?.organisation;
    if (!account || selectIsOffline(getState())) {
      return;
    }
    // A part that fails is tried again by the next run.
    await Promise.allSettled([
      account.memberships.some(membership => membership.treatsPatients) &&
        dispatch(api.endpoints.listMyBookings.initiate({}, FETCH_OPTIONS)),
      organisation?.type === 'clinic' && dispatch(prefetchClinic(organisation)),
      dispatch(
        api.endpoints.listMyAppointments.initiate(
          MY_VISIT_QUERIES.appointments,
          FETCH_OPTIONS,
        ),
      ),
      dispatch(
        api.endpoints.listMyBookingRequests.initiate(
          MY_VISIT_QUERIES.requests,
          FETCH_OPTIONS,
        ),
      ),
      dispatch(
        api.endpoints.listPatientLinks.initiate(undefined, FETCH_OPTIONS),
      ),
    ]);
  };
}

/** Keeps the offline cache filled with what the user has not opened yet. */
export function usePrefetch(workspaceKey: string): void {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const isCacheEmpty = useAppSelector(
    state => selectCacheEntries(state).length === 0,
  );
  const lastRun = useRef(Promise.resolve());
  // Runs are queued, because overlapping ones would each download the patient directory.
  const schedulePrefetch = useDebouncedCallback(() => {
    lastRun.current = lastRun.current.then(() =>
      dispatch(prefetchOfflineData()),
    );
  }, START_DELAY_MS);

  useForegroundListener(schedulePrefetch);
  useEffect(() => {
    schedulePrefetch();
    const timer = setInterval(schedulePrefetch, REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [schedulePrefetch, workspaceKey, isOffline]);
  useEffect(() => {
    if (isCacheEmpty) {
      schedulePrefetch();
    }
  }, [schedulePrefetch, isCacheEmpty]);
}
