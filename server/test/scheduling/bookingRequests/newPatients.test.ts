import { beforeEach, describe, expect, it } from 'vitest';
import {
  addTestMember,
  createTestClinic,
  signInUser,
} from '../../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';
import {
  createOpenClinic,
  createReturningUser,
  createTestRequest,
  getRequest,
  listItems,
  postAcceptance,
  postRequest,
} from '../../support/patientView.js';
import { putProfile } from '../../support/publicPages.js';

let clinic;
let user;

beforeEach(async () => {
  clinic = await createOpenClinic();
  user = await signInUser({ displayName: 'Nadia Fouad' });
});

describe('a request for a first visit', () => {
  it('is refused by a clinic that has not turned it on', async () => {
    const response = await postRequest(
      user,
      await createTestClinic({ published: true }),
    );

    expect(response.body.code).toBe('clinic_not_visited');
  });

  it('is refused by an unpublished clinic', async () => {
    await readBody(clinic.patch('', { published: false }));

    expect((await postRequest(user, clinic)).status).toBe(403);
  });

  it('keeps its free times after the clinic stops accepting new patients', async () => {
    await createTestRequest(user, clinic);
    await readBody(clinic.patch('', { acceptsNewPatients: false }));

    const response = await user.get(
      `/me/rebookable-clinics/${clinic.id}/free-times`,
      { date: '2027-02-03' },
    );

    expect(response.status).toBe(200);
  });

  it('is marked as new', async () => {
    await createTestRequest(user, clinic);

    expect(await listItems(clinic, '/booking-requests')).toMatchObject([
      { patientName: 'Nadia Fouad', isNewPatient: true },
    ]);
  });

  it('is not marked as new for a returning patient', async () => {
    const request = await createTestRequest(
      await createReturningUser(clinic),
      clinic,
    );

    expect((await getRequest(clinic, request)).isNewPatient).toBe(false);
  });

  it('creates a linked record when it is accepted', async () => {
    const { patientId } = await readBody(
      postAcceptance(clinic, await createTestRequest(user, clinic)),
    );

    expect(await listItems(user, '/me/patient-links')).toMatchObject([
      { patientId },
    ]);
  });

  it('is limited to three pending ones, also when they are concurrent', async () => {
    const clinics = await sendConcurrently(5, createOpenClinic);

    const responses = await Promise.all(
      clinics.map(openClinic => postRequest(user, openClinic)),
    );

    expect(countStatuses(responses)).toEqual({ 201: 3, 409: 2 });
  });

  it('does not count a withdrawn request towards the limit', async () => {
    for (let index = 0; index < 3; index += 1) {
      const { id } = await createTestRequest(user, clinic);
      await readBody(user.post(`/me/booking-requests/${id}/cancel`));
    }

    expect((await postRequest(user, clinic)).status).toBe(201);
  });

  it('offers only the dentists who have a public page', async () => {
    const dentist = await addTestMember(clinic, 'dentist');
    await readBody(putProfile(dentist.user));

    const { dentists } = await readBody(
      user.get(`/me/rebookable-clinics/${clinic.id}`),
    );

    expect(dentists).toEqual([
      { userId: dentist.user.id, displayName: 'Dr. Salma Nour' },
    ]);
  });
});
