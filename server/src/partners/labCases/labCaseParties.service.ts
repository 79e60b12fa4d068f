import { assertTreatingDentist } from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import { InvalidFieldError, NotFoundError } from '../../http/errors.js';
import { getPatient } from '../../records/index.js';
import { lockCustomer } from '../customers/customers.service.js';
import type { Partner, PartnerType } from '../partners/partners.schemas.js';
import { resolvePartnerField } from '../partners/partners.service.js';
import { assertFieldsOmitted, requireField } from '../partners/partyFields.js';
import { findPlannedWork } from './labCaseDefaults.repository.js';
import type { NewLabCase } from './labCaseInputs.schemas.js';
import type { CaseParties, LabCaseKind } from './labCases.schemas.js';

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

async function resolveClinicParties(
  context: MemberContext,
  input: NewLabCase,
): Promise<CaseParties> {
  const { db, organisation } = context;
  assertFieldsOmitted(
    input,
    ['customerId', 'patientName'],
    'a clinic sends the case',
  );
  const patient = await getPatient(context, requireField(input, 'patientId'));
  const provider = await resolveProvider(context, input);
  if (input.dentistUserId) {
    await assertTreatingDentist(context, input.dentistUserId);
  }
  if (input.planItemId) {
    const planItem = await findPlannedWork(
      db,
      organisation.id,
      input.planItemId,
    );
    if (planItem?.patientId !== patient.id) {
      throw new NotFoundError('plan item');
    }
  }
  const { currency, fractionDigits } = provider ?? organisation;
  return {
    clinicId: organisation.id,
    customerId: null,
    providerOrgId: provider?.id ?? null,
    externalProviderName: input.externalProviderName ?? null,
    patientId: patient.id,
    customerPatientName: null,
    currency,
    fractionDigits,
  };
}

async function resolveCustomerParties(
  context: MemberContext,
  input: NewLabCase,
): Promise<CaseParties> {
  const { id, type, currency, fractionDigits } = context.organisation;
  assertFieldsOmitted(
    input,
    [
      'patientId',
      'providerOrgId',
      'externalProviderName',
      'dentistUserId',
      'planItemId',
      'priceRequestId',
    ],
    'a provider enters the case',
  );
  if (PROVIDER_TYPES[input.kind] !== type) {
    throw new InvalidFieldError(
      'kind',
      'invalid',
      `kind ${input.kind} does not apply to organisation type ${type}`,
    );
  }
  const customer = await lockCustomer(
    context,
    requireField(input, 'customerId'),
  );
  return {
    clinicId: null,
    customerId: customer.id,
    providerOrgId: id,
    externalProviderName: null,
    patientId: null,
    customerPatientName: input.patientName ?? '',
    currency,
    fractionDigits,
  };
}

/** A clinic sends a case for its patient, and a provider enters one for its customer. */
export function resolveCaseParties(
  context: MemberContext,
  input: NewLabCase,
): Promise<CaseParties> {
  return context.organisation.type === 'clinic'
    ? resolveClinicParties(context, input)
    : resolveCustomerParties(context, input);
}
