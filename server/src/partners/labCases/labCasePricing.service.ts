import Big from 'big.js';
import { publishChange } from '../../changes/publishChange.js';
import type { Context, MemberContext } from '../../context.js';
import { ConflictError, InvalidFieldError } from '../../http/errors.js';
import { parseAmountField, sumAmounts } from '../../shared/money.js';
import { findApplicablePrice } from '../casePrices/casePrices.repository.js';
import type { CaseWork } from '../casePrices/casePrices.schemas.js';
import { chargePriceChange } from '../charges/charges.service.js';
import { findPartner } from '../partners/partners.repository.js';
import { findPriceRequest } from '../priceRequests/priceRequests.repository.js';
import { lockPriceRequest } from '../priceRequests/priceRequests.service.js';
import { getLabCase } from './labCaseAccess.js';
import { recordEvent } from './labCaseActivity.service.js';
import type {
  CasePricePreview,
  CasePricePreviewQuery,
} from './labCaseQueries.schemas.js';
import {
  isQuoteCharged,
  markNextQuoteCase,
} from './labCaseQuotes.repository.js';
import {
  assertActsAsProvider,
  assertCanChangeCharge,
  isFreeOfCharge,
} from './labCaseRules.js';
import { updatePrice, updateRemakeCostBearer } from './labCases.repository.js';
import type {
  LabCase,
  Prescription,
  RemakeCostBearer,
} from './labCases.schemas.js';

// A case's `price` is always what its clinic or customer is charged. It is zero for a try-in, for a
// remake that the provider bears, and for every case of a quote but one.

type PricedWork = CaseWork &
  Pick<
    LabCase,
    'providerOrgId' | 'clinicId' | 'customerId' | 'currency' | 'fractionDigits'
  >;

export function formatZeroPrice({
  fractionDigits,
}: Pick<LabCase, 'fractionDigits'>): string {
  return new Big(0).toFixed(fractionDigits);
}

export async function getListPrice(
  { db }: Context,
  work: PricedWork,
  toothCount: number,
): Promise<Pick<CasePricePreview, 'price' | 'toothPrice'>> {
  const { providerOrgId, clinicId, customerId, fractionDigits } = work;
  const listed = providerOrgId
    ? await findApplicablePrice(db, providerOrgId, clinicId ?? customerId, work)
    : undefined;
  if (listed?.unit !== 'tooth') {
    return { price: listed?.price ?? null, toothPrice: null };
  }
  return {
    price:
      toothCount === 0
        ? null
        : new Big(listed.price).times(toothCount).toFixed(fractionDigits),
    toothPrice: listed.price,
  };
}

/** Returns the price that a new case would get. An unknown provider or quote has none. */
export async function previewCasePrice(
  context: MemberContext,
  { partnerId, priceRequestId, toothCount, ...work }: CasePricePreviewQuery,
): Promise<CasePricePreview> {
  const { db, organisation } = context;
  const quote = priceRequestId
    ? await findPriceRequest(db, organisation.id, priceRequestId)
    : undefined;
  if (quote) {
    const { id, quotePrice, currency, fractionDigits } = quote;
    const price = (await isQuoteCharged(db, id))
      ? formatZeroPrice(quote)
      : quotePrice;
    return { price, toothPrice: null, currency, fractionDigits };
  }
  const isClinic = organisation.type === 'clinic';
  const partner =
    isClinic && partnerId
      ? await findPartner(db, organisation.country, partnerId)
      : undefined;
  const parties = isClinic
    ? {
        providerOrgId: partner?.id ?? null,
        clinicId: organisation.id,
        customerId: null,
      }
    : {
        providerOrgId: organisation.id,
        clinicId: null,
        customerId: partnerId ?? null,
      };
  const { currency, fractionDigits } = partner ?? organisation;
  const listPrice = await getListPrice(
    context,
    {
      workType: null,
      material: null,
      studyType: null,
      ...work,
      ...parties,
      currency,
      fractionDigits,
    },
    toothCount,
  );
  return { ...listPrice, currency, fractionDigits };
}

/** Every change to the price of an existing case passes through here. */
async function savePrice(
  context: MemberContext,
  labCase: LabCase,
  { price, hasListPrice }: Pick<LabCase, 'price' | 'hasListPrice'>,
): Promise<void> {
  if (price === labCase.price) {
    return;
  }
  await updatePrice(context.db, labCase.id, { price, hasListPrice });
  await chargePriceChange(context, labCase.id);
  await recordEvent(context, labCase, 'priced', {
    oldPrice: labCase.price,
    newPrice: price,
  });
}

async function applyListPrice(
  context: MemberContext,
  labCase: LabCase,
): Promise<void> {
  const { price } = await getListPrice(context, labCase, labCase.teeth.length);
  await savePrice(context, labCase, { price, hasListPrice: price !== null });
}

/** Prices changed work from the list again, unless its price comes from a quote or was set manually. */
export async function repriceEditedCase(
  context: MemberContext,
  labCase: LabCase,
  prescription: Prescription,
): Promise<void> {
  const isSameWork =
    prescription.workType === labCase.workType &&
    prescription.material === labCase.material &&
    prescription.studyType === labCase.studyType &&
    prescription.teeth.length === labCase.teeth.length;
  const isUnpriced = labCase.price === null && labCase.priceRequestId === null;
  if (!isSameWork && (labCase.hasListPrice || isUnpriced)) {
    await applyListPrice(context, { ...labCase, ...prescription });
  }
}

export async function changePrice(
  context: MemberContext,
  labCase: LabCase,
  amount: string | null,
): Promise<void> {
  assertActsAsProvider(context, labCase);
  assertCanChangeCharge(context, labCase);
  const price =
    amount === null
      ? null
      : parseAmountField('price', amount, labCase.fractionDigits);
  if (isFreeOfCharge(labCase) && price !== labCase.price) {
    throw new ConflictError(
      'case_free_of_charge',
      'price must stay 0 on a try-in, and on a remake whose remakeCostBearer is provider',
    );
  }
  await savePrice(context, labCase, { price, hasListPrice: false });
}

/** `amount` replaces the list price of a remake that the clinic is to bear. */
export async function changeRemakeCostBearer(
  context: MemberContext,
  labCase: LabCase,
  remakeCostBearer: RemakeCostBearer,
  amount: string | null | undefined,
): Promise<void> {
  assertActsAsProvider(context, labCase);
  assertCanChangeCharge(context, labCase);
  if (labCase.remakeCostBearer === null) {
    throw new InvalidFieldError(
      'remakeCostBearer',
      'invalid',
      'remakeCostBearer can change only on a remake that was sent with one',
    );
  }
  await updateRemakeCostBearer(context.db, labCase.id, remakeCostBearer);
  if (remakeCostBearer === 'provider') {
    await savePrice(context, labCase, {
      price: formatZeroPrice(labCase),
      hasListPrice: false,
    });
  } else if (amount === undefined) {
    await applyListPrice(context, labCase);
  } else {
    await changePrice(context, { ...labCase, remakeCostBearer }, amount);
  }
}

/** Call it once the case that was charged for a quote has been withdrawn or cancelled. */
export async function chargeNextQuoteCase(
  context: MemberContext,
  priceRequestId: string,
): Promise<void> {
  const { quotePrice } = await lockPriceRequest(context, priceRequestId);
  const nextCase = await markNextQuoteCase(context.db, priceRequestId);
  if (!nextCase) {
    return;
  }
  const labCase = await getLabCase(context, nextCase.id);
  // The provider may have priced extra work on that case.
  const price = sumAmounts([quotePrice ?? 0, labCase.price ?? 0]).toFixed(
    labCase.fractionDigits,
  );
  await savePrice(context, labCase, { price, hasListPrice: false });
  await publishChange(context, {
    resources: ['labCases'],
    recordId: labCase.id,
  });
}
