import { takeAppointmentPayment } from '../../src/billing/payments/appointmentPayment.service.js';
import type { MemberContext } from '../../src/context.js';
import type { Appointment } from '../../src/scheduling/appointments/appointments.schemas.js';
import {
  createAppointment,
  updateAppointment,
} from '../../src/scheduling/appointments/appointments.service.js';
import { addTime } from '../../src/shared/time.js';
import { pickItem } from './actors.js';
import type { DemoClinic, DemoClinics } from './clinics.js';
import { getDemoInstant } from './demoTime.js';

export const DEMO_PROCEDURES = [
  { name: 'Check-up', durationMin: 30, price: 400 },
  { name: 'Composite filling', durationMin: 45, price: 900 },
  { name: 'Root canal', durationMin: 60, price: 2500 },
  { name: 'Scaling', durationMin: 45, price: 700 },
  { name: 'Zirconia crown', durationMin: 30, price: 4000 },
  { name: 'Extraction', durationMin: 30, price: 800 },
  { name: 'Whitening', durationMin: 60, price: 3000 },
];

const PAYMENT_METHODS = ['cash', 'card', 'cash', 'transfer', 'cash'] as const;
const DAY_OFFSETS = [
  -160, -140, -125, -110, -95, -80, -65, -50, -40, -30, -20, -12, -6, -2, -1, 0,
  1, 2, 4, 7,
];

async function completeAppointment(
  owner: MemberContext,
  appointment: Appointment,
  price: number,
  index: number,
): Promise<void> {
  if (index % 13 === 12) {
    await updateAppointment(owner, appointment.id, { status: 'no_show' });
    return;
  }
  await updateAppointment(owner, appointment.id, { status: 'attended' });
  await takeAppointmentPayment(owner, appointment.id, {
    lines: [
      { description: appointment.reason, qty: 1, unitPrice: String(price) },
    ],
    amount: String(index % 11 === 0 ? price / 2 : price),
    method: pickItem(PAYMENT_METHODS, index),
  });
}

async function seedClinicAppointments(
  { owner, dentists, patients }: DemoClinic,
  times: string[],
): Promise<void> {
  const starts = DAY_OFFSETS.flatMap(dayOffset =>
    times.map(time => getDemoInstant(dayOffset, time)),
  );
  for (const [index, start] of starts.entries()) {
    const { name, durationMin, price } = pickItem(DEMO_PROCEDURES, index);
    const appointment = await createAppointment(owner, {
      patientId: pickItem(patients, index).id,
      dentistUserId: pickItem(dentists, index).userId,
      start: start.toISOString(),
      durationMin,
      reason: name,
      prepNotes:
        name === 'Root canal'
          ? 'Please bring your X-ray and arrive ten minutes early.'
          : '',
    });
    const end = addTime(start, { minutes: durationMin });
    if (end < owner.now) {
      await completeAppointment(
        { ...owner, now: end },
        appointment,
        price,
        index,
      );
    }
  }
}

export async function seedAppointments({
  nileSmile,
  maadiDental,
}: DemoClinics): Promise<void> {
  await seedClinicAppointments(nileSmile, [
    '09:00',
    '10:00',
    '10:30',
    '11:15',
    '12:00',
    '13:30',
    '15:00',
    '15:30',
  ]);
  await seedClinicAppointments(maadiDental, ['09:00', '17:00']);
}
