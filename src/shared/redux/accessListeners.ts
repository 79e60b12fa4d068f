import {
  createListenerMiddleware,
  isAnyOf,
  isRejectedWithValue,
  type Middleware,
} from '@reduxjs/toolkit';
import { api, type Account } from '../../services/api/generated';
import { isApiError } from '../../services/axios/apiError';
import { cacheCleared, entriesRemoved } from './offlineCacheSlice';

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

// A deleted patient's name is also in the cached patient list and schedule.
listeners.startListening({
  matcher: api.endpoints.deletePatient.matchFulfilled,
  effect(_action, { dispatch }) {
    dispatch(cacheCleared());
  },
});

export const accessMiddleware: Middleware = listeners.middleware;
