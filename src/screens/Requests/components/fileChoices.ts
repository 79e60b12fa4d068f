import { formatFamilyNames } from '../../../components/Family/familyMembers';
import type {
  BookingRequest,
  BookingRequestPerson,
  CandidatePatient,
} from '../../../services/api/generated';
import { i18n } from '../../../utils/language/i18n';

/** A file found through search has no `bookedVisits`. */
export type PatientFile = Pick<CandidatePatient, 'id' | 'name' | 'archived'> &
  Partial<Pick<CandidatePatient, 'bookedVisits'>>;

/** The files that the clinic chose, by the id of the person. Null stands for a new file. */
export type FileChoices = Record<string, PatientFile | null>;

export function listRequestPeople(
  request: BookingRequest,
): BookingRequestPerson[] {
  return [request, ...request.companions];
}

export function formatPatientNames(request: BookingRequest): string {
  return formatFamilyNames(
    listRequestPeople(request).map(person => person.patientName),
  );
}

/** Returns the file that Accept books, null for a new one, or undefined while the clinic has to choose. */
export function getPersonFile(
  person: BookingRequestPerson,
  choices: FileChoices,
): PatientFile | null | undefined {
  const { patientId, patientName, archived, bookedVisits } = person;
  const choice = choices[person.id];
  if (choice !== undefined && !person.isLinked) {
    return choice;
  }
  if (patientId !== null) {
    return { id: patientId, name: patientName, archived, bookedVisits };
  }
  return person.hasNamesake ? undefined : null;
}

export function findUndecidedPerson(
  request: BookingRequest,
  choices: FileChoices,
): BookingRequestPerson | undefined {
  return listRequestPeople(request).find(
    person => getPersonFile(person, choices) === undefined,
  );
}

/** Omits the id of a new file that nobody chose, so that the server asks when a candidate has appeared since. */
export function getAcceptedPatientId(
  person: BookingRequestPerson,
  choices: FileChoices,
): string | null | undefined {
  return (
    getPersonFile(person, choices)?.id ??
    (person.id in choices ? null : undefined)
  );
}

export function formatFileOutcome(
  { requesterName }: BookingRequest,
  file: PatientFile | null | undefined,
): string {
  if (file === undefined) {
    return i18n.t('requests.hasCandidates');
  }
  return file
    ? i18n.t('requests.willUseFile', { name: file.name })
    : i18n.t('requests.willCreateFile', { name: requesterName });
}
