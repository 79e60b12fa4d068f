import type { Context } from '../../src/context.js';
import { seedAppointments } from './appointments.js';
import { seedClinics } from './clinics.js';

export async function seedDemo(context: Context): Promise<void> {
  const clinics = await seedClinics(context);
  await seedAppointments(clinics);
}
