import { createClient, readBody } from './client.js';
import { codeSender } from './server.js';

export const anonymousClient = createClient();

let phoneCount = 0;

export function generatePhoneNumber() {
  phoneCount += 1;
  return `+20122${String(phoneCount).padStart(7, '0')}`;
}

/** Requests a sign-in code and returns it. */
export async function requestCode(destination, channel = 'phone') {
  const sent = await readBody(
    anonymousClient.post('/auth/code', { channel, destination }),
  );
  const [message] = codeSender.send.mock.calls.findLast(
    ([call]) => call.destination === sent.destination,
  );
  return message.code;
}

/** Returns a client for the user, with their `id`, `destination` and `token`. */
export async function signInUser({
  destination = generatePhoneNumber(),
  displayName = 'Dr. Karim Adel',
} = {}) {
  const code = await requestCode(
    destination,
    destination.includes('@') ? 'email' : 'phone',
  );
  const { token, user } = await readBody(
    anonymousClient.post('/auth/verify', { destination, code }),
  );
  const client = createClient({ token });
  await readBody(client.patch('/me', { displayName }));
  return { ...client, id: user.id, destination, token };
}

/** Returns a client that acts as `user` under `/organisations/{id}`. */
export function createMemberClient(organisationId, user) {
  const basePath = `/organisations/${organisationId}`;
  return {
    ...createClient({ token: user.token, basePath }),
    id: organisationId,
    basePath,
    user,
  };
}

export const ORGANISATION_FIELDS = {
  type: 'clinic',
  name: 'Nile Smile Clinic',
  country: 'EG',
  city: 'Cairo',
  address: '12 El Nasr Street',
  timeZone: 'Africa/Cairo',
  currency: 'EGP',
};

/** Returns the member client of the owner. */
export async function createTestOrganisation({ owner = undefined, ...fields }) {
  const user = owner ?? (await signInUser());
  const organisation = await readBody(
    user.post('/organisations', { ...ORGANISATION_FIELDS, ...fields }),
  );
  return createMemberClient(organisation.id, user);
}

/** Returns the member client of the owner, who treats patients. */
export function createTestClinic(fields = {}) {
  return createTestOrganisation({ type: 'clinic', ...fields });
}

/** Returns the member client of the new member. */
export async function addTestMember(
  organisation,
  role,
  existingUser = undefined,
) {
  const user =
    existingUser ?? (await signInUser({ displayName: 'Dr. Salma Nour' }));
  const invitation = await readBody(
    organisation.post('/invitations', { destination: user.destination, role }),
  );
  await readBody(user.post(`/me/invitations/${invitation.id}/accept`));
  return createMemberClient(organisation.id, user);
}
