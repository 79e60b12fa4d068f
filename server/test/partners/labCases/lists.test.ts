import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody, sendConcurrently } from '../../support/client.js';
import {
  createTestPatient,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import {
  createExternalLabCase,
  createTestLabCase,
  createTestPartner,
  listLabCaseIds,
  moveLabCase,
} from '../../support/labCases.js';
import { clock } from '../../support/server.js';

let clinic;
let lab;

beforeEach(async () => {
  clinic = await createTestClinic();
  lab = await createTestPartner();
});

describe('the board', () => {
  it('orders a column by due date', async () => {
    const later = await createTestLabCase(clinic, lab, {
      dueDate: '2027-02-20',
    });
    const sooner = await createTestLabCase(clinic, lab, {
      dueDate: '2027-02-03',
    });

    expect(await listLabCaseIds(lab, { status: 'received' })).toEqual([
      sooner.id,
      later.id,
    ]);
  });

  it('counts the cases of each column', async () => {
    for (const status of ['received', 'received', 'ready', 'delivered']) {
      await moveLabCase(lab, await createTestLabCase(clinic, lab), status);
    }

    expect(await readBody(lab.get('/lab-case-counts'))).toEqual({
      received: 2,
      inWork: 0,
      ready: 1,
      deliveredThisMonth: 1,
    });
  });
});

it.each([{}, { status: 'delivered' }, { deliveredMonth: '2027-02' }])(
  'pages through equal sort keys with the query %o',
  async query => {
    await sendConcurrently(3, async () =>
      moveLabCase(lab, await createTestLabCase(clinic, lab), 'delivered'),
    );
    const allIds = await listLabCaseIds(lab, query);
    const { nextCursor } = await readBody(
      lab.get('/lab-cases', { ...query, limit: 2 }),
    );

    const secondPageIds = await listLabCaseIds(lab, {
      ...query,
      cursor: nextCursor,
    });

    expect(secondPageIds).toEqual([allIds[2]]);
  },
);

it("lists one patient's undelivered cases", async () => {
  const openCase = await createTestLabCase(clinic, lab);
  const { patientId } = openCase;
  await moveLabCase(
    lab,
    await createTestLabCase(clinic, lab, { patientId }),
    'delivered',
  );
  await createTestLabCase(clinic, lab);

  expect(
    await listLabCaseIds(clinic, { patientId, status: 'undelivered' }),
  ).toEqual([openCase.id]);
});

describe('monthly totals', () => {
  async function deliverCase(provider, labCase, price) {
    await readBody(provider.patch(`/lab-cases/${labCase.id}`, { price }));
    await moveLabCase(provider, labCase, 'delivered');
  }

  async function listTotals(member, month = '2027-02') {
    const { items } = await readBody(member.get('/lab-case-totals', { month }));
    return items;
  }

  it('give the lab a sum for each clinic', async () => {
    const otherClinic = await createTestClinic({ name: 'Maadi Dental' });
    await deliverCase(lab, await createTestLabCase(clinic, lab), '1000');
    await deliverCase(lab, await createTestLabCase(clinic, lab), '250.50');
    await deliverCase(lab, await createTestLabCase(otherClinic, lab), '700');

    expect(await listTotals(lab)).toMatchObject([
      { partnerName: 'Nile Smile Clinic', caseCount: 2, total: '1250.50' },
      { partnerName: 'Maadi Dental', caseCount: 1, total: '700.00' },
    ]);
  });

  it('give the clinic only its own sum for the lab', async () => {
    await deliverCase(lab, await createTestLabCase(clinic, lab), '1000');
    await deliverCase(
      lab,
      await createTestLabCase(await createTestClinic(), lab),
      '700',
    );

    expect(await listTotals(clinic)).toMatchObject([
      { partnerId: lab.id, total: '1000.00' },
    ]);
  });

  it('omit a priced case that is not delivered', async () => {
    const labCase = await createTestLabCase(clinic, lab);
    await readBody(lab.patch(`/lab-cases/${labCase.id}`, { price: '900' }));

    expect(await listTotals(clinic)).toEqual([]);
  });

  it('count the delivered cases that have no price', async () => {
    await deliverCase(lab, await createTestLabCase(clinic, lab), null);

    expect(await listTotals(clinic)).toMatchObject([
      { unpricedCount: 1, total: '0.00' },
    ]);
  });

  it("use the month of the organisation's time zone", async () => {
    clock.setTime(getCairoInstant('00:30', '2027-02-01'));

    await deliverCase(lab, await createTestLabCase(clinic, lab), '900');

    expect(await listTotals(clinic, '2027-02')).toHaveLength(1);
  });

  it("merge spellings of an external provider's name", async () => {
    for (const externalProviderName of ['El Amal Lab', 'el amal lab']) {
      await deliverCase(
        clinic,
        await createExternalLabCase(clinic, { externalProviderName }),
        '300',
      );
    }

    expect(await listTotals(clinic)).toMatchObject([
      { partnerId: null, total: '600.00' },
    ]);
  });

  it('can be used to filter the cases of an external provider', async () => {
    const externalCase = await createExternalLabCase(clinic);
    await deliverCase(clinic, externalCase, '300');
    await deliverCase(lab, await createTestLabCase(clinic, lab), '900');

    const ids = await listLabCaseIds(clinic, {
      deliveredMonth: '2027-02',
      externalProviderName: 'EL AMAL LAB',
    });

    expect(ids).toEqual([externalCase.id]);
  });

  it('return 403 to a dentist', async () => {
    const dentist = await addTestMember(clinic, 'dentist');

    const response = await dentist.get('/lab-case-totals', {
      month: '2027-02',
    });

    expect(response.status).toBe(403);
  });
});

describe('the search', () => {
  let labCase;

  beforeEach(async () => {
    const patient = await createTestPatient(clinic, {
      name: 'Chloé أحمد',
      phone: '+201009998887',
      fileNumber: 'F77',
    });
    labCase = await createTestLabCase(clinic, lab, { patientId: patient.id });
    await createTestLabCase(clinic, lab);
  });

  it.each(['1001', '#1001', '١٠٠١', 'احمد CHLOE'])(
    'finds a case by %s',
    async query => {
      expect(await listLabCaseIds(lab, { query })).toEqual([labCase.id]);
    },
  );

  it("follows a change of the patient's name", async () => {
    await readBody(
      clinic.patch(`/patients/${labCase.patientId}`, { name: 'Zoe Martin' }),
    );

    expect(await listLabCaseIds(lab, { query: 'martin' })).toEqual([
      labCase.id,
    ]);
  });

  it("does not keep a deleted patient's name", async () => {
    await readBody(clinic.delete(`/patients/${labCase.patientId}`));

    expect(await listLabCaseIds(lab, { query: 'chloe' })).toEqual([]);
  });

  it('finds a case for the clinic that sent it', async () => {
    expect(await listLabCaseIds(clinic, { query: 'chloe' })).toEqual([
      labCase.id,
    ]);
  });

  it.each([
    ['phone', '9998887'],
    ['file number', 'F77'],
  ])("does not match the patient's %s", async (_field, query) => {
    expect(await listLabCaseIds(lab, { query })).toEqual([]);
  });
});
