import { skipToken } from '@reduxjs/toolkit/query';
import { useOrganisation } from '../../contexts/SessionContext';
import { usePreviewAppointmentSeriesQuery } from '../../services/api/generated';
import type { QueryStatus } from '../../services/api/queryStatus';
import type { ApiForm } from '../../shared/hooks/useApiForm';
import type { AppointmentFormValues } from './appointmentForm';
import {
  applyAdjustments,
  areSeriesArgsValid,
  getSeriesArgs,
  isAtFreeTime,
  type PlannedVisit,
} from './seriesForm';

export interface SeriesPreviewState {
  query: QueryStatus & { isUninitialized: boolean; currentData?: unknown };
  /** Empty until the form describes a series and its preview has loaded. */
  visits: PlannedVisit[];
  /** The visits that are neither at a free time nor adjusted. */
  unresolvedVisits: PlannedVisit[];
  adjustVisits(visits: PlannedVisit[]): void;
  restoreVisit(visit: PlannedVisit): void;
}

export function useSeriesPreview(
  form: ApiForm<AppointmentFormValues>,
): SeriesPreviewState {
  const organisation = useOrganisation();
  const values = form.watch();
  const { repeat, adjustedStarts } = values;
  const args = repeat !== 'none' && getSeriesArgs(values, repeat, organisation);
  const query = usePreviewAppointmentSeriesQuery(
    args && areSeriesArgsValid(args) ? args : skipToken,
  );
  const visits = applyAdjustments(
    query.currentData?.items ?? [],
    adjustedStarts,
  );

  function setAdjustedStarts(starts: string[]) {
    form.setValue('adjustedStarts', starts);
    form.clearSubmitError();
  }

  return {
    query,
    visits,
    unresolvedVisits: visits.filter(
      visit => !isAtFreeTime(visit) && !visit.isAdjusted,
    ),
    adjustVisits: selectedVisits =>
      setAdjustedStarts([
        ...adjustedStarts,
        ...selectedVisits.map(visit => visit.start),
      ]),
    restoreVisit: visit =>
      setAdjustedStarts(adjustedStarts.filter(start => start !== visit.start)),
  };
}
