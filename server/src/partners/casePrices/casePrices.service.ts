import type { MemberContext } from '../../context.js';
import { InvalidFieldError, requireFound } from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { parseAmountField } from '../../shared/money.js';
import { findCaseSender } from '../caseSenders/caseSenders.repository.js';
import { requireField } from '../partners/partyFields.js';
import * as repository from './casePrices.repository.js';
import type {
  CasePrice,
  CasePriceChanges,
  CasePriceValues,
  CaseWork,
  NewCasePrice,
} from './casePrices.schemas.js';

function parseWork(
  { organisation }: MemberContext,
  input: NewCasePrice,
): CaseWork {
  const isLab = organisation.type === 'lab';
  const inapplicableFields = isLab
    ? { studyType: input.studyType }
    : {
        workType: input.workType,
        material: input.material,
        unit: input.unit === 'tooth',
      };
  for (const [field, isSet] of Object.entries(inapplicableFields)) {
    if (isSet) {
      throw new InvalidFieldError(
        field,
        'invalid',
        `${field} does not apply to organisation type ${organisation.type}`,
      );
    }
  }
  return {
    workType: isLab ? requireField(input, 'workType') : null,
    material: input.material ?? null,
    studyType: isLab ? null : requireField(input, 'studyType'),
  };
}

async function resolveSender(
  { db, organisation }: MemberContext,
  partnerId: string | null | undefined,
): Promise<Pick<CasePriceValues, 'clinicId' | 'customerId'>> {
  if (!partnerId) {
    return { clinicId: null, customerId: null };
  }
  const sender = await findCaseSender(db, organisation.id, partnerId);
  if (!sender) {
    throw new InvalidFieldError(
      'partnerId',
      'partner_unavailable',
      'partnerId must be a customer, or a clinic that sent a case or a price request',
    );
  }
  return sender.isCustomer
    ? { clinicId: null, customerId: sender.id }
    : { clinicId: sender.id, customerId: null };
}

async function parseValues(
  context: MemberContext,
  input: NewCasePrice,
  id?: string,
): Promise<CasePriceValues> {
  const { db, organisation } = context;
  const values = {
    ...parseWork(context, input),
    ...(await resolveSender(context, input.partnerId)),
    unit: input.unit ?? 'case',
    price: parseAmountField('price', input.price, organisation.fractionDigits),
  };
  const equalPrice = await repository.findEqualCasePrice(
    db,
    organisation.id,
    values,
  );
  if (equalPrice && equalPrice.id !== id) {
    throw new InvalidFieldError(
      values.workType ? 'workType' : 'studyType',
      'case_price_exists',
      'the list already has a price for this work, material and partnerId',
    );
  }
  return values;
}

async function lockCasePrice(
  { db, organisation }: MemberContext,
  id: string,
): Promise<CasePrice> {
  return requireFound(
    await repository.lockCasePriceRow(db, organisation.id, id),
    'case price',
  );
}

export async function createCasePrice(
  context: MemberContext,
  input: NewCasePrice,
): Promise<CasePrice> {
  const values = await parseValues(context, input);
  const { id } = await repository.insertCasePrice(
    context.db,
    context.organisation,
    values,
  );
  return lockCasePrice(context, id);
}

export async function updateCasePrice(
  context: MemberContext,
  id: string,
  changes: CasePriceChanges,
): Promise<CasePrice> {
  const casePrice = await lockCasePrice(context, id);
  assertCurrentVersion(casePrice, changes.version);
  const values = await parseValues(context, { ...casePrice, ...changes }, id);
  await repository.updateCasePrice(context.db, id, values);
  return lockCasePrice(context, id);
}

export async function deleteCasePrice(
  context: MemberContext,
  id: string,
): Promise<void> {
  await lockCasePrice(context, id);
  await repository.deleteCasePrice(context.db, id);
}
