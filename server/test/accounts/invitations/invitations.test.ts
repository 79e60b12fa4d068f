import { beforeEach, expect, it } from 'vitest';
import {
  createTestClinic,
  createTestOrganisation,
  signInUser,
} from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { clock } from '../../support/server.js';

let clinic;
let invitee;
let invitation;

beforeEach(async () => {
  clinic = await createTestClinic();
  invitee = await signInUser();
  const nationalNumber = invitee.destination.replace('+20', '0');
  invitation = await readBody(
    clinic.post('/invitations', {
      destination: nationalNumber,
      role: 'dentist',
    }),
  );
});

function acceptInvitation(user = invitee) {
  return user.post(`/me/invitations/${invitation.id}/accept`);
}

it('lists an invitation to a national number for its invitee', async () => {
  const response = await invitee.get('/me/invitations');

  expect(response.body.items).toMatchObject([
    { organisationName: 'Nile Smile Clinic', role: 'dentist' },
  ]);
});

it('gives no access before the invitee accepts', async () => {
  const response = await invitee.get(`${clinic.basePath}/patients`);

  expect(response.status).toBe(403);
});

it('starts the membership when the invitee accepts', async () => {
  const response = await acceptInvitation();

  expect(response.body.memberships).toMatchObject([
    { orgId: clinic.id, role: 'dentist', treatsPatients: true },
  ]);
});

it('returns 404 when another user accepts', async () => {
  const response = await acceptInvitation(await signInUser());

  expect(response.status).toBe(404);
});

it('returns 404 after 7 days', async () => {
  clock.advanceTime({ days: 7 });

  expect((await acceptInvitation()).status).toBe(404);
});

it('returns 404 after the owner revokes it', async () => {
  await clinic.delete(`/invitations/${invitation.id}`);

  expect((await acceptInvitation()).status).toBe(404);
});

it("removes a declined invitation from the owner's list", async () => {
  await invitee.post(`/me/invitations/${invitation.id}/decline`);

  expect((await clinic.get('/invitations')).body.items).toEqual([]);
});

it('returns 422 for the destination of a member', async () => {
  const response = await clinic.post('/invitations', {
    destination: clinic.user.destination,
    role: 'staff',
  });

  expect(response.body.errors).toEqual([
    { field: 'destination', code: 'already_member' },
  ]);
});

it('returns 422 for a clinic role in a lab', async () => {
  const lab = await createTestOrganisation({ type: 'lab' });

  const response = await lab.post('/invitations', {
    destination: invitee.destination,
    role: 'dentist',
  });

  expect(response.body.errors).toEqual([{ field: 'role', code: 'invalid' }]);
});
