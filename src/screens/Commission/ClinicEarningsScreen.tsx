import { useTranslation } from 'react-i18next';
import {
  LoadingScreen,
  MonthSelector,
  QueryView,
  Screen,
  Toolbar,
} from '../../components/common';
import { useOpenWorkspace } from '../../contexts/WorkspaceContext';
import type { RootScreenProps } from '../../routes/types';
import { useGetMyClinicEarningsQuery } from '../../services/api/generated';
import { getMonth, getToday } from '../../utils/dates';
import { CommissionDetail } from './components/CommissionDetail';
import type { CommissionRowHandlers } from './components/commissionRows';

export function ClinicEarningsScreen({
  route,
  navigation,
}: RootScreenProps<'ClinicEarnings'>) {
  const { t } = useTranslation();
  const openWorkspace = useOpenWorkspace();
  const { clinicId, month } = route.params;
  const earningsQuery = useGetMyClinicEarningsQuery({ id: clinicId, month });
  // `data` keeps the clinic's name and time zone while another month loads.
  const clinic = earningsQuery.data;
  if (!clinic) {
    return (
      <LoadingScreen
        title={t('navigation.tabs.Earnings')}
        query={earningsQuery}
      />
    );
  }

  function selectMonth(selectedMonth: string) {
    navigation.setParams({ month: selectedMonth });
  }

  // A visit or a case opens in its own clinic, which need not be the active one.
  const memberHandlers: CommissionRowHandlers = {
    onOpenLabCost: ({ labCase }) =>
      openWorkspace(clinicId, {
        name: 'CaseDetail',
        params: { caseId: labCase.id },
      }),
    getCollectionHandler: ({ appointmentId }) =>
      appointmentId
        ? () =>
            openWorkspace(clinicId, {
              name: 'Appointment',
              params: { appointmentId },
            })
        : undefined,
  };

  return (
    <Screen title={clinic.clinicName} subtitle={t('navigation.tabs.Earnings')}>
      <Toolbar>
        <MonthSelector
          month={month ?? clinic.month}
          latestMonth={getMonth(getToday(clinic.timeZone))}
          onChange={selectMonth}
        />
      </Toolbar>
      <QueryView query={earningsQuery}>
        {earnings => (
          <CommissionDetail
            {...(earnings.isMember && memberHandlers)}
            viewer="dentist"
            detail={earnings}
            clinic={earnings}
            onSelectMonth={selectMonth}
            onRefresh={earningsQuery.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
