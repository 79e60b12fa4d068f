import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../support/accounts.js';
import { collectChanges } from '../support/changes.js';
import {
  createDraftInvoice,
  createIssuedInvoice,
  createTestAppointment,
  createTestPayment,
} from '../support/clinicRecords.js';
import { importPatients, PATIENT_LIST } from '../support/imports.js';
import { createTestLabCase, createTestPartner } from '../support/labCases.js';
import { createTestExpense } from '../support/money.js';
import { patchHealthFile, putVisitNote } from '../support/patientRecords.js';
import {
  createLinkablePatient,
  linkOwnAccount,
} from '../support/patientView.js';
import { clock, runJob } from '../support/server.js';
import {
  createTestGroupBuy,
  createTestOrder,
  createTestProduct,
  createTestStore,
  getGroupBuy,
  GROUP_BUY_DEADLINE,
  joinGroupBuy,
} from '../support/storeRecords.js';

let clinic;
let patient;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createLinkablePatient(clinic);
});

function recordAllergy() {
  return patchHealthFile(clinic, patient, { allergies: ['Lidocaine'] });
}

describe('a colleague', () => {
  it('receives a change to a health file', async () => {
    const dentist = await addTestMember(clinic, 'dentist');

    expect(await collectChanges(dentist.user, recordAllergy)).toEqual({
      healthFiles: [patient.id],
    });
  });

  it('receives no resource that their role may not read', async () => {
    const dentist = await addTestMember(clinic, 'dentist');

    expect(
      await collectChanges(dentist.user, () => createTestExpense(clinic)),
    ).toEqual({});
  });

  it('receives a change to their account when they are removed', async () => {
    const { user } = await addTestMember(clinic, 'dentist');

    const changes = await collectChanges(user, () =>
      clinic.delete(`/members/${user.id}`),
    );

    expect(changes).toHaveProperty('account');
  });

  it('receives nothing after their removal', async () => {
    const { user } = await addTestMember(clinic, 'dentist');
    await clinic.delete(`/members/${user.id}`);

    expect(await collectChanges(user, recordAllergy)).toEqual({});
  });
});

it("sends nothing to another clinic's members", async () => {
  const otherClinic = await createTestClinic();

  expect(await collectChanges(otherClinic.user, recordAllergy)).toEqual({});
});

it("sends only the availability to a dentist's other clinic", async () => {
  const otherClinic = await createTestClinic();
  await addTestMember(otherClinic, 'dentist', clinic.user);

  const changes = await collectChanges(otherClinic.user, () =>
    createTestAppointment(clinic, { patientId: patient.id }),
  );

  expect(changes).toEqual({ availability: null });
});

describe('a linked patient', () => {
  let user;

  beforeEach(async () => {
    user = await linkOwnAccount(clinic, patient);
  });

  it('receives the deletion of their appointment', async () => {
    const { id } = await createTestAppointment(clinic, {
      patientId: patient.id,
    });

    const changes = await collectChanges(user, () =>
      clinic.delete(`/appointments/${id}`),
    );

    expect(changes).toMatchObject({ appointments: [id] });
  });

  it('receives their payment', async () => {
    const invoice = await createIssuedInvoice(clinic, {
      patientId: patient.id,
    });

    const changes = await collectChanges(user, () =>
      createTestPayment(clinic, invoice),
    );

    expect(changes).toHaveProperty('invoices');
  });

  it('receives no draft invoice', async () => {
    const changes = await collectChanges(user, () =>
      createDraftInvoice(clinic, { patientId: patient.id }),
    );

    expect(changes).toEqual({});
  });

  it('receives no visit note', async () => {
    const appointment = await createTestAppointment(clinic, {
      patientId: patient.id,
    });

    expect(
      await collectChanges(user, () =>
        putVisitNote(clinic, appointment, 'Deep caries'),
      ),
    ).toEqual({});
  });

  it("receives no other patient's appointment", async () => {
    expect(
      await collectChanges(user, () => createTestAppointment(clinic)),
    ).toEqual({});
  });
});

describe('the other party', () => {
  it('receives a comment on a case', async () => {
    const lab = await createTestPartner();
    const { id } = await createTestLabCase(clinic, lab);

    const changes = await collectChanges(clinic.user, () =>
      lab.post(`/lab-cases/${id}/comments`, { text: 'Which shade?' }),
    );

    expect(changes).toEqual({ labCases: [id] });
  });

  it('receives a new order', async () => {
    const store = await createTestStore();
    const product = await createTestProduct(store);

    expect(
      await collectChanges(store.user, () =>
        createTestOrder(clinic, [product, 1]),
      ),
    ).toHaveProperty('orders');
  });

  it("receives a change to a joined group buy's product", async () => {
    const store = await createTestStore();
    const product = await createTestProduct(store);
    await joinGroupBuy(clinic, await createTestGroupBuy(store, product), 1);

    expect(
      await collectChanges(clinic.user, () =>
        store.patch(`/products/${product.id}`, { price: '90' }),
      ),
    ).toHaveProperty('groupBuys');
  });

  it('receives a change when a job ends a group buy', async () => {
    const store = await createTestStore();
    const groupBuy = await createTestGroupBuy(
      store,
      await createTestProduct(store),
    );
    await joinGroupBuy(clinic, groupBuy, 1);
    clock.setTime(GROUP_BUY_DEADLINE);

    const changes = await collectChanges(clinic.user, () =>
      runJob('endExpiredGroupBuys'),
    );

    expect(changes).toMatchObject({ groupBuys: [groupBuy.id] });
  });
});

it('reports all the patients of an import as one change', async () => {
  const changes = await collectChanges(clinic.user, () =>
    importPatients(clinic, PATIENT_LIST),
  );

  expect(changes).toMatchObject({ patients: null });
});

describe("another clinic's join of a group buy", () => {
  let groupBuy;

  beforeEach(async () => {
    const store = await createTestStore();
    groupBuy = await createTestGroupBuy(store, await createTestProduct(store));
  });

  function collectJoinChanges() {
    return collectChanges(clinic.user, async () =>
      joinGroupBuy(await createTestClinic(), groupBuy, 1),
    );
  }

  it('reaches a clinic that has opened it', async () => {
    await getGroupBuy(clinic, groupBuy);

    expect(await collectJoinChanges()).toEqual({ groupBuys: [groupBuy.id] });
  });

  it('does not reach a clinic that has not opened it', async () => {
    expect(await collectJoinChanges()).toEqual({});
  });

  it('does not reach a clinic that opened it four hours ago', async () => {
    await getGroupBuy(clinic, groupBuy);
    clock.advanceTime({ hours: 4 });
    await runJob('deleteExpiredRecords');

    expect(await collectJoinChanges()).toEqual({});
  });
});
