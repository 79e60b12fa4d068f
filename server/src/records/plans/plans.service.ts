import { recordAuditEntry } from '../../accounts/index.js';
import type { Context, MemberContext } from '../../context.js';
import { assertBelowLimit, requireFound } from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import type { PatientKey } from '../patients/patients.schemas.js';
import { getPatient, lockPatient } from '../patients/patients.service.js';
import { assertNotInvoiced } from './planItemRules.js';
import { applyItemChanges, parseNewItem } from './planItemValues.service.js';
import * as repository from './plans.repository.js';
import type {
  NewPlanItem,
  PlanItem,
  PlanItemChanges,
} from './plans.schemas.js';

// A plan is not paginated, because the tooth chart shows all of its items.
const MAX_ITEM_COUNT = 500;

/** Locks the patient first, as invoices and estimates do. */
async function lockPlanItem(
  context: MemberContext,
  patientId: string,
  id: string,
): Promise<PlanItem> {
  const patient = await lockPatient(context, patientId);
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
    await parseNewItem(context, input),
    now,
  );
}

export async function createPlanItems(
  context: MemberContext,
  patientId: string,
  inputs: NewPlanItem[],
): Promise<PlanItem[]> {
  const items: PlanItem[] = [];
  for (const input of inputs) {
    items.push(await createPlanItem(context, patientId, input));
  }
  return items;
}

/** The invoice line follows the item, which moves its income away from the previous dentist. */
async function auditDentistChange(
  context: MemberContext,
  { id, patientId, invoiceId }: PlanItem,
  dentistUserId: string | null,
): Promise<void> {
  if (!invoiceId) {
    return;
  }
  const billedDentistId = await repository.findBilledDentistId(context.db, id);
  if (billedDentistId && billedDentistId !== dentistUserId) {
    await recordAuditEntry(context, {
      organisationId: context.organisation.id,
      action: 'invoice_corrected',
      patientId,
      invoiceId,
    });
  }
}

export async function updatePlanItem(
  context: MemberContext,
  patientId: string,
  id: string,
  changes: PlanItemChanges,
): Promise<PlanItem> {
  const item = await lockPlanItem(context, patientId, id);
  assertCurrentVersion(item, changes.version);
  const values = await applyItemChanges(context, item, changes);
  if (values.price !== item.price || values.status === 'cancelled') {
    assertNotInvoiced(item);
  }
  if (values.dentistUserId !== item.dentistUserId) {
    await auditDentistChange(context, item, values.dentistUserId);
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
