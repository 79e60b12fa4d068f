// Finds the clinic's record of each person in a request.
import type { MemberContext } from '../../context.js';
import { haveSameFirstName } from '../../shared/personNames.js';
import { getLocalDate } from '../../shared/time.js';
import { listBookedVisits } from '../appointments/bookedVisits.repository.js';
import type { BookedVisit } from '../appointments/bookedVisits.schemas.js';
import type {
  StoredBookingRequest,
  StoredPerson,
} from './bookingRequests.repository.js';
import type {
  CandidatePatient,
  RequestPerson,
} from './bookingRequests.schemas.js';
import {
  listCandidateRows,
  type SoughtPerson,
} from './candidates.repository.js';
import { listPeople } from './requestGroups.js';

export type PatientFileFields = Pick<
  RequestPerson,
  | 'patientId'
  | 'patientName'
  | 'archived'
  | 'bookedVisits'
  | 'candidatePatients'
  | 'hasNamesake'
>;

function listSoughtPeople(request: StoredBookingRequest): SoughtPerson[] {
  if (request.movedAppointmentId !== null) {
    return [];
  }
  return listPeople(request)
    .filter(person => !person.isLinked)
    .map(person => ({
      id: person.id,
      name: person.dependantName ?? request.requesterName,
      birthDate: person.dependantBirthDate,
      phone: request.requesterPhone,
    }));
}

/** Returns the candidate with the person's first name and birth date and the requester's phone, unless several have them. */
function findExactMatch(
  { requesterPhone }: StoredBookingRequest,
  { dependantName, dependantBirthDate }: StoredPerson,
  candidates: CandidatePatient[],
): CandidatePatient | undefined {
  if (dependantName === null || requesterPhone === null) {
    return undefined;
  }
  const matches = candidates.filter(
    ({ name, birthDate, phone }) =>
      birthDate === dependantBirthDate &&
      phone === requesterPhone &&
      haveSameFirstName(name, dependantName),
  );
  return matches.length === 1 ? matches[0] : undefined;
}

/** Reads the candidates and visits for `pendingRequests`, and returns a function that gives those of one person. */
export async function loadPatientFiles(
  { db, now, organisation }: MemberContext,
  pendingRequests: StoredBookingRequest[],
): Promise<
  (request: StoredBookingRequest, person: StoredPerson) => PatientFileFields
> {
  const candidateRows = await listCandidateRows(
    db,
    organisation.id,
    pendingRequests.flatMap(listSoughtPeople),
    getLocalDate(now, organisation.timeZone),
  );
  const patientIds = [
    ...candidateRows.map(candidate => candidate.id),
    ...pendingRequests
      .flatMap(request => listPeople(request))
      .flatMap(person => person.patientId ?? []),
  ];
  const visits = await listBookedVisits(db, patientIds, now);

  function listVisitsOf(patientId: string | null): BookedVisit[] {
    return visits.filter(visit => visit.patientId === patientId);
  }

  return (request, person) => {
    const candidatePatients = candidateRows
      .filter(row => row.personId === person.id)
      .map(({ personId, ...patient }) => ({
        ...patient,
        bookedVisits: listVisitsOf(patient.id),
      }));
    const match =
      person.patientId === null
        ? findExactMatch(request, person, candidatePatients)
        : undefined;
    const patientId = match?.id ?? person.patientId;
    return {
      patientId,
      patientName: match?.name ?? person.patientName,
      archived: match?.archived ?? person.archived,
      bookedVisits: listVisitsOf(patientId),
      candidatePatients,
      hasNamesake: patientId === null && candidatePatients.length > 0,
    };
  };
}
