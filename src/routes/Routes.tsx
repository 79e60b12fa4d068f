import { useCallback, useState } from 'react';
import { AccountContext, MembershipContext } from '../contexts/SessionContext';
import {
  WorkspaceContext,
  type OpenWorkspace,
} from '../contexts/WorkspaceContext';
import { useGetAccountQuery } from '../services/api/generated';
import { useRefreshOnForeground } from '../shared/hooks/useRefreshOnForeground';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import {
  selectAccount,
  selectActiveMembership,
  workspaceSelected,
} from '../shared/redux/sessionSlice';
import type { RootRoute } from './types';
import { WorkspaceNavigation } from './WorkspaceNavigation';

export function Routes() {
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount) ?? undefined;
  const membership = useAppSelector(selectActiveMembership);
  const [pendingRoute, setPendingRoute] = useState<RootRoute>();
  useGetAccountQuery(undefined, { skip: !account });
  useRefreshOnForeground();

  const openWorkspace = useCallback<OpenWorkspace>(
    (workspaceId, route) => {
      dispatch(workspaceSelected(workspaceId));
      setPendingRoute(route);
    },
    [dispatch],
  );

  // A new key discards every screen and sheet of the previous user, organisation or role.
  const workspaceKey = [
    account?.id,
    membership?.orgId,
    membership?.role,
  ].join();
  return (
    <AccountContext value={account}>
      <MembershipContext value={membership}>
        <WorkspaceContext value={openWorkspace}>
          <WorkspaceNavigation
            key={workspaceKey}
            pendingRoute={pendingRoute}
            onPendingRouteOpened={() => setPendingRoute(undefined)}
          />
        </WorkspaceContext>
      </MembershipContext>
    </AccountContext>
  );
}
