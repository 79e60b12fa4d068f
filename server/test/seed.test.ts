import { expect, it } from 'vitest';
import { seedDemo } from '../dev/seed/seedDemo.js';
import { createContext } from '../src/context.js';
import { runInTransaction } from '../src/db/runInTransaction.js';
import { signInUser } from './support/accounts.js';
import { readBody } from './support/client.js';
import { clock, dependencies } from './support/server.js';

it('gives the demo dentist upcoming bookings at both clinics', async () => {
  clock.setTime(new Date());
  await runInTransaction(createContext(dependencies), seedDemo);
  const dentist = await signInUser({ destination: '+201000000002' });

  const { items } = await readBody(dentist.get('/me/bookings'));

  expect(new Set(items.map(booking => booking.clinicName))).toEqual(
    new Set(['Nile Smile Clinic', 'Maadi Dental']),
  );
});
