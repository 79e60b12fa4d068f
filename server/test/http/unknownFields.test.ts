import { expect, it } from 'vitest';
import { signInUser } from '../support/accounts.js';

const user = await signInUser();

it('names the unknown field of a PATCH that has no known one', async () => {
  const response = await user.patch('/me', { fullName: 'Dr. Salma Nour' });

  expect(response.body).toMatchObject({
    status: 422,
    errors: [{ field: 'fullName', code: 'invalid' }],
  });
});

it('ignores an unknown field of a PATCH that also has a known one', async () => {
  const response = await user.patch('/me', { locale: 'ar', theme: 'dark' });

  expect(response.body).toMatchObject({ locale: 'ar' });
});

it('accepts a PATCH without fields', async () => {
  const response = await user.patch('/me', {});

  expect(response.status).toBe(200);
});
