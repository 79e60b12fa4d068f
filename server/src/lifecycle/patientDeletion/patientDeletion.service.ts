import type { MemberContext } from '../../context.js';
import { ConflictError, requireFound } from '../../http/errors.js';
import { eraseStoredResponses } from '../../http/idempotency.js';
import { recordAuditEntry } from '../../accounts/auditLog/auditLog.service.js';
import { eraseBookingRequests } from '../../scheduling/bookingRequests/bookingRequests.repository.js';
import { deleteFiles } from '../../platform/files/files.service.js';
import { findHealthFile } from '../../records/healthFiles/healthFiles.repository.js';
import { erasePatientInvoices } from '../../billing/invoices/invoiceErasure.service.js';
import { erasePatientFromLabCases } from '../../partners/labCases/labCaseErasure.service.js';
import {
  deletePatient,
  lockPatientForDeletion,
} from '../../records/patients/patients.repository.js';
import { getPatientKey } from '../../records/patients/patients.service.js';
import {
  countUnvoidedInvoices,
  listRelatedRecordIds,
} from './patientDeletion.repository.js';

/**
 * Deletes a patient for good. Foreign keys remove the visits, notes, plan, health
 * file, links and notifications, and leave void invoices and their payments without a patient.
 */
export async function erasePatient(
  context: MemberContext,
  patientId: string,
): Promise<void> {
  const { db, organisation } = context;
  const patient = getPatientKey(context, patientId);
  await lockPatientForDeletion(db, patient);
  const { files } = requireFound(await findHealthFile(db, patient), 'patient');
  const invoiceCount = await countUnvoidedInvoices(db, patientId);
  if (invoiceCount > 0) {
    throw new ConflictError(
      'patient_has_invoices',
      `patient ${patientId} has ${invoiceCount} invoices that are not void`,
    );
  }

  const relatedRecordIds = await listRelatedRecordIds(db, patientId);
  await eraseStoredResponses(context, [patientId, ...relatedRecordIds]);
  await erasePatientInvoices(context, patientId);
  await erasePatientFromLabCases(context, patientId);
  await eraseBookingRequests(db, organisation.id, patientId);
  await deletePatient(db, patientId);
  await deleteFiles(
    context,
    files.map(file => file.id),
  );
  await recordAuditEntry(context, {
    organisationId: organisation.id,
    action: 'patient_deleted',
    patientId,
  });
}
