import type { Attachment } from '../../../components/File/attachment';
import {
  NO_PARTNER,
  type PartnerReference,
} from '../../../components/Partner/PartnerField';
import { getCaseKind } from '../../../components/LabCase/caseKind';
import {
  NO_PATIENT,
  type PatientReference,
} from '../../../components/Patient/PatientField';
import type {
  ImagingStudyType,
  LabCase,
  LabCaseDetail,
  LabCaseKind,
  LabMaterial,
  LabWorkType,
  Partner,
  PriceRequest,
  RemakeCostBearer,
} from '../../../services/api/generated';
import { addToDate } from '../../../utils/dates';
import { getCaseAttachments } from './caseFiles';

export interface CaseValues {
  kind: LabCaseKind;
  patient: PatientReference;
  dentistUserId: string;
  /** Set, with `customerPatientName`, only when a provider enters the case. */
  customer: PartnerReference;
  customerPatientName: string;
  remakeCostBearer: RemakeCostBearer | '';
  provider: PartnerReference;
  isExternal: boolean;
  externalProviderName: string;
  workType: LabWorkType | '';
  teeth: number[];
  shade: string;
  material: LabMaterial | '';
  studyType: ImagingStudyType | '';
  region: string;
  instructions: string;
  dueDate: string;
  attachments: Attachment[];
}

export const EMPTY_CASE_VALUES: CaseValues = {
  kind: 'lab_case',
  patient: NO_PATIENT,
  dentistUserId: '',
  customer: NO_PARTNER,
  customerPatientName: '',
  remakeCostBearer: '',
  provider: NO_PARTNER,
  isExternal: false,
  externalProviderName: '',
  workType: '',
  teeth: [],
  shade: '',
  material: '',
  studyType: '',
  region: '',
  instructions: '',
  dueDate: '',
  attachments: [],
};

export function getProviderValues({
  id,
  name,
  type,
}: Partner): Partial<CaseValues> {
  return {
    kind: getCaseKind(type),
    provider: { id, name },
  };
}

export function getQuoteValues(
  quote: PriceRequest,
  today: string,
): Partial<CaseValues> {
  return {
    instructions: quote.description,
    dueDate: addToDate(today, quote.leadDays ?? 0, 'days'),
  };
}

/** Returns the values that an edit and a linked case both start with. */
export function getCaseValues(labCase: LabCase): Partial<CaseValues> {
  const { providerOrgId, providerName } = labCase;
  const isExternal = providerOrgId === null;
  return {
    kind: labCase.kind,
    patient: { id: labCase.patientId ?? '', name: labCase.patientName ?? '' },
    customer: labCase.customerId
      ? { id: labCase.customerId, name: labCase.clinicName }
      : NO_PARTNER,
    customerPatientName: labCase.patientName ?? '',
    provider: isExternal
      ? NO_PARTNER
      : { id: providerOrgId, name: providerName },
    isExternal,
    externalProviderName: isExternal ? providerName : '',
    workType: labCase.workType ?? '',
    teeth: labCase.teeth,
    shade: labCase.shade ?? '',
    material: labCase.material ?? '',
    studyType: labCase.studyType ?? '',
    region: labCase.region ?? '',
    instructions: labCase.instructions,
  };
}

/** A cancelled case goes to another provider, which needs the same scans and photos. */
export function getResentValues(
  clinicId: string,
  { id, attachments }: LabCaseDetail,
): Partial<CaseValues> {
  return {
    provider: NO_PARTNER,
    attachments: getCaseAttachments(clinicId, id, attachments),
  };
}

/** Returns the request fields that sending and editing a case share. */
export function getCaseBody(values: CaseValues) {
  const kindFields =
    values.kind === 'lab_case'
      ? {
          workType: values.workType || null,
          teeth: values.teeth,
          shade: values.shade,
          material: values.material || null,
        }
      : { studyType: values.studyType || null, region: values.region };
  return {
    ...kindFields,
    externalProviderName: values.isExternal
      ? values.externalProviderName
      : undefined,
    patientName: values.customer.id ? values.customerPatientName : undefined,
    instructions: values.instructions,
    dueDate: values.dueDate,
    attachmentFileIds: values.attachments.map(file => file.id),
  };
}

export function describesWork(values: CaseValues): boolean {
  const hasDetails =
    values.kind === 'lab_case'
      ? values.workType !== '' || values.teeth.length > 0
      : values.studyType !== '' || values.region.trim() !== '';
  return hasDetails || values.instructions.trim() !== '';
}

/** Returns the query for the list price, or undefined while no price list can apply. */
export function getPricedWork(values: CaseValues) {
  const { kind, workType, material, studyType, teeth } = values;
  const partnerId = values.customer.id || values.provider.id;
  if (values.isExternal || !partnerId) {
    return undefined;
  }
  if (kind === 'lab_case') {
    return workType
      ? {
          partnerId,
          workType,
          material: material || undefined,
          toothCount: teeth.length,
        }
      : undefined;
  }
  return studyType ? { partnerId, studyType } : undefined;
}
