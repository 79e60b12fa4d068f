import type { DemoClinics } from './clinics.js';

export async function seedAcademy(_clinics: DemoClinics): Promise<void> {}
