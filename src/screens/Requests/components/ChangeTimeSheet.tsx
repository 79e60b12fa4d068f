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
import { useApiForm } from '../../../shared/hooks/useApiForm';
import {
  formatInstantDateTime,
  getLocalDate,
  getToday,
} from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { useRequestAcceptance } from './useRequestAcceptance';

type SlotValues = Record<
  'dentistUserId' | 'date' | 'durationMin' | 'start',
  string
>;

function StartField({ control }: { control: Control<SlotValues> }) {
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
    durationMin: Number(durationMin),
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
  /** The record to book; null creates one. */
  patientId: string | null;
  onClose(): void;
}

export function ChangeTimeSheet({
  request,
  patientId,
  onClose,
}: ChangeTimeSheetProps) {
  const { t } = useTranslation();
  const { timeZone } = useOrganisation();
  const acceptRequest = useRequestAcceptance(request, timeZone);
  const slot = request.proposedSlot;

  const form = useApiForm<SlotValues>({
    record: request,
    defaultValues: {
      dentistUserId: slot?.dentistUserId ?? '',
      date: slot ? getLocalDate(slot.start, timeZone) : request.preferredDate,
      durationMin: String(slot?.durationMin ?? 30),
      start: slot?.start ?? '',
    },
    async onSubmit({ dentistUserId, start, durationMin }, idempotency) {
      await acceptRequest(
        {
          dentistUserId,
          start,
          durationMin: Number(durationMin),
          patientId,
          version: form.loadedVersion,
        },
        idempotency,
      );
      onClose();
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
        options={COMMON_DURATIONS.map(value => ({ value, label: value }))}
      />
      <StartField control={control} />
    </FormSheet>
  );
}
