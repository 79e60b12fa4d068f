import { beforeEach, describe, expect, it } from 'vitest';
import {
  addTestMember,
  createTestClinic,
  signInUser,
} from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  COMPLETION_TIME,
  deleteOrganisation,
  LAST_UNDO_TIME,
  postRestore,
} from '../../support/deletion.js';
import { listNotificationCodes } from '../../support/notifications.js';
import {
  createLinkablePatient,
  createLinkCode,
  createReturningUser,
  createTestRequest,
  linkGuardian,
  listItems,
  postAcceptance,
  postLink,
} from '../../support/patientView.js';
import { clock } from '../../support/server.js';
import {
  buildShift,
  createTestDaysOff,
  setDentistHours,
} from '../../support/workingHours.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

describe('a deletion', () => {
  it('accepts the name in any letter case, and completes in 30 days', async () => {
    const response = await clinic.post('/deletion', {
      name: 'nile smile clinic ',
    });

    expect(response.body).toEqual({ completesAt: COMPLETION_TIME });
  });

  it('refuses another name', async () => {
    const response = await clinic.post('/deletion', { name: 'Nile Smile' });

    expect(response.body.errors).toEqual([
      { field: 'name', code: 'name_mismatch' },
    ]);
  });

  it('is refused to a member who is not an owner', async () => {
    const frontDesk = await addTestMember(clinic, 'frontdesk');

    const response = await frontDesk.post('/deletion', {
      name: 'Nile Smile Clinic',
    });

    expect(response.status).toBe(403);
  });

  it('revokes the invitations', async () => {
    const invitee = await signInUser();
    await readBody(
      clinic.post('/invitations', {
        destination: invitee.destination,
        role: 'staff',
      }),
    );

    await deleteOrganisation(clinic);

    expect(await listItems(invitee, '/me/invitations')).toEqual([]);
  });

  it('revokes the link codes', async () => {
    const code = await createLinkCode(
      clinic,
      await createLinkablePatient(clinic),
    );

    await deleteOrganisation(clinic);

    const response = await postLink(await signInUser(), code);
    expect(response.body.errors).toEqual([
      { field: 'code', code: 'wrong_link_code' },
    ]);
  });

  it("replaces a member's notifications with one of the deletion", async () => {
    const frontDesk = await addTestMember(clinic, 'frontdesk');
    await createTestRequest(await createReturningUser(clinic), clinic);

    await deleteOrganisation(clinic);

    expect(await listNotificationCodes(frontDesk.user)).toEqual([
      'organisation_deleted',
    ]);
  });

  it("replaces a patient's notifications with those of the deletion and the cancelled visit", async () => {
    const user = await createReturningUser(clinic);
    await readBody(
      postAcceptance(clinic, await createTestRequest(user, clinic)),
    );

    await deleteOrganisation(clinic);

    expect(await listNotificationCodes(user)).toEqual([
      'organisation_deleted',
      'appointment_deleted',
    ]);
  });

  it("does not change the owner's other organisation or its notifications", async () => {
    const otherClinic = await createTestClinic({ owner: clinic.user });
    await createTestRequest(
      await createReturningUser(otherClinic),
      otherClinic,
    );

    await deleteOrganisation(clinic);

    expect(await listItems(otherClinic, '/booking-requests')).toHaveLength(1);
    expect(await listNotificationCodes(clinic.user)).toEqual([
      'booking_request_received',
    ]);
  });
});

describe('a deleted organisation', () => {
  it('is listed for each of its owners', async () => {
    const coOwner = await addTestMember(clinic, 'owner');
    await deleteOrganisation(clinic);

    expect(await listItems(coOwner.user, '/me/deleted-organisations')).toEqual([
      {
        id: clinic.id,
        type: 'clinic',
        name: 'Nile Smile Clinic',
        completesAt: COMPLETION_TIME,
      },
    ]);
  });

  it('cannot be restored by a member who is not an owner', async () => {
    const frontDesk = await addTestMember(clinic, 'frontdesk');
    await deleteOrganisation(clinic);

    expect((await postRestore(frontDesk)).status).toBe(404);
  });

  it('cannot be restored by the owner of another deleted organisation', async () => {
    const otherClinic = await createTestClinic();
    await deleteOrganisation(otherClinic);
    await deleteOrganisation(clinic);

    expect(
      (await postRestore({ id: clinic.id, user: otherClinic.user })).status,
    ).toBe(404);
  });

  it.each([
    [LAST_UNDO_TIME, 200],
    [COMPLETION_TIME, 404],
  ])('responds to a restore at %s with %i', async (instant, status) => {
    await deleteOrganisation(clinic);
    clock.setTime(instant);

    expect((await postRestore(clinic)).status).toBe(status);
  });
});

describe('a restore', () => {
  it('does not publish an organisation that was unpublished', async () => {
    await deleteOrganisation(clinic);

    expect(await readBody(postRestore(clinic))).toMatchObject({
      published: false,
    });
  });

  it('follows the deletion in the audit log', async () => {
    await deleteOrganisation(clinic);

    await readBody(postRestore(clinic));

    expect(await listItems(clinic, '/audit-log')).toMatchObject([
      { action: 'organisation_restored' },
      { action: 'organisation_deleted' },
    ]);
  });

  it('notifies the members', async () => {
    const dentist = await addTestMember(clinic, 'dentist');
    await deleteOrganisation(clinic);

    await readBody(postRestore(clinic));

    expect(await listNotificationCodes(dentist.user)).toEqual([
      'organisation_restored',
      'organisation_deleted',
    ]);
  });

  it.each(['/members', '/working-hours'])(
    'restores %s unchanged',
    async path => {
      const { user: dentist } = await addTestMember(clinic, 'dentist');
      await setDentistHours(clinic, dentist.id, buildShift('10:00', '14:00'));
      await createTestDaysOff(clinic, { dentistUserId: dentist.id });
      const expectedBody = await readBody(clinic.get(path));
      await deleteOrganisation(clinic);

      await readBody(postRestore(clinic));

      expect(await readBody(clinic.get(path))).toEqual(expectedBody);
    },
  );

  it('omits the link of a dependant who was removed after the deletion', async () => {
    const guardian = await linkGuardian(
      clinic,
      await createLinkablePatient(clinic),
    );
    await deleteOrganisation(clinic);
    await readBody(
      guardian.delete(`/me/dependants/${guardian.link.dependantId}`),
    );

    await readBody(postRestore(clinic));

    expect(await listItems(guardian, '/me/patient-links')).toEqual([]);
  });
});
