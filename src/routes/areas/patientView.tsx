import { BookAgainFormScreen } from '../../screens/BookAgain/BookAgainFormScreen';
import { MyRequestsScreen } from '../../screens/BookAgain/MyRequestsScreen';
import { MyRecordScreen } from '../../screens/MyRecords/MyRecordScreen';
import { MyRecordsScreen } from '../../screens/MyRecords/MyRecordsScreen';
import { MyAppointmentScreen } from '../../screens/MyVisit/MyAppointmentScreen';
import { RequestBannerActions } from '../../screens/Requests/components/RequestBannerActions';
import { RequestScreen } from '../../screens/Requests/RequestScreen';
import { RequestsScreen } from '../../screens/Requests/RequestsScreen';
import type { UserNotification } from '../../services/api/generated';
import { Stack } from '../Stack';
import type { RootRoute } from '../types';
import type { Area } from './area';

export type PatientViewRoutes = {
  MyAppointment: { id: string };
  BookAgainForm: { clinicId: string };
  MyRequests: undefined;
  MyRecords: undefined;
  MyRecord: { linkId: string };
  Requests: undefined;
  Request: { id: string };
};

const MY_REQUESTS_ROUTE: RootRoute = { name: 'MyRequests', params: undefined };

function getRequestRoute({ recordId }: UserNotification): RootRoute {
  return { name: 'Request', params: { id: recordId } };
}

export const patientViewArea: Area = {
  screens: (
    <>
      <Stack.Screen name="MyAppointment" component={MyAppointmentScreen} />
      <Stack.Screen name="BookAgainForm" component={BookAgainFormScreen} />
      <Stack.Screen name="MyRequests" component={MyRequestsScreen} />
      <Stack.Screen name="MyRecords" component={MyRecordsScreen} />
      <Stack.Screen name="MyRecord" component={MyRecordScreen} />
      <Stack.Screen name="Requests" component={RequestsScreen} />
      <Stack.Screen name="Request" component={RequestScreen} />
    </>
  ),
  tiles: [
    {
      titleKey: 'requests.title',
      icon: 'mail-unread-outline',
      route: { name: 'Requests', params: undefined },
      isVisible: membership => membership?.role === 'dentist',
    },
    {
      titleKey: 'patientView.myRecords',
      icon: 'folder-open-outline',
      route: { name: 'MyRecords', params: undefined },
      isVisible: membership => membership === undefined,
    },
    {
      titleKey: 'patientView.myRequests',
      icon: 'file-tray-outline',
      route: MY_REQUESTS_ROUTE,
      isVisible: membership => membership === undefined,
    },
  ],
  notifications: {
    booking_request_received: {
      icon: 'mail-unread-outline',
      titleKey: 'requests.notifications.received',
      bodyKey: 'requests.notifications.receivedBody',
      getRoute: getRequestRoute,
      BannerActions: RequestBannerActions,
    },
    booking_request_changed: {
      icon: 'mail-unread-outline',
      titleKey: 'requests.notifications.changed',
      bodyKey: 'requests.notifications.changedBody',
      getRoute: getRequestRoute,
      BannerActions: RequestBannerActions,
    },
    booking_request_cancelled: {
      icon: 'mail-open-outline',
      titleKey: 'requests.notifications.cancelled',
      bodyKey: 'requests.notifications.cancelledBody',
      getRoute: getRequestRoute,
    },
    booking_request_accepted: {
      icon: 'checkmark-circle-outline',
      titleKey: 'patientView.notifications.accepted',
      bodyKey: 'patientView.notifications.acceptedBody',
      getRoute: ({ recordId }) => ({
        name: 'MyAppointment',
        params: { id: recordId },
      }),
    },
    booking_request_declined: {
      icon: 'close-circle-outline',
      titleKey: 'patientView.notifications.declined',
      bodyKey: 'patientView.notifications.declinedBody',
      getRoute: () => MY_REQUESTS_ROUTE,
    },
    booking_request_expired: {
      icon: 'hourglass-outline',
      titleKey: 'patientView.notifications.expired',
      bodyKey: 'patientView.notifications.expiredBody',
      getRoute: () => MY_REQUESTS_ROUTE,
    },
  },
};
