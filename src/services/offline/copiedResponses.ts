// Builds the responses of single-record operations from a clinic's synchronised copy.
import { MAX_ENTRY_AGE_MS } from '../../shared/redux/offlineCacheSlice';
import {
  selectClinicCopy,
  type ClinicCopy,
} from '../../shared/redux/offlineCopiesSlice';
import type { AppThunk } from '../../shared/redux/store';
import type { ApiRequest, OperationId } from '../api/apiRequest';
import type {
  AppointmentOverview,
  DaySchedule,
  ListVisitsApiResponse,
  OfflinePatient,
} from '../api/generated';
import type { CachedValue } from './cacheEntries';
import { parseClinicPath } from './clinicPaths';
import { buildCopiedOverview } from './copiedOverview';
import { isDecrypted, readPart } from './copyParts';
import { buildOffsetCursor, readDirectoryPage } from './directoryPages';

function getPatientPart(copy: ClinicCopy, patientId: string) {
  return copy.patients[patientId.slice(0, 2)];
}

function findPatient(
  copy: ClinicCopy,
  id: string,
): AppThunk<OfflinePatient | undefined> {
  return async dispatch => {
    const records = await dispatch(
      readPart<OfflinePatient[]>(copy, getPatientPart(copy, id)),
    );
    return records?.find(({ patient }) => patient.id === id);
  };
}

function findBookedPatientId(
  copy: ClinicCopy,
  appointmentId: string,
): AppThunk<string | undefined> {
  return async dispatch => {
    const days = await Promise.all(
      Object.values(copy.days).map(part =>
        dispatch(readPart<DaySchedule>(copy, part)),
      ),
    );
    return days
      .flatMap(day => day?.items ?? [])
      .find(({ id }) => id === appointmentId)?.patientId;
  };
}

function findOverview(
  copy: ClinicCopy,
  appointmentId: string,
): AppThunk<AppointmentOverview | undefined> {
  return async dispatch => {
    const patientId = await dispatch(findBookedPatientId(copy, appointmentId));
    const allParts = Object.values(copy.patients);
    // A visit on another day is opened from its patient, whose part is decrypted already.
    const parts = patientId
      ? [getPatientPart(copy, patientId)]
      : [...allParts.filter(isDecrypted), ...allParts];
    for (const part of parts) {
      const records = await dispatch(readPart<OfflinePatient[]>(copy, part));
      const overview = records
        ?.map(record => buildCopiedOverview(record, appointmentId))
        .find(Boolean);
      if (overview) {
        return overview;
      }
    }
    return undefined;
  };
}

function buildVisitPage({
  visits,
  hasEarlierVisits,
}: OfflinePatient): ListVisitsApiResponse {
  return {
    items: visits.map(({ appointment, note }) => ({
      ...appointment,
      note: note.text,
    })),
    // The request for the next page fails, which shows the user that the history is incomplete.
    nextCursor: hasEarlierVisits ? buildOffsetCursor(visits.length) : null,
  };
}

function buildResponse(
  copy: ClinicCopy,
  { operationId, url, params = {} }: ApiRequest,
): AppThunk<unknown> {
  return async dispatch => {
    const { recordId } = parseClinicPath(url);
    switch (operationId as OperationId) {
      case 'listPatients':
        return dispatch(readDirectoryPage(copy, params));
      case 'getDaySchedule':
        return params.dentistUserId
          ? undefined
          : dispatch(readPart(copy, copy.days[String(params.date)]));
      case 'getPatient':
        return (await dispatch(findPatient(copy, recordId)))?.patient;
      case 'getHealthFile':
        return (await dispatch(findPatient(copy, recordId)))?.healthFile;
      case 'listPlanItems': {
        const record = await dispatch(findPatient(copy, recordId));
        return record && { items: record.planItems, nextCursor: null };
      }
      case 'getToothChart':
        return (await dispatch(findPatient(copy, recordId)))?.toothChart;
      case 'listToothFindings': {
        const record = await dispatch(findPatient(copy, recordId));
        return record && { items: record.toothFindings, nextCursor: null };
      }
      case 'listVisits': {
        const record = await dispatch(findPatient(copy, recordId));
        return record && !params.cursor ? buildVisitPage(record) : undefined;
      }
      case 'getAppointmentOverview':
        return dispatch(findOverview(copy, recordId));
      default:
        return undefined;
    }
  };
}

export function findCopiedResponse(
  request: ApiRequest,
): AppThunk<CachedValue | undefined> {
  return async (dispatch, getState) => {
    const copy = selectClinicCopy(
      getState(),
      parseClinicPath(request.url).clinicId,
    );
    if (!copy || Date.now() - copy.syncedAt >= MAX_ENTRY_AGE_MS) {
      return undefined;
    }
    const value = await dispatch(buildResponse(copy, request));
    return value === undefined ? undefined : { value, savedAt: copy.syncedAt };
  };
}
