import { assertTreatingDentist } from '../../accounts/index.js';
import { publishChange } from '../../changes/publishChange.js';
import type { MemberContext } from '../../context.js';
import {
  assertTransition,
  ForbiddenError,
  InvalidFieldError,
} from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import {
  chargeDeliveredCase,
  lockCaseAccounts,
} from '../charges/charges.service.js';
import { getLabCase } from './labCaseAccess.js';
import { recordEvent } from './labCaseActivity.service.js';
import type { LabCaseMove } from './labCaseInputs.schemas.js';
import {
  assertActsAsProvider,
  canSetCaseDentist,
  CASE_TRANSITIONS,
} from './labCaseRules.js';
import * as repository from './labCases.repository.js';
import type { LabCase, LabCaseStep } from './labCases.schemas.js';

/** The request names its target status, so a repeated request fails instead of moving the case again. */
export async function changeStatus(
  context: MemberContext,
  labCase: LabCase,
  status: LabCaseStep,
): Promise<void> {
  assertActsAsProvider(context, labCase);
  assertTransition(CASE_TRANSITIONS, labCase.status, status);
  await repository.updateStatus(context.db, labCase.id, status, context.now);
  if (status === 'delivered') {
    await chargeDeliveredCase(context, labCase.id);
  }
  await recordEvent(context, labCase, status);
}

/** Moves all the cases, or none. */
export async function moveLabCases(
  context: MemberContext,
  { status, cases }: LabCaseMove,
): Promise<void> {
  const ids = cases.map(({ id }) => id);
  await repository.lockLabCases(context.db, context.organisation.id, ids);
  if (status === 'delivered') {
    await lockCaseAccounts(context, ids);
  }
  for (const { id, version } of cases) {
    const labCase = await getLabCase(context, id);
    assertCurrentVersion(labCase, version);
    await changeStatus(context, labCase, status);
    await publishChange(context, { resources: ['labCases'], recordId: id });
  }
}

/** The technician is private to the provider, so the clinic gets no event and no notification. */
export async function changeTechnician(
  { db, organisation }: MemberContext,
  labCase: LabCase,
  technicianUserId: string | null,
): Promise<void> {
  if (organisation.id !== labCase.providerOrgId) {
    throw new ForbiddenError('only the provider can change technicianUserId');
  }
  if (
    technicianUserId !== null &&
    !(await repository.lockTechnician(db, organisation.id, technicianUserId))
  ) {
    throw new InvalidFieldError(
      'technicianUserId',
      'invalid',
      'technicianUserId must be a member of the provider',
    );
  }
  await repository.updateTechnician(db, labCase.id, technicianUserId);
}

export async function changeCaseDentist(
  context: MemberContext,
  labCase: LabCase,
  dentistUserId: string | null,
): Promise<void> {
  if (!canSetCaseDentist(context, labCase)) {
    throw new ForbiddenError(
      'only the clinic can change dentistUserId, and only its owner once the case has ended',
    );
  }
  if (dentistUserId !== null) {
    await assertTreatingDentist(context, dentistUserId);
  }
  await repository.updateDentist(context.db, labCase.id, dentistUserId);
}
