import { DateTime } from 'luxon';
import type { MemberContext } from '../../src/context.js';
import { createExpense } from '../../src/billing/expenses/expenses.service.js';
import {
  createInvoice,
  issueInvoice,
  updateInvoice,
  voidInvoice,
} from '../../src/billing/invoices/invoices.service.js';
import {
  createPayment,
  createRefund,
} from '../../src/billing/payments/payments.service.js';
import { getLocalDate } from '../../src/shared/time.js';
import { pickItem } from './actors.js';
import type { DemoClinic, DemoClinics } from './clinics.js';
import { shiftClock } from './demoTime.js';

interface DemoInvoice {
  patientIndex: number;
  description: string;
  price: number;
  dayOffset: number;
}

const MONTHLY_EXPENSES = [
  { category: 'rent', day: 1, amounts: [4000], note: 'Brazil Street' },
  {
    category: 'supplies',
    day: 5,
    amounts: [1350, 2100, 860, 1720],
    note: 'Gloves, composite and anaesthetic',
  },
  {
    category: 'utilities',
    day: 12,
    amounts: [480, 525, 610],
    note: 'Electricity and internet',
  },
  {
    category: 'lab',
    day: 18,
    amounts: [1800, 2700, 900, 1500, 2400],
    note: 'Crowns and bridges',
  },
  {
    category: 'salaries',
    day: 27,
    amounts: [6500],
    note: 'Front desk and assistant',
  },
];

// The second plan has missed a payment, so one of its instalments is overdue.
const INSTALMENT_PLANS = [
  {
    patientIndex: 2,
    description: 'Orthodontic treatment',
    price: 24000,
    dayOffset: -147,
    partCount: 8,
    paidCount: 5,
  },
  {
    patientIndex: 13,
    description: 'Implant and crown, tooth 46',
    price: 18000,
    dayOffset: -69,
    partCount: 4,
    paidCount: 2,
  },
];

const DAYS_BETWEEN_INSTALMENTS = 30;

async function createDraft(
  { owner, dentists, patients }: DemoClinic,
  { patientIndex, description, price, dayOffset }: DemoInvoice,
): Promise<string> {
  const { id } = await createInvoice(shiftClock(owner, { days: dayOffset }), {
    patientId: pickItem(patients, patientIndex).id,
    dentistUserId: pickItem(dentists, patientIndex).userId,
    lines: [{ description, qty: 1, unitPrice: String(price) }],
  });
  return id;
}

async function createIssuedInvoice(
  clinic: DemoClinic,
  invoice: DemoInvoice,
): Promise<string> {
  const id = await createDraft(clinic, invoice);
  await issueInvoice(shiftClock(clinic.owner, { days: invoice.dayOffset }), id);
  return id;
}

async function seedExpenses(owner: MemberContext): Promise<void> {
  const today = DateTime.fromJSDate(owner.now, {
    zone: owner.organisation.timeZone,
  });
  for (const monthOffset of [5, 4, 3, 2, 1, 0]) {
    for (const { category, day, amounts, note } of MONTHLY_EXPENSES) {
      const date = today.minus({ months: monthOffset }).set({ day });
      if (date <= today) {
        await createExpense(owner, {
          category,
          amount: String(pickItem(amounts, monthOffset)),
          date: date.toFormat('yyyy-MM-dd'),
          note,
        });
      }
    }
  }
}

async function seedInstalmentPlans(clinic: DemoClinic): Promise<void> {
  const { owner } = clinic;
  for (const { partCount, paidCount, ...invoice } of INSTALMENT_PLANS) {
    const id = await createIssuedInvoice(clinic, invoice);
    const amount = String(invoice.price / partCount);
    const dueContexts = Array.from({ length: partCount }, (_, index) =>
      shiftClock(owner, {
        days: invoice.dayOffset + index * DAYS_BETWEEN_INSTALMENTS,
      }),
    );
    await updateInvoice(owner, id, {
      instalments: dueContexts.map(({ now }) => ({
        dueDate: getLocalDate(now, owner.organisation.timeZone),
        amount,
      })),
    });
    for (const context of dueContexts.slice(0, paidCount)) {
      await createPayment(context, id, { amount, method: 'transfer' });
    }
  }
}

async function seedRefund(clinic: DemoClinic): Promise<void> {
  const id = await createIssuedInvoice(clinic, {
    patientIndex: 8,
    description: 'Whitening',
    price: 3000,
    dayOffset: -5,
  });
  await createPayment(shiftClock(clinic.owner, { days: -5 }), id, {
    amount: '3000',
    method: 'card',
  });
  await createRefund(shiftClock(clinic.owner, { days: -1 }), id, {
    amount: '1000',
    method: 'card',
    reason: 'The second session was not needed',
  });
}

async function seedUnpaidInvoices(clinic: DemoClinic): Promise<void> {
  const nightGuard = { description: 'Night guard', price: 1500, dayOffset: -1 };
  const misaddressedId = await createIssuedInvoice(clinic, {
    ...nightGuard,
    patientIndex: 3,
  });
  await voidInvoice(shiftClock(clinic.owner, { days: -1 }), misaddressedId);
  await createIssuedInvoice(clinic, { ...nightGuard, patientIndex: 4 });
  await createDraft(clinic, {
    patientIndex: 7,
    description: 'Zirconia crown, tooth 25',
    price: 4000,
    dayOffset: 0,
  });
}

export async function seedMoney({ nileSmile }: DemoClinics): Promise<void> {
  await seedExpenses(nileSmile.owner);
  await seedInstalmentPlans(nileSmile);
  await seedRefund(nileSmile);
  await seedUnpaidInvoices(nileSmile);
}
