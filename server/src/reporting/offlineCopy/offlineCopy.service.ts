// A phone holds its copy in parts: one for each day, and one for each group of patients. It sends their
// digests and gets the parts whose content differs, so no write has to record that it affects a copy.
import type { MemberContext } from '../../context.js';
import { getDaySchedule, type DaySchedule } from '../../scheduling/index.js';
import { groupByKey } from '../../shared/collections.js';
import { addTime, getDayRange } from '../../shared/time.js';
import { compareParts, getPartKey, type PartChanges } from './compareParts.js';
import {
  listBookedPatientIds,
  listRecordPatientIds,
} from './offlineCopy.repository.js';
import type {
  OfflineDaysQuery,
  OfflinePatient,
  OfflinePatientsQuery,
} from './offlineCopy.schemas.js';
import { listOfflinePatients } from './offlinePatients.service.js';

const DAY_COUNT = 8;

function addDays(date: string, dayCount: number): string {
  return addTime(date, { days: dayCount }).toISOString().slice(0, 10);
}

function getGroupKey(patientId: string): string {
  return patientId.slice(0, 2);
}

export async function compareOfflineDays(
  context: MemberContext,
  { startDate, digests = [] }: OfflineDaysQuery,
): Promise<PartChanges<DaySchedule>> {
  const schedulesByDate = new Map<string, DaySchedule>();
  for (let dayOffset = 0; dayOffset < DAY_COUNT; dayOffset += 1) {
    const date = addDays(startDate, dayOffset);
    schedulesByDate.set(date, await getDaySchedule(context, { date }));
  }
  return compareParts(schedulesByDate, digests);
}

/** Returns a test for the groups that may have changed: all of them, unless each of `changedIds` has a known patient. */
async function createGroupFilter(
  { db, userId }: MemberContext,
  changedIds: string[] | undefined,
): Promise<(key: string) => boolean> {
  if (!changedIds) {
    return () => true;
  }
  const patientIds = await listRecordPatientIds(db, userId, changedIds);
  const hasUnknownRecord = patientIds.length < new Set(changedIds).size;
  const changedKeys = new Set(patientIds.map(getGroupKey));
  return key => hasUnknownRecord || changedKeys.has(key);
}

export async function compareOfflinePatients(
  context: MemberContext,
  query: OfflinePatientsQuery,
): Promise<PartChanges<OfflinePatient[]>> {
  const { startDate, digests = [], openedPatientIds = [] } = query;
  const { id: clinicId, timeZone } = context.organisation;
  const range = {
    start: getDayRange(startDate, timeZone).start,
    end: getDayRange(addDays(startDate, DAY_COUNT - 1), timeZone).end,
  };
  const isComparedGroup = await createGroupFilter(context, query.changedIds);
  const bookedIds = await listBookedPatientIds(context.db, clinicId, range);
  const patients = await listOfflinePatients(
    context,
    [...bookedIds, ...openedPatientIds].filter(id =>
      isComparedGroup(getGroupKey(id)),
    ),
    range.start,
  );
  return compareParts(
    groupByKey(patients, ({ patient }) => getGroupKey(patient.id)),
    digests.filter(keyedDigest => isComparedGroup(getPartKey(keyedDigest))),
  );
}
