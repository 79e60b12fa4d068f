import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic, signInUser } from '../../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';
import { createTestAppointment } from '../../support/clinicRecords.js';
import { listNotifications } from '../../support/notifications.js';
import {
  createLinkablePatient,
  createLinkCode,
  createReturningUser,
  createTestDependant,
  createTestRequest,
  linkGuardian,
  linkOwnAccount,
  listItems,
  postAcceptance,
  postLink,
  unlinkAccount,
} from '../../support/patientView.js';

let clinic;
let patient;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createLinkablePatient(clinic);
});

it('does not link a record whose phone number matches an account', async () => {
  const user = await signInUser();
  const { id } = await createLinkablePatient(clinic, {
    phone: user.destination,
  });
  await createTestAppointment(clinic, { patientId: id });

  expect(await listItems(user, '/me/patient-links')).toEqual([]);
  expect(await listItems(user, '/me/appointments')).toEqual([]);
});

it('shows the clinic who is linked', async () => {
  const guardian = await linkGuardian(clinic, patient);

  expect(
    await listItems(clinic, `/patients/${patient.id}/links`),
  ).toMatchObject([
    {
      displayName: 'Hoda Kamel',
      destination: guardian.destination,
      relation: 'daughter',
    },
  ]);
});

it('links two of four concurrent guardians', async () => {
  const attempts = await sendConcurrently(4, async () => {
    const user = await signInUser();
    const { id } = await createTestDependant(user);
    return {
      user,
      dependantId: id,
      code: await createLinkCode(clinic, patient),
    };
  });

  const responses = await Promise.all(
    attempts.map(({ user, code, dependantId }) =>
      postLink(user, code, { dependantId }),
    ),
  );

  expect(countStatuses(responses)).toEqual({ 201: 2, 409: 2 });
});

it("links the patient's own account beside two guardians", async () => {
  await sendConcurrently(2, () => linkGuardian(clinic, patient));

  const response = await postLink(
    await signInUser(),
    await createLinkCode(clinic, patient),
  );

  expect(response.status).toBe(201);
});

it('refuses a second account that claims the record as its own', async () => {
  await linkOwnAccount(clinic, patient);

  const response = await postLink(
    await signInUser(),
    await createLinkCode(clinic, patient),
  );

  expect(response.body.code).toBe('own_account_exists');
});

it('refuses a second link from one account to one record', async () => {
  const guardian = await linkGuardian(clinic, patient);

  const response = await postLink(
    guardian,
    await createLinkCode(clinic, patient),
  );

  expect(response.body.code).toBe('record_already_linked');
});

describe("a linked user who enters a relative's code as their own", () => {
  let user;
  let code;
  let response;

  beforeEach(async () => {
    user = await linkOwnAccount(clinic, patient);
    code = await createLinkCode(clinic, await createLinkablePatient(clinic));
    response = await postLink(user, code);
  });

  it('is refused', () => {
    expect(response.body.code).toBe('family_member_already_linked');
  });

  it('can still use the code for a dependant', async () => {
    const { id } = await createTestDependant(user);

    expect((await postLink(user, code, { dependantId: id })).status).toBe(201);
  });
});

it("returns 404 for another user's dependant", async () => {
  const { id } = await createTestDependant(await signInUser());

  const response = await postLink(
    await signInUser(),
    await createLinkCode(clinic, patient),
    { dependantId: id },
  );

  expect(response.status).toBe(404);
});

describe('ending a link', () => {
  let user;
  let linksPath;

  beforeEach(async () => {
    user = await createReturningUser(clinic);
    linksPath = `/patients/${user.link.patientId}/links`;
  });

  it('is possible for the user', async () => {
    await user.delete(`/me/patient-links/${user.link.id}`);

    expect(await listItems(clinic, linksPath)).toEqual([]);
  });

  it('is possible for the clinic', async () => {
    await unlinkAccount(clinic, user.link);

    expect(await listItems(user, '/me/patient-links')).toEqual([]);
  });

  it('returns 404 to another user', async () => {
    const otherUser = await signInUser();

    expect(
      (await otherUser.delete(`/me/patient-links/${user.link.id}`)).status,
    ).toBe(404);
  });

  it('returns 404 to another clinic that names its own patient', async () => {
    const otherClinic = await createTestClinic();
    const { id } = await createLinkablePatient(otherClinic);

    expect(
      (await otherClinic.delete(`/patients/${id}/links/${user.link.id}`))
        .status,
    ).toBe(404);
  });

  it('revokes unused codes when the clinic ends it', async () => {
    const spareCode = await createLinkCode(clinic, { id: user.link.patientId });

    await unlinkAccount(clinic, user.link);

    expect((await postLink(user, spareCode)).status).toBe(422);
  });

  it('withdraws the pending request', async () => {
    await createTestRequest(user, clinic);

    await unlinkAccount(clinic, user.link);

    expect(await listItems(clinic, '/booking-requests')).toEqual([]);
  });

  it("removes the record's notifications from the user's inbox", async () => {
    await readBody(
      postAcceptance(clinic, await createTestRequest(user, clinic)),
    );

    await unlinkAccount(clinic, user.link);

    expect(await listNotifications(user)).toEqual([]);
  });

  it('is recorded in the audit log, after its start', async () => {
    await unlinkAccount(clinic, user.link);

    expect(
      await listItems(clinic, '/audit-log', { category: 'patients' }),
    ).toMatchObject([
      {
        action: 'account_unlinked',
        actorUserId: clinic.user.id,
        memberName: 'Mona Hassan',
      },
      { action: 'account_linked', actorUserId: user.id },
    ]);
  });
});
