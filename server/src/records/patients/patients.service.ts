import type { MemberContext } from '../../context.js';
import { InvalidFieldError, requireFound } from '../../http/errors.js';
import { hasPermission } from '../../http/permissions.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { normalizeDigits } from '../../shared/digits.js';
import { parseOptionalPhoneField } from '../../shared/phone.js';
import { collapseWhitespace } from '../../shared/text.js';
import { getLocalDate } from '../../shared/time.js';
import * as repository from './patients.repository.js';
import type {
  NewPatient,
  Patient,
  PatientChanges,
  PatientDetail,
  PatientKey,
  PatientValues,
} from './patients.schemas.js';

function parsePatientValues(
  { now, organisation }: MemberContext,
  input: NewPatient,
): PatientValues {
  if (
    input.birthDate &&
    input.birthDate > getLocalDate(now, organisation.timeZone)
  ) {
    throw new InvalidFieldError(
      'birthDate',
      'in_future',
      `birthDate must not be in the future, received ${input.birthDate}`,
    );
  }
  return {
    name: collapseWhitespace(input.name),
    phone: parseOptionalPhoneField('phone', input.phone, organisation.country),
    birthDate: input.birthDate ?? null,
    fileNumber:
      collapseWhitespace(normalizeDigits(input.fileNumber ?? '')) || null,
  };
}

async function assertFileNumberAvailable(
  { db, organisation }: MemberContext,
  fileNumber: string | null,
): Promise<void> {
  if (
    fileNumber &&
    (await repository.findPatientByFileNumber(db, organisation.id, fileNumber))
  ) {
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

export async function getPatientDetail(
  context: MemberContext,
  id: string,
): Promise<PatientDetail> {
  const patient = await repository.findPatientDetail(
    context.db,
    getPatientKey(context, id),
    context.organisation.fractionDigits,
  );
  return redactPatientDetail(context, requireFound(patient, 'patient'));
}

/** Returns the clinic's patients among `ids`, ordered by id. */
export async function listPatientDetails(
  context: MemberContext,
  ids: string[],
): Promise<PatientDetail[]> {
  const { id: clinicId, fractionDigits } = context.organisation;
  const patients = await repository.listPatientDetails(
    context.db,
    clinicId,
    ids,
    fractionDigits,
  );
  return patients.map(patient => redactPatientDetail(context, patient));
}

export async function lockPatient(
  { db, organisation }: MemberContext,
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
  return repository.listLikelyDuplicates(
    context.db,
    context.organisation.id,
    parsePatientValues(context, input),
  );
}

export async function createPatient(
  context: MemberContext,
  input: NewPatient,
): Promise<Patient> {
  const values = parsePatientValues(context, input);
  await assertFileNumberAvailable(context, values.fileNumber);
  return repository.insertPatient(context.db, context.organisation.id, values);
}

export async function updatePatient(
  context: MemberContext,
  id: string,
  changes: PatientChanges,
): Promise<Patient> {
  const patient = await lockPatient(context, id);
  assertCurrentVersion(patient, changes.version);
  const changedPatient = { ...patient, ...changes };
  const values = parsePatientValues(context, changedPatient);
  if (values.fileNumber !== patient.fileNumber) {
    await assertFileNumberAvailable(context, values.fileNumber);
  }
  return repository.updatePatient(context.db, { ...changedPatient, ...values });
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
