import type { DemoClinics } from './clinics.js';

export async function seedWorkingHours(_clinics: DemoClinics): Promise<void> {}
