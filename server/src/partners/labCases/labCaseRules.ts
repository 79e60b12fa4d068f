import type { MemberContext } from '../../context.js';
import {
  canWriteRecords,
  listAllowedActions,
} from '../../http/allowedActions.js';
import { ConflictError, ForbiddenError } from '../../http/errors.js';
import type { LabCase, LabCaseStatus } from './labCases.schemas.js';

export const CASE_TRANSITIONS: Record<LabCaseStatus, LabCaseStatus[]> = {
  received: ['in_work'],
  in_work: ['ready'],
  ready: ['delivered'],
  delivered: [],
  cancelled: [],
};

function isCaseClinic(
  { organisation }: MemberContext,
  labCase: LabCase,
): boolean {
  return organisation.id === labCase.clinicId;
}

/** A clinic acts for a provider that has not joined. */
function isActingProvider(
  { organisation }: MemberContext,
  labCase: LabCase,
): boolean {
  return organisation.id === (labCase.providerOrgId ?? labCase.clinicId);
}

/** The case of a provider that has not joined is the clinic's own log, which it can correct at any status. */
function isPrescriptionFixed({ providerOrgId, status }: LabCase): boolean {
  return providerOrgId !== null && status !== 'received';
}

export function assertActsAsProvider(
  context: MemberContext,
  labCase: LabCase,
): void {
  if (!isActingProvider(context, labCase)) {
    throw new ForbiddenError('only the provider can change status or price');
  }
}

export function assertClinicCanChange(
  context: MemberContext,
  labCase: LabCase,
): void {
  if (!isCaseClinic(context, labCase)) {
    throw new ForbiddenError('the provider can change only status and price');
  }
  if (isPrescriptionFixed(labCase)) {
    throw new ConflictError(
      'case_started',
      `status must be received to edit or withdraw a case, but is ${labCase.status}`,
    );
  }
}

export function addCaseActions<Case extends LabCase>(
  context: MemberContext,
  labCase: Case,
) {
  const { status } = labCase;
  const isClinic = isCaseClinic(context, labCase);
  const isProvider = isActingProvider(context, labCase);
  const hasPatient = labCase.patientName !== null;
  const nextStatuses = isProvider ? CASE_TRANSITIONS[status] : [];
  const actions = listAllowedActions({
    edit: isClinic && hasPatient && !isPrescriptionFixed(labCase),
    withdraw: isClinic && !isPrescriptionFixed(labCase),
    remake:
      isClinic && hasPatient && status !== 'received' && status !== 'in_work',
    saveResults: isClinic && hasPatient,
    startWork: nextStatuses.includes('in_work'),
    markReady: nextStatuses.includes('ready'),
    deliver: nextStatuses.includes('delivered'),
    setPrice: isProvider && status !== 'cancelled',
    returnResults: !isClinic && hasPatient && status !== 'cancelled',
    comment: hasPatient && status !== 'cancelled',
  });
  return {
    ...labCase,
    allowedActions: canWriteRecords(context) ? actions : [],
  };
}
