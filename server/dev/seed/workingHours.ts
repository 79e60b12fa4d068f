import type { MemberContext } from '../../src/context.js';
import { markAppointmentCheckedOut } from '../../src/scheduling/appointments/appointmentCheckout.service.js';
import {
  createAppointment,
  updateAppointment,
} from '../../src/scheduling/appointments/appointments.service.js';
import { createPatient } from '../../src/records/patients/patients.service.js';
import { getDaySchedule } from '../../src/scheduling/schedule/schedule.service.js';
import { createDaysOff } from '../../src/scheduling/workingHours/daysOff.service.js';
import type { Shift } from '../../src/scheduling/workingHours/workingHours.schemas.js';
import {
  setDentistHours,
  setOrganisationHours,
} from '../../src/scheduling/workingHours/workingHours.service.js';
import { pickItem } from './actors.js';
import type { DemoClinics } from './clinics.js';
import { getDemoDate, getDemoInstant } from './demoTime.js';

const SATURDAY_TO_THURSDAY = [6, 7, 1, 2, 3, 4];
const RECALL_PATIENT_NAMES = ['Walid Gaber', 'Salwa Hegazy', 'عمرو الشناوي'];

function buildShifts(weekdays: number[], start: string, end: string): Shift[] {
  return weekdays.map(weekday => ({ weekday, start, end }));
}

async function seedFollowUps(owner: MemberContext): Promise<void> {
  for (const [index, name] of RECALL_PATIENT_NAMES.entries()) {
    const patient = await createPatient(owner, {
      name,
      phone: `+20111000020${index}`,
    });
    const { id } = await createAppointment(owner, {
      patientId: patient.id,
      dentistUserId: owner.userId,
      start: getDemoInstant(-190 - index * 20, '16:15').toISOString(),
      durationMin: 30,
      reason: 'Scaling',
    });
    await updateAppointment(owner, id, { status: 'attended' });
    await markAppointmentCheckedOut(owner, id);
  }
  const { items } = await getDaySchedule(owner, { date: getDemoDate(1) });
  for (const { id } of items.slice(1, 4)) {
    await updateAppointment(owner, id, { patientConfirmed: true });
  }
}

export async function seedWorkingHours({
  nileSmile,
  maadiDental,
}: DemoClinics): Promise<void> {
  const { owner } = nileSmile;
  const dentistUserId = pickItem(nileSmile.dentists, 1).userId;
  await setOrganisationHours(owner, {
    shifts: [
      ...buildShifts(SATURDAY_TO_THURSDAY, '09:00', '17:00'),
      ...buildShifts([1, 3], '19:00', '22:00'),
      ...buildShifts([5], '09:00', '16:30'),
    ],
  });
  await setDentistHours(owner, dentistUserId, {
    shifts: buildShifts([...SATURDAY_TO_THURSDAY, 5], '10:00', '16:30'),
  });
  await createDaysOff(owner, {
    dentistUserId,
    startDate: getDemoDate(12),
    endDate: getDemoDate(14),
    note: 'Endodontics conference',
  });
  await setOrganisationHours(maadiDental.owner, {
    shifts: [
      ...buildShifts(SATURDAY_TO_THURSDAY, '09:00', '13:00'),
      ...buildShifts(SATURDAY_TO_THURSDAY, '17:00', '21:00'),
    ],
  });
  await seedFollowUps(owner);
}

export async function seedPartnerHours(partner: MemberContext): Promise<void> {
  await setOrganisationHours(partner, {
    shifts: buildShifts(SATURDAY_TO_THURSDAY, '09:00', '18:00'),
  });
}
