// For the reads, the caller establishes that the user may access `patient`: as a member, or through a patient link.
import { getOrganisation, recordAuditEntry } from '../../accounts/index.js';
import type { Context, MemberContext, UserContext } from '../../context.js';
import { BinaryResponse } from '../../http/BinaryResponse.js';
import { assertBelowLimit, requireFound } from '../../http/errors.js';
import { eraseStoredResponses } from '../../http/idempotency.js';
import { assertCurrentVersion } from '../../http/versions.js';
import {
  createFileResponse,
  eraseFiles,
  renderQueuedPdf,
  storeFile,
} from '../../platform/index.js';
import type { ConsentTemplate } from '../consentTemplates/consentTemplates.schemas.js';
import { getConsentTemplate } from '../consentTemplates/consentTemplates.service.js';
import type { PatientKey } from '../patients/patients.schemas.js';
import {
  getPatient,
  getPatientKey,
  lockPatient,
} from '../patients/patients.service.js';
import { buildConsentPdfContent } from './consentPdf.js';
import * as repository from './consents.repository.js';
import type {
  Consent,
  ConsentDetail,
  ConsentValues,
  NewConsent,
} from './consents.schemas.js';

const MAX_CONSENT_COUNT = 200;

interface RenderedConsent {
  template: ConsentTemplate;
  consent: ConsentValues;
  pdf: Buffer;
}

function recordConsentEntry(
  context: UserContext,
  { id, clinicId }: PatientKey,
  action: 'health_file_read' | 'consent_signed' | 'consent_deleted',
): Promise<void> {
  return recordAuditEntry(context, {
    organisationId: clinicId,
    action,
    patientId: id,
  });
}

export function listConsents(
  { db }: Context,
  patient: PatientKey,
): Promise<Consent[]> {
  return repository.listConsents(db, patient);
}

/** Returns the consent with the id of its PDF, and records a read of the health file in the audit log. */
export async function readConsent(
  context: UserContext,
  patient: PatientKey,
  id: string,
): Promise<{ consent: ConsentDetail; fileId: string }> {
  const { fileId, ...consent } = requireFound(
    await repository.findConsent(context.db, patient, id),
    'consent',
  );
  await recordConsentEntry(context, patient, 'health_file_read');
  return { consent, fileId };
}

export async function createConsentPdfResponse(
  context: UserContext,
  patient: PatientKey,
  id: string,
): Promise<BinaryResponse> {
  const { fileId } = await readConsent(context, patient, id);
  return createFileResponse(context, fileId, 'original');
}

/** Call it outside a transaction, because the renderer has a queue. */
export async function renderConsent(
  context: MemberContext,
  patientId: string,
  { templateId, signerName, signerRole, signature, locale }: NewConsent,
): Promise<RenderedConsent> {
  const patient = await getPatient(context, patientId);
  const template = await getConsentTemplate(context, templateId);
  const clinic = await getOrganisation(context, patient.clinicId);
  const consent = {
    title: template.title,
    text: template.text,
    signerName,
    signerRole,
    signature,
    signedAt: context.now.toISOString(),
  };
  const pdf = await renderQueuedPdf(
    context,
    buildConsentPdfContent({ clinic, patient, consent, locale }),
  );
  return { template, consent, pdf };
}

/** Throws a 409 unless the rendered text is that of `seenTemplateVersion`. */
export async function saveConsent(
  context: MemberContext,
  patientId: string,
  { template, consent, pdf }: RenderedConsent,
  seenTemplateVersion?: number,
): Promise<Consent> {
  const { db, userId } = context;
  assertCurrentVersion(template, seenTemplateVersion);
  const patient = await lockPatient(context, patientId);
  const consents = await repository.listConsents(db, patient);
  assertBelowLimit(consents.length, MAX_CONSENT_COUNT, 'consents');
  const file = await storeFile(
    context,
    { organisationId: patient.clinicId },
    { name: 'consent.pdf', content: pdf },
  );
  await recordConsentEntry(context, patient, 'consent_signed');
  return repository.insertConsent(db, patient, {
    ...consent,
    fileId: file.id,
    recordedByUserId: userId,
  });
}

export async function deleteConsent(
  context: MemberContext,
  patientId: string,
  id: string,
): Promise<void> {
  const patient = getPatientKey(context, patientId);
  const { fileId } = requireFound(
    await repository.deleteConsent(context.db, patient, id),
    'consent',
  );
  await eraseFiles(context, [fileId]);
  await eraseStoredResponses(context, [id]);
  await recordConsentEntry(context, patient, 'consent_deleted');
}
