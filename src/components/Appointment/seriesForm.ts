import type {
  Organisation,
  PreviewAppointmentSeriesApiArg,
  SeriesUnit,
  SeriesVisit,
} from '../../services/api/generated';
import { inputLimits } from '../../services/api/generatedConstraints';
import {
  getChosenNumber,
  getFormSlot,
  isWithinLimits,
  type AppointmentFormValues,
} from './appointmentForm';

export interface PlannedVisit extends SeriesVisit {
  /** Whether the user has moved the visit to `nearestFreeStart`, or skipped it. */
  isAdjusted: boolean;
}

export function getSeriesArgs(
  values: AppointmentFormValues,
  unit: SeriesUnit,
  { id: organisationId, timeZone }: Organisation,
): Required<PreviewAppointmentSeriesApiArg> {
  return {
    ...getFormSlot(values, timeZone),
    organisationId,
    patientId: values.patient.id,
    unit,
    interval: unit === 'weeks' ? Number(values.weekInterval) : 1,
    count: getChosenNumber(values.visitCount, values.otherVisitCount),
  };
}

export function areSeriesArgsValid(
  args: Required<PreviewAppointmentSeriesApiArg>,
): boolean {
  const limits = inputLimits.previewAppointmentSeries;
  return (
    args.patientId !== '' &&
    args.dentistUserId !== '' &&
    isWithinLimits(args.durationMin, limits.durationMin) &&
    isWithinLimits(args.interval, limits.interval) &&
    isWithinLimits(args.count, limits.count)
  );
}

export function isAtFreeTime({ hasConflict, warnings }: SeriesVisit): boolean {
  return !hasConflict && warnings.length === 0;
}

/** Ignores the adjustment of a visit whose own time has become free. */
export function applyAdjustments(
  visits: SeriesVisit[],
  adjustedStarts: string[],
): PlannedVisit[] {
  return visits.map(visit => ({
    ...visit,
    isAdjusted: !isAtFreeTime(visit) && adjustedStarts.includes(visit.start),
  }));
}

export function listBookedStarts(visits: PlannedVisit[]): string[] {
  return visits.flatMap(({ start, nearestFreeStart, isAdjusted }) =>
    isAdjusted ? (nearestFreeStart ?? []) : start,
  );
}
