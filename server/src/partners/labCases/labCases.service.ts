import { isDeepStrictEqual } from 'node:util';
import { deleteRecordNotifications } from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { moveCaseCharges } from '../charges/charges.service.js';
import { assertFieldsOmitted } from '../partners/partyFields.js';
import {
  assertPatientExists,
  getLabCase,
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
import type { LabCaseChanges } from './labCaseInputs.schemas.js';
import {
  changePrice,
  changeRemakeCostBearer,
  chargeNextQuoteCase,
  repriceEditedCase,
} from './labCasePricing.service.js';
import {
  changeCaseDentist,
  changeStatus,
  changeTechnician,
} from './labCaseProgress.service.js';
import {
  assertAuthorCanChange,
  assertCanWithdrawCase,
} from './labCaseRules.js';
import * as repository from './labCases.repository.js';
import type {
  LabCase,
  LabCaseDetail,
  TypedCaseNames,
} from './labCases.schemas.js';
import {
  getCaseReferences,
  listLinkedCases,
} from './labCaseViews.repository.js';
import { parsePrescription } from './prescription.js';

type PrescriptionChanges = Omit<
  LabCaseChanges,
  'status' | 'price' | 'remakeCostBearer' | 'dentistUserId' | 'technicianUserId'
>;

function parseTypedNames(
  labCase: LabCase,
  changes: PrescriptionChanges,
): TypedCaseNames {
  const names: TypedCaseNames = {
    externalProviderName: null,
    customerPatientName: null,
  };
  if (labCase.providerOrgId === null) {
    names.externalProviderName =
      changes.externalProviderName ?? labCase.providerName;
  } else {
    assertFieldsOmitted(
      changes,
      ['externalProviderName'],
      'the case has a providerOrgId',
    );
  }
  if (labCase.clinicId === null) {
    names.customerPatientName = changes.patientName ?? labCase.patientName;
  } else {
    assertFieldsOmitted(changes, ['patientName'], 'the case has a clinicId');
  }
  return names;
}

async function changePrescription(
  context: MemberContext,
  labCase: LabCase,
  { attachmentFileIds, ...changes }: PrescriptionChanges,
): Promise<void> {
  assertAuthorCanChange(context, labCase);
  assertPatientExists(labCase);
  const prescription = parsePrescription(labCase.kind, {
    ...labCase,
    ...changes,
  });
  await repository.updatePrescription(context.db, labCase.id, {
    ...prescription,
    ...parseTypedNames(labCase, changes),
  });
  if (changes.externalProviderName !== undefined) {
    await moveCaseCharges(context, labCase.id);
  }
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
  await repriceEditedCase(context, labCase, prescription);
}

export async function getLabCaseDetail(
  context: MemberContext,
  id: string,
): Promise<LabCaseDetail> {
  const { db, organisation } = context;
  const labCase = await getLabCase(context, id);
  const isClinic = organisation.id === labCase.clinicId;
  return {
    ...labCase,
    ...(await getCaseReferences(db, organisation, id)),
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
  {
    status,
    price,
    remakeCostBearer,
    dentistUserId,
    technicianUserId,
    version,
    ...prescriptionChanges
  }: LabCaseChanges,
): Promise<LabCaseDetail> {
  const labCase = await lockLabCase(context, id);
  assertCurrentVersion(labCase, version);
  if (dentistUserId !== undefined) {
    await changeCaseDentist(context, labCase, dentistUserId);
  }
  if (technicianUserId !== undefined) {
    await changeTechnician(context, labCase, technicianUserId);
  }
  if (Object.keys(prescriptionChanges).length > 0) {
    await changePrescription(context, labCase, prescriptionChanges);
  }
  // Each of the next steps reads the case again, because the one before may have changed its price.
  if (remakeCostBearer && remakeCostBearer !== labCase.remakeCostBearer) {
    await changeRemakeCostBearer(
      context,
      await getLabCase(context, id),
      remakeCostBearer,
      price,
    );
  } else if (price !== undefined) {
    await changePrice(context, await getLabCase(context, id), price);
  }
  if (status !== undefined) {
    await changeStatus(context, await getLabCase(context, id), status);
  }
  return getLabCaseDetail(context, id);
}

export async function withdrawLabCase(
  context: MemberContext,
  id: string,
): Promise<void> {
  const labCase = await lockLabCase(context, id);
  assertCanWithdrawCase(context, labCase);
  await deleteRecordNotifications(context, [id]);
  await notifyPartner(context, labCase, 'withdrawn');
  await deleteCaseFiles(context, [id]);
  await repository.deleteLabCase(context.db, id);
  if (labCase.hasQuotePrice && labCase.priceRequestId) {
    await chargeNextQuoteCase(context, labCase.priceRequestId);
  }
}
