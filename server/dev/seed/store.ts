import type { MemberContext } from '../../src/context.js';
import { endExpiredGroupBuy } from '../../src/partners/groupBuys/ending.service.js';
import { createGroupBuy } from '../../src/partners/groupBuys/groupBuys.service.js';
import { joinGroupBuy } from '../../src/partners/groupBuys/joins.service.js';
import type { OrderStatus } from '../../src/partners/orders/orders.schemas.js';
import {
  changeOrderStatus,
  createOrder,
} from '../../src/partners/orders/orders.service.js';
import { addTime } from '../../src/shared/time.js';
import {
  addDemoMember,
  createDemoOrganisation,
  createDemoUser,
} from './actors.js';
import type { DemoClinics } from './clinics.js';
import { seedStoreCustomer } from './customers.js';
import { shiftClock } from './demoTime.js';
import { seedConfirmedPayment } from './partnerAccounts.js';
import { seedPriceRequests } from './priceRequests.js';
import { getDemoProductId, seedProducts, type DemoSku } from './products.js';

type ClinicKey = keyof DemoClinics;

interface DemoOrder {
  clinic: ClinicKey;
  ageHours: number;
  quantities: Partial<Record<DemoSku, number>>;
  steps: OrderStatus[];
  note?: string;
  cancellationReason?: string;
}

const ORDERS: DemoOrder[] = [
  {
    clinic: 'maadiDental',
    ageHours: 400,
    quantities: { 'NTI-025': 4 },
    steps: ['cancelled'],
    cancellationReason: 'Our next shipment is delayed until next month.',
  },
  {
    clinic: 'nileSmile',
    ageHours: 290,
    quantities: { 'GLV-M': 10, 'MSK-050': 6, 'COT-1000': 2, 'STR-200': 3 },
    steps: ['confirmed', 'shipped', 'delivered'],
  },
  {
    clinic: 'nileSmile',
    ageHours: 70,
    quantities: { 'CMP-A2': 4, 'BND-005': 2 },
    steps: ['confirmed', 'shipped'],
  },
  {
    clinic: 'maadiDental',
    ageHours: 30,
    quantities: { 'ALG-450': 6, 'BUR-FG5': 3 },
    steps: ['confirmed'],
  },
  {
    clinic: 'maadiDental',
    ageHours: 5,
    quantities: { 'BND-005': 6, 'CMP-A3': 2 },
    steps: [],
  },
  {
    clinic: 'nileSmile',
    ageHours: 3,
    quantities: { 'BUR-FG5': 4, 'MSK-050': 10 },
    steps: [],
    note: 'Second floor. Please deliver after 11:00.',
  },
];

const HOURS_PER_ORDER_STEP = 20;

interface DemoGroupBuy {
  sku: DemoSku;
  unitPrice: string;
  minQty: number;
  ageHours: number;
  /** Negative when the deadline has passed. */
  remainingHours: number;
  joins: [clinic: ClinicKey, qty: number][];
}

const GROUP_BUYS: DemoGroupBuy[] = [
  {
    sku: 'ALG-450',
    unitPrice: '255',
    minQty: 40,
    ageHours: 380,
    remainingHours: -200,
    joins: [['nileSmile', 8]],
  },
  {
    sku: 'COT-1000',
    unitPrice: '160',
    minQty: 20,
    ageHours: 170,
    remainingHours: -2,
    joins: [
      ['nileSmile', 12],
      ['maadiDental', 10],
    ],
  },
  {
    sku: 'CMP-A2',
    unitPrice: '640',
    minQty: 20,
    ageHours: 120,
    remainingHours: 48,
    joins: [
      ['maadiDental', 10],
      ['nileSmile', 12],
    ],
  },
  {
    sku: 'GLV-M',
    unitPrice: '205',
    minQty: 100,
    ageHours: 40,
    remainingHours: 125,
    joins: [['maadiDental', 60]],
  },
];

async function seedOrder(
  clinics: DemoClinics,
  store: MemberContext,
  { clinic, ageHours, quantities, steps, note, cancellationReason }: DemoOrder,
): Promise<void> {
  const lines = [];
  for (const [sku, qty] of Object.entries(quantities)) {
    lines.push({ productId: await getDemoProductId(store, sku), qty });
  }
  const order = await createOrder(
    shiftClock(clinics[clinic].owner, { hours: -ageHours }),
    {
      storeId: store.organisation.id,
      lines,
      note,
    },
  );
  for (const [index, status] of steps.entries()) {
    const hours = (index + 1) * HOURS_PER_ORDER_STEP - ageHours;
    await changeOrderStatus(shiftClock(store, { hours }), order.id, {
      status,
      cancellationReason,
    });
  }
}

async function seedGroupBuy(
  clinics: DemoClinics,
  store: MemberContext,
  { sku, unitPrice, minQty, ageHours, remainingHours, joins }: DemoGroupBuy,
): Promise<void> {
  const deadline = addTime(store.now, { hours: remainingHours });
  deadline.setUTCMinutes(0, 0, 0);
  const { id } = await createGroupBuy(shiftClock(store, { hours: -ageHours }), {
    productId: await getDemoProductId(store, sku),
    unitPrice,
    minQty,
    deadline: deadline.toISOString(),
  });
  for (const [index, [clinic, qty]] of joins.entries()) {
    const joiner = shiftClock(clinics[clinic].owner, {
      hours: index + 1 - ageHours,
    });
    await joinGroupBuy(joiner, id, { qty });
  }
  await endExpiredGroupBuy(store, id);
}

export async function seedStore(clinics: DemoClinics): Promise<void> {
  const context = clinics.nileSmile.owner;
  const owner = await createDemoUser(context, '+201000000021', 'Magdy Hanna');
  const staff = await createDemoUser(context, '+201000000022', 'Aya Ramadan');
  const store = await createDemoOrganisation(owner, {
    type: 'store',
    name: 'Cairo Dental Supply',
    address: '48 Kasr El Aini Street, Garden City',
    lat: 30.0341,
    lng: 31.2317,
    phone: '+20227940021',
  });
  await addDemoMember(store, staff, 'staff');
  await seedProducts(store);
  for (const order of ORDERS) {
    await seedOrder(clinics, store, order);
  }
  for (const groupBuy of GROUP_BUYS) {
    await seedGroupBuy(clinics, store, groupBuy);
  }
  await seedPriceRequests(clinics, store);
  await seedStoreCustomer(store);
  await seedConfirmedPayment(clinics.nileSmile.owner, store, {
    amount: '2000',
    dayOffset: -1,
  });
}
