import { beforeEach, expect, it } from 'vitest';
import { createTestClinic, signInUser } from '../../support/accounts.js';
import { mergeTestPatients, postMerge } from '../../support/patientMerge.js';
import {
  createLinkablePatient,
  createLinkCode,
  createReturningUser,
  createTestRequest,
  linkGuardian,
  linkOwnAccount,
  listItems,
  postLink,
} from '../../support/patientView.js';

let clinic;
let patient;
let duplicate;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createLinkablePatient(clinic);
  duplicate = await createLinkablePatient(clinic);
});

it("ends both files' links by default", async () => {
  await linkOwnAccount(clinic, patient);
  await linkGuardian(clinic, duplicate);

  await mergeTestPatients(clinic, patient, duplicate);

  expect(await listItems(clinic, `/patients/${patient.id}/links`)).toEqual([]);
});

it('keeps only the retained link', async () => {
  await linkOwnAccount(clinic, patient);
  const { link } = await linkOwnAccount(clinic, duplicate);

  await mergeTestPatients(clinic, patient, duplicate, {
    retainedLinkIds: [link.id],
  });

  expect(
    await listItems(clinic, `/patients/${patient.id}/links`),
  ).toMatchObject([{ id: link.id }]);
});

it('returns 422 when two own accounts are retained', async () => {
  const users = [
    await linkOwnAccount(clinic, patient),
    await linkOwnAccount(clinic, duplicate),
  ];

  const response = await postMerge(clinic, patient, duplicate, {
    retainedLinkIds: users.map(user => user.link.id),
  });

  expect(response.body.errors).toEqual([
    { field: 'retainedLinkIds', code: 'conflicting_links' },
  ]);
});

it("returns 422 for another patient's link", async () => {
  const { link } = await linkOwnAccount(
    clinic,
    await createLinkablePatient(clinic),
  );

  const response = await postMerge(clinic, patient, duplicate, {
    retainedLinkIds: [link.id],
  });

  expect(response.body.errors).toEqual([
    { field: 'retainedLinkIds', code: 'invalid' },
  ]);
});

it('revokes unused link codes', async () => {
  const code = await createLinkCode(clinic, patient);
  await mergeTestPatients(clinic, patient, duplicate);

  const response = await postLink(await signInUser(), code);

  expect(response.body.errors).toEqual([
    { field: 'code', code: 'wrong_link_code' },
  ]);
});

it('shows the pending request of an ended link as withdrawn', async () => {
  const user = await createReturningUser(clinic);
  await createTestRequest(user, clinic);

  await mergeTestPatients(clinic, patient, { id: user.link.patientId });

  expect(await listItems(user, '/me/booking-requests')).toMatchObject([
    { status: 'cancelled' },
  ]);
});
