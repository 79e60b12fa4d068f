import { useContext, useEffect, useEffectEvent } from 'react';
import { useDevice } from '../../contexts/DeviceContext';
import { AccountContext, useMembership } from '../../contexts/SessionContext';
import { useOpenWorkspace } from '../../contexts/WorkspaceContext';
import {
  useMarkNotificationReadMutation,
  type UserNotification,
} from '../../services/api/generated';
import { useAction } from '../../shared/hooks/useAction';
import { PATIENT_WORKSPACE_ID } from '../../shared/redux/sessionSlice';
import { getDefinition } from './describeNotification';
import type { NotificationDefinitions } from './notificationDefinition';

/** Returns the function that opens a notification, and calls it when the user presses a system notification. */
export function useNotificationOpener(definitions: NotificationDefinitions) {
  const { systemNotifications } = useDevice();
  const isSignedIn = useContext(AccountContext) !== undefined;
  const activeWorkspaceId = useMembership()?.orgId ?? PATIENT_WORKSPACE_ID;
  const openWorkspace = useOpenWorkspace();
  const runAction = useAction();
  const [markRead] = useMarkNotificationReadMutation();

  function openNotification(notification: UserNotification) {
    const { getRoute, opensInAnyWorkspace } = getDefinition(
      definitions,
      notification,
    );
    const personalWorkspaceId = opensInAnyWorkspace
      ? activeWorkspaceId
      : PATIENT_WORKSPACE_ID;
    if (notification.readAt === null) {
      markRead({ id: notification.id });
    }
    openWorkspace(
      notification.organisationId ?? personalWorkspaceId,
      getRoute(notification),
    );
  }

  // A system notification holds only the id, and marking it as read returns the rest.
  const handleSystemPress = useEffectEvent((id: string) =>
    runAction({
      run: async () => openNotification(await markRead({ id }).unwrap()),
    }),
  );
  useEffect(
    () =>
      isSignedIn
        ? systemNotifications.addPressListener(id => handleSystemPress(id))
        : undefined,
    [systemNotifications, isSignedIn],
  );

  return openNotification;
}
