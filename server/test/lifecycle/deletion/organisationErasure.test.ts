import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import {
  deleteOrganisation,
  filterStoredFileIds,
  LAST_UNDO_TIME,
  listTablesContaining,
  postRestore,
  runErasureJobs,
} from '../../support/deletion.js';
import { uploadTestFile } from '../../support/files.js';
import {
  createTestLabCase,
  createTestPartner,
  getLabCase,
  moveLabCase,
} from '../../support/labCases.js';
import { createTestPriceRequest } from '../../support/priceRequests.js';
import { clock, queryDatabase, START_TIME } from '../../support/server.js';
import {
  createTestGroupBuy,
  createTestProduct,
  createTestStore,
  joinGroupBuy,
  listOrders,
  moveOrder,
} from '../../support/storeRecords.js';

async function createDeliveredCase(clinic, lab, patientName) {
  const patient = await createTestPatient(clinic, {
    name: patientName,
    birthDate: '1980-05-05',
  });
  const labCase = await createTestLabCase(clinic, lab, {
    patientId: patient.id,
    instructions: `For ${patientName}`,
  });
  const casePath = `/lab-cases/${labCase.id}`;
  const { id: resultFileId } = await uploadTestFile(lab, {
    name: `${patientName}.png`,
  });
  await readBody(
    lab.post(
      `${casePath}/results`,
      { fileId: resultFileId },
      { 'Idempotency-Key': 'result' },
    ),
  );
  await readBody(
    lab.post(`${casePath}/comments`, { text: `${patientName} needs a try-in` }),
  );
  await readBody(lab.patch(casePath, { price: '900' }));
  await moveLabCase(lab, labCase, 'delivered');
  return { ...labCase, resultFileId };
}

async function createDeliveredOrder(clinic, store, note) {
  const product = await createTestProduct(store, {
    name: 'Nitrile gloves',
    price: '100',
  });
  const order = await readBody(
    clinic.post('/orders', {
      storeId: store.id,
      lines: [{ productId: product.id, qty: 2 }],
      note,
    }),
  );
  await moveOrder(store, order, ['confirmed', 'shipped', 'delivered']);
}

const DELIVERED_ORDER = {
  status: 'delivered',
  total: '200.00',
  lines: [{ name: 'Nitrile gloves', qty: 2 }],
};

describe('an erased clinic', () => {
  const PATIENT_NAME = 'Widad Barakat';
  let lab;
  let store;
  let labCase;

  beforeAll(async () => {
    clock.setTime(START_TIME);
    const clinic = await createTestClinic();
    lab = await createTestPartner();
    store = await createTestStore();
    labCase = await createDeliveredCase(clinic, lab, PATIENT_NAME);
    await createDeliveredOrder(
      clinic,
      store,
      `For the surgery of ${PATIENT_NAME}`,
    );
    await deleteOrganisation(clinic);

    await runErasureJobs();
  });

  it("keeps the lab's case and price, without the patient", async () => {
    expect(await getLabCase(lab, labCase)).toMatchObject({
      number: labCase.number,
      status: 'delivered',
      price: '900.00',
      patientName: null,
      patientAge: null,
    });
  });

  it("keeps the store's order", async () => {
    expect(await listOrders(store)).toMatchObject([DELIVERED_ORDER]);
  });

  it("has the patient's name removed from the partners' rows", async () => {
    expect(await listTablesContaining(PATIENT_NAME)).toEqual([]);
  });

  it("has the lab's result file deleted too", async () => {
    expect(await filterStoredFileIds([labCase.resultFileId])).toEqual([]);
  });
});

describe("an erased lab's result", () => {
  let clinic;
  let labCase;

  beforeEach(async () => {
    clinic = await createTestClinic();
    const lab = await createTestPartner();
    labCase = await createDeliveredCase(clinic, lab, 'Mona Hassan');
    await deleteOrganisation(lab);
    await runErasureJobs();
  });

  it('can be downloaded by the clinic', async () => {
    const response = await clinic.get(
      `/lab-cases/${labCase.id}/files/${labCase.resultFileId}`,
    );

    expect(response.status).toBe(200);
  });

  it('is erased with its patient', async () => {
    await readBody(clinic.delete(`/patients/${labCase.patientId}`));

    expect(await filterStoredFileIds([labCase.resultFileId])).toEqual([]);
  });
});

describe("an erased clinic's former name", () => {
  async function leaveGroupBuy(clinic) {
    const store = await createTestStore();
    const groupBuy = await createTestGroupBuy(
      store,
      await createTestProduct(store),
    );
    await joinGroupBuy(clinic, groupBuy, 1);
    await readBody(clinic.delete(`/group-buys/${groupBuy.id}/joins`));
  }

  async function withdrawCase(clinic) {
    const { id } = await createTestLabCase(clinic, await createTestPartner());
    await readBody(clinic.delete(`/lab-cases/${id}`));
  }

  async function withdrawPriceRequest(clinic) {
    const { id } = await createTestPriceRequest(
      clinic,
      await createTestPartner(),
    );
    await readBody(clinic.delete(`/price-requests/${id}`));
  }

  it.each([
    ['a group buy that it left', leaveGroupBuy],
    ['a withdrawn case', withdrawCase],
    ['a withdrawn price request', withdrawPriceRequest],
  ])(
    'is removed from the notifications about %s',
    async (_title, notifyPartner) => {
      const name = `Clinic ${randomUUID()}`;
      const clinic = await createTestClinic({ name });
      await notifyPartner(clinic);
      await readBody(clinic.patch('', { name: 'Renamed Clinic' }));
      await deleteOrganisation(clinic);

      await runErasureJobs();

      expect(await listTablesContaining(name)).toEqual([]);
    },
  );
});

describe('the erasure job', () => {
  it("keeps a clinic's case with an erased lab, with its results and without the lab's comments", async () => {
    const clinic = await createTestClinic();
    const lab = await createTestPartner();
    const labCase = await createDeliveredCase(clinic, lab, 'Mona Hassan');
    await deleteOrganisation(lab);

    await runErasureJobs();

    expect(await getLabCase(clinic, labCase)).toMatchObject({
      patientName: 'Mona Hassan',
      instructions: 'For Mona Hassan',
      price: '900.00',
      results: [{ id: labCase.resultFileId }],
      comments: [],
    });
  });

  it("keeps a clinic's order from an erased store", async () => {
    const clinic = await createTestClinic();
    const store = await createTestStore();
    await createDeliveredOrder(clinic, store, 'Ring twice');
    await deleteOrganisation(store);

    await runErasureJobs();

    expect(await listOrders(clinic)).toMatchObject([
      { ...DELIVERED_ORDER, note: 'Ring twice' },
    ]);
  });

  it('erases a clinic with more invoices than fit in one batch', async () => {
    const clinic = await createTestClinic();
    const patient = await createTestPatient(clinic);
    await queryDatabase(
      `INSERT INTO invoices (clinic_id, patient_id, currency, subtotal, discount, paid_total, created_at)
       SELECT $1, $2, 'EGP', 100, 0, 0, $3 FROM generate_series(1, 2001)`,
      [clinic.id, patient.id, START_TIME],
    );
    await deleteOrganisation(clinic);

    await runErasureJobs();

    expect(await listTablesContaining(clinic.id)).toEqual(['organisations']);
  });

  it('keeps an organisation until its completion time', async () => {
    const clinic = await createTestClinic();
    await deleteOrganisation(clinic);

    await runErasureJobs(LAST_UNDO_TIME);

    expect((await postRestore(clinic)).status).toBe(200);
  });

  it('counts 30 days from the latest deletion', async () => {
    const clinic = await createTestClinic();
    await deleteOrganisation(clinic);
    clock.advanceTime({ days: 1 });
    await readBody(postRestore(clinic));
    await deleteOrganisation(clinic);

    await runErasureJobs();

    expect((await postRestore(clinic)).status).toBe(200);
  });
});
