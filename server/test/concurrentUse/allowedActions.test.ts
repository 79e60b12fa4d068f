import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../support/accounts.js';
import { readBody } from '../support/client.js';
import {
  createTestAppointment,
  createTestPatient,
  getCairoInstant,
} from '../support/clinicRecords.js';
import {
  createTestAcademy,
  createTestCourse,
  enrolNewUsers,
} from '../support/courses.js';
import { createTestImport } from '../support/imports.js';
import {
  createTestLabCase,
  createTestPartner,
  moveLabCase,
} from '../support/labCases.js';
import {
  createTestPlanItem,
  invoicePlanItem,
} from '../support/patientRecords.js';
import {
  createLinkablePatient,
  createReturningUser,
  createTestRequest,
  linkOwnAccount,
  listItems,
} from '../support/patientView.js';
import { createQuotedPriceRequest } from '../support/priceRequests.js';
import { clock } from '../support/server.js';
import {
  createTestGroupBuy,
  createTestOrder,
  createTestProduct,
  createTestStore,
  joinGroupBuy,
  moveOrder,
} from '../support/storeRecords.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

async function getActions(client, path) {
  const { allowedActions } = await readBody(client.get(path));
  return allowedActions;
}

describe('an appointment', () => {
  it.each([
    [
      { reason: 'Check-up' },
      [
        'edit',
        'setPatientConfirmed',
        'markArrived',
        'seat',
        'markAttended',
        'cancel',
        'checkOut',
      ],
    ],
    [
      { start: getCairoInstant('08:45') },
      [
        'edit',
        'setPatientConfirmed',
        'markArrived',
        'seat',
        'markAttended',
        'markNoShow',
        'cancel',
        'checkOut',
      ],
    ],
    [
      { start: getCairoInstant('10:00', '2027-02-02') },
      ['edit', 'setPatientConfirmed', 'cancel'],
    ],
    [
      { arrived: true },
      ['edit', 'seat', 'markAttended', 'restore', 'cancel', 'checkOut'],
    ],
    [
      { seated: true },
      ['edit', 'markAttended', 'restore', 'cancel', 'checkOut'],
    ],
    [{ status: 'attended' }, ['edit', 'restore', 'checkOut']],
    [
      { status: 'no_show' },
      ['rebook', 'markAttended', 'restore', 'cancel', 'checkOut'],
    ],
    [{ status: 'cancelled' }, ['rebook', 'restore']],
  ])('after %j allows %j', async (changes, expectedActions) => {
    const { id } = await createTestAppointment(clinic);

    const { allowedActions } = await readBody(
      clinic.patch(`/appointments/${id}`, changes),
    );

    expect(allowedActions).toEqual([...expectedActions, 'delete']);
  });

  it('allows staff nothing', async () => {
    const { id } = await createTestAppointment(clinic);
    const staff = await addTestMember(clinic, 'staff');

    expect(await getActions(staff, `/appointments/${id}`)).toEqual([]);
  });

  it.each([
    [{ reason: 'Check-up' }, ['confirm', 'cancel', 'requestMove']],
    [{ patientConfirmed: true }, ['cancel', 'requestMove']],
    [{ arrived: true }, []],
    [{ start: getCairoInstant('08:45') }, []],
  ])('after %j allows its patient %j', async (changes, expectedActions) => {
    const patient = await createLinkablePatient(clinic);
    const user = await linkOwnAccount(clinic, patient);
    const { id } = await createTestAppointment(clinic, {
      patientId: patient.id,
    });

    await readBody(clinic.patch(`/appointments/${id}`, changes));

    expect(await getActions(user, `/me/appointments/${id}`)).toEqual(
      expectedActions,
    );
  });
});

it('lets the clinic answer a pending booking request, and its sender change it', async () => {
  const request = await createTestRequest(
    await createReturningUser(clinic),
    clinic,
  );

  expect(request.allowedActions).toEqual(['edit', 'cancel']);
  expect(await getActions(clinic, `/booking-requests/${request.id}`)).toEqual([
    'accept',
    'decline',
  ]);
});

describe('a plan item', () => {
  it('cannot be invoiced by a dentist', async () => {
    const dentist = await addTestMember(clinic, 'dentist');

    const item = await createTestPlanItem(
      dentist,
      await createTestPatient(clinic),
    );

    expect(item.allowedActions).toEqual([
      'edit',
      'reprice',
      'cancel',
      'delete',
      'estimate',
      'sendToLab',
    ]);
  });

  it('can only be edited or sent to a lab once it is on an invoice', async () => {
    const patient = await createTestPatient(clinic);

    await invoicePlanItem(clinic, await createTestPlanItem(clinic, patient));

    expect(
      await listItems(clinic, `/patients/${patient.id}/plan-items`),
    ).toMatchObject([{ allowedActions: ['edit', 'sendToLab'] }]);
  });
});

it.each([
  ['received', ['edit', 'withdraw'], ['startWork']],
  ['in_work', [], ['markReady']],
  ['ready', ['tryIn', 'remake'], ['deliver']],
  ['delivered', ['tryIn', 'remake'], []],
])(
  'a %s case allows its clinic %j and its lab %j',
  async (status, clinicActions, labActions) => {
    const lab = await createTestPartner();
    const labCase = await createTestLabCase(clinic, lab);
    const path = `/lab-cases/${labCase.id}`;

    await moveLabCase(lab, labCase, status);

    expect(await getActions(clinic, path)).toEqual([
      ...clinicActions,
      'saveResults',
      'comment',
      'setDentist',
    ]);
    expect(await getActions(lab, path)).toEqual([
      ...labActions,
      'setPrice',
      'returnResults',
      'comment',
      'setTechnician',
    ]);
  },
);

it('lets the clinic answer a quote, and the lab revise it', async () => {
  const lab = await createTestPartner();

  const request = await createQuotedPriceRequest(clinic, lab);

  expect(request.allowedActions).toEqual(['quote']);
  expect(
    await readBody(clinic.get(`/price-comparisons/${request.comparisonId}`)),
  ).toMatchObject({
    allowedActions: ['delete'],
    requests: [{ allowedActions: ['accept', 'decline'] }],
  });
});

it.each([
  [[], ['cancel'], ['confirm', 'cancel']],
  [['confirmed'], [], ['ship', 'cancel']],
  [['confirmed', 'shipped'], [], ['deliver']],
  [['cancelled'], [], []],
])(
  'an order after %j allows its clinic %j and its store %j',
  async (statuses, clinicActions, storeActions) => {
    const store = await createTestStore();
    const order = await createTestOrder(clinic, [
      await createTestProduct(store),
      1,
    ]);

    await moveOrder(store, order, statuses);

    expect(await getActions(clinic, `/orders/${order.id}`)).toEqual(
      clinicActions,
    );
    expect(await getActions(store, `/orders/${order.id}`)).toEqual(
      storeActions,
    );
  },
);

describe('a group buy', () => {
  let store;
  let groupBuy;
  let path;

  beforeEach(async () => {
    store = await createTestStore();
    groupBuy = await createTestGroupBuy(store, await createTestProduct(store));
    path = `/group-buys/${groupBuy.id}`;
  });

  it('can be joined by a clinic and changed by its store', async () => {
    expect(await getActions(clinic, path)).toEqual(['join']);
    expect(groupBuy.allowedActions).toEqual(['edit', 'delete', 'close']);
  });

  it.each([
    [9, ['changeQty', 'withdraw']],
    [10, []],
  ])(
    'after a join of %i out of 10 allows the clinic %j',
    async (qty, expectedActions) => {
      const { allowedActions } = await joinGroupBuy(clinic, groupBuy, qty);

      expect(allowedActions).toEqual(expectedActions);
    },
  );

  it('cannot be joined after its deadline, while its status is still open', async () => {
    clock.advanceTime({ days: 8 });

    expect(await getActions(clinic, path)).toEqual([]);
  });
});

it('lets a user cancel an enrolment, and not enrol again', async () => {
  const course = await createTestCourse(await createTestAcademy());

  const [user] = await enrolNewUsers(course, 1);

  expect(
    await readBody(user.get(`/explore/courses/${course.id}`)),
  ).toMatchObject({
    allowedActions: [],
    enrolment: { allowedActions: ['cancel'] },
  });
});

it('does not offer to start an import that lacks a required column', async () => {
  const content = Buffer.from('Name,Price\nAlginate,310');

  const { allowedActions } = await createTestImport(
    await createTestStore(),
    content,
    { kind: 'products' },
  );

  expect(allowedActions).toEqual(['edit', 'delete']);
});
