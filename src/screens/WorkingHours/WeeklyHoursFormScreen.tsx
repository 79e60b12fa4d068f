import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  ConflictNote,
  FormScreen,
  LoadingScreen,
} from '../../components/common';
import { formatShift } from '../../components/WorkingHours/shifts';
import { useOrganisation } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import type { RootScreenProps } from '../../routes/types';
import {
  useGetWorkingHoursQuery,
  useSetDentistHoursMutation,
  useSetOrganisationHoursMutation,
  type Shift,
  type WorkingHours,
} from '../../services/api/generated';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { listWeekdays } from '../../utils/weeks';
import { WeekdayCard } from './components/WeekdayCard';

/** One field per weekday. Each is an object, because a merge would combine two arrays into overlapping shifts. */
type WeekValues = Record<string, { shifts: Shift[] }>;

function getFieldName(weekday: number): string {
  return `weekday${weekday}`;
}

function getWeekValues(shifts: Shift[], country: string): WeekValues {
  return Object.fromEntries(
    listWeekdays(country).map(weekday => [
      getFieldName(weekday),
      { shifts: shifts.filter(shift => shift.weekday === weekday) },
    ]),
  );
}

interface WeeklyHoursFormProps {
  hours: WorkingHours;
  /** Undefined for the organisation's own hours. */
  dentistUserId: string | undefined;
}

function WeeklyHoursForm({ hours, dentistUserId }: WeeklyHoursFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { id: organisationId, name, country } = useOrganisation();
  const [setOrganisationHours] = useSetOrganisationHoursMutation();
  const [setDentistHours] = useSetDentistHoursMutation();
  const dentist = hours.dentists.find(({ userId }) => userId === dentistUserId);
  const form = useApiForm({
    record: dentist ?? hours,
    defaultValues: getWeekValues(dentist?.shifts ?? hours.shifts, country),
    async onSubmit(values, idempotency) {
      const body = {
        shifts: Object.values(values).flatMap(day => day.shifts),
        version: form.loadedVersion,
      };
      const args = { organisationId, ...idempotency, body };
      const request = dentistUserId
        ? setDentistHours({ ...args, userId: dentistUserId })
        : setOrganisationHours(args);
      await request.unwrap();
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  const week = form.watch();

  function listDayShifts(weekday: number): Shift[] {
    return week[getFieldName(weekday)]?.shifts ?? [];
  }

  function setDayShifts(weekday: number, shifts: Shift[]) {
    form.setValue(getFieldName(weekday), { shifts }, { shouldDirty: true });
    form.clearSubmitError();
  }

  function copyToOpenDays(shifts: Shift[]) {
    for (const weekday of listWeekdays(country)) {
      if (listDayShifts(weekday).length > 0) {
        setDayShifts(
          weekday,
          shifts.map(shift => ({ ...shift, weekday })),
        );
      }
    }
  }

  function formatDay({ shifts }: WeekValues[string]): string {
    return shifts.map(formatShift).join('\n') || t('workingHours.closed');
  }

  return (
    <FormScreen
      title={t('workingHours.weeklyHours')}
      subtitle={dentist?.displayName ?? name}
      form={form}
    >
      {listWeekdays(country).map(weekday => (
        <WeekdayCard
          key={weekday}
          weekday={weekday}
          shifts={listDayShifts(weekday)}
          onChange={shifts => setDayShifts(weekday, shifts)}
          onCopy={() => copyToOpenDays(listDayShifts(weekday))}
        >
          <ConflictNote name={getFieldName(weekday)} formatValue={formatDay} />
        </WeekdayCard>
      ))}
    </FormScreen>
  );
}

export function WeeklyHoursFormScreen({
  route,
}: RootScreenProps<'WeeklyHoursForm'>) {
  const { t } = useTranslation();
  const hoursQuery = useGetWorkingHoursQuery({
    organisationId: useOrganisation().id,
  });
  return hoursQuery.currentData ? (
    <WeeklyHoursForm
      hours={hoursQuery.currentData}
      dentistUserId={route.params.dentistUserId}
    />
  ) : (
    <LoadingScreen title={t('workingHours.weeklyHours')} query={hoursQuery} />
  );
}
