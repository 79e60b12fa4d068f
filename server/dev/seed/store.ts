import type { DemoClinics } from './clinics.js';

export async function seedStore(_clinics: DemoClinics): Promise<void> {}
