import { isDeepStrictEqual } from 'node:util';
import { deleteRecordNotifications } from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import { assertTransition, InvalidFieldError } from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { parseAmountField } from '../../shared/money.js';
import {
  assertPatientExists,
  getLabCase,
  getPartnerId,
  lockLabCase,
} from './labCaseAccess.js';
import { notifyPartner, recordEvent } from './labCaseActivity.service.js';
import { listComments } from './labCaseComments.repository.js';
import { listEvents } from './labCaseEvents.repository.js';
import {
  listGroupFiles,
  listUnsavedResultIds,
} from './labCaseFiles.repository.js';
import { deleteCaseFiles, replaceGroupFiles } from './labCaseFiles.service.js';
import {
  assertActsAsProvider,
  assertClinicCanChange,
  CASE_TRANSITIONS,
} from './labCaseRules.js';
import * as repository from './labCases.repository.js';
import type {
  LabCase,
  LabCaseChanges,
  LabCaseDetail,
  LabCaseStep,
} from './labCases.schemas.js';
import { getPartnerPhone, listLinkedCases } from './labCaseViews.repository.js';
import { parsePrescription } from './prescription.js';

async function changePrescription(
  context: MemberContext,
  labCase: LabCase,
  {
    externalProviderName,
    attachmentFileIds,
    ...changes
  }: Omit<LabCaseChanges, 'status' | 'price'>,
): Promise<void> {
  assertClinicCanChange(context, labCase);
  assertPatientExists(labCase);
  const isExternal = labCase.providerOrgId === null;
  if (externalProviderName !== undefined && !isExternal) {
    throw new InvalidFieldError(
      'externalProviderName',
      'invalid',
      'externalProviderName must be omitted when the case has a providerOrgId',
    );
  }

  const prescription = parsePrescription(labCase.kind, {
    ...labCase,
    ...changes,
  });
  await repository.updatePrescription(context.db, labCase.id, {
    ...prescription,
    externalProviderName: isExternal
      ? (externalProviderName ?? labCase.providerName)
      : null,
  });
  const hasChangedFields = !isDeepStrictEqual(
    prescription,
    parsePrescription(labCase.kind, labCase),
  );
  const hasChangedFiles =
    attachmentFileIds !== undefined &&
    (await replaceGroupFiles(
      context,
      { caseId: labCase.id, purpose: 'attachment' },
      'attachmentFileIds',
      attachmentFileIds,
    ));
  if (hasChangedFields || hasChangedFiles) {
    await recordEvent(context, labCase, 'edited');
  }
}

async function changePrice(
  context: MemberContext,
  labCase: LabCase,
  amount: string | null,
): Promise<void> {
  assertActsAsProvider(context, labCase);
  const price =
    amount === null
      ? null
      : parseAmountField('price', amount, labCase.fractionDigits);
  if (price !== labCase.price) {
    await repository.updatePrice(context.db, labCase.id, price);
    await recordEvent(context, labCase, 'priced');
  }
}

/** The request names its target status, so a repeated request fails instead of moving the case again. */
async function changeStatus(
  context: MemberContext,
  labCase: LabCase,
  status: LabCaseStep,
): Promise<void> {
  assertActsAsProvider(context, labCase);
  assertTransition(CASE_TRANSITIONS, labCase.status, status);
  await repository.updateStatus(context.db, labCase.id, status, context.now);
  await recordEvent(context, labCase, status);
}

export async function getLabCaseDetail(
  context: MemberContext,
  id: string,
): Promise<LabCaseDetail> {
  const { db, organisation } = context;
  const labCase = await getLabCase(context, id);
  const partnerId = getPartnerId(context, labCase);
  const isClinic = organisation.id === labCase.clinicId;
  return {
    ...labCase,
    partnerPhone: partnerId && (await getPartnerPhone(db, partnerId)),
    linkedCases: await listLinkedCases(db, organisation, labCase),
    attachments: await listGroupFiles(db, {
      caseId: id,
      purpose: 'attachment',
    }),
    results: await listGroupFiles(db, { caseId: id, purpose: 'result' }),
    hasUnsavedResults:
      isClinic && (await listUnsavedResultIds(db, id)).length > 0,
    events: await listEvents(db, id),
    comments: await listComments(db, id),
  };
}

export async function updateLabCase(
  context: MemberContext,
  id: string,
  { status, price, version, ...prescriptionChanges }: LabCaseChanges,
): Promise<LabCaseDetail> {
  const labCase = await lockLabCase(context, id);
  assertCurrentVersion(labCase, version);
  if (Object.keys(prescriptionChanges).length > 0) {
    await changePrescription(context, labCase, prescriptionChanges);
  }
  if (price !== undefined) {
    await changePrice(context, labCase, price);
  }
  if (status !== undefined) {
    await changeStatus(context, labCase, status);
  }
  return getLabCaseDetail(context, id);
}

export async function withdrawLabCase(
  context: MemberContext,
  id: string,
): Promise<void> {
  const labCase = await lockLabCase(context, id);
  assertClinicCanChange(context, labCase);
  await deleteRecordNotifications(context, [id]);
  await notifyPartner(context, labCase, 'withdrawn');
  await deleteCaseFiles(context, [id]);
  await repository.deleteLabCase(context.db, id);
}
