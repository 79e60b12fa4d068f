import { DateTime } from 'luxon';
import { updateProfile } from '../../src/accounts/organisations/profiles.service.js';
import { createPatient } from '../../src/records/patients/patients.service.js';
import { createPlanItem } from '../../src/records/plans/plans.service.js';
import {
  createAppointment,
  updateAppointment,
} from '../../src/scheduling/appointments/appointments.service.js';
import { createWalkIn } from '../../src/scheduling/appointments/walkIns.service.js';
import { createAppointmentSeries } from '../../src/scheduling/series/series.service.js';
import { pickItem } from './actors.js';
import type { DemoClinic, DemoClinics } from './clinics.js';
import { DEMO_TIME_ZONE, getDemoInstant, shiftClock } from './demoTime.js';

/** Adds one patient to each of Waiting, In the chair and To pay. */
async function seedWalkIns({
  owner,
  dentists,
  patients,
}: DemoClinic): Promise<void> {
  const finished = await createWalkIn(shiftClock(owner, { minutes: -70 }), {
    patientId: pickItem(patients, 1).id,
    dentistUserId: owner.userId,
    reason: 'Composite filling',
  });
  await updateAppointment(owner, finished.id, { status: 'attended' });

  const seated = await createWalkIn(shiftClock(owner, { minutes: -35 }), {
    patientId: pickItem(patients, 8).id,
    dentistUserId: pickItem(dentists, 1).userId,
    reason: 'Check-up',
  });
  await updateAppointment(shiftClock(owner, { minutes: -15 }), seated.id, {
    seated: true,
  });

  await createWalkIn(shiftClock(owner, { minutes: -6 }), {
    patientId: pickItem(patients, 12).id,
    reason: 'Toothache',
  });
}

async function seedBracesSeries({ owner }: DemoClinic): Promise<void> {
  const patient = await createPatient(owner, {
    name: 'Yara Adel',
    phone: '+201110000301',
  });
  const firstStart = DateTime.fromJSDate(getDemoInstant(3, '16:30'), {
    zone: DEMO_TIME_ZONE,
  });
  await createAppointmentSeries(owner, {
    patientId: patient.id,
    dentistUserId: owner.userId,
    durationMin: 15,
    reason: 'Braces adjustment',
    starts: Array.from({ length: 12 }, (_, index) =>
      firstStart.plus({ months: index }).toJSDate().toISOString(),
    ),
  });
}

/** Adds a patient whom Follow-ups lists both for a missed visit and for planned work. */
async function seedMissedVisit({ owner }: DemoClinic): Promise<void> {
  const patient = await createPatient(owner, {
    name: 'Samy Aziz',
    phone: '+201110000302',
  });
  const { id } = await createAppointment(owner, {
    patientId: patient.id,
    dentistUserId: owner.userId,
    start: getDemoInstant(-3, '16:30').toISOString(),
    durationMin: 30,
    reason: 'Extraction',
  });
  await updateAppointment(owner, id, { status: 'no_show' });
  await createPlanItem(shiftClock(owner, { days: -10 }), patient.id, {
    tooth: 48,
    procedure: 'Extraction',
    price: '800',
  });
}

export async function seedWaitingRoom({
  nileSmile,
}: DemoClinics): Promise<void> {
  await updateProfile(nileSmile.owner, { chairCount: 2 });
  await seedWalkIns(nileSmile);
  await seedBracesSeries(nileSmile);
  await seedMissedVisit(nileSmile);
}
