import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../support/client.js';
import {
  createTestAppointment,
  createTestPatient,
  getCairoInstant,
} from '../support/clinicRecords.js';
import { uploadTestFile } from '../support/files.js';
import { createExternalLabCase, getLabCase } from '../support/labCases.js';
import { createTestPlanItem } from '../support/patientRecords.js';
import { putProfile } from '../support/publicPages.js';
import { runJob } from '../support/server.js';
import {
  createTestOrder,
  createTestProduct,
  createTestStore,
  moveOrder,
} from '../support/storeRecords.js';
import { buildShift } from '../support/workingHours.js';

async function createClinicTeam() {
  const owner = await createTestClinic();
  return { owner, colleague: await addTestMember(owner, 'frontdesk') };
}

async function createStoreTeam() {
  const owner = await createTestStore();
  return { owner, colleague: await addTestMember(owner, 'staff') };
}

// Each returns two members, the `path` of a record, and an edit of different fields for each member.
const SCENARIOS = {
  async appointment() {
    const team = await createClinicTeam();
    const { id } = await createTestAppointment(team.owner);
    return {
      ...team,
      path: `/appointments/${id}`,
      colleagueEdit: { start: getCairoInstant('10:00', '2027-02-08') },
      ownEdit: { prepNotes: 'Bring the X-ray.' },
    };
  },
  async planItem() {
    const team = await createClinicTeam();
    const patient = await createTestPatient(team.owner);
    const { id } = await createTestPlanItem(team.owner, patient, { tooth: 16 });
    return {
      ...team,
      path: `/patients/${patient.id}/plan-items/${id}`,
      colleagueEdit: { tooth: 26, status: 'done' },
      ownEdit: { price: '650.00' },
    };
  },
  async labCase() {
    const team = await createClinicTeam();
    const { id } = await createExternalLabCase(team.owner);
    return {
      ...team,
      path: `/lab-cases/${id}`,
      colleagueEdit: { shade: 'B1' },
      ownEdit: { dueDate: '2027-02-15' },
    };
  },
  async patient() {
    const team = await createClinicTeam();
    const { id } = await createTestPatient(team.owner);
    return {
      ...team,
      path: `/patients/${id}`,
      colleagueEdit: { phone: '+201110000100' },
      ownEdit: { name: 'Mona H. Kamel' },
    };
  },
  async product() {
    const team = await createStoreTeam();
    const { id } = await createTestProduct(team.owner);
    const photo = await uploadTestFile(team.colleague);
    return {
      ...team,
      path: `/products/${id}`,
      colleagueEdit: { price: '120.00', photoFileId: photo.id },
      ownEdit: { name: 'Nitrile gloves, medium' },
    };
  },
};

describe.each(Object.entries(SCENARIOS))(
  'after a colleague has edited the %s',
  (_name, createScenario) => {
    let scenario;

    beforeEach(async () => {
      scenario = await createScenario();
      const { colleague, path, colleagueEdit } = scenario;
      await readBody(colleague.patch(path, { ...colleagueEdit, version: 1 }));
    });

    it('refuses an edit of the earlier version', async () => {
      const { owner, path, ownEdit } = scenario;

      const response = await owner.patch(path, { ...ownEdit, version: 1 });

      expect(response.body).toMatchObject({
        status: 409,
        code: 'stale_version',
      });
    });

    it('keeps both changes after an edit of the new version', async () => {
      const { owner, path, ownEdit, colleagueEdit } = scenario;

      const response = await owner.patch(path, { ...ownEdit, version: 2 });

      expect(response.body).toMatchObject({
        ...colleagueEdit,
        ...ownEdit,
        version: 3,
      });
    });
  },
);

it("keeps a colleague's scan when an earlier list of attachments is saved", async () => {
  const { owner, colleague } = await createClinicTeam();
  const labCase = await createExternalLabCase(owner);
  const path = `/lab-cases/${labCase.id}`;
  const scan = await uploadTestFile(colleague);
  await readBody(colleague.patch(path, { attachmentFileIds: [scan.id] }));

  await owner.patch(path, { attachmentFileIds: [], version: labCase.version });

  expect(await getLabCase(owner, labCase)).toMatchObject({
    attachments: [{ id: scan.id }],
  });
});

it('accepts one of several simultaneous first saves of the working hours', async () => {
  const clinic = await createTestClinic();
  const { version } = await readBody(clinic.get('/working-hours'));

  const responses = await sendConcurrently(5, () =>
    clinic.put('/working-hours', {
      shifts: [buildShift('09:00', '15:00')],
      version,
    }),
  );

  expect(countStatuses(responses)).toEqual({ 204: 1, 409: 4 });
});

it('does not republish a page that was hidden on another phone', async () => {
  const { user } = await createTestClinic();
  const { version } = await readBody(putProfile(user, { published: true }));
  await readBody(putProfile(user, { published: false, version }));

  await putProfile(user, { bio: 'Endodontist.', published: true, version });

  expect(await readBody(user.get('/me/dentist-profile'))).toMatchObject({
    published: false,
  });
});

it('answers a repeated edit with its first response, although its version is now stale', async () => {
  const clinic = await createTestClinic();
  const { id, version } = await createTestPatient(clinic);
  const sendEdit = () =>
    clinic.patch(
      `/patients/${id}`,
      { name: 'Mona H. Kamel', version },
      { 'Idempotency-Key': 'key-1' },
    );
  const firstBody = await readBody(sendEdit());

  const response = await sendEdit();

  expect(response.body).toEqual(firstBody);
});

describe('after an order has taken stock', () => {
  let store;
  let product;

  beforeEach(async () => {
    store = await createTestStore();
    product = await createTestProduct(store);
    const order = await createTestOrder(await createTestClinic(), [product, 3]);
    await moveOrder(store, order, ['confirmed']);
  });

  it('accepts an edit of the price', async () => {
    const response = await store.patch(`/products/${product.id}`, {
      price: '120',
      version: product.version,
    });

    expect(response.body).toMatchObject({ price: '120.00', stock: 7 });
  });

  it('refuses an edit of the stock', async () => {
    const response = await store.patch(`/products/${product.id}`, {
      stock: 25,
      expectedStock: product.stock,
      version: product.version,
    });

    expect(response.body).toMatchObject({ status: 409, code: 'stock_changed' });
  });
});

it('advances the version of an appointment whose dentist is removed', async () => {
  const clinic = await createTestClinic();
  const dentist = await addTestMember(clinic, 'dentist');
  const { id, version } = await createTestAppointment(dentist);

  await readBody(clinic.delete(`/members/${dentist.user.id}`));

  expect(await readBody(clinic.get(`/appointments/${id}`))).toMatchObject({
    version: version + 1,
  });
});

it('keeps the version of an appointment whose reminder is sent', async () => {
  const clinic = await createTestClinic();
  const { id, version } = await createTestAppointment(clinic);

  await runJob('sendAppointmentReminders');

  expect(await readBody(clinic.get(`/appointments/${id}`))).toMatchObject({
    version,
  });
});
