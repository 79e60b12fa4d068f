import { expect, it } from 'vitest';
import { createTestClinic } from '../support/accounts.js';
import { readBody } from '../support/client.js';
import { createTestPatient } from '../support/clinicRecords.js';

const clinic = await createTestClinic();
await createTestPatient(clinic, { name: 'Chloé Dupont', phone: '01001234567' });
await createTestPatient(clinic, {
  name: 'فاطمة إبراهيم مصطفى',
  fileNumber: 'A-0093',
});
await createTestPatient(clinic, { name: 'Иван Петров' });

async function searchNames(query) {
  const { items } = await readBody(clinic.get('/patients', { query }));
  return items.map(patient => patient.name);
}

it.each([
  ['part of a word', 'upon', 'Chloé Dupont'],
  ['words in another order', 'dupont chl', 'Chloé Dupont'],
  ['another case without accents', 'CHLOE', 'Chloé Dupont'],
  ['another case in Cyrillic', 'иван', 'Иван Петров'],
  ['Arabic letter variants', 'فاطمه ابراهيم مصطفي', 'فاطمة إبراهيم مصطفى'],
  ['Arabic vowel marks and tatweel', 'فَاطِـمَة', 'فاطمة إبراهيم مصطفى'],
  ['a national phone number', '(0100) 123-4567', 'Chloé Dupont'],
  ['an international phone number', '+20 100 123 4567', 'Chloé Dupont'],
  ['a phone number with the 00 prefix', '00201001234567', 'Chloé Dupont'],
  ['Arabic-Indic digits', '٤٥٦٧', 'Chloé Dupont'],
  ['a file number', 'a-0093', 'فاطمة إبراهيم مصطفى'],
])('matches %s', async (_description, query, expectedName) => {
  expect(await searchNames(query)).toEqual([expectedName]);
});

it.each(['%', '_', '\\'])('treats %s as text', async query => {
  expect(await searchNames(query)).toEqual([]);
});
