import type { Context, MemberContext } from '../../context.js';
import {
  assertBelowLimit,
  InvalidFieldError,
  requireFound,
} from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { getLocalDate } from '../../shared/time.js';
import {
  getPatient,
  getPatientKey,
  lockPatient,
} from '../patients/patients.service.js';
import type {
  NewToothFinding,
  ToothFinding,
  ToothFindingChanges,
  ToothFindingValues,
} from './toothChart.schemas.js';
import * as repository from './toothFindings.repository.js';

// Findings are not paginated, because the tooth chart shows all of them.
const MAX_FINDING_COUNT = 500;

function hasSurfaces(type: ToothFinding['type']): boolean {
  return type === 'filling' || type === 'decay';
}

function parseFindingValues(
  { now, organisation }: MemberContext,
  input: NewToothFinding,
): ToothFindingValues {
  const today = getLocalDate(now, organisation.timeZone);
  const { tooth, type, surfaces = [], date = today } = input;
  if (date > today) {
    throw new InvalidFieldError(
      'date',
      'in_future',
      `date must not be in the future, received ${date}`,
    );
  }
  if (surfaces.length > 0 && !hasSurfaces(type)) {
    throw new InvalidFieldError(
      'surfaces',
      'invalid',
      `surfaces must be empty for the type ${type}`,
    );
  }
  return { tooth, type, surfaces, date };
}

function getFindingKey({
  tooth,
  type,
  surfaces,
  date,
}: ToothFindingValues): string {
  return [tooth, type, date, ...surfaces].join();
}

async function lockToothFinding(
  context: MemberContext,
  patientId: string,
  id: string,
): Promise<ToothFinding> {
  const patient = getPatientKey(context, patientId);
  return requireFound(
    await repository.lockToothFinding(context.db, patient, id),
    'tooth finding',
  );
}

/** The caller checks that the user may read the findings of `patientIds`. */
export function listFindingsOfPatients(
  { db }: Context,
  patientIds: string[],
): Promise<ToothFinding[]> {
  return repository.listToothFindings(db, patientIds);
}

export async function listToothFindings(
  context: MemberContext,
  patientId: string,
): Promise<ToothFinding[]> {
  const patient = await getPatient(context, patientId);
  return repository.listToothFindings(context.db, [patient.id]);
}

/** Returns the recorded finding in place of a second one with the same values. */
export async function createToothFinding(
  context: MemberContext,
  patientId: string,
  input: NewToothFinding,
): Promise<ToothFinding> {
  const { db, userId } = context;
  const patient = await lockPatient(context, patientId);
  const values = parseFindingValues(context, input);
  const findings = await repository.listToothFindings(db, [patient.id]);
  const duplicate = findings.find(
    finding => getFindingKey(finding) === getFindingKey(values),
  );
  if (duplicate) {
    return duplicate;
  }
  assertBelowLimit(findings.length, MAX_FINDING_COUNT, 'tooth findings');
  return repository.insertToothFinding(db, patient, values, userId);
}

export async function createToothFindings(
  context: MemberContext,
  patientId: string,
  inputs: NewToothFinding[],
): Promise<ToothFinding[]> {
  const findings: ToothFinding[] = [];
  for (const input of inputs) {
    findings.push(await createToothFinding(context, patientId, input));
  }
  return findings;
}

export async function updateToothFinding(
  context: MemberContext,
  patientId: string,
  id: string,
  changes: ToothFindingChanges,
): Promise<ToothFinding> {
  const finding = await lockToothFinding(context, patientId, id);
  assertCurrentVersion(finding, changes.version);
  const surfaces = hasSurfaces(changes.type ?? finding.type)
    ? finding.surfaces
    : [];
  return repository.updateToothFinding(
    context.db,
    id,
    parseFindingValues(context, { ...finding, surfaces, ...changes }),
  );
}

export async function deleteToothFinding(
  context: MemberContext,
  patientId: string,
  id: string,
): Promise<void> {
  await lockToothFinding(context, patientId, id);
  await repository.deleteToothFinding(context.db, id);
}
