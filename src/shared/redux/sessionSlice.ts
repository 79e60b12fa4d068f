import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import {
  api,
  type Account,
  type Membership,
} from '../../services/api/generated';

/** The workspace id of the patient view. Every other workspace id is an organisation id. */
export const PATIENT_WORKSPACE_ID = 'patient';

interface SessionState {
  account: Account | null;
  /** Null until the user picks a workspace. */
  workspaceId: string | null;
}

const initialState: SessionState = { account: null, workspaceId: null };

const isAccountResponse = isAnyOf(
  api.endpoints.getAccount.matchFulfilled,
  api.endpoints.updateAccount.matchFulfilled,
  api.endpoints.acceptInvitation.matchFulfilled,
);

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<Account>) => ({
      ...initialState,
      account: action.payload,
    }),
    sessionEnded: () => initialState,
    workspaceSelected(state, action: PayloadAction<string>) {
      state.workspaceId = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(isAccountResponse, (state, action) => {
      if (state.account?.id === action.payload.id) {
        state.account = action.payload;
      }
    });
  },
  selectors: {
    selectAccount: state => state.account,
    selectWorkspaceId: state => state.workspaceId,
    selectActiveMembership({ account, workspaceId }): Membership | undefined {
      if (workspaceId === PATIENT_WORKSPACE_ID) {
        return undefined;
      }
      return (
        account?.memberships.find(
          membership => membership.orgId === workspaceId,
        ) ?? account?.memberships[0]
      );
    },
  },
});

export const { sessionStarted, sessionEnded, workspaceSelected } =
  sessionSlice.actions;
export const { selectAccount, selectWorkspaceId, selectActiveMembership } =
  sessionSlice.selectors;
