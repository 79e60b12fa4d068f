import type { MemberContext } from '../../context.js';
import {
  canWriteRecords,
  listAllowedActions,
} from '../../http/allowedActions.js';
import { ConflictError, ForbiddenError } from '../../http/errors.js';
import { hasPermission } from '../../http/permissions.js';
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

/** A provider acts for a customer that has not joined. */
function isCaseAuthor(
  { organisation }: MemberContext,
  labCase: LabCase,
): boolean {
  return organisation.id === (labCase.clinicId ?? labCase.providerOrgId);
}

/** Only its author reads a case whose other party has not joined, so the author can correct it at any status. */
function isPrescriptionFixed({
  clinicId,
  providerOrgId,
  status,
}: LabCase): boolean {
  return clinicId !== null && providerOrgId !== null && status !== 'received';
}

/** A delivered case is on the customer's statement. */
function isChargedToCustomer({ customerId, status }: LabCase): boolean {
  return customerId !== null && status === 'delivered';
}

/** A delivered case with a price is on an account and counts against its dentist's commission. */
function canChangeCharge(
  { role, organisation }: MemberContext,
  { status, price }: LabCase,
): boolean {
  const isCharged = status === 'delivered' && price !== null;
  return !isCharged || hasPermission(role, organisation.type, 'money.manage');
}

export function isWorkFinished({ status }: LabCase): boolean {
  return status === 'ready' || status === 'delivered';
}

export function isFreeOfCharge({
  tryInOfCaseId,
  remakeCostBearer,
}: Partial<Pick<LabCase, 'tryInOfCaseId' | 'remakeCostBearer'>>): boolean {
  return Boolean(tryInOfCaseId) || remakeCostBearer === 'provider';
}

/** A delivered case counts against its dentist's commission, so only an owner can then reassign it. */
export function canSetCaseDentist(
  context: MemberContext,
  labCase: LabCase,
): boolean {
  const hasEnded = CASE_TRANSITIONS[labCase.status].length === 0;
  return (
    isCaseClinic(context, labCase) && (!hasEnded || context.role === 'owner')
  );
}

export function assertActsAsProvider(
  context: MemberContext,
  labCase: LabCase,
): void {
  if (!isActingProvider(context, labCase)) {
    throw new ForbiddenError('only the provider can change status or price');
  }
}

export function assertCanChangeCharge(
  context: MemberContext,
  labCase: LabCase,
): void {
  if (!canChangeCharge(context, labCase)) {
    throw new ForbiddenError(
      `role ${context.role} cannot reprice or delete a delivered case that has a price`,
    );
  }
}

export function assertAuthorCanChange(
  context: MemberContext,
  labCase: LabCase,
): void {
  if (!isCaseAuthor(context, labCase)) {
    throw new ForbiddenError(
      "the provider cannot edit or withdraw a clinic's case",
    );
  }
  if (isPrescriptionFixed(labCase)) {
    throw new ConflictError(
      'case_started',
      `status must be received to edit or withdraw a case, but is ${labCase.status}`,
    );
  }
}

export function assertCanWithdrawCase(
  context: MemberContext,
  labCase: LabCase,
): void {
  assertAuthorCanChange(context, labCase);
  assertCanChangeCharge(context, labCase);
  if (isChargedToCustomer(labCase)) {
    throw new ConflictError(
      'illegal_transition',
      "a customer's case cannot be deleted once its status is delivered",
    );
  }
}

export function addCaseActions<Case extends LabCase>(
  context: MemberContext,
  labCase: Case,
) {
  const { status } = labCase;
  const isClinic = isCaseClinic(context, labCase);
  const isAuthor = isCaseAuthor(context, labCase);
  const isProvider = isActingProvider(context, labCase);
  const hasPatient = labCase.patientName !== null;
  const nextStatuses = isProvider ? CASE_TRANSITIONS[status] : [];
  const actions = listAllowedActions({
    edit: isAuthor && hasPatient && !isPrescriptionFixed(labCase),
    withdraw:
      isAuthor &&
      !isPrescriptionFixed(labCase) &&
      !isChargedToCustomer(labCase) &&
      canChangeCharge(context, labCase),
    tryIn:
      isAuthor &&
      hasPatient &&
      labCase.kind === 'lab_case' &&
      isWorkFinished(labCase),
    remake:
      isAuthor && hasPatient && status !== 'received' && status !== 'in_work',
    saveResults: isClinic && hasPatient,
    startWork: nextStatuses.includes('in_work'),
    markReady: nextStatuses.includes('ready'),
    deliver: nextStatuses.includes('delivered'),
    setPrice:
      isProvider && status !== 'cancelled' && canChangeCharge(context, labCase),
    returnResults: !isClinic && hasPatient && status !== 'cancelled',
    comment: hasPatient && status !== 'cancelled',
    setDentist: canSetCaseDentist(context, labCase),
    setTechnician: !isClinic && status !== 'cancelled',
  });
  return {
    ...labCase,
    allowedActions: canWriteRecords(context) ? actions : [],
  };
}
