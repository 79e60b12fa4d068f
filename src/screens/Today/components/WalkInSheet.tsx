import { useTranslation } from 'react-i18next';
import {
  getDentistOptions,
  useDentists,
} from '../../../components/Appointment/useDentists';
import { Banner, ChipField, FormSheet } from '../../../components/common';
import {
  NO_PATIENT,
  PatientField,
} from '../../../components/Patient/PatientField';
import { ProcedureField } from '../../../components/PriceList/ProcedureField';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreateWalkInMutation,
  useUpdateAppointmentMutation,
  type AppointmentDetail,
  type Today,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { formatInstantTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { listExpectedVisits, listPresentVisits } from './todayVisits';

const ANY_DENTIST = '';

interface WalkInSheetProps {
  today: Today;
  onClose(): void;
}

export function WalkInSheet({ today, onClose }: WalkInSheetProps) {
  const { t } = useTranslation();
  const runAction = useAction();
  const showToast = useToast();
  const { id: organisationId, timeZone } = useOrganisation();
  const { currentData: dentists = [] } = useDentists();
  const [createWalkIn] = useCreateWalkInMutation();
  const [updateAppointment] = useUpdateAppointmentMutation();
  const onlyDentistId = dentists.length === 1 ? dentists[0]?.userId : undefined;

  function cancelWalkIn({ id, version }: AppointmentDetail) {
    return runAction({
      run: () =>
        updateAppointment({
          organisationId,
          id,
          body: { status: 'cancelled', version },
        }).unwrap(),
    });
  }

  const form = useApiForm({
    defaultValues: {
      patient: NO_PATIENT,
      dentistUserId: ANY_DENTIST,
      reason: '',
    },
    async onSubmit({ patient, dentistUserId, reason }, idempotency) {
      const walkIn = await createWalkIn({
        organisationId,
        ...idempotency,
        body: {
          patientId: patient.id,
          dentistUserId: onlyDentistId ?? (dentistUserId || undefined),
          reason,
        },
      }).unwrap();
      showToast(
        joinDetails(t('schedule.stepResults.markArrived'), patient.name),
        'success',
        {
          label: t('schedule.undo'),
          onPress: () => cancelWalkIn(walkIn),
        },
      );
      onClose();
    },
  });
  const { control } = form;
  const patientId = form.watch('patient').id;
  const existingVisit = [
    ...listPresentVisits(today),
    ...listExpectedVisits(today),
  ].find(visit => visit.patientId === patientId);

  return (
    <FormSheet
      title={t('today.addWalkIn')}
      form={form}
      submitLabel={t('today.addToWaiting')}
      onClose={onClose}
    >
      <PatientField control={control} name="patient" />
      {existingVisit && (
        <Banner
          tone="warning"
          message={
            existingVisit.arrivedAt
              ? t('today.alreadyPresent')
              : t('today.alreadyBooked', {
                  time: formatInstantTime(existingVisit.start, timeZone),
                })
          }
        />
      )}
      {dentists.length > 1 && (
        <ChipField
          control={control}
          name="dentistUserId"
          label={t('schedule.dentist')}
          options={[
            { value: ANY_DENTIST, label: t('schedule.anyDentist') },
            ...getDentistOptions(dentists),
          ]}
        />
      )}
      <ProcedureField
        control={control}
        name="reason"
        label={t('schedule.reason')}
      />
    </FormSheet>
  );
}
