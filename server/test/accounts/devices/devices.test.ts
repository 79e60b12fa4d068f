import { beforeEach, expect, it } from 'vitest';
import { signInUser } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  sendTestNotification,
  startLongPoll,
} from '../../support/notifications.js';
import { clock } from '../../support/server.js';

let phone;

beforeEach(async () => {
  phone = await signInUser();
});

function signInAgain() {
  clock.advanceTime({ minutes: 5 });
  return signInUser({ destination: phone.destination });
}

function registerDevice(client, pushToken, name = 'Pixel 9') {
  return readBody(
    client.post('/me/devices', { pushToken, platform: 'android', name }),
  );
}

async function listDevices(client) {
  const { items } = await readBody(client.get('/me/devices'));
  return items;
}

it('keeps one record for a session that registers twice', async () => {
  await registerDevice(phone, 'phone-token');

  await registerDevice(phone, 'phone-token', 'Renamed');

  expect(await listDevices(phone)).toMatchObject([
    { name: 'Renamed', platform: 'android', isCurrent: true },
  ]);
});

it('lists a session that has not registered', async () => {
  await registerDevice(phone, 'phone-token');

  await signInAgain();

  expect(await listDevices(phone)).toMatchObject([
    { platform: null, isCurrent: false },
    { isCurrent: true },
  ]);
});

it('removes the record on sign-out', async () => {
  await registerDevice(phone, 'phone-token');
  const tablet = await signInAgain();
  const { id } = await registerDevice(tablet, 'tablet-token');

  await phone.post('/auth/sign-out');

  expect(await listDevices(tablet)).toMatchObject([{ id }]);
});

it('ends the long poll of a device that another one signs out', async () => {
  const { id } = await registerDevice(phone, 'phone-token');
  const tablet = await signInAgain();
  const poll = await startLongPoll(phone);

  await tablet.delete(`/me/devices/${id}`);

  expect((await poll.response).status).toBe(401);
});

it("returns 404 for another user's device", async () => {
  const { id } = await registerDevice(phone, 'phone-token');
  const otherUser = await signInUser();

  const response = await otherUser.delete(`/me/devices/${id}`);

  expect(response.status).toBe(404);
});

it("revokes the installation's previous session", async () => {
  await registerDevice(phone, 'phone-token');

  await registerDevice(await signInAgain(), 'phone-token');

  expect((await phone.get('/me')).status).toBe(401);
});

it("keeps another user's session that has the same token", async () => {
  await registerDevice(phone, 'phone-token');

  await registerDevice(await signInUser(), 'phone-token');

  expect((await phone.get('/me')).status).toBe(200);
});

it('returns a cursor that starts at the sign-in', async () => {
  await sendTestNotification(phone, 'before_sign_in');
  const tablet = await signInAgain();
  await sendTestNotification(phone, 'after_sign_in');

  const { cursor } = await registerDevice(tablet, 'tablet-token');

  const { items } = await readBody(tablet.get('/notifications', { cursor }));
  expect(items).toMatchObject([{ params: { label: 'after_sign_in' } }]);
});
