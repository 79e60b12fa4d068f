import { selectAccount } from '../../shared/redux/sessionSlice';
import type { AppThunk } from '../../shared/redux/store';
import { api, type Membership } from '../api/generated';
import { MY_VISIT_QUERIES } from './myVisitQueries';
import { isOutdated, type PendingChanges } from './pendingChanges';
import { syncClinic } from './syncClinic';

const FETCH_OPTIONS = { subscribe: false, forceRefetch: true };

/** Requests the short lists again, which stores their responses. One that fails keeps its earlier response and time. */
function refreshStoredLists(
  clinicMemberships: Membership[],
  pending: PendingChanges,
): AppThunk {
  return async dispatch => {
    const {
      listMembers,
      listMyBookings,
      listMyAppointments,
      listMyBookingRequests,
      listPatientLinks,
    } = api.endpoints;
    await Promise.all([
      ...clinicMemberships.map(
        ({ orgId: organisationId }) =>
          isOutdated(pending, 'listMembers') &&
          dispatch(listMembers.initiate({ organisationId }, FETCH_OPTIONS)),
      ),
      isOutdated(pending, 'listMyBookings') &&
        clinicMemberships.some(membership => membership.treatsPatients) &&
        dispatch(listMyBookings.initiate({}, FETCH_OPTIONS)),
      isOutdated(pending, 'listMyAppointments') &&
        dispatch(
          listMyAppointments.initiate(
            MY_VISIT_QUERIES.appointments,
            FETCH_OPTIONS,
          ),
        ),
      isOutdated(pending, 'listMyBookingRequests') &&
        dispatch(
          listMyBookingRequests.initiate(
            MY_VISIT_QUERIES.requests,
            FETCH_OPTIONS,
          ),
        ),
      isOutdated(pending, 'listPatientLinks') &&
        dispatch(listPatientLinks.initiate(undefined, FETCH_OPTIONS)),
    ]);
  };
}

/** Updates what the user can read offline. Rejects when any of their clinics failed, after the others have finished. */
export function syncOfflineData(
  pending: PendingChanges,
  signal: AbortSignal,
): AppThunk {
  return async (dispatch, getState) => {
    const memberships = (selectAccount(getState())?.memberships ?? []).filter(
      ({ organisation }) => organisation.type === 'clinic',
    );
    const clinicSyncs = memberships.map(({ organisation }) =>
      dispatch(syncClinic(organisation, pending, signal)),
    );
    await Promise.allSettled(clinicSyncs);
    // The lists come last, because a clinic's deleted patient removes My Bookings.
    if (!signal.aborted) {
      await dispatch(refreshStoredLists(memberships, pending));
    }
    await Promise.all(clinicSyncs);
  };
}
