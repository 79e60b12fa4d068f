import type { Context } from '../../src/context.js';
import { seedAcademy } from './academy.js';
import { seedAppointments } from './appointments.js';
import { seedCases } from './cases.js';
import { seedClinics } from './clinics.js';
import { seedCommissions } from './commissions.js';
import { seedExplore } from './explore.js';
import { seedMoney } from './money.js';
import { seedPatientAccounts } from './patientAccounts.js';
import { seedPatientFiles } from './patientFiles.js';
import { seedPatientView } from './patientView.js';
import { seedProfiles } from './profiles.js';
import { seedRecords } from './records.js';
import { seedStore } from './store.js';
import { seedWaitingRoom } from './waitingRoom.js';
import { seedWorkingHours } from './workingHours.js';

export async function seedDemo(context: Context): Promise<void> {
  const clinics = await seedClinics(context);
  await seedAppointments(clinics);
  await seedWaitingRoom(clinics);
  await seedWorkingHours(clinics);
  await seedRecords(clinics);
  await seedMoney(clinics);
  await seedPatientAccounts(clinics);
  await seedPatientFiles(clinics);
  await seedPatientView(clinics);
  await seedCases(clinics);
  await seedStore(clinics);
  await seedCommissions(clinics);
  await seedAcademy(clinics);
  await seedExplore(clinics);
  await seedProfiles(clinics);
}
