import { DateTime } from 'luxon';
import type { MemberContext } from '../../context.js';
import { requireFound } from '../../http/errors.js';
import type { Page } from '../../http/pagination.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { addTime, getDayRange, getLocalDate } from '../../shared/time.js';
import { lockAppointment } from '../appointments/appointments.service.js';
import { addDays } from '../workingHours/shifts.js';
import * as repository from './followUps.repository.js';
import type {
  FollowUp,
  FollowUpChange,
  FollowUpQuery,
} from './followUps.schemas.js';
import {
  deletePlanContact,
  listUnbookedPlans,
  lockContactedPlanItem,
  upsertPlanContact,
} from './plannedWork.repository.js';

const RECALL_INTERVAL = { months: 6 };
// A contacted patient who has not booked within this duration is due for a recall again.
const CONTACT_VALIDITY_DAYS = 90;

export function listFollowUps(
  { db, now, organisation }: MemberContext,
  query: FollowUpQuery,
): Promise<Page<FollowUp>> {
  const { id: clinicId, timeZone } = organisation;
  const contactedSince = addTime(now, { days: -CONTACT_VALIDITY_DAYS });
  const filter = { ...query, clinicId, contactedSince };
  if (query.kind === 'missed') {
    return repository.listMissedVisits(db, filter);
  }
  if (query.kind === 'planned_work') {
    return listUnbookedPlans(db, filter, now);
  }
  if (query.kind === 'recall') {
    const dueBefore = DateTime.fromJSDate(now, { zone: timeZone })
      .minus(RECALL_INTERVAL)
      .toJSDate();
    return repository.listLastVisitsBefore(db, filter, dueBefore);
  }
  const tomorrow = addDays(getLocalDate(now, timeZone), 1);
  return repository.listUnconfirmedVisits(
    db,
    filter,
    getDayRange(tomorrow, timeZone),
  );
}

async function setVisitContactStatus(
  context: MemberContext,
  appointmentId: string,
  { kind, status, version }: FollowUpChange,
): Promise<void> {
  const appointment = await lockAppointment(context, appointmentId);
  assertCurrentVersion(appointment, version);
  if (status === 'contacted') {
    await repository.upsertContact(context.db, appointment, kind, context.now);
  } else {
    await repository.deleteContact(context.db, appointmentId, kind);
  }
}

async function setPlanContactStatus(
  { db, now, organisation }: MemberContext,
  planItemId: string,
  { status, version }: FollowUpChange,
): Promise<void> {
  const item = requireFound(
    await lockContactedPlanItem(db, organisation.id, planItemId),
    'plan item',
  );
  assertCurrentVersion(item, version);
  if (status === 'contacted') {
    await upsertPlanContact(db, organisation.id, planItemId, now);
  } else {
    await deletePlanContact(db, planItemId);
  }
}

export function setFollowUpStatus(
  context: MemberContext,
  id: string,
  change: FollowUpChange,
): Promise<void> {
  return change.kind === 'planned_work'
    ? setPlanContactStatus(context, id, change)
    : setVisitContactStatus(context, id, change);
}
