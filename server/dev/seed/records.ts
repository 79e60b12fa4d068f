import type { DemoClinics } from './clinics.js';

export async function seedRecords(_clinics: DemoClinics): Promise<void> {}
