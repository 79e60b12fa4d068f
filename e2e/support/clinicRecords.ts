import moment from 'moment-timezone';

export function getCairoInstant(dayOffset, time) {
  return moment
    .tz(time, 'HH:mm', 'Africa/Cairo')
    .add(dayOffset, 'days')
    .toISOString();
}

export function getCairoDate(dayOffset) {
  return moment.tz('Africa/Cairo').add(dayOffset, 'days').format('YYYY-MM-DD');
}

export function createPatient(clinic, fields = {}) {
  return clinic.post('/patients', { name: 'Mona Hassan', ...fields });
}

/** Books the client's own user for 10:00 tomorrow, unless `fields` says otherwise. */
export async function createAppointment(clinic, fields = {}) {
  return clinic.post('/appointments', {
    patientId: fields.patientId ?? (await createPatient(clinic)).id,
    dentistUserId: clinic.user.id,
    start: getCairoInstant(1, '10:00'),
    durationMin: 30,
    reason: 'Check-up',
    ...fields,
  });
}

export async function createIssuedInvoice(
  clinic,
  total,
  patientId = undefined,
) {
  const draft = await clinic.post('/invoices', {
    patientId: patientId ?? (await createPatient(clinic)).id,
    lines: [{ description: 'Filling', qty: 1, unitPrice: total }],
  });
  return clinic.post(`/invoices/${draft.id}/issue`);
}
