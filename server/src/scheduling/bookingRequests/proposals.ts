import type { MemberContext } from '../../context.js';
import { addTime, getDayRange, getLocalDate } from '../../shared/time.js';
import {
  listFollowedVisits,
  type FollowedVisit,
} from '../appointments/bookedVisits.repository.js';
import type { BookedVisit } from '../appointments/bookedVisits.schemas.js';
import type { AvailableSlot } from '../availability/availability.schemas.js';
import { loadAvailability } from '../availability/availability.service.js';
import {
  findAvailableSlots,
  subtractIntervals,
  type Availability,
} from '../availability/findAvailableSlots.js';
import type { Slot } from '../availability/slot.schemas.js';
import type { BookingRequest } from './bookingRequests.schemas.js';
import { listPeople } from './requestGroups.js';

const SEARCH_HORIZON = { days: 30 };
// The time that a patient needs to reach the clinic for a slot that they did not choose.
const LEAD_TIME = { hours: 1 };

type Visit = Pick<BookedVisit, 'id' | 'start' | 'durationMin'>;

/**
 * Returns the visits of the request's people: those on their records, and those that the requester follows for them
 * at any clinic. While a person's record is undecided, the visits of every candidate count.
 */
function listOwnVisits(
  request: BookingRequest,
  followedVisits: FollowedVisit[],
): Visit[] {
  return listPeople(request).flatMap(person => [
    ...person.bookedVisits,
    ...(person.hasNamesake
      ? person.candidatePatients.flatMap(patient => patient.bookedVisits)
      : []),
    ...followedVisits.filter(
      visit =>
        visit.userId === request.requesterUserId &&
        visit.dependantId === person.dependantId,
    ),
  ]);
}

/** Keeps every dentist when none is named, or when the named one can no longer be booked. */
export function restrictToNamedDentist(
  { range, dentists }: Availability,
  dentistUserId: string | null | undefined,
): Availability {
  const namedDentist = dentists.find(
    dentist => dentist.dentistUserId === dentistUserId,
  );
  return { range, dentists: namedDentist ? [namedDentist] : dentists };
}

/** Applies `restrictToNamedDentist`, and removes the time of `ownVisits`. */
function restrictAvailability(
  availability: Availability,
  { dentistUserId }: BookingRequest,
  ownVisits: Visit[],
): Availability {
  const busyIntervals = ownVisits
    .map(({ start, durationMin }) => ({
      startMs: Date.parse(start),
      endMs: addTime(start, { minutes: durationMin }).getTime(),
    }))
    .sort((first, second) => first.startMs - second.startMs);
  const { range, dentists } = restrictToNamedDentist(
    availability,
    dentistUserId,
  );
  return {
    range,
    dentists: dentists.map(dentist => ({
      ...dentist,
      freeIntervals: subtractIntervals(dentist.freeIntervals, busyIntervals),
    })),
  };
}

/** Returns the last dentist's first block with room for everyone, followed by the first such block of any dentist. */
function listFirstBlocks(
  availability: Availability,
  request: BookingRequest,
  from: Date,
): AvailableSlot[] {
  const people = listPeople(request);
  const filter = {
    durationMin: request.durationMin * people.length,
    from,
    limit: 1,
  };
  const [lastDentistUserId] = people.flatMap(
    person => person.lastDentistUserId ?? [],
  );
  const lastDentistBlocks = lastDentistUserId
    ? findAvailableSlots(availability, {
        ...filter,
        dentistUserId: lastDentistUserId,
      })
    : [];
  return [...lastDentistBlocks, ...findAvailableSlots(availability, filter)];
}

function findChosenBlock(
  availability: Availability,
  request: BookingRequest,
): AvailableSlot | undefined {
  const { preferredStart } = request;
  if (preferredStart === null) {
    return undefined;
  }
  return listFirstBlocks(availability, request, new Date(preferredStart)).find(
    block => block.start === preferredStart,
  );
}

/** `findChosenBlock` for a request to move a visit, with the time of that visit counted as free. */
async function findChosenMoveBlock(
  context: MemberContext,
  request: BookingRequest,
  ownVisits: Visit[],
): Promise<AvailableSlot | undefined> {
  const { organisation } = context;
  const { movedAppointmentId, preferredDate, preferredStart } = request;
  if (movedAppointmentId === null || preferredStart === null) {
    return undefined;
  }
  const availability = await loadAvailability(
    context,
    organisation,
    getDayRange(preferredDate, organisation.timeZone),
    movedAppointmentId,
  );
  const otherVisits = ownVisits.filter(({ id }) => id !== movedAppointmentId);
  return findChosenBlock(
    restrictAvailability(availability, request, otherVisits),
    request,
  );
}

/** Takes the first day with a free block, and the last dentist if they are free on that day. */
function findFirstBlock(
  { now, organisation: { timeZone } }: MemberContext,
  availability: Availability,
  request: BookingRequest,
): AvailableSlot | undefined {
  const dayStart = getDayRange(request.preferredDate, timeZone).start;
  const earliestStart = addTime(now, LEAD_TIME);
  const blocks = listFirstBlocks(
    availability,
    request,
    dayStart > earliestStart ? dayStart : earliestStart,
  );
  const [firstDate] = blocks
    .map(block => getLocalDate(block.start, timeZone))
    .sort();
  return blocks.find(
    block => getLocalDate(block.start, timeZone) === firstDate,
  );
}

/** Returns the slot of the person at `index`, when the first person has `firstSlot`. */
export function getConsecutiveSlot<FirstSlot extends Slot>(
  firstSlot: FirstSlot,
  index: number,
): FirstSlot {
  const start = addTime(firstSlot.start, {
    minutes: index * firstSlot.durationMin,
  });
  return { ...firstSlot, start: start.toISOString() };
}

function assignSlots(
  request: BookingRequest,
  block: AvailableSlot,
): BookingRequest {
  const proposedSlot = { ...block, durationMin: request.durationMin };
  return {
    ...request,
    proposedSlot,
    companions: request.companions.map((companion, index) => ({
      ...companion,
      proposedSlot: getConsecutiveSlot(proposedSlot, index + 1),
    })),
  };
}

async function addProposal(
  context: MemberContext,
  clinicAvailability: Availability,
  request: BookingRequest,
  ownVisits: Visit[],
): Promise<BookingRequest> {
  if (request.status !== 'requested') {
    return request;
  }
  const availability = restrictAvailability(
    clinicAvailability,
    request,
    ownVisits,
  );
  const block =
    findChosenBlock(availability, request) ??
    (await findChosenMoveBlock(context, request, ownVisits)) ??
    findFirstBlock(context, availability, request);
  return block ? assignSlots(request, block) : request;
}

/** Proposes consecutive slots with one dentist for each pending request. */
export async function addProposedSlots(
  context: MemberContext,
  requests: BookingRequest[],
): Promise<BookingRequest[]> {
  const { db, now, organisation } = context;
  const dates = requests
    .filter(request => request.status === 'requested')
    .map(request => request.preferredDate)
    .sort();
  const [firstDate] = dates;
  const lastDate = dates.at(-1);
  if (!firstDate || !lastDate) {
    return requests;
  }
  const clinicAvailability = await loadAvailability(context, organisation, {
    start: getDayRange(firstDate, organisation.timeZone).start,
    end: addTime(
      getDayRange(lastDate, organisation.timeZone).end,
      SEARCH_HORIZON,
    ),
  });
  const followedVisits = await listFollowedVisits(
    db,
    requests.map(request => request.requesterUserId),
    now,
  );
  return Promise.all(
    requests.map(request =>
      addProposal(
        context,
        clinicAvailability,
        request,
        listOwnVisits(request, followedVisits),
      ),
    ),
  );
}
