import type { DemoClinics } from './clinics.js';

export async function seedPatientView(_clinics: DemoClinics): Promise<void> {}
