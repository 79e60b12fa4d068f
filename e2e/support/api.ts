// Arranges a test's data through the real API.
import { randomInt } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';

/** Each method returns the response body, and throws unless the status is 2xx. */
function createClient(token = undefined, basePath = '') {
  async function sendRequest(method, path, body) {
    const response = await fetch(
      process.env.PREVIEW_API_URL + basePath + path,
      {
        method,
        headers: {
          'Content-Type': 'application/json',
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify(body),
      },
    );
    if (!response.ok) {
      throw new Error(
        `${method} ${path} returned ${response.status}: ${await response.text()}`,
      );
    }
    return response.status === 204 ? undefined : response.json();
  }

  return {
    get: path => sendRequest('GET', path, undefined),
    post: (path, body = {}) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: path => sendRequest('DELETE', path, undefined),
  };
}

export function generatePhoneNumber() {
  return `+2012${randomInt(10_000_000, 100_000_000)}`;
}

function listPrintedCodes(destination) {
  const lines = readFileSync(process.env.SERVER_LOG_PATH, 'utf8').split('\n');
  return lines
    .filter(line => line.includes(`SIGN-IN CODE for ${destination}:`))
    .map(line => line.slice(-6));
}

/** Calls `requestCode`, and returns the code that the server then prints for `destination`. */
export async function captureCode(destination, requestCode) {
  const previousCount = listPrintedCodes(destination).length;
  await requestCode();
  await expect
    .poll(() => listPrintedCodes(destination).length)
    .toBeGreaterThan(previousCount);
  return listPrintedCodes(destination).at(-1);
}

export async function createUser(displayName = 'Dr. Karim Adel') {
  const destination = generatePhoneNumber();
  const code = await captureCode(destination, () =>
    createClient().post('/auth/code', { channel: 'phone', destination }),
  );
  const { token, user } = await createClient().post('/auth/verify', {
    destination,
    code,
  });
  const client = createClient(token);
  await client.patch('/me', { displayName });
  return { ...client, id: user.id, phone: destination, token };
}

function createMemberClient(organisationId, user) {
  return {
    ...createClient(user.token, `/organisations/${organisationId}`),
    id: organisationId,
    user,
  };
}

/** Returns a client that acts as the owner under `/organisations/{id}`. */
export async function createOrganisation({
  owner = undefined,
  ...fields
} = {}) {
  const user = owner ?? (await createUser());
  const organisation = await user.post('/organisations', {
    type: 'clinic',
    name: 'Nile Smile Clinic',
    country: 'EG',
    city: 'Cairo',
    address: '12 El Nasr Street',
    timeZone: 'Africa/Cairo',
    currency: 'EGP',
    ...fields,
  });
  return createMemberClient(organisation.id, user);
}

export async function addMember(organisation, role, user) {
  const invitation = await organisation.post('/invitations', {
    destination: user.phone,
    role,
  });
  await user.post(`/me/invitations/${invitation.id}/accept`);
  return createMemberClient(organisation.id, user);
}
