import Big from 'big.js';
import { lockTreatingDentist } from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import { ConflictError, InvalidFieldError } from '../../http/errors.js';
import { assertFieldsOmitted } from '../partners/partyFields.js';
import type { PriceRequest } from '../priceRequests/priceRequests.schemas.js';
import { lockPriceRequest } from '../priceRequests/priceRequests.service.js';
import { getLabCase } from './labCaseAccess.js';
import { recordEvent } from './labCaseActivity.service.js';
import { replaceGroupFiles } from './labCaseFiles.service.js';
import type { NewLabCase } from './labCaseInputs.schemas.js';
import { resolveCaseParties } from './labCaseParties.service.js';
import { formatZeroPrice, getListPrice } from './labCasePricing.service.js';
import { isQuoteCharged } from './labCaseQuotes.repository.js';
import { isFreeOfCharge, isWorkFinished } from './labCaseRules.js';
import { insertLabCase } from './labCases.repository.js';
import type {
  CaseParties,
  CasePricing,
  LabCase,
  LabCaseDetail,
  UnpricedCaseValues,
} from './labCases.schemas.js';
import { getLabCaseDetail } from './labCases.service.js';
import { parsePrescription } from './prescription.js';

/** Returns the case that the new one remakes, or continues after a try-in. */
async function resolveOriginal(
  context: MemberContext,
  input: NewLabCase,
  parties: CaseParties,
): Promise<LabCase | undefined> {
  if (input.remakeOfCaseId === undefined) {
    assertFieldsOmitted(input, ['remakeCostBearer'], 'remakeOfCaseId is');
  } else {
    assertFieldsOmitted(input, ['tryInOfCaseId'], 'remakeOfCaseId is set');
  }
  const field = input.tryInOfCaseId ? 'tryInOfCaseId' : 'remakeOfCaseId';
  const originalId = input[field];
  if (originalId === undefined) {
    return undefined;
  }
  const original = await getLabCase(context, originalId);
  if (
    original.patientId !== parties.patientId ||
    original.customerId !== parties.customerId ||
    original.kind !== input.kind
  ) {
    throw new InvalidFieldError(
      field,
      'invalid',
      `${field} must be a case with the same patientId, customerId and kind`,
    );
  }
  const isOwnFinishedWork =
    original.providerOrgId === parties.providerOrgId &&
    isWorkFinished(original);
  if (isFreeOfCharge(input) && !isOwnFinishedWork) {
    throw new InvalidFieldError(
      field,
      'invalid',
      `${field} must be a ready or delivered case of the same provider when the new case is free of charge`,
    );
  }
  return original;
}

/** A dentist who has left is not inherited, because the new case's cost would count against their commission. */
async function findInheritedDentistId(
  context: MemberContext,
  original: LabCase | undefined,
): Promise<string | null> {
  const userId = original?.dentistUserId;
  return userId && (await lockTreatingDentist(context, userId)) ? userId : null;
}

/** The lock serialises concurrent cases of one quote, so that only one is charged. */
async function lockAcceptedQuote(
  context: MemberContext,
  input: NewLabCase,
): Promise<PriceRequest | undefined> {
  if (input.priceRequestId === undefined) {
    return undefined;
  }
  assertFieldsOmitted(
    input,
    ['tryInOfCaseId', 'remakeCostBearer'],
    'priceRequestId is set',
  );
  const request = await lockPriceRequest(context, input.priceRequestId);
  if (
    request.outcome !== 'accepted' ||
    request.toOrgId !== input.providerOrgId
  ) {
    throw new InvalidFieldError(
      'priceRequestId',
      'invalid',
      'priceRequestId must be an accepted quote from providerOrgId',
    );
  }
  return request;
}

async function priceNewCase(
  context: MemberContext,
  values: UnpricedCaseValues,
  quote: PriceRequest | undefined,
): Promise<CasePricing> {
  const freePricing = {
    price: formatZeroPrice(values),
    hasQuotePrice: false,
    hasListPrice: false,
  };
  if (isFreeOfCharge(values)) {
    return freePricing;
  }
  if (quote) {
    return (await isQuoteCharged(context.db, quote.id))
      ? freePricing
      : { price: quote.quotePrice, hasQuotePrice: true, hasListPrice: false };
  }
  const { price } = await getListPrice(context, values, values.teeth.length);
  return { price, hasQuotePrice: false, hasListPrice: price !== null };
}

function assertExpectedCasePrice(
  { price }: CasePricing,
  { expectedPrice }: NewLabCase,
): void {
  if (expectedPrice === undefined) {
    return;
  }
  const isExpected =
    price === null || expectedPrice === null
      ? price === expectedPrice
      : new Big(price).eq(expectedPrice);
  if (!isExpected) {
    throw new ConflictError(
      'case_price_changed',
      `expectedPrice is ${expectedPrice}, but the price is ${price}`,
    );
  }
}

export async function createLabCase(
  context: MemberContext,
  input: NewLabCase,
): Promise<LabCaseDetail> {
  const prescription = parsePrescription(input.kind, input);
  if (input.kind === 'imaging_referral') {
    assertFieldsOmitted(input, ['tryInOfCaseId'], 'kind is imaging_referral');
  }
  const parties = await resolveCaseParties(context, input);
  const original = await resolveOriginal(context, input, parties);
  const quote = await lockAcceptedQuote(context, input);
  const { currency, fractionDigits } = quote ?? parties;
  const values = {
    ...prescription,
    ...parties,
    kind: input.kind,
    dentistUserId:
      input.dentistUserId ?? (await findInheritedDentistId(context, original)),
    planItemId: input.planItemId ?? original?.planItemId ?? null,
    tryInOfCaseId: input.tryInOfCaseId ?? null,
    remakeOfCaseId: input.remakeOfCaseId ?? null,
    remakeCostBearer: input.remakeCostBearer ?? null,
    priceRequestId: quote?.id ?? null,
    currency,
    fractionDigits,
  };
  const pricing = await priceNewCase(context, values, quote);
  assertExpectedCasePrice(pricing, input);
  const id = await insertLabCase(
    context.db,
    { ...values, ...pricing },
    context.now,
  );
  await replaceGroupFiles(
    context,
    { caseId: id, purpose: 'attachment' },
    'attachmentFileIds',
    input.attachmentFileIds ?? [],
  );
  await recordEvent(context, await getLabCase(context, id), 'received');
  return getLabCaseDetail(context, id);
}
