import { beforeEach, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createExternalLabCase,
  getLabCase,
  moveLabCase,
} from '../../support/labCases.js';
import { clock } from '../../support/server.js';

let clinic;
let labCase;
let casePath;

beforeEach(async () => {
  clinic = await createTestClinic();
  labCase = await createExternalLabCase(clinic);
  casePath = `/lab-cases/${labCase.id}`;
});

it('lets the clinic move the case', async () => {
  await moveLabCase(clinic, labCase, 'delivered');

  expect(await getLabCase(clinic, labCase)).toMatchObject({
    status: 'delivered',
  });
});

it('lets the clinic set the price', async () => {
  const priced = await readBody(clinic.patch(casePath, { price: '650' }));

  expect(priced).toMatchObject({ price: '650.00', currency: 'EGP' });
});

it("lets the clinic correct the provider's name after work has started", async () => {
  await moveLabCase(clinic, labCase, 'ready');

  const edited = await readBody(
    clinic.patch(casePath, { externalProviderName: 'El Nour Lab' }),
  );

  expect(edited.providerName).toBe('El Nour Lab');
});

it('lets the clinic delete a delivered case', async () => {
  await moveLabCase(clinic, labCase, 'delivered');

  const response = await clinic.delete(casePath);

  expect(response.status).toBe(204);
});

it('suggests each typed name once, latest first', async () => {
  await createExternalLabCase(clinic);
  clock.advanceTime({ minutes: 1 });
  await createExternalLabCase(clinic, { externalProviderName: 'El Nour Lab' });

  const { items } = await readBody(
    clinic.get('/external-providers', { kind: 'lab_case' }),
  );

  expect(items).toEqual([{ name: 'El Nour Lab' }, { name: 'El Amal Lab' }]);
});
