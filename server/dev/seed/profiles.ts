import type { DemoClinics } from './clinics.js';

export async function seedProfiles(_clinics: DemoClinics): Promise<void> {}
