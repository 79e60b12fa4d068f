import { beforeEach, describe, expect, it } from 'vitest';
import {
  generatePhoneNumber,
  requestCode,
  signInUser,
} from '../../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';

let user;

beforeEach(async () => {
  user = await signInUser();
});

async function putVerifiedDestination(destination, channel = 'phone') {
  return user.put('/me/destination', {
    destination,
    code: await requestCode(destination, channel),
  });
}

/** No code has been sent to `destination`, so every code is wrong. */
function putUnverifiedDestination(destination) {
  return user.put('/me/destination', { destination, code: '123456' });
}

it('adds an email address beside the phone number', async () => {
  const response = await putVerifiedDestination('Karim@Example.com', 'email');

  expect(response.body).toMatchObject({
    phone: user.destination,
    email: 'karim@example.com',
  });
});

it('lets the new number sign in to the same account', async () => {
  const destination = generatePhoneNumber();

  await readBody(putVerifiedDestination(destination));

  expect((await signInUser({ destination })).id).toBe(user.id);
});

it('makes the old number available to another account', async () => {
  await readBody(putVerifiedDestination(generatePhoneNumber()));

  expect((await signInUser({ destination: user.destination })).id).not.toBe(
    user.id,
  );
});

it('refuses the code of another destination', async () => {
  const code = await requestCode(user.destination);

  const response = await user.put('/me/destination', {
    destination: generatePhoneNumber(),
    code,
  });

  expect(response.body.errors).toEqual([{ field: 'code', code: 'wrong_code' }]);
});

it('locks the destination on the fifth wrong code', async () => {
  const destination = generatePhoneNumber();

  const responses = await sendConcurrently(5, () =>
    putUnverifiedDestination(destination),
  );

  expect(countStatuses(responses)).toEqual({ 422: 4, 429: 1 });
});

describe("another account's destination", () => {
  it('gets the same response as an unused one while the code is wrong', async () => {
    const { destination } = await signInUser();
    const expectedResponse = await putUnverifiedDestination(
      generatePhoneNumber(),
    );

    const response = await putUnverifiedDestination(destination);

    expect(response.body).toEqual(expectedResponse.body);
  });

  it('is refused once the code is right', async () => {
    const { destination } = await signInUser();

    const response = await putVerifiedDestination(destination);

    expect(response.body).toMatchObject({
      status: 409,
      code: 'destination_taken',
    });
  });
});
