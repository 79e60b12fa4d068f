import type { Attachment } from '../../../components/File/attachment';
import {
  NO_PARTNER,
  type PartnerReference,
} from '../../../components/Partner/PartnerField';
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
} from '../../../services/api/generated';
import { addToDate } from '../../../utils/dates';
import { getCaseAttachments } from './caseFiles';

export interface CaseValues {
  kind: LabCaseKind;
  patient: PatientReference;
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
    kind: type === 'imaging' ? 'imaging_referral' : 'lab_case',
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

/** Leaves out the due date and the attachments, which a remake does not inherit. */
export function getCaseValues(
  labCase: LabCase,
): Omit<CaseValues, 'dueDate' | 'attachments'> {
  const { providerOrgId, providerName } = labCase;
  const isExternal = providerOrgId === null;
  return {
    kind: labCase.kind,
    patient: { id: labCase.patientId ?? '', name: labCase.patientName ?? '' },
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
export function getResentValues({
  id,
  clinicId,
  attachments,
}: LabCaseDetail): Partial<CaseValues> {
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
    instructions: values.instructions,
    dueDate: values.dueDate,
    attachmentFileIds: values.attachments.map(file => file.id),
  };
}
