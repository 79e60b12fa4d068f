import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  ListCard,
  ListRow,
  SectionTitle,
} from '../../../components/common';
import { useAccount } from '../../../contexts/SessionContext';
import type { MyAppointment } from '../../../services/api/generated';
import { formatInstantDateTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { VisitBadge } from './VisitBadge';

export function OtherVisits({
  appointments,
}: {
  appointments: MyAppointment[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useAccount();

  function renderAppointment(appointment: MyAppointment) {
    const { id, reason, start, clinic } = appointment;
    const name = appointment.dependantName ?? displayName;
    return (
      <ListRow
        key={id}
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinDetails(
          formatInstantDateTime(start, clinic.timeZone),
          reason,
        )}
        maxLineCount={2}
        trailing={<VisitBadge appointment={appointment} />}
        onPress={() => navigation.navigate('MyAppointment', { id })}
      />
    );
  }

  if (appointments.length === 0) {
    return null;
  }
  const includesFamily = appointments.some(
    ({ dependantId }) => dependantId !== null,
  );
  return (
    <>
      <SectionTitle
        title={
          includesFamily
            ? t('patientView.familyVisits')
            : t('patientView.otherVisits')
        }
      />
      <ListCard>{appointments.map(renderAppointment)}</ListCard>
    </>
  );
}
