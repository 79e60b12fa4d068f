import isEqual from 'fast-deep-equal';
import { useRef } from 'react';
import { useOrganisation } from '../../contexts/SessionContext';
import {
  useCreateAppointmentMutation,
  useCreateAppointmentSeriesMutation,
  useLazyListBookingWarningsQuery,
  useLazyPreviewAppointmentSeriesQuery,
  useUpdateAppointmentMutation,
  type Appointment,
  type CreateAppointmentSeriesApiArg,
  type SeriesUnit,
  type UpdateAppointmentApiArg,
} from '../../services/api/generated';
import type { IdempotencyHeader } from '../../services/api/idempotency';
import { convertToApiError } from '../../services/axios/apiError';
import {
  getAppointmentBody,
  getFormSlot,
  type AppointmentFormValues,
} from './appointmentForm';
import {
  applyAdjustments,
  getSeriesArgs,
  listBookedStarts,
} from './seriesForm';
import { useWarningConfirmation } from './useWarningConfirmation';

type SeriesBody = CreateAppointmentSeriesApiArg['body'];

/** The writes of the appointment form. Each resolves to undefined when the user goes back from a warning. */
export function useBookingWrites() {
  const organisation = useOrganisation();
  const confirmWarnings = useWarningConfirmation();
  const [listWarnings] = useLazyListBookingWarningsQuery();
  const [previewSeries] = useLazyPreviewAppointmentSeriesQuery();
  const [createAppointment] = useCreateAppointmentMutation();
  const [createSeries] = useCreateAppointmentSeriesMutation();
  const [updateAppointment] = useUpdateAppointmentMutation();
  const unansweredSeries = useRef<{
    values: AppointmentFormValues;
    body: SeriesBody;
  }>(undefined);
  const { id: organisationId, timeZone } = organisation;

  function confirmSlot(
    values: AppointmentFormValues,
    appointmentId?: string,
  ): Promise<boolean> {
    const args = {
      ...getFormSlot(values, timeZone),
      organisationId,
      patientId: values.patient.id,
      appointmentId,
    };
    return confirmWarnings(
      args,
      async () => (await listWarnings(args).unwrap()).items,
    );
  }

  async function bookVisit(
    values: AppointmentFormValues,
    idempotency: IdempotencyHeader,
  ): Promise<Appointment | undefined> {
    if (!(await confirmSlot(values))) {
      return undefined;
    }
    const body = {
      ...getAppointmentBody(values, timeZone),
      patientId: values.patient.id,
    };
    return createAppointment({ organisationId, ...idempotency, body }).unwrap();
  }

  async function confirmSeries(
    values: AppointmentFormValues,
    unit: SeriesUnit,
  ): Promise<SeriesBody | undefined> {
    const args = getSeriesArgs(values, unit, organisation);
    // The cached preview is the one that the user saw.
    const preview = await previewSeries(args, true).unwrap();
    const visits = applyAdjustments(preview.items, values.adjustedStarts);
    const body = {
      patientId: args.patientId,
      dentistUserId: args.dentistUserId,
      durationMin: args.durationMin,
      reason: values.reason,
      prepNotes: values.prepNotes,
      starts: listBookedStarts(visits),
    };
    const warnings = visits.flatMap(visit =>
      visit.isAdjusted ? [] : visit.warnings,
    );
    return (await confirmWarnings(body, async () => warnings))
      ? body
      : undefined;
  }

  /** Resolves to the first visit. */
  async function bookSeries(
    values: AppointmentFormValues,
    unit: SeriesUnit,
    idempotency: IdempotencyHeader,
  ): Promise<Appointment | undefined> {
    // After a lost response the preview conflicts with the saved visits, so Retry reuses the first body.
    const unanswered = unansweredSeries.current;
    const body =
      unanswered && isEqual(unanswered.values, values)
        ? unanswered.body
        : await confirmSeries(values, unit);
    if (!body) {
      return undefined;
    }
    unansweredSeries.current = undefined;
    try {
      const series = await createSeries({
        organisationId,
        ...idempotency,
        body,
      }).unwrap();
      return series.items[0];
    } catch (error) {
      if (convertToApiError(error).status === null) {
        unansweredSeries.current = { values, body };
      }
      throw error;
    }
  }

  async function editVisit(
    { id, isWalkIn }: { id: string; isWalkIn?: boolean },
    values: AppointmentFormValues,
    body: UpdateAppointmentApiArg['body'],
    idempotency: IdempotencyHeader,
  ): Promise<Appointment | undefined> {
    // A walk-in takes a slot only when its start changes.
    const takesNewSlot =
      'start' in body ||
      (!isWalkIn && ('dentistUserId' in body || 'durationMin' in body));
    if (takesNewSlot && !(await confirmSlot(values, id))) {
      return undefined;
    }
    return updateAppointment({
      organisationId,
      id,
      ...idempotency,
      body,
    }).unwrap();
  }

  return { bookVisit, bookSeries, editVisit };
}
