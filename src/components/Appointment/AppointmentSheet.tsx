import { useTranslation } from 'react-i18next';
import type {
  Appointment,
  AppointmentDetail,
} from '../../services/api/generated';
import { FormSheet, TextField } from '../common';
import { PatientField } from '../Patient/PatientField';
import { AppointmentFields } from './AppointmentFields';
import { ConflictBanner } from './ConflictBanner';
import { RepeatFields } from './RepeatFields';
import { SeriesBanner } from './SeriesBanner';
import { listBookedStarts } from './seriesForm';
import { SeriesPreview } from './SeriesPreview';
import { useAppointmentForm } from './useAppointmentForm';
import { useSeriesPreview } from './useSeriesPreview';

interface AppointmentSheetProps {
  /** With an `id`, the appointment to edit. Without one, the known fields of a new booking. */
  appointment: Partial<AppointmentDetail>;
  title?: string;
  /** For a series, receives its first visit. */
  onSaved?(appointment: Appointment): void;
  onClose(): void;
}

export function AppointmentSheet({
  appointment,
  title,
  onSaved,
  onClose,
}: AppointmentSheetProps) {
  const { t } = useTranslation();
  const { id } = appointment;
  const form = useAppointmentForm(appointment, savedAppointment => {
    onSaved?.(savedAppointment);
    onClose();
  });
  const { control, submitError } = form;
  const preview = useSeriesPreview(form);
  const isSeries = form.watch('repeat') !== 'none';
  // A series whose response was lost would be previewed as conflicting with itself.
  const isPreviewShown = isSeries && submitError?.status !== null;
  const visitCount = listBookedStarts(preview.visits).length;

  function renderBanner() {
    const isRefused = submitError?.code === 'appointment_conflict';
    const nextFreeStart = submitError?.params?.nextFreeStart;
    if (isSeries) {
      return (
        preview.unresolvedVisits.length > 0 &&
        (!submitError || isRefused) && (
          <SeriesBanner preview={preview} isRefused={isRefused} />
        )
      );
    }
    return (
      typeof nextFreeStart === 'string' && (
        <ConflictBanner form={form} nextFreeStart={nextFreeStart} />
      )
    );
  }

  return (
    <FormSheet
      title={title ?? (id ? t('schedule.edit') : t('schedule.bookAppointment'))}
      form={form}
      isLongForm
      submitLabel={
        visitCount > 0
          ? t('schedule.series.book', { count: visitCount })
          : undefined
      }
      errorBanner={renderBanner()}
      onClose={onClose}
    >
      {!id && <PatientField control={control} name="patient" />}
      <AppointmentFields control={control} appointmentId={id} />
      {!id && <RepeatFields control={control} />}
      {isPreviewShown && <SeriesPreview preview={preview} />}
      <TextField
        control={control}
        name="prepNotes"
        label={t('schedule.prepNotes')}
        placeholder={t('schedule.prepNotesExample')}
        multiline
      />
    </FormSheet>
  );
}
