import type { DemoClinics } from './clinics.js';

export async function seedCases(_clinics: DemoClinics): Promise<void> {}
