import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../support/accounts.js';
import { getAllowedActions, readBody } from '../support/client.js';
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
import { createTestStore } from '../support/storeRecords.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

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

    expect(await getAllowedActions(staff, `/appointments/${id}`)).toEqual([]);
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

    expect(await getAllowedActions(user, `/me/appointments/${id}`)).toEqual(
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
  expect(
    await getAllowedActions(clinic, `/booking-requests/${request.id}`),
  ).toEqual(['accept', 'decline']);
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
