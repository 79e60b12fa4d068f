import {
  createListenerMiddleware,
  isAnyOf,
  isRejectedWithValue,
  type Middleware,
} from '@reduxjs/toolkit';
import { refreshServerData } from '../../services/api/cacheTags';
import { api, type Account } from '../../services/api/generated';
import { isApiError } from '../../services/axios/apiError';
import { listPatientRemovals } from '../../services/offline/cachedResponses';
import { connectionRestored } from './connectionSlice';
import { entriesRemoved } from './offlineCacheSlice';
import { copyRemoved } from './offlineCopiesSlice';

interface AccountState {
  session: { account: Account | null };
}

const listeners = createListenerMiddleware<AccountState>();

// A 403 can mean that a membership or a role has changed, so the account is read again.
listeners.startListening({
  predicate: action =>
    isRejectedWithValue(action) &&
    isApiError(action.payload) &&
    action.payload.status === 403 &&
    !api.endpoints.getAccount.matchRejected(action),
  effect(_action, { dispatch }) {
    dispatch(
      api.endpoints.getAccount.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
  },
});

// The offline copies of an organisation's records end with the membership or the role.
listeners.startListening({
  predicate: (_action, state, previousState) =>
    state.session.account !== previousState.session.account,
  effect(_action, { dispatch, getState, getOriginalState }) {
    const memberships = getState().session.account?.memberships ?? [];
    for (const { orgId, role } of getOriginalState().session.account
      ?.memberships ?? []) {
      if (
        !memberships.some(
          membership => membership.orgId === orgId && membership.role === role,
        )
      ) {
        dispatch(entriesRemoved({ keyPrefix: `/organisations/${orgId}` }));
        dispatch(entriesRemoved({ keyPrefix: '/me/bookings' }));
        dispatch(copyRemoved({ clinicId: orgId }));
      }
    }
  },
});

listeners.startListening({
  matcher: isAnyOf(
    api.endpoints.endPatientLink.matchFulfilled,
    api.endpoints.deleteDependant.matchFulfilled,
  ),
  effect(_action, { dispatch }) {
    dispatch(entriesRemoved({ keyPrefix: '/me/' }));
  },
});

// The synchronisation that follows removes the patient from the clinic's copy.
listeners.startListening({
  matcher: api.endpoints.deletePatient.matchFulfilled,
  effect({ meta }, { dispatch }) {
    const { organisationId, id } = meta.arg.originalArgs;
    listPatientRemovals(organisationId, [id]).forEach(action =>
      dispatch(action),
    );
  },
});

// The queries in use may hold an error or a response from the offline cache.
listeners.startListening({
  actionCreator: connectionRestored,
  effect(_action, { dispatch }) {
    dispatch(refreshServerData());
  },
});

export const accessMiddleware: Middleware = listeners.middleware;
