import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';
import {
  createCustomerCase,
  createTestCustomer,
} from '../../support/customers.js';
import {
  createTestLabCase,
  createTestPartner,
  getLabCase,
  listLabCaseIds,
  moveLabCase,
} from '../../support/labCases.js';
import { listNotifications } from '../../support/notifications.js';
import { listItems } from '../../support/patientView.js';

let clinic;
let otherClinic;
let lab;
let labCase;
let otherCase;

beforeEach(async () => {
  clinic = await createTestClinic();
  otherClinic = await createTestClinic({ name: 'Maadi Dental' });
  lab = await createTestPartner();
  labCase = await createTestLabCase(clinic, lab, { dueDate: '2027-02-03' });
  otherCase = await createTestLabCase(otherClinic, lab);
});

describe('the filters', () => {
  it('select the cases of one clinic', async () => {
    expect(await listLabCaseIds(lab, { partnerId: otherClinic.id })).toEqual([
      otherCase.id,
    ]);
  });

  it('select the cases of one customer', async () => {
    const customer = await createTestCustomer(lab);
    const { id } = await createCustomerCase(lab, customer);

    expect(await listLabCaseIds(lab, { partnerId: customer.id })).toEqual([id]);
  });

  it('select the cases that are due by a date', async () => {
    expect(await listLabCaseIds(lab, { dueBy: '2027-02-03' })).toEqual([
      labCase.id,
    ]);
  });

  it('apply to the counts', async () => {
    const counts = await readBody(
      lab.get('/lab-case-counts', { partnerId: clinic.id }),
    );

    expect(counts.received).toBe(1);
  });

  it('offer each clinic once, and the customers, by name', async () => {
    await createTestLabCase(clinic, lab);
    await createTestCustomer(lab);

    const senders = await listItems(lab, '/case-senders');

    expect(senders.map(({ name }) => name)).toEqual([
      'Dr. Hany Samir',
      'Maadi Dental',
      'Nile Smile Clinic',
    ]);
  });
});

it("finds a case by its clinic's name", async () => {
  expect(await listLabCaseIds(lab, { query: 'maadi' })).toEqual([otherCase.id]);
});

describe("a case's technician", () => {
  let technician;

  beforeEach(async () => {
    technician = await addTestMember(lab, 'staff');
    await readBody(
      lab.patch(`/lab-cases/${labCase.id}`, {
        technicianUserId: technician.user.id,
      }),
    );
  });

  it('filters the board', async () => {
    expect(
      await listLabCaseIds(lab, { technicianUserId: technician.user.id }),
    ).toEqual([labCase.id]);
  });

  it('is hidden from the clinic', async () => {
    expect(await getLabCase(clinic, labCase)).toMatchObject({
      technicianUserId: null,
      technicianName: null,
    });
  });

  it('is removed when they leave the lab', async () => {
    await readBody(lab.delete(`/members/${technician.user.id}`));

    expect(await getLabCase(lab, labCase)).toMatchObject({
      technicianUserId: null,
    });
  });

  it('cannot be changed by the clinic', async () => {
    const response = await clinic.patch(`/lab-cases/${labCase.id}`, {
      technicianUserId: null,
    });

    expect(response.status).toBe(403);
  });
});

describe('moving several cases', () => {
  function postMove() {
    return lab.post('/lab-case-moves', {
      status: 'in_work',
      cases: [{ id: labCase.id }, { id: otherCase.id }],
    });
  }

  it('moves each of them', async () => {
    await readBody(postMove());

    expect(await listLabCaseIds(lab, { status: 'in_work' })).toEqual([
      labCase.id,
      otherCase.id,
    ]);
  });

  it('notifies a clinic only of its own case', async () => {
    await readBody(postMove());

    expect(await listNotifications(otherClinic.user)).toMatchObject([
      { code: 'case_in_work', recordId: otherCase.id },
    ]);
  });

  it('moves none when a colleague has moved one', async () => {
    await moveLabCase(lab, otherCase, 'in_work');

    const response = await postMove();

    expect(response.body.code).toBe('illegal_transition');
    expect(await listLabCaseIds(lab, { status: 'received' })).toEqual([
      labCase.id,
    ]);
  });

  it('accepts one of 5 concurrent requests', async () => {
    const responses = await sendConcurrently(5, postMove);

    expect(countStatuses(responses)).toEqual({ 204: 1, 409: 4 });
  });
});
