import { useTranslation } from 'react-i18next';
import { QueryView, Screen, ScrollContent } from '../../components/common';
import type { RootScreenProps } from '../../routes/types';
import { useGetMyAppointmentQuery } from '../../services/api/generated';
import { VisitCard } from './components/VisitCard';

export function MyAppointmentScreen({
  route,
}: RootScreenProps<'MyAppointment'>) {
  const { t } = useTranslation();
  const appointmentQuery = useGetMyAppointmentQuery({ id: route.params.id });
  return (
    <Screen title={t('patientView.visit')}>
      <QueryView query={appointmentQuery}>
        {appointment => (
          <ScrollContent onRefresh={appointmentQuery.refetch}>
            <VisitCard appointment={appointment} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
