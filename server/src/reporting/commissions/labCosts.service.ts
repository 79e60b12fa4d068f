import type { MemberContext } from '../../context.js';
import { InvalidFieldError, requireFound } from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { parseAmountField } from '../../shared/money.js';
import type { LabCost, LabCostInput } from './commissions.schemas.js';
import {
  findLabCost,
  lockLabCost,
  upsertLabCost,
} from './labCosts.repository.js';

async function getLabCost(
  { db, organisation }: MemberContext,
  caseId: string,
): Promise<LabCost> {
  return requireFound(
    await findLabCost(db, organisation, caseId),
    'priced lab case',
  );
}

/** Sets what a case that is priced in another currency cost in the clinic's. */
export async function setLabCost(
  context: MemberContext,
  caseId: string,
  { amount, version }: LabCostInput,
): Promise<LabCost> {
  const { db, organisation: clinic } = context;
  await lockLabCost(db, clinic.id, caseId);
  const cost = await getLabCost(context, caseId);
  if (cost.currency === clinic.currency) {
    throw new InvalidFieldError(
      'amount',
      'invalid',
      `amount applies only to a case whose currency is not ${clinic.currency}`,
    );
  }
  assertCurrentVersion(cost, version);
  await upsertLabCost(
    db,
    clinic,
    cost,
    parseAmountField('amount', amount, clinic.fractionDigits),
  );
  return getLabCost(context, caseId);
}
