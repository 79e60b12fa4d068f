import { AppointmentScreen } from '../../screens/Appointment/AppointmentScreen';
import { MyBookingsScreen } from '../../screens/Schedule/MyBookingsScreen';
import { ReassignScreen } from '../../screens/Schedule/ReassignScreen';
import { Stack } from '../Stack';
import type { Area } from './area';

export type ScheduleRoutes = {
  Appointment: { appointmentId: string };
  MyBookings: undefined;
  Reassign: undefined;
};

export const scheduleArea: Area = {
  screens: (
    <>
      <Stack.Screen name="Appointment" component={AppointmentScreen} />
      <Stack.Screen name="MyBookings" component={MyBookingsScreen} />
      <Stack.Screen name="Reassign" component={ReassignScreen} />
    </>
  ),
  tiles: [
    {
      titleKey: 'navigation.tabs.MyBookings',
      icon: 'time-outline',
      route: { name: 'MyBookings', params: undefined },
      isVisible: membership =>
        membership?.role === 'owner' && membership.treatsPatients,
    },
  ],
};
