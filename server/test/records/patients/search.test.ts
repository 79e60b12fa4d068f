import { expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import { queryDatabase } from '../../support/server.js';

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
  ['a query with an invisible character', '0100\ufe0f123', 'Chloé Dupont'],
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

it('lists the other matches by name', async () => {
  const otherClinic = await createClinicWithPatients([
    'Ziad Ali',
    'Adel Khalil',
  ]);

  expect(await searchNames('ali', otherClinic)).toEqual([
    'Adel Khalil',
    'Ziad Ali',
  ]);
});

it.each([
  ['عبدالله', 'محمد عبد الله'],
  ['عبد الله', 'محمد عبدالله'],
  ['abdelrahman', 'Omar Abdel Rahman'],
  ['abdelrahman', 'Omar Abdel-Rahman'],
  ['Abdel-Rahman', 'Omar Abdel Rahman'],
  ['abdel rahman', 'Omar Abdelrahman'],
])('ignores spaces and hyphens: "%s" finds "%s"', async (query, name) => {
  const otherClinic = await createClinicWithPatients([name]);

  expect(await searchNames(query, otherClinic)).toEqual([name]);
});

it('ignores spaces when it decides which names start with the query', async () => {
  const names = ['Abdelrahman Zaki', 'Abbas Abdel Rahman'];
  const otherClinic = await createClinicWithPatients(names);

  expect(await searchNames('abdel rahman', otherClinic)).toEqual(names);
});

it('removes every invisible character and space from a search key', async () => {
  const ignoredCharacters = Array.from({ length: 0x110000 }, (_, codePoint) =>
    String.fromCodePoint(codePoint),
  ).filter(character =>
    /[\p{Default_Ignorable_Code_Point}\p{White_Space}]/u.test(character),
  );

  const rows = await queryDatabase('SELECT build_search_key($1) AS key', [
    `Mo${ignoredCharacters.join('')}na`,
  ]);

  expect(rows).toEqual([{ key: 'mona' }]);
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

it('returns no cursor when the names that start with the query fill the only page', async () => {
  const page = await readBody(
    clinic.get('/patients', { query: 'chloe', limit: 1 }),
  );

  expect(page).toMatchObject({
    items: [{ name: 'Chloé Dupont' }],
    nextCursor: null,
  });
});

it('rejects a cursor into a group of matches that does not exist', async () => {
  const response = await clinic.get('/patients', {
    query: 'chloe',
    cursor: '2.',
  });

  expect(response.status).toBe(422);
});

it.each([1, 2, 3])('returns each match once in pages of %i', async limit => {
  const names = [
    'Omar Ali',
    'Omar Omar',
    'Adel Ali Zaki Sami Omar',
    'Aya Elomari',
    'Dina Ali Zaki Omar',
    'Hoda Ali Omar',
    'Sara Omar Omar',
    'Ziad Omar',
  ];
  const otherClinic = await createClinicWithPatients(names);

  expect(await searchNames('omar', otherClinic, limit)).toEqual(names);
});
