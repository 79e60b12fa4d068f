import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentSheet } from '../../components/Appointment/AppointmentSheet';
import { OptionSheet } from '../../components/common';
import { TabScreen } from '../../components/Workspace/TabScreen';
import { useAccount, useOrganisation } from '../../contexts/SessionContext';
import { useOpenWorkspace } from '../../contexts/WorkspaceContext';
import type { RootStackParamList } from '../../routes/types';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { BookingList } from './components/BookingList';

export function MyBookingsScreen() {
  const { t } = useTranslation();
  const { params } = useRoute<RouteProp<RootStackParamList, 'MyBookings'>>();
  const account = useAccount();
  const activeClinic = useOrganisation();
  const openWorkspace = useOpenWorkspace();
  const clinicSheet = useDisclosure();
  const [isBooking, setIsBooking] = useState(params?.isBooking ?? false);
  const clinicOptions = account.memberships
    .filter(membership => membership.treatsPatients)
    .map(({ organisation }) => ({
      value: organisation.id,
      label: organisation.name,
    }));

  function openBookingSheet(clinicId: string) {
    if (clinicId === activeClinic.id) {
      setIsBooking(true);
    } else {
      // The form's patients, dentists and prices are those of the active organisation.
      openWorkspace(clinicId, {
        name: 'MyBookings',
        params: { isBooking: true },
      });
    }
  }

  return (
    <TabScreen title={t('navigation.tabs.MyBookings')}>
      <BookingList
        onBook={
          clinicOptions.length > 1 ? clinicSheet.open : () => setIsBooking(true)
        }
      />
      {clinicSheet.isOpen && (
        <OptionSheet
          title={t('schedule.chooseClinic')}
          options={clinicOptions}
          value={activeClinic.id}
          onChange={openBookingSheet}
          onClose={clinicSheet.close}
        />
      )}
      {isBooking && (
        <AppointmentSheet
          title={t('schedule.bookAt', { name: activeClinic.name })}
          appointment={{ dentistUserId: account.id }}
          onClose={() => setIsBooking(false)}
        />
      )}
    </TabScreen>
  );
}
