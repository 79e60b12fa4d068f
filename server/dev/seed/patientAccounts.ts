import { createCheckout } from '../../src/billing/checkout/checkout.service.js';
import { createInvoice } from '../../src/billing/invoices/invoices.service.js';
import { createPatientPayment } from '../../src/billing/payments/payments.service.js';
import { createWriteOff } from '../../src/billing/writeOffs/writeOffs.service.js';
import { createPatient } from '../../src/records/patients/patients.service.js';
import { pickItem } from './actors.js';
import type { DemoClinic, DemoClinics } from './clinics.js';
import { shiftClock } from './demoTime.js';

/** A father pays part of his daughter's invoice, so she still appears in his checkout. */
async function seedFamilyCheckout({
  owner,
  patients,
}: DemoClinic): Promise<void> {
  const father = pickItem(patients, 1);
  const context = shiftClock(owner, { days: -9 });
  const daughter = await createPatient(context, {
    name: 'Malak Saleh',
    phone: father.phone,
    birthDate: '2016-03-22',
  });
  const invoice = await createInvoice(context, {
    patientId: daughter.id,
    dentistUserId: owner.userId,
    lines: [{ description: 'Fissure sealant', qty: 4, unitPrice: '350' }],
    issue: true,
  });
  await createCheckout(context, father.id, {
    dues: [{ invoiceId: invoice.id }],
    familyAccounts: [{ patientId: daughter.id }],
    payments: [
      { method: 'cash', amount: '300' },
      { method: 'card', amount: '500' },
    ],
  });
}

async function seedDeposit({ owner, patients }: DemoClinic): Promise<void> {
  await createPatientPayment(
    shiftClock(owner, { days: -5 }),
    pickItem(patients, 1).id,
    {
      amount: '5000',
      method: 'card',
      isDeposit: true,
      note: 'For the implant',
    },
  );
}

async function seedWriteOff({ owner, patients }: DemoClinic): Promise<void> {
  const { id } = await createInvoice(shiftClock(owner, { days: -100 }), {
    patientId: pickItem(patients, 12).id,
    dentistUserId: owner.userId,
    lines: [{ description: 'Extraction', qty: 1, unitPrice: '800' }],
    issue: true,
  });
  await createWriteOff(shiftClock(owner, { days: -3 }), id, {
    amount: '300',
    reason: 'Agreed with the patient',
  });
}

export async function seedPatientAccounts({
  nileSmile,
}: DemoClinics): Promise<void> {
  await seedFamilyCheckout(nileSmile);
  await seedDeposit(nileSmile);
  await seedWriteOff(nileSmile);
}
