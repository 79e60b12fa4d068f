import { getOrganisation } from '../../accounts/index.js';
import type { Context } from '../../context.js';
import { BinaryResponse } from '../../http/BinaryResponse.js';
import { createPdfFormat, createPdfResponse } from '../../platform/index.js';
import type { Patient } from '../../records/index.js';
import type { Locale } from '../../shared/schemas.js';
import { getLocalDate } from '../../shared/time.js';
import { readLedger } from '../ledger/ledgerReads.repository.js';
import type { AccountClinic } from '../patientAccounts/patientAccounts.schemas.js';
import {
  getPatientAccount,
  listPatientInstalments,
} from '../patientAccounts/patientAccounts.service.js';
import { buildStatement } from './buildStatement.js';
import { buildStatementPdfContent } from './statementPdf.js';
import { getInvoiceDescriptions } from './statements.repository.js';
import type { StatementEntry } from './statements.schemas.js';

/** Returns the entries earliest first. The caller checks that the user may read the patient's money. */
export async function listStatementEntries(
  { db }: Context,
  clinic: AccountClinic,
  patientId: string,
): Promise<StatementEntry[]> {
  return buildStatement(
    await readLedger(db, clinic, patientId),
    await getInvoiceDescriptions(db, patientId),
  );
}

/** The caller checks that the user may read the patient's money. */
export async function createStatementPdfResponse(
  context: Context,
  patient: Pick<Patient, 'id' | 'clinicId' | 'name'>,
  locale: Locale,
): Promise<BinaryResponse> {
  const clinic = await getOrganisation(context, patient.clinicId);
  const today = getLocalDate(context.now, clinic.timeZone);
  const content = buildStatementPdfContent({
    clinic,
    locale,
    format: createPdfFormat(clinic, locale),
    today,
    patientName: patient.name,
    account: await getPatientAccount(context, clinic, patient.id),
    entries: await listStatementEntries(context, clinic, patient.id),
    instalments: await listPatientInstalments(context, patient.id),
  });
  return createPdfResponse(context, `statement-${today}.pdf`, content);
}
