import { beforeEach, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestLabCase,
  createTestPartner,
  getLabCase,
  moveLabCase,
} from '../../support/labCases.js';
import { listNotificationCodes } from '../../support/notifications.js';

let clinic;
let lab;
let dentist;
let labCase;
let casePath;

beforeEach(async () => {
  clinic = await createTestClinic();
  lab = await createTestPartner();
  dentist = await addTestMember(clinic, 'dentist');
  labCase = await createTestLabCase(clinic, lab, {
    dentistUserId: dentist.user.id,
  });
  casePath = `/lab-cases/${labCase.id}`;
});

it("shows the lab the dentist's name", async () => {
  expect(await getLabCase(lab, labCase)).toMatchObject({
    dentistName: 'Dr. Salma Nour',
  });
});

it("notifies the case's dentist, the front desk and the owner", async () => {
  const desk = await addTestMember(clinic, 'frontdesk');

  await moveLabCase(lab, labCase, 'in_work');

  for (const { user } of [dentist, desk, clinic]) {
    expect(await listNotificationCodes(user)).toEqual(['case_in_work']);
  }
});

it('does not notify another dentist', async () => {
  const otherDentist = await addTestMember(clinic, 'dentist');

  await moveLabCase(lab, labCase, 'in_work');

  expect(await listNotificationCodes(otherDentist.user)).toEqual([]);
});

it('notifies every dentist of a case that names none', async () => {
  await moveLabCase(lab, await createTestLabCase(clinic, lab), 'in_work');

  expect(await listNotificationCodes(dentist.user)).toEqual(['case_in_work']);
});

it('does not notify a dentist who has left', async () => {
  await readBody(clinic.delete(`/members/${dentist.user.id}`));

  await moveLabCase(lab, labCase, 'in_work');

  expect(await listNotificationCodes(dentist.user)).not.toContain(
    'case_in_work',
  );
});

it("gives a remake the original's dentist", async () => {
  const remake = await createTestLabCase(clinic, lab, {
    patientId: labCase.patientId,
    remakeOfCaseId: labCase.id,
  });

  expect(remake.dentistUserId).toBe(dentist.user.id);
});

it('does not give a remake a dentist who has left', async () => {
  await readBody(clinic.delete(`/members/${dentist.user.id}`));

  const remake = await createTestLabCase(clinic, lab, {
    patientId: labCase.patientId,
    remakeOfCaseId: labCase.id,
  });

  expect(remake.dentistUserId).toBeNull();
});

it('returns 422 for a member who treats no patients', async () => {
  const desk = await addTestMember(clinic, 'frontdesk');

  const response = await clinic.patch(casePath, {
    dentistUserId: desk.user.id,
  });

  expect(response.body.errors).toMatchObject([{ code: 'not_a_dentist' }]);
});

it.each([
  ['in_work', 200],
  ['delivered', 403],
])(
  'responds to a dentist who reassigns a case that is %s with %i',
  async (status, expectedStatus) => {
    await moveLabCase(lab, labCase, status);

    const response = await dentist.patch(casePath, {
      dentistUserId: clinic.user.id,
    });

    expect(response.status).toBe(expectedStatus);
  },
);
