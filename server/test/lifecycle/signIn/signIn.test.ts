import { beforeEach, describe, expect, it } from 'vitest';
import { createLogger } from '../../../src/logger.js';
import {
  anonymousClient,
  generatePhoneNumber,
  requestCode,
  signInUser,
} from '../../support/accounts.js';
import {
  countStatuses,
  createClient,
  sendConcurrently,
} from '../../support/client.js';
import {
  clock,
  codeSender,
  dependencies,
  queryDatabase,
  startTestServer,
} from '../../support/server.js';

let phone;

beforeEach(() => {
  phone = generatePhoneNumber();
});

function postCodeRequest(destination = phone, client = anonymousClient) {
  return client.post('/auth/code', { channel: 'phone', destination });
}

function verifyCode(code, destination = phone) {
  return anonymousClient.post('/auth/verify', {
    destination,
    code,
    country: 'EG',
  });
}

function sendWrongCodes(tryCount, correctCode, destination = phone) {
  const wrongCode = correctCode === '000000' ? '111111' : '000000';
  return sendConcurrently(tryCount, () => verifyCode(wrongCode, destination));
}

describe('codes', () => {
  it('creates an account without a name on the first sign-in', async () => {
    const response = await verifyCode(await requestCode(phone));

    expect(response.body.user).toMatchObject({
      phone,
      displayName: '',
      country: 'EG',
      memberships: [],
    });
  });

  it('signs phone and WhatsApp into the same account', async () => {
    const user = await signInUser({ destination: phone });

    const response = await verifyCode(await requestCode(phone, 'whatsapp'));

    expect(response.body.user.id).toBe(user.id);
  });

  it('ignores the case of an email address', async () => {
    const code = await requestCode(' Mona@Example.com ', 'email');

    const response = await verifyCode(code, 'MONA@example.com');

    expect(response.body.user.email).toBe('mona@example.com');
  });

  it.each(['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'])(
    'accepts a code typed in the digits %s',
    async digits => {
      const code = await requestCode(phone);

      const response = await verifyCode(
        code.replace(/\d/g, digit => digits[digit]),
      );

      expect(response.status).toBe(200);
    },
  );

  it('accepts a code once', async () => {
    const code = await requestCode(phone);

    const responses = await sendConcurrently(3, () => verifyCode(code));

    expect(countStatuses(responses)).toEqual({ 200: 1, 422: 2 });
  });

  it('rejects a code after 10 minutes', async () => {
    const code = await requestCode(phone);
    clock.advanceTime({ minutes: 10 });

    const response = await verifyCode(code);

    expect(response.body.errors).toEqual([
      { field: 'code', code: 'wrong_code' },
    ]);
  });

  it('keeps an earlier code valid after a resend', async () => {
    const firstCode = await requestCode(phone);
    await requestCode(phone);

    const response = await verifyCode(firstCode);

    expect(response.status).toBe(200);
  });

  it('stores a hash instead of the code', async () => {
    const code = await requestCode(phone);

    const [row] = await queryDatabase(
      'SELECT code_hash FROM sign_in_codes WHERE destination = $1',
      [phone],
    );

    expect(row.code_hash).not.toContain(code);
  });
});

describe('sending', () => {
  it('returns the same response before and after the account exists', async () => {
    const before = await postCodeRequest();
    await signInUser({ destination: phone });

    const after = await postCodeRequest();

    expect([after.status, after.body]).toEqual([before.status, before.body]);
  });

  it('reports a failed delivery', async () => {
    const server = await startTestServer({ logger: createLogger('silent') });
    codeSender.send.mockRejectedValueOnce(new Error('gateway timeout'));

    const response = await postCodeRequest(phone, createClient({ server }));

    expect(response.body).toMatchObject({
      status: 502,
      code: 'delivery_failed',
    });
  });

  it('rejects a channel that is not configured', async () => {
    const server = await startTestServer({
      codeSender: { ...codeSender, channels: ['email'] },
    });

    const response = await postCodeRequest(phone, createClient({ server }));

    expect(response.body.errors).toEqual([
      { field: 'channel', code: 'invalid' },
    ]);
  });

  it('sends at most five codes to a destination in 15 minutes', async () => {
    const responses = await sendConcurrently(7, () => postCodeRequest());

    expect(countStatuses(responses)).toEqual({ 200: 5, 429: 2 });
  });

  it('limits the codes requested from one IP address', async () => {
    const server = await startTestServer({
      config: { ...dependencies.config, CODES_PER_IP_PER_HOUR: 2 },
    });
    clock.advanceTime({ years: 1 });

    const responses = await sendConcurrently(3, () =>
      postCodeRequest(generatePhoneNumber(), createClient({ server })),
    );

    expect(countStatuses(responses)).toEqual({ 200: 2, 429: 1 });
  });
});

describe('lockout', () => {
  it('rejects the correct code for 15 minutes after five failed attempts', async () => {
    const code = await requestCode(phone);
    await sendWrongCodes(5, code);

    const response = await verifyCode(code);

    expect([response.status, response.headers['retry-after']]).toEqual([
      429,
      '900',
    ]);
  });

  it('locks on the fifth of 20 concurrent attempts', async () => {
    const responses = await sendWrongCodes(20, await requestCode(phone));

    expect(countStatuses(responses)).toEqual({ 422: 4, 429: 16 });
  });

  it('counts attempts across formats of the number', async () => {
    const code = await requestCode(phone);
    await sendWrongCodes(2, code, phone.replace('+20', '0'));
    await sendWrongCodes(3, code, phone.replace('+20', '0020 '));

    const response = await verifyCode(code);

    expect(response.status).toBe(429);
  });

  it('keeps the failure count across a resend', async () => {
    await sendWrongCodes(4, await requestCode(phone));

    const [response] = await sendWrongCodes(1, await requestCode(phone));

    expect(response.status).toBe(429);
  });

  it('ends after 15 minutes', async () => {
    await sendWrongCodes(5, await requestCode(phone));
    clock.advanceTime({ minutes: 15 });

    const response = await verifyCode(await requestCode(phone));

    expect(response.status).toBe(200);
  });
});

describe('tokens', () => {
  it.each([
    [89, 200],
    [90, 401],
  ])(
    'responds to a token that is %i days old with %i',
    async (days, expectedStatus) => {
      const user = await signInUser();
      clock.advanceTime({ days });

      const response = await user.get('/me');

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('revokes the token on sign-out', async () => {
    const user = await signInUser();
    await user.post('/auth/sign-out');

    const response = await user.get('/me');

    expect(response.status).toBe(401);
  });

  it('rejects a token without its signature', async () => {
    const { token } = await signInUser();

    const response = await createClient({
      token: token.replace(/[^.]+$/, ''),
    }).get('/me');

    expect(response.status).toBe(401);
  });
});
