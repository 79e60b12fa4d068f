import { getCaseKind } from '../../../components/LabCase/caseKind';
import type { PatientReference } from '../../../components/Patient/PatientField';
import type {
  LabCaseDefaults,
  LabCaseDetail,
  Member,
  Organisation,
  Partner,
  PlannedWork,
  PriceRequest,
} from '../../../services/api/generated';
import { getToday } from '../../../utils/dates';
import {
  EMPTY_CASE_VALUES,
  getCaseBody,
  getCaseValues,
  getProviderValues,
  getQuoteValues,
  getResentValues,
  type CaseValues,
} from './caseForm';

/** What a new case starts from. */
export interface CaseSource {
  /** Undefined for a provider, which enters a customer's case. */
  defaults?: LabCaseDefaults;
  dentists: Member[];
  provider?: Partner;
  patient?: PatientReference;
  planItemId?: string;
  original?: LabCaseDetail;
  /** Whether the new case continues `original` after a try-in, instead of remaking it. */
  isTryIn?: boolean;
  quote?: PriceRequest;
}

function getLastLabValues({
  providerOrgId,
  providerName,
}: LabCaseDefaults): Partial<CaseValues> {
  if (providerName === null) {
    return {};
  }
  return providerOrgId
    ? { provider: { id: providerOrgId, name: providerName } }
    : { isExternal: true, externalProviderName: providerName };
}

function getPlanItemValues(item: PlannedWork): Partial<CaseValues> {
  return {
    patient: { id: item.patientId, name: item.patientName },
    teeth: item.teeth,
    workType: item.workType ?? '',
    material: item.material ?? '',
  };
}

/** Prefers the dentist of the original or the plan item, then the user, then the clinic's only dentist. */
function chooseDentistId(
  { dentists, original, defaults }: CaseSource,
  userId: string,
): string {
  const dentistIds = dentists.map(dentist => dentist.userId);
  const soleDentistId = dentistIds.length === 1 ? dentistIds[0] : undefined;
  const candidateIds = [
    original?.dentistUserId,
    defaults?.planItem?.dentistUserId,
    userId,
    soleDentistId,
  ];
  return candidateIds.find(id => id && dentistIds.includes(id)) ?? '';
}

export function getNewCaseValues(
  source: CaseSource,
  organisation: Organisation,
  userId: string,
): CaseValues {
  const { defaults, provider, patient, original, isTryIn, quote } = source;
  return {
    ...EMPTY_CASE_VALUES,
    kind: getCaseKind(organisation.type),
    dentistUserId: chooseDentistId(source, userId),
    ...(defaults &&
      provider?.type !== 'imaging' && { dueDate: defaults.dueDate }),
    ...(provider
      ? getProviderValues(provider)
      : defaults && getLastLabValues(defaults)),
    ...(patient && { patient }),
    ...(defaults?.planItem && getPlanItemValues(defaults.planItem)),
    ...(quote && getQuoteValues(quote, getToday(organisation.timeZone))),
    ...(original && getCaseValues(original)),
    ...(original?.status === 'cancelled' &&
      getResentValues(organisation.id, original)),
    ...(isTryIn && { instructions: '' }),
  };
}

/** Only the provider that made the original can bear the cost of its remake. */
export function needsCostBearer(
  { original, isTryIn }: CaseSource,
  values: CaseValues,
): boolean {
  if (!original || isTryIn || original.status === 'cancelled') {
    return false;
  }
  return (
    original.providerOrgId === (values.isExternal ? null : values.provider.id)
  );
}

export function getNewCaseBody(source: CaseSource, values: CaseValues) {
  const { defaults, planItemId, original, isTryIn, quote } = source;
  const partyFields = values.customer.id
    ? { customerId: values.customer.id }
    : {
        patientId: values.patient.id,
        dentistUserId: values.dentistUserId || undefined,
        providerOrgId: values.isExternal ? undefined : values.provider.id,
        // The user may have chosen another patient, or a colleague deleted the item.
        planItemId:
          defaults?.planItem?.patientId === values.patient.id
            ? planItemId
            : undefined,
        priceRequestId: quote?.id,
      };
  return {
    ...getCaseBody(values),
    ...partyFields,
    ...(isTryIn
      ? { tryInOfCaseId: original?.id }
      : { remakeOfCaseId: original?.id }),
    kind: values.kind,
    remakeCostBearer:
      (needsCostBearer(source, values) && values.remakeCostBearer) || undefined,
  };
}
