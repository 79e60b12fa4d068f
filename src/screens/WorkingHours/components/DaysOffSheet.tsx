import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  getDentistOptions,
  type Dentist,
} from '../../../components/Appointment/useDentists';
import {
  ChipField,
  DateTimeField,
  DeleteRow,
  FormSheet,
  TextField,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreateDaysOffMutation,
  useDeleteDaysOffMutation,
  useUpdateDaysOffMutation,
  type DaysOff,
} from '../../../services/api/generated';
import { inputLimits } from '../../../services/api/generatedConstraints';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { getToday } from '../../../utils/dates';
import { formatDays } from './formatDays';

interface DaysOffSheetProps {
  /** Undefined for new days off. */
  daysOff: DaysOff | undefined;
  dentists: Dentist[];
  onClose(): void;
}

export function DaysOffSheet({
  daysOff,
  dentists,
  onClose,
}: DaysOffSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId, timeZone } = useOrganisation();
  const [createDaysOff] = useCreateDaysOffMutation();
  const [updateDaysOff] = useUpdateDaysOffMutation();
  const [deleteDaysOff] = useDeleteDaysOffMutation();
  const today = getToday(timeZone);

  const form = useApiForm({
    record: daysOff,
    defaultValues: {
      dentistUserId: daysOff?.dentistUserId ?? '',
      startDate: daysOff?.startDate ?? '',
      endDate: daysOff?.endDate ?? '',
      note: daysOff?.note ?? '',
    },
    async onSubmit(values, idempotency) {
      const body = {
        ...values,
        dentistUserId: values.dentistUserId || null,
        endDate: values.endDate || values.startDate,
      };
      const request = daysOff
        ? updateDaysOff({
            organisationId,
            id: daysOff.id,
            ...idempotency,
            body: { ...body, version: form.loadedVersion },
          })
        : createDaysOff({ organisationId, ...idempotency, body });
      const { appointmentCount: count } = await request.unwrap();
      if (count > 0) {
        showToast(
          t('workingHours.savedWithAppointments', { count }),
          'warning',
        );
      } else {
        showToast(t('common.saved'));
      }
      onClose();
    },
  });
  const { control } = form;
  const startDate = useWatch({ control, name: 'startDate' });

  return (
    <FormSheet
      title={t('workingHours.daysOff')}
      form={form}
      isLongForm
      onClose={onClose}
    >
      <ChipField
        control={control}
        name="dentistUserId"
        label={t('workingHours.who')}
        options={[
          { value: '', label: t('workingHours.wholeClinic') },
          ...getDentistOptions(dentists),
        ]}
      />
      <DateTimeField
        control={control}
        name="startDate"
        mode="date"
        label={t('workingHours.firstDay')}
        minimumDate={today}
        isRequired
      />
      <DateTimeField
        control={control}
        name="endDate"
        mode="date"
        label={t('workingHours.lastDay')}
        hint={t('workingHours.lastDayHint')}
        minimumDate={startDate > today ? startDate : today}
      />
      <TextField
        control={control}
        name="note"
        label={t('workingHours.note')}
        maxLength={inputLimits.createDaysOff.note.maxLength}
      />
      {daysOff && (
        <DeleteRow
          title={t('workingHours.deleteDaysOff')}
          message={t('workingHours.deleteDaysOffMessage', {
            days: formatDays(daysOff),
          })}
          successMessage={t('workingHours.daysOffDeleted')}
          onDelete={() =>
            deleteDaysOff({ organisationId, id: daysOff.id })
              .unwrap()
              .then(onClose)
          }
        />
      )}
    </FormSheet>
  );
}
