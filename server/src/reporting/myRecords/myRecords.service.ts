import {
  createInvoicePdfResponse,
  findClinicInvoice,
} from '../../billing/index.js';
import type { UserContext } from '../../context.js';
import type { BinaryResponse } from '../../http/BinaryResponse.js';
import { NotFoundError } from '../../http/errors.js';
import { getPatientLink, type PatientKey } from '../../records/index.js';
import type { Locale } from '../../shared/schemas.js';
import { getBalance } from './myRecords.repository.js';
import type { MyRecord } from './myRecords.schemas.js';

/** Throws a 404 unless `linkId` is a current link of the user. */
export async function getLinkedPatient(
  context: UserContext,
  linkId: string,
): Promise<PatientKey> {
  const { patientId, clinic } = await getPatientLink(context, linkId);
  return { id: patientId, clinicId: clinic.id };
}

export async function getMyRecord(
  context: UserContext,
  linkId: string,
): Promise<MyRecord> {
  const link = await getPatientLink(context, linkId);
  return { ...link, ...(await getBalance(context.db, link)) };
}

export async function getMyInvoicePdf(
  context: UserContext,
  linkId: string,
  invoiceId: string,
  locale: Locale,
): Promise<BinaryResponse> {
  const patient = await getLinkedPatient(context, linkId);
  const invoice = await findClinicInvoice(context, patient.clinicId, invoiceId);
  if (
    invoice?.patientId !== patient.id ||
    invoice.status === 'draft' ||
    invoice.status === 'void'
  ) {
    throw new NotFoundError('invoice');
  }
  return createInvoicePdfResponse(context, invoice, locale);
}
