import type { Context, MemberContext } from '../../context.js';
import type { PatientClinic } from '../../records/index.js';
import { addTime, getDayRange, getLocalDate } from '../../shared/time.js';
import type { AvailableSlot } from '../availability/availability.schemas.js';
import {
  listDaySlots,
  loadAvailability,
} from '../availability/availability.service.js';
import {
  findAvailableSlots,
  type Availability,
} from '../availability/findAvailableSlots.js';
import type {
  BookingRequest,
  StoredBookingRequest,
} from './bookingRequests.schemas.js';

const DURATION_MIN = 30;
const SEARCH_HORIZON = { days: 30 };
// The time that a patient needs to reach the clinic for a slot that they did not choose.
const LEAD_TIME = { hours: 1 };

/** Returns only the starts, because a patient has no need to know which dentist is free. */
export async function listFreeStarts(
  context: Context,
  clinic: PatientClinic,
  date: string,
): Promise<string[]> {
  const slots = await listDaySlots(context, clinic, {
    date,
    durationMin: DURATION_MIN,
  });
  return [...new Set(slots.map(slot => slot.start))];
}

/** Returns the last dentist's first slot, followed by the first slot of any dentist. */
function listCandidates(
  availability: Availability,
  { lastDentistUserId }: StoredBookingRequest,
  from: Date,
): AvailableSlot[] {
  const filter = { durationMin: DURATION_MIN, from, limit: 1 };
  const lastDentistSlots = lastDentistUserId
    ? findAvailableSlots(availability, {
        ...filter,
        dentistUserId: lastDentistUserId,
      })
    : [];
  return [...lastDentistSlots, ...findAvailableSlots(availability, filter)];
}

function findChosenSlot(
  availability: Availability,
  request: StoredBookingRequest,
): AvailableSlot | undefined {
  const { preferredStart } = request;
  if (preferredStart === null) {
    return undefined;
  }
  return listCandidates(availability, request, new Date(preferredStart)).find(
    slot => slot.start === preferredStart,
  );
}

/** Takes the first day with a free slot, and the last dentist if they are free on that day. */
function findFirstSlot(
  { now, organisation: { timeZone } }: MemberContext,
  availability: Availability,
  request: StoredBookingRequest,
): AvailableSlot | undefined {
  const dayStart = getDayRange(request.preferredDate, timeZone).start;
  const earliestStart = addTime(now, LEAD_TIME);
  const candidates = listCandidates(
    availability,
    request,
    dayStart > earliestStart ? dayStart : earliestStart,
  );
  const [firstDate] = candidates
    .map(slot => getLocalDate(slot.start, timeZone))
    .sort();
  return candidates.find(
    slot => getLocalDate(slot.start, timeZone) === firstDate,
  );
}

export async function addProposedSlots(
  context: MemberContext,
  requests: StoredBookingRequest[],
): Promise<BookingRequest[]> {
  const { organisation } = context;
  const dates = requests.map(request => request.preferredDate).sort();
  const [firstDate] = dates;
  const lastDate = dates.at(-1);
  if (!firstDate || !lastDate) {
    return [];
  }
  const availability = await loadAvailability(context, organisation, {
    start: getDayRange(firstDate, organisation.timeZone).start,
    end: addTime(
      getDayRange(lastDate, organisation.timeZone).end,
      SEARCH_HORIZON,
    ),
  });
  return requests.map(request => ({
    ...request,
    proposedSlot:
      findChosenSlot(availability, request) ??
      findFirstSlot(context, availability, request) ??
      null,
  }));
}
