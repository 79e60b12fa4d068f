import type { MemberContext } from '../../src/context.js';
import { createAdjustment } from '../../src/partners/partnerAccounts/adjustments.service.js';
import {
  confirmPartnerPayment,
  createPartnerPayment,
} from '../../src/partners/partnerAccounts/partnerPayments.service.js';
import type { DemoClinics } from './clinics.js';
import { getDemoDate } from './demoTime.js';

/** Leaves one payment for Nile Smile Clinic to confirm, and one for the lab. */
export async function seedLabAccounts(
  { nileSmile, maadiDental }: DemoClinics,
  lab: MemberContext,
): Promise<void> {
  const labId = lab.organisation.id;
  const clinicId = nileSmile.owner.organisation.id;
  await createAdjustment(lab, clinicId, {
    type: 'charge',
    amount: '3000',
    date: getDemoDate(-45),
    reason: 'Opening balance',
  });
  await seedConfirmedPayment(nileSmile.owner, lab, {
    amount: '1800',
    dayOffset: -25,
  });
  await createAdjustment(lab, clinicId, {
    type: 'credit',
    amount: '600',
    date: getDemoDate(-1),
    reason: 'Shade correction',
  });
  await createPartnerPayment(lab, clinicId, {
    amount: '4000',
    method: 'transfer',
    date: getDemoDate(0),
  });
  await createPartnerPayment(maadiDental.owner, labId, {
    amount: '2000',
    method: 'transfer',
    date: getDemoDate(0),
  });
}

/** Records a payment of `amount` by `clinic`, which `provider` confirms. */
export async function seedConfirmedPayment(
  clinic: MemberContext,
  provider: MemberContext,
  { amount, dayOffset }: { amount: string; dayOffset: number },
): Promise<void> {
  const { id } = await createPartnerPayment(clinic, provider.organisation.id, {
    amount,
    method: 'cash',
    date: getDemoDate(dayOffset),
  });
  await confirmPartnerPayment(
    provider,
    { partnerId: clinic.organisation.id, id },
    {},
  );
}
