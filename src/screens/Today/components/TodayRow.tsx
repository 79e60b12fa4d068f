import { useNavigation } from '@react-navigation/native';
import { formatVisitDentist } from '../../../components/Appointment/appointmentText';
import {
  VisitRow,
  type VisitRowProps,
} from '../../../components/Appointment/VisitRow';
import { useOrganisation } from '../../../contexts/SessionContext';
import { joinDetails, shortenName } from '../../../utils/text';

interface TodayRowProps extends Omit<
  VisitRowProps,
  'timeZone' | 'details' | 'onPress'
> {
  /** Those of all rows, so that the shortened names differ. */
  dentistNames: string[];
  /** The text before the dentist's name; the visit's reason by default. */
  detail?: string | false;
}

export function TodayRow({
  visit,
  dentistNames,
  detail = visit.reason,
  ...rowProps
}: TodayRowProps) {
  const navigation = useNavigation();
  const { timeZone } = useOrganisation();
  const dentistName = visit.dentistName
    ? shortenName(visit.dentistName, dentistNames)
    : formatVisitDentist(visit);
  return (
    <VisitRow
      {...rowProps}
      visit={visit}
      timeZone={timeZone}
      details={joinDetails(detail, dentistName)}
      onPress={() =>
        navigation.navigate('Appointment', { appointmentId: visit.id })
      }
    />
  );
}
