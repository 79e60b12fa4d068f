import { describe, expect, it } from 'vitest';
import {
  anonymousClient,
  createTestClinic,
  createTestOrganisation,
  signInUser,
} from '../support/accounts.js';
import {
  countStatuses,
  createClient,
  sendConcurrently,
} from '../support/client.js';
import { uploadTestFile } from '../support/files.js';
import { dependencies, startTestServer } from '../support/server.js';

it('returns problem details for an unknown route', async () => {
  const response = await anonymousClient.get('/missing');

  expect(response.type).toBe('application/problem+json');
  expect(response.body).toMatchObject({ status: 404, code: 'not_found' });
});

it('returns 400 for a body that is not JSON', async () => {
  const response = await anonymousClient.post('/auth/code', '{"channel":', {
    'Content-Type': 'application/json',
  });

  expect(response.status).toBe(400);
});

it('returns 413 for a body over the size limit', async () => {
  const response = await anonymousClient.post('/auth/code', {
    destination: 'a'.repeat(300_000),
  });

  expect(response.status).toBe(413);
});

it('lists each invalid field in a 422', async () => {
  const clinic = await createTestClinic();

  const response = await clinic.post('/patients', {
    birthDate: '2027-02-30',
    fileNumber: '1'.repeat(41),
  });

  expect(response.body.errors).toEqual([
    { field: 'name', code: 'required' },
    { field: 'birthDate', code: 'invalid' },
    { field: 'fileNumber', code: 'too_long' },
  ]);
});

it('returns 422 for text with a NUL character', async () => {
  const clinic = await createTestClinic();

  const response = await clinic.post('/patients', { name: 'Mona\0' });

  expect(response.status).toBe(422);
});

it('returns 422 for a cursor that the server did not issue', async () => {
  const clinic = await createTestClinic();

  const response = await clinic.get('/invoices', { cursor: 'abc' });

  expect(response.body.errors).toEqual([{ field: 'cursor', code: 'invalid' }]);
});

it('returns 403 for a clinic route of a lab', async () => {
  const lab = await createTestOrganisation({ type: 'lab' });

  const response = await lab.get('/patients');

  expect(response.status).toBe(403);
});

it('returns 429 with Retry-After beyond RATE_LIMIT_PER_MINUTE', async () => {
  const server = await startTestServer({
    config: { ...dependencies.config, RATE_LIMIT_PER_MINUTE: 1 },
  });
  const client = createClient({ server, token: (await signInUser()).token });
  await client.get('/me');

  const response = await client.get('/me');

  expect(response.status).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

it('treats a name of invisible characters as missing', async () => {
  const clinic = await createTestClinic();

  const response = await clinic.post('/patients', { name: '\u200f \u200e' });

  expect(response.body.errors).toEqual([{ field: 'name', code: 'required' }]);
});

it('returns 422 for a name whose decomposed form would not fit in a cursor', async () => {
  const clinic = await createTestClinic();

  const response = await clinic.post('/patients', {
    name: '\u3316'.repeat(120),
  });

  expect(response.body.errors).toEqual([{ field: 'name', code: 'too_long' }]);
});

describe('thumbnails', () => {
  async function requestThumbnails(requestCount) {
    const user = await signInUser();
    const file = await uploadTestFile(user);
    const server = await startTestServer({
      config: { ...dependencies.config, RATE_LIMIT_PER_MINUTE: 1 },
    });
    const client = createClient({ server, token: user.token });
    const responses = await sendConcurrently(requestCount, () =>
      client.get(`/me/files/${file.id}`, { variant: 'thumbnail' }),
    );
    return { client, responses };
  }

  it('do not count towards RATE_LIMIT_PER_MINUTE', async () => {
    const { client } = await requestThumbnails(3);

    const response = await client.patch('/me', { displayName: 'Dr. Salma' });

    expect(response.status).toBe(200);
  });

  it('are limited to five times RATE_LIMIT_PER_MINUTE', async () => {
    const { responses } = await requestThumbnails(6);

    expect(countStatuses(responses)).toEqual({ 200: 5, 429: 1 });
  });
});
