import type { MemberContext } from '../../context.js';
import { InvalidFieldError } from '../../http/errors.js';
import { getPatient } from '../../records/index.js';
import type { Partner, PartnerType } from '../partners/partners.schemas.js';
import { resolvePartnerField } from '../partners/partners.service.js';
import type { PriceRequest } from '../priceRequests/priceRequests.schemas.js';
import { getPriceRequest } from '../priceRequests/priceRequests.service.js';
import { getLabCase } from './labCaseAccess.js';
import { recordEvent } from './labCaseActivity.service.js';
import { replaceGroupFiles } from './labCaseFiles.service.js';
import { insertLabCase } from './labCases.repository.js';
import type {
  LabCaseDetail,
  LabCaseKind,
  NewLabCase,
} from './labCases.schemas.js';
import { getLabCaseDetail } from './labCases.service.js';
import { parsePrescription } from './prescription.js';

const PROVIDER_TYPES: Record<LabCaseKind, PartnerType> = {
  lab_case: 'lab',
  imaging_referral: 'imaging',
};

/** Returns undefined for a provider that has not joined. */
async function resolveProvider(
  context: MemberContext,
  { kind, providerOrgId, externalProviderName }: NewLabCase,
): Promise<Partner | undefined> {
  if ((providerOrgId === undefined) === (externalProviderName === undefined)) {
    throw new InvalidFieldError(
      'providerOrgId',
      'required',
      'exactly one of providerOrgId and externalProviderName must be set',
    );
  }
  return providerOrgId === undefined
    ? undefined
    : resolvePartnerField(
        context,
        'providerOrgId',
        providerOrgId,
        PROVIDER_TYPES[kind],
      );
}

async function assertRemakeMatches(
  context: MemberContext,
  { remakeOfCaseId, patientId, kind }: NewLabCase,
): Promise<void> {
  if (remakeOfCaseId === undefined) {
    return;
  }
  const original = await getLabCase(context, remakeOfCaseId);
  if (original.patientId !== patientId || original.kind !== kind) {
    throw new InvalidFieldError(
      'remakeOfCaseId',
      'invalid',
      'remakeOfCaseId must be a case with the same patientId and kind',
    );
  }
}

async function getAcceptedQuote(
  context: MemberContext,
  { priceRequestId, providerOrgId }: NewLabCase,
): Promise<PriceRequest | undefined> {
  if (priceRequestId === undefined) {
    return undefined;
  }
  const request = await getPriceRequest(context, priceRequestId);
  if (request.outcome !== 'accepted' || request.toOrgId !== providerOrgId) {
    throw new InvalidFieldError(
      'priceRequestId',
      'invalid',
      'priceRequestId must be an accepted quote from providerOrgId',
    );
  }
  return request;
}

export async function createLabCase(
  context: MemberContext,
  input: NewLabCase,
): Promise<LabCaseDetail> {
  const { db, organisation, now } = context;
  const prescription = parsePrescription(input.kind, input);
  const patient = await getPatient(context, input.patientId);
  const provider = await resolveProvider(context, input);
  await assertRemakeMatches(context, input);
  const quote = await getAcceptedQuote(context, input);
  const { currency, fractionDigits } = quote ?? provider ?? organisation;

  const id = await insertLabCase(db, {
    ...prescription,
    clinicId: organisation.id,
    providerOrgId: provider?.id ?? null,
    externalProviderName: input.externalProviderName ?? null,
    patientId: patient.id,
    remakeOfCaseId: input.remakeOfCaseId ?? null,
    kind: input.kind,
    price: quote?.quotePrice ?? null,
    currency,
    fractionDigits,
    createdAt: now,
  });
  await replaceGroupFiles(
    context,
    { caseId: id, purpose: 'attachment' },
    'attachmentFileIds',
    input.attachmentFileIds ?? [],
  );
  await recordEvent(context, await getLabCase(context, id), 'received');
  return getLabCaseDetail(context, id);
}
