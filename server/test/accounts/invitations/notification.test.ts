import { beforeEach, expect, it } from 'vitest';
import { createTestClinic, signInUser } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { listNotifications } from '../../support/notifications.js';

let clinic;
let user;
let invitation;

function inviteUser() {
  return readBody(
    clinic.post('/invitations', {
      destination: user.destination,
      role: 'dentist',
    }),
  );
}

beforeEach(async () => {
  clinic = await createTestClinic();
  user = await signInUser();
  invitation = await inviteUser();
});

it('notifies an existing user of an invitation', async () => {
  expect(await listNotifications(user)).toMatchObject([
    { code: 'invitation_received', params: { name: 'Nile Smile Clinic' } },
  ]);
});

it('keeps one notification when the invitation is repeated', async () => {
  await inviteUser();

  expect(await listNotifications(user)).toHaveLength(1);
});

it.each([
  ['accepted', () => user.post(`/me/invitations/${invitation.id}/accept`)],
  ['declined', () => user.post(`/me/invitations/${invitation.id}/decline`)],
  ['revoked', () => clinic.delete(`/invitations/${invitation.id}`)],
])(
  'deletes the notification once the invitation is %s',
  async (_name, endInvitation) => {
    await readBody(endInvitation());

    expect(await listNotifications(user)).toEqual([]);
  },
);
