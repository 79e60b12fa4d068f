import { sql } from '../../db/query.js';

/** A row of `lab_cases` as a ChargedCase. */
export const CHARGED_CASE_JSON = sql`json_build_object(
  'id', lab_cases.id, 'number', lab_cases.number, 'kind', kind, 'workType', work_type, 'material', material,
  'studyType', study_type, 'teeth', teeth,
  'patientName', coalesce((SELECT name FROM patients WHERE id = lab_cases.patient_id), customer_patient_name)
)`;
