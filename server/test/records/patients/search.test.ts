import { expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestPatient } from '../../support/clinicRecords.js';

const clinic = await createTestClinic();
await createTestPatient(clinic, { name: 'Chloé Dupont', phone: '01001234567' });
await createTestPatient(clinic, {
  name: 'فاطمة إبراهيم مصطفى',
  fileNumber: 'A-0093',
});
await createTestPatient(clinic, { name: 'Иван Петров' });

async function createClinicWithPatients(names) {
  const newClinic = await createTestClinic();
  for (const name of names) {
    await createTestPatient(newClinic, { name });
  }
  return newClinic;
}

/** Returns the names on all pages. */
async function searchNames(query, searchedClinic = clinic, limit = 30) {
  const names = [];
  let cursor = '';
  do {
    const page = await readBody(
      searchedClinic.get('/patients', { query, limit, cursor }),
    );
    names.push(...page.items.map(patient => patient.name));
    cursor = page.nextCursor;
  } while (cursor);
  return names;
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
  ['parts of three words', 'صطفى اطم براهيم', 'فاطمة إبراهيم مصطفى'],
  ['a file number', 'a-0093', 'فاطمة إبراهيم مصطفى'],
])('matches %s', async (_description, query, expectedName) => {
  expect(await searchNames(query)).toEqual([expectedName]);
});

it.each(['%', '_', '\\'])('treats %s as text', async query => {
  expect(await searchNames(query)).toEqual([]);
});

it('matches two letters within a word', async () => {
  expect(await searchNames('up')).toEqual(['Chloé Dupont']);
});

it('rejects a word whose trigrams occur only apart', async () => {
  const otherClinic = await createClinicWithPatients(['Mari Arim']);

  expect(await searchNames('marim', otherClinic)).toEqual([]);
});

it('lists the names that start with the query first', async () => {
  const otherClinic = await createClinicWithPatients([
    'Adel Omar',
    'Omar Zaki',
  ]);

  expect(await searchNames('omar', otherClinic)).toEqual([
    'Omar Zaki',
    'Adel Omar',
  ]);
});

it('lists a match at the start of a word before one within a word', async () => {
  const names = ['Ziad Ali', 'Adel Khalil'];
  const otherClinic = await createClinicWithPatients(names);

  expect(await searchNames('ali', otherClinic)).toEqual(names);
});

it('lists a file number before the longer ones that start with it', async () => {
  const otherClinic = await createTestClinic();
  await createTestPatient(otherClinic, {
    name: 'Adel Omar',
    fileNumber: '120',
  });
  await createTestPatient(otherClinic, { name: 'Ziad Ali', fileNumber: '12' });

  expect(await searchNames('12', otherClinic)).toEqual([
    'Ziad Ali',
    'Adel Omar',
  ]);
});

it('matches a word longer than its sort key', async () => {
  const name = 'Hubert Wolfeschlegelsteinhausen';
  const otherClinic = await createClinicWithPatients([name]);

  expect(await searchNames('Wolfeschlegelsteinhausen', otherClinic)).toEqual([
    name,
  ]);
});

it.each([1, 2, 3])('returns each match once in pages of %i', async limit => {
  const names = [
    'Omar Ali',
    'Omar Omar',
    'Sara Omar Omar',
    'Ziad Omar',
    'Hoda Ali Omar',
    'Dina Ali Zaki Omar',
    'Adel Ali Zaki Sami Omar',
    'Aya Elomari',
  ];
  const otherClinic = await createClinicWithPatients(names);

  expect(await searchNames('omar', otherClinic, limit)).toEqual(names);
});
