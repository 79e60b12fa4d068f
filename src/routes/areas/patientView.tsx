import type { Area } from './area';

export type PatientViewRoutes = {};

export const patientViewArea: Area = {
  screens: <></>,
};
