import type { DemoClinics } from './clinics.js';

export async function seedMoney(_clinics: DemoClinics): Promise<void> {}
