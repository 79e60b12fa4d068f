import { sql } from '../db/query.js';
import type { DomainManifest } from '../domain.js';
import { cancelOpenRecords, selectNotifiedRecordIds } from './cancellation.js';
import { consentRoutes } from './consents/consents.routes.js';
import { consentTemplateRoutes } from './consentTemplates/consentTemplates.routes.js';
import { dependantRoutes } from './dependants/dependants.routes.js';
import { eraseOrganisation, erasePatient, eraseUser } from './erasure.js';
import { estimateRoutes } from './estimates/estimates.routes.js';
import { buildOrganisationExport, buildUserExport } from './export.js';
import { mergePatients } from './merge.js';
import { healthFileRoutes } from './healthFiles/healthFiles.routes.js';
import { patientDirectoryRoutes } from './patientDirectory/patientDirectory.routes.js';
import { deleteExpiredLinkCodesJob } from './patientLinks/patientLinks.jobs.js';
import { patientLinkRoutes } from './patientLinks/patientLinks.routes.js';
import { notifyLinkedClinics } from './patientLinks/patientLinks.service.js';
import { patientRoutes } from './patients/patients.routes.js';
import { planRoutes } from './plans/plans.routes.js';
import { priceListRoutes } from './priceList/priceList.routes.js';
import { toothChartRoutes } from './toothChart/toothChart.routes.js';

export {
  consentParamsSchema,
  consentSchema,
} from './consents/consents.schemas.js';
export {
  createConsentPdfResponse,
  listConsents,
} from './consents/consents.service.js';
export {
  familyMemberSchema,
  type FamilyMember,
} from './dependants/dependants.schemas.js';
export {
  deleteDependant,
  getFamilyMember,
} from './dependants/dependants.service.js';
export { createEstimatePdfResponse } from './estimates/estimatePdf.service.js';
export {
  estimateParamsSchema,
  estimateSchema,
} from './estimates/estimates.schemas.js';
export { listEstimates } from './estimates/estimates.service.js';
export { healthFileSchema } from './healthFiles/healthFiles.schemas.js';
export {
  attachFileToHealthFile,
  listHealthFiles,
  readHealthFile,
  readHealthFileAttachment,
} from './healthFiles/healthFiles.service.js';
export {
  addImportedValues,
  createImportedPatients,
  lockPatients,
} from './healthFiles/patientImport.service.js';
export { listUnretainedLinks } from './patientLinks/mergedLinks.service.js';
export {
  linkedAccountParamsSchema,
  patientClinicSchema,
  patientLinkSchema,
  type PatientClinic,
  type PatientLink,
} from './patientLinks/patientLinks.schemas.js';
export {
  createPatientLink,
  endPatientLink,
  getPatientLink,
  unlinkAccount,
} from './patientLinks/patientLinks.service.js';
export { PATIENT_CLINIC_JSON } from './patientLinks/patientLinks.sql.js';
export { combinePatientRows } from './patients/mergedPatients.service.js';
export { buildPatientAge } from './patients/patientAge.js';
export { buildPatientBalance } from './patients/patientBalance.js';
export {
  patientDetailSchema,
  type Patient,
  type PatientKey,
} from './patients/patients.schemas.js';
export {
  createPatient,
  getPatient,
  getPatientDetail,
  listPatientDetails,
  lockPatient,
  lockPatientForDeletion,
} from './patients/patients.service.js';
export {
  buildRevisionColumns,
  createNextRevision,
  revisionSchema,
  versionInputSchema,
  type NewRevision,
} from './patients/revisions.js';
export { addPlanItemActions } from './plans/planItemRules.js';
export { planItemSchema, type PlanItem } from './plans/plans.schemas.js';
export {
  listPatientPlanItems,
  listPlanItemsOfPatients,
} from './plans/plans.service.js';
export { toothSchema } from './plans/teeth.js';
export { buildToothChart } from './toothChart/buildToothChart.js';
export {
  toothChartSchema,
  toothFindingSchema,
} from './toothChart/toothChart.schemas.js';
export { getToothChart } from './toothChart/toothChart.service.js';
export { listFindingsOfPatients } from './toothChart/toothFindings.service.js';

export const recordsManifest: DomainManifest = {
  routes: [
    ...patientRoutes,
    ...patientDirectoryRoutes,
    ...planRoutes,
    ...toothChartRoutes,
    ...estimateRoutes,
    ...consentTemplateRoutes,
    ...consentRoutes,
    ...healthFileRoutes,
    ...priceListRoutes,
    ...dependantRoutes,
    ...patientLinkRoutes,
  ],
  jobs: [deleteExpiredLinkCodesJob],
  buildOrganisationExport,
  buildUserExport,
  exportExemptions: {
    appointment_grants: 'The export holds the appointments that it grants.',
    deleted_patients: 'It holds only the ids of erased records.',
    patient_link_codes: 'It holds hashes of secrets.',
  },
  buildAmountCondition: id => sql`
    EXISTS (SELECT FROM price_list_items WHERE clinic_id = ${id})
    OR EXISTS (SELECT FROM plan_items WHERE clinic_id = ${id})
    OR EXISTS (SELECT FROM estimates WHERE clinic_id = ${id})`,
  selectNotifiedRecordIds,
  cancelOpenRecords,
  mergePatients,
  suspendUser: notifyLinkedClinics,
  erasePatient,
  eraseOrganisation,
  eraseUser,
};
