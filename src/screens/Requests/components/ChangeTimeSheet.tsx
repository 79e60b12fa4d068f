import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { COMMON_DURATIONS } from '../../../components/Appointment/appointmentForm';
import { DentistField } from '../../../components/Appointment/DentistField';
import { SlotPicker } from '../../../components/Appointment/SlotPicker';
import { formatPreferredTime } from '../../../components/BookingRequest/preference';
import {
  ChipField,
  DateTimeField,
  FieldFrame,
  FormSheet,
  InfoRow,
  QueryView,
  useField,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useListAvailableSlotsQuery,
  type BookingRequest,
} from '../../../services/api/generated';
import { inputLimits } from '../../../services/api/generatedConstraints';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import {
  formatInstantDateTime,
  getLocalDate,
  getToday,
} from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import type { FileChoices } from './fileChoices';
import { useRequestAcceptance } from './useRequestAcceptance';

type SlotValues = Record<
  'dentistUserId' | 'date' | 'durationMin' | 'start',
  string
>;

const MAX_TOTAL_DURATION_MIN =
  inputLimits.acceptBookingRequest.durationMin.maximum;

interface StartFieldProps {
  control: Control<SlotValues>;
  personCount: number;
  /** The appointment to move, whose own time counts as free. */
  appointmentId: string | undefined;
}

function StartField({ control, personCount, appointmentId }: StartFieldProps) {
  const { t } = useTranslation();
  const { id: organisationId, timeZone } = useOrganisation();
  const [dentistUserId, date, durationMin] = useWatch({
    control,
    name: ['dentistUserId', 'date', 'durationMin'],
  });
  const slotsQuery = useListAvailableSlotsQuery({
    organisationId,
    date,
    dentistUserId: dentistUserId || undefined,
    durationMin: Number(durationMin) * personCount,
    appointmentId,
  });
  // A start that was chosen for another day, dentist or duration may not be free for this one.
  const field = useField(
    { control, name: 'start', label: t('schedule.start'), isRequired: true },
    start =>
      slotsQuery.currentData?.items.some(slot => slot.start === start)
        ? undefined
        : t('common.fieldErrors.required'),
  );

  return (
    <FieldFrame
      fieldRef={field.ref}
      {...field.frameProps}
      formatValue={start => formatInstantDateTime(start, timeZone)}
    >
      <QueryView query={slotsQuery}>
        {({ items }) => (
          <SlotPicker
            slots={items}
            timeZone={timeZone}
            selectedStart={field.value}
            onSelect={slot => field.setValue(slot.start)}
          />
        )}
      </QueryView>
    </FieldFrame>
  );
}

interface ChangeTimeSheetProps {
  request: BookingRequest;
  choices: FileChoices;
  onClose(): void;
}

export function ChangeTimeSheet({
  request,
  choices,
  onClose,
}: ChangeTimeSheetProps) {
  const { t } = useTranslation();
  const { timeZone } = useOrganisation();
  const { acceptSlot } = useRequestAcceptance(request, timeZone, onClose);
  const personCount = request.companions.length + 1;
  const durations = [
    ...new Set([...COMMON_DURATIONS, String(request.durationMin)]),
  ].filter(minutes => Number(minutes) * personCount <= MAX_TOTAL_DURATION_MIN);
  const slot = request.proposedSlot;

  const form = useApiForm<SlotValues>({
    record: request,
    defaultValues: {
      dentistUserId: slot?.dentistUserId ?? '',
      date: slot ? getLocalDate(slot.start, timeZone) : request.preferredDate,
      durationMin: String(request.durationMin),
      start: slot?.start ?? '',
    },
    async onSubmit({ dentistUserId, start, durationMin }, idempotency) {
      await acceptSlot(
        {
          dentistUserId,
          start,
          durationMin: Number(durationMin),
          version: form.loadedVersion,
        },
        choices,
        idempotency,
      );
    },
  });
  const { control } = form;

  return (
    <FormSheet
      title={t('requests.changeTime')}
      form={form}
      isLongForm
      submitLabel={t('requests.acceptTime')}
      onClose={onClose}
    >
      <InfoRow
        icon="calendar-outline"
        label={t('requests.askedFor')}
        value={joinDetails(
          formatPreferredTime(request, timeZone),
          request.reason,
        )}
      />
      <DentistField control={control} name="dentistUserId" />
      <DateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('common.date')}
        minimumDate={getToday(timeZone)}
        isRequired
      />
      <ChipField
        control={control}
        name="durationMin"
        label={t('schedule.duration')}
        hint={personCount > 1 ? t('requests.durationHint') : undefined}
        options={durations.map(value => ({ value, label: value }))}
      />
      <StartField
        control={control}
        personCount={personCount}
        appointmentId={request.movedAppointmentId ?? undefined}
      />
    </FormSheet>
  );
}
