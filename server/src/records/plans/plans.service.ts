import type { Context, MemberContext } from '../../context.js';
import { assertBelowLimit, requireFound } from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { parseAmountField } from '../../shared/money.js';
import type { PatientKey } from '../patients/patients.schemas.js';
import {
  getPatient,
  getPatientKey,
  lockPatient,
} from '../patients/patients.service.js';
import { assertNotInvoiced } from './planItemRules.js';
import * as repository from './plans.repository.js';
import type {
  NewPlanItem,
  PlanItem,
  PlanItemChanges,
  PlanItemValues,
} from './plans.schemas.js';

// A plan is not paginated, because the tooth chart shows all of its items.
const MAX_ITEM_COUNT = 500;

function parseItemValues(
  { now, organisation }: MemberContext,
  {
    tooth = null,
    procedure,
    price,
    status = 'planned',
    doneAt,
  }: NewPlanItem & { doneAt?: string | null },
): PlanItemValues {
  return {
    tooth,
    procedure,
    price: parseAmountField('price', price, organisation.fractionDigits),
    status,
    doneAt: status === 'done' ? (doneAt ?? now.toISOString()) : null,
  };
}

async function lockPlanItem(
  context: MemberContext,
  patientId: string,
  id: string,
): Promise<PlanItem> {
  const patient = getPatientKey(context, patientId);
  return requireFound(
    await repository.lockPlanItem(context.db, patient, id),
    'plan item',
  );
}

export async function listPlanItems(
  context: MemberContext,
  patientId: string,
): Promise<PlanItem[]> {
  const patient = await getPatient(context, patientId);
  return repository.listPlanItems(context.db, [patient.id]);
}

export async function createPlanItem(
  context: MemberContext,
  patientId: string,
  input: NewPlanItem,
): Promise<PlanItem> {
  const { db, now, organisation } = context;
  const patient = await lockPatient(context, patientId);
  assertBelowLimit(
    await repository.countPlanItems(db, patient.id),
    MAX_ITEM_COUNT,
    'plan items',
  );
  return repository.insertPlanItem(
    db,
    organisation,
    patient.id,
    parseItemValues(context, input),
    now,
  );
}

export async function updatePlanItem(
  context: MemberContext,
  patientId: string,
  id: string,
  changes: PlanItemChanges,
): Promise<PlanItem> {
  const item = await lockPlanItem(context, patientId, id);
  assertCurrentVersion(item, changes.version);
  const values = parseItemValues(context, { ...item, ...changes });
  if (values.price !== item.price || values.status === 'cancelled') {
    assertNotInvoiced(item);
  }
  return repository.updatePlanItem(context.db, id, values);
}

export async function deletePlanItem(
  context: MemberContext,
  patientId: string,
  id: string,
): Promise<void> {
  assertNotInvoiced(await lockPlanItem(context, patientId, id));
  await repository.deletePlanItem(context.db, id);
}

/** The caller checks that the user may read the patient's plan. */
export function listPatientPlanItems(
  { db }: Context,
  patient: PatientKey,
): Promise<PlanItem[]> {
  return repository.listPlanItems(db, [patient.id]);
}

/** The caller checks that the user may read the plans of `patientIds`. */
export function listPlanItemsOfPatients(
  { db }: Context,
  patientIds: string[],
): Promise<PlanItem[]> {
  return repository.listPlanItems(db, patientIds);
}
