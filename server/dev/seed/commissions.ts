import { setCommissionTerms } from '../../src/reporting/commissions/commissionTerms.service.js';
import { createPayout } from '../../src/reporting/commissions/payouts.service.js';
import { pickItem } from './actors.js';
import type { DemoClinics } from './clinics.js';
import { getDemoDate } from './demoTime.js';

export async function seedCommissions({
  nileSmile,
  maadiDental,
}: DemoClinics): Promise<void> {
  // This dentist works at both clinics.
  const { userId } = pickItem(maadiDental.dentists, 0);
  const startMonth = getDemoDate(-31).slice(0, 7);
  await setCommissionTerms(nileSmile.owner, userId, {
    percent: '40',
    labCostDeduction: 'before_percent',
    startMonth,
  });
  await setCommissionTerms(maadiDental.owner, userId, {
    percent: '35',
    labCostDeduction: 'none',
    startMonth,
  });
  await createPayout(nileSmile.owner, userId, {
    amount: '1000',
    date: getDemoDate(-2),
  });
}
