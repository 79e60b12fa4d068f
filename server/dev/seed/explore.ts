import type { DemoClinics } from './clinics.js';

export async function seedExplore(_clinics: DemoClinics): Promise<void> {}
