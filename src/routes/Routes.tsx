import { useCallback, useState } from 'react';
import { AccountContext, MembershipContext } from '../contexts/SessionContext';
import {
  WorkspaceContext,
  type OpenWorkspace,
} from '../contexts/WorkspaceContext';
import { refreshServerData } from '../services/api/cacheTags';
import { useGetAccountQuery } from '../services/api/generated';
import { useConnectionMonitor } from '../services/offline/useConnectionMonitor';
import { useForegroundListener } from '../shared/hooks/useForegroundListener';
import { useMidnightListener } from '../shared/hooks/useMidnightListener';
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
  useForegroundListener(() => dispatch(refreshServerData()));
  useConnectionMonitor();

  // Today, follow-ups and overdue marks depend on the date.
  useMidnightListener(membership?.organisation.timeZone, () =>
    dispatch(refreshServerData()),
  );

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
