// Each write locks the patient, as the writes of plan items and invoices do.
import type { Context, MemberContext } from '../../context.js';
import {
  assertBelowLimit,
  InvalidFieldError,
  requireFound,
} from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import type { PatientKey } from '../patients/patients.schemas.js';
import { lockPatient } from '../patients/patients.service.js';
import { isBillable } from '../plans/planItemRules.js';
import { listPatientPlanItems } from '../plans/plans.service.js';
import { calculateEstimateAmounts, spreadDiscount } from './estimateAmounts.js';
import {
  assertEstimateAcceptable,
  assertEstimateDeletable,
  assertEstimateEditable,
} from './estimateRules.js';
import * as repository from './estimates.repository.js';
import type {
  Estimate,
  EstimateAmounts,
  EstimateChanges,
  EstimateDiscount,
  NewEstimate,
} from './estimates.schemas.js';

const MAX_ESTIMATE_COUNT = 100;

/** The caller checks that the user may read the patient's plan. */
export function listEstimates(
  { db }: Context,
  patient: PatientKey,
): Promise<Estimate[]> {
  return repository.listEstimates(db, patient);
}

/** The caller checks that the user may read the patient's plan. */
export async function getEstimate(
  { db }: Context,
  patient: PatientKey,
  id: string,
): Promise<Estimate> {
  return requireFound(
    await repository.findEstimate(db, patient, id),
    'estimate',
  );
}

async function priceEstimate(
  context: MemberContext,
  patient: PatientKey,
  { planItemIds, ...discount }: NewEstimate,
): Promise<EstimateAmounts> {
  const planItems = await listPatientPlanItems(context, patient);
  const items = planItems.filter(
    item => planItemIds.includes(item.id) && isBillable(item),
  );
  if (items.length === 0 || items.length < new Set(planItemIds).size) {
    throw new InvalidFieldError(
      'planItemIds',
      'plan_item_unavailable',
      'planItemIds must be items of the patient that are neither cancelled nor invoiced',
    );
  }
  return calculateEstimateAmounts(
    items.map(item => item.price),
    discount,
    context.organisation.fractionDigits,
  );
}

export async function createEstimate(
  context: MemberContext,
  patientId: string,
  input: NewEstimate,
): Promise<Estimate> {
  const { db, now, organisation } = context;
  const patient = await lockPatient(context, patientId);
  assertBelowLimit(
    await repository.countEstimates(db, patient.id),
    MAX_ESTIMATE_COUNT,
    'estimates',
  );
  const amounts = await priceEstimate(context, patient, input);
  const { id } = await repository.insertEstimate(
    db,
    organisation,
    patient.id,
    amounts,
    now,
  );
  await repository.replaceEstimateLines(db, id, input.planItemIds);
  return getEstimate(context, patient, id);
}

function resolveDiscount(
  estimate: Estimate,
  { discount, discountPercent }: EstimateChanges,
): EstimateDiscount {
  if (discount !== undefined || discountPercent !== undefined) {
    return { discount, discountPercent };
  }
  return estimate.discountPercent === null
    ? { discount: estimate.discount }
    : { discountPercent: estimate.discountPercent };
}

/** Copies the items again, so that an outdated estimate becomes open. */
export async function updateEstimate(
  context: MemberContext,
  patientId: string,
  id: string,
  changes: EstimateChanges,
): Promise<Estimate> {
  const patient = await lockPatient(context, patientId);
  const estimate = await getEstimate(context, patient, id);
  assertEstimateEditable(estimate);
  assertCurrentVersion(estimate, changes.version);
  const planItemIds =
    changes.planItemIds ??
    estimate.lines.flatMap(line => line.planItemId ?? []);
  const amounts = await priceEstimate(context, patient, {
    planItemIds,
    ...resolveDiscount(estimate, changes),
  });
  await repository.updateEstimateAmounts(context.db, id, amounts);
  await repository.replaceEstimateLines(context.db, id, planItemIds);
  return getEstimate(context, patient, id);
}

/** Replaces the discount of each item with its share of the estimate's. */
export async function acceptEstimate(
  context: MemberContext,
  patientId: string,
  id: string,
  seenVersion?: number,
): Promise<Estimate> {
  const { db, now, organisation } = context;
  const patient = await lockPatient(context, patientId);
  const estimate = await getEstimate(context, patient, id);
  assertEstimateAcceptable(estimate);
  assertCurrentVersion(estimate, seenVersion);
  const lineDiscounts = spreadDiscount(
    estimate.discount,
    estimate.lines.map(line => line.price),
    organisation.fractionDigits,
  );
  await repository.markEstimateAccepted(db, estimate, lineDiscounts, now);
  return getEstimate(context, patient, id);
}

/** Removes the discount of an accepted estimate from its items. */
export async function deleteEstimate(
  context: MemberContext,
  patientId: string,
  id: string,
): Promise<void> {
  const patient = await lockPatient(context, patientId);
  assertEstimateDeletable(await getEstimate(context, patient, id));
  await repository.deleteEstimate(context.db, id);
}
