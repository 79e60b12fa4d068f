import type { MemberContext } from '../../src/context.js';
import type { NewCasePrice } from '../../src/partners/casePrices/casePrices.schemas.js';
import { createCasePrice } from '../../src/partners/casePrices/casePrices.service.js';
import { createCustomer } from '../../src/partners/customers/customers.service.js';
import { createLabCase } from '../../src/partners/labCases/labCaseCreation.service.js';
import { updateLabCase } from '../../src/partners/labCases/labCases.service.js';
import { createOrder } from '../../src/partners/orders/orders.service.js';
import { getDemoDate, getDemoInstant } from './demoTime.js';
import { getDemoProductId } from './products.js';

const LAB_PRICES: NewCasePrice[] = [
  { workType: 'crown', material: 'zirconia', unit: 'tooth', price: '1800' },
  {
    workType: 'crown',
    material: 'porcelain_fused_to_metal',
    unit: 'tooth',
    price: '950',
  },
  {
    workType: 'bridge',
    material: 'porcelain_fused_to_metal',
    unit: 'tooth',
    price: '950',
  },
  {
    workType: 'veneer',
    material: 'lithium_disilicate',
    unit: 'tooth',
    price: '2400',
  },
  { workType: 'implant_crown', unit: 'tooth', price: '3000' },
  { workType: 'full_denture', unit: 'case', price: '4200' },
  {
    workType: 'partial_denture',
    material: 'flexible',
    unit: 'case',
    price: '3900',
  },
  { workType: 'night_guard', unit: 'case', price: '900' },
];

const STUDY_PRICES: NewCasePrice[] = [
  { studyType: 'panoramic', price: '350' },
  { studyType: 'cephalometric', price: '400' },
  { studyType: 'cbct', price: '1100' },
];

export async function seedCasePrices(provider: MemberContext): Promise<void> {
  for (const price of provider.organisation.type === 'lab'
    ? LAB_PRICES
    : STUDY_PRICES) {
    await createCasePrice(provider, price);
  }
}

/** Gives the lab a customer with a price of their own, a crown, and a denture that is back after its try-in. */
export async function seedLabCustomer(lab: MemberContext): Promise<void> {
  const customer = await createCustomer(lab, {
    name: 'Shubra Smiles',
    phone: '+201005550141',
  });
  const crown = { workType: 'crown', material: 'zirconia' } as const;
  await createCasePrice(lab, {
    ...crown,
    partnerId: customer.id,
    unit: 'tooth',
    price: '1650',
  });
  const fields = { kind: 'lab_case', customerId: customer.id } as const;
  const crownCase = await createLabCase(lab, {
    ...fields,
    ...crown,
    patientName: 'Samy Aziz',
    teeth: [11],
    shade: 'A1',
    dueDate: getDemoDate(5),
  });
  await updateLabCase(lab, crownCase.id, { technicianUserId: lab.userId });

  const denture = {
    ...fields,
    workType: 'full_denture',
    material: 'acrylic',
    patientName: 'Yara Adel',
  } as const;
  const earlierLab = { ...lab, now: getDemoInstant(-6, '10:00') };
  const { id } = await createLabCase(earlierLab, {
    ...denture,
    dueDate: getDemoDate(-2),
  });
  for (const status of ['in_work', 'ready', 'delivered'] as const) {
    await updateLabCase({ ...lab, now: getDemoInstant(-2, '14:00') }, id, {
      status,
    });
  }
  await createLabCase(lab, {
    ...denture,
    tryInOfCaseId: id,
    instructions: 'The try-in fits. Please finish.',
    dueDate: getDemoDate(3),
  });
}

export async function seedImagingCustomer(
  centre: MemberContext,
): Promise<void> {
  const customer = await createCustomer(centre, {
    name: 'Dr. Rasha Younes',
    phone: '+201005550143',
  });
  await createLabCase(centre, {
    kind: 'imaging_referral',
    customerId: customer.id,
    patientName: 'Karim Fathy',
    studyType: 'cephalometric',
    dueDate: getDemoDate(1),
  });
}

export async function seedStoreCustomer(store: MemberContext): Promise<void> {
  const customer = await createCustomer(store, {
    name: 'Dr. Nabil Wahba',
    phone: '+201005550142',
  });
  await createOrder(store, {
    customerId: customer.id,
    lines: [{ productId: await getDemoProductId(store, 'GLV-M'), qty: 5 }],
    note: 'Ordered by phone.',
  });
}
