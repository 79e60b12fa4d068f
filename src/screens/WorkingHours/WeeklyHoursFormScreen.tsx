import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/common';
import { listWeekdays } from '../../components/WorkingHours/shifts';
import { useOrganisation } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import type { RootScreenProps } from '../../routes/types';
import {
  useSetDentistHoursMutation,
  useSetOrganisationHoursMutation,
  type Shift,
} from '../../services/api/generated';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { WeekdayCard } from './components/WeekdayCard';

export function WeeklyHoursFormScreen({
  navigation,
  route,
}: RootScreenProps<'WeeklyHoursForm'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId, name } = useOrganisation();
  const [setOrganisationHours] = useSetOrganisationHoursMutation();
  const [setDentistHours] = useSetDentistHoursMutation();
  const { dentist } = route.params;

  // The value is not named `shifts`, so that the server's error for them shows above Save.
  const form = useApiForm({
    defaultValues: { week: route.params.shifts },
    async onSubmit({ week }) {
      const args = { organisationId, body: { shifts: week } };
      const request = dentist
        ? setDentistHours({ ...args, userId: dentist.userId })
        : setOrganisationHours(args);
      await request.unwrap();
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  const shifts = useWatch({ control: form.control, name: 'week' });

  function setShifts(nextShifts: Shift[]) {
    form.setValue('week', nextShifts, { shouldDirty: true });
    form.clearSubmitError();
  }

  function listDayShifts(weekday: number): Shift[] {
    return shifts.filter(shift => shift.weekday === weekday);
  }

  function setDayShifts(weekday: number, dayShifts: Shift[]) {
    setShifts([
      ...shifts.filter(shift => shift.weekday !== weekday),
      ...dayShifts,
    ]);
  }

  function copyToOpenDays(sourceWeekday: number) {
    const openWeekdays = [...new Set(shifts.map(shift => shift.weekday))];
    setShifts(
      openWeekdays.flatMap(weekday =>
        listDayShifts(sourceWeekday).map(shift => ({ ...shift, weekday })),
      ),
    );
  }

  return (
    <FormScreen
      title={t('workingHours.weeklyHours')}
      subtitle={dentist?.displayName ?? name}
      form={form}
    >
      {listWeekdays().map(weekday => (
        <WeekdayCard
          key={weekday}
          weekday={weekday}
          shifts={listDayShifts(weekday)}
          onChange={dayShifts => setDayShifts(weekday, dayShifts)}
          onCopy={() => copyToOpenDays(weekday)}
        />
      ))}
    </FormScreen>
  );
}
