import type { ActorContext, MemberContext } from '../../context.js';
import {
  HttpError,
  InvalidFieldError,
  requireFound,
} from '../../http/errors.js';
import { hasPermission } from '../../http/permissions.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { getLocalDate } from '../../shared/time.js';
import { findMergeTarget } from './mergedPatients.repository.js';
import * as duplicateRepository from './patientDuplicates.repository.js';
import * as repository from './patients.repository.js';
import type {
  NewPatient,
  Patient,
  PatientChanges,
  PatientDetail,
  PatientKey,
  PatientRecord,
} from './patients.schemas.js';
import { parsePatientValues } from './patientValues.js';

function getClinicFormat({ now, organisation }: MemberContext) {
  const { country, fractionDigits, timeZone } = organisation;
  return { country, fractionDigits, today: getLocalDate(now, timeZone) };
}

async function assertFileNumberAvailable(
  { db, organisation }: MemberContext,
  fileNumber: string | null,
  patientId?: string,
): Promise<void> {
  const holder =
    fileNumber &&
    (await repository.findPatientByFileNumber(db, organisation.id, fileNumber));
  if (holder && holder.id !== patientId) {
    throw new InvalidFieldError(
      'fileNumber',
      'taken',
      `fileNumber ${fileNumber} belongs to another patient`,
    );
  }
}

export function getPatientKey(
  { organisation }: MemberContext,
  id: string,
): PatientKey {
  return { id, clinicId: organisation.id };
}

export async function getPatient(
  { db, organisation }: MemberContext,
  id: string,
): Promise<Patient> {
  return requireFound(
    await repository.findPatient(db, organisation.id, id),
    'patient',
  );
}

function redactPatientDetail(
  { organisation, role }: MemberContext,
  patient: PatientDetail,
): PatientDetail {
  return hasPermission(role, organisation.type, 'money.manage')
    ? patient
    : { ...patient, balance: null };
}

/** The 404 for a merged patient has `params.mergedIntoId`. */
export async function getPatientDetail(
  context: MemberContext,
  id: string,
): Promise<PatientDetail> {
  const patient = await repository.findPatientDetail(
    context.db,
    getPatientKey(context, id),
    getClinicFormat(context),
  );
  if (!patient) {
    const params = await findMergeTarget(
      context.db,
      getPatientKey(context, id),
    );
    throw new HttpError(404, 'not_found', 'patient not found', { params });
  }
  return redactPatientDetail(context, patient);
}

/** Returns the clinic's patients among `ids`, ordered by id. */
export async function listPatientDetails(
  context: MemberContext,
  ids: string[],
): Promise<PatientDetail[]> {
  const patients = await repository.listPatientDetails(
    context.db,
    context.organisation.id,
    ids,
    getClinicFormat(context),
  );
  return patients.map(patient => redactPatientDetail(context, patient));
}

export async function lockPatient(
  { db, organisation }: ActorContext,
  id: string,
): Promise<Patient> {
  return requireFound(
    await repository.lockPatient(db, organisation.id, id),
    'patient',
  );
}

export function listLikelyDuplicates(
  context: MemberContext,
  input: NewPatient,
): Promise<Patient[]> {
  return duplicateRepository.listLikelyDuplicates(
    context.db,
    context.organisation.id,
    parsePatientValues(input, getClinicFormat(context)),
  );
}

/** Increments the highest file number, keeping its prefix and leading zeros. Returns null when no file is numbered. */
export async function getNextFileNumber({
  db,
  organisation,
}: MemberContext): Promise<string | null> {
  const highest = await repository.findHighestFileNumber(db, organisation.id);
  return (
    highest?.fileNumber.replace(/\d+$/, digits =>
      String(Number(digits) + 1).padStart(digits.length, '0'),
    ) ?? null
  );
}

export async function createPatient(
  context: MemberContext,
  input: NewPatient,
): Promise<PatientRecord> {
  const format = getClinicFormat(context);
  const values = parsePatientValues(input, format);
  await assertFileNumberAvailable(context, values.fileNumber);
  return repository.insertPatient(
    context.db,
    context.organisation.id,
    values,
    format.today,
  );
}

export async function updatePatient(
  context: MemberContext,
  id: string,
  changes: PatientChanges,
): Promise<PatientRecord> {
  const patient = await lockPatient(context, id);
  assertCurrentVersion(patient, changes.version);
  const format = getClinicFormat(context);
  const storedValues = await repository.getPatientValues(context.db, id);
  const values = parsePatientValues({ ...storedValues, ...changes }, format);
  if (values.fileNumber !== patient.fileNumber) {
    await assertFileNumberAvailable(context, values.fileNumber, id);
  }
  return repository.updatePatient(context.db, id, values, format.today);
}

/** Also blocks new rows that refer to the patient, such as an invoice. */
export async function lockPatientForDeletion(
  context: MemberContext,
  id: string,
): Promise<Patient> {
  await repository.lockPatientForDeletion(
    context.db,
    getPatientKey(context, id),
  );
  return getPatient(context, id);
}
