import {
  convertToSearchable,
  searchDirectory,
  sortDirectory,
} from '../src/services/offline/searchDirectory';
import { createOrganisation } from './support/api';
import { createPatient } from './support/clinicRecords';
import { expect, test } from './support/test';

const PATIENTS = [
  { name: 'Søren Holm', phone: '+4520123456', fileNumber: 'A-12' },
  { name: 'Soren Adel', phone: '01001234567', fileNumber: '120' },
  { name: 'Ziad Ali', fileNumber: '12' },
  { name: 'Adel Khalil' },
  { name: 'Ali Zaki' },
  { name: 'Ali Zaki' },
  { name: 'Alia Adel' },
  { name: 'Łukasz Đorđević' },
  { name: 'Işık İnan' },
  { name: "Chloé O'Neil-Dupont" },
  { name: 'Abd El-Rahman Samir' },
  { name: 'Jo\u00adhan\u200dna\ufe0f Berg' },
  { name: 'Иван Петров' },
  { name: 'ΝΙΚΟΣ ΠΑΠΑΣ' },
  { name: 'عبد الله أحمد' },
  { name: 'عبدالله كمال' },
  { name: 'فَاطِـمَة إبراهيم مصطفى' },
];

const QUERIES = [
  '',
  ...PATIENTS.flatMap(({ name }) => [name, ...name.split(' ')]),
  ...[
    'soren',
    'holm SØ',
    'lukasz',
    'dordevic',
    'isik',
    'oneil',
    'ali a',
    'abdelrahman',
    'johanna',
    'иван',
  ],
  ...['عبدالله', 'عبد الله', 'فاطمه مصطفي', 'احمد', 'کمال'],
  ...['12', 'a-12', '١٢', '(0100) 123-4567', '+20 100', '0045 20', '020123456'],
  ...['45', 'zeinab 45'],
  ...['%', '_', '-', 'nobody'],
];

const ONLINE_FIELDS = [
  'age',
  'sex',
  'address',
  'nationalId',
  'note',
  'amountDue',
];

function omitOnlineFields(patient) {
  return Object.fromEntries(
    Object.entries(patient).filter(([name]) => !ONLINE_FIELDS.includes(name)),
  );
}

test("the offline search gives the server's results, in its order", async () => {
  const clinic = await createOrganisation();
  await Promise.all(PATIENTS.map(fields => createPatient(clinic, fields)));
  const merged = await createPatient(clinic, { name: 'Zeinab Omar' });
  for (const fileNumber of ['900', '45']) {
    const { id } = await createPatient(clinic, { fileNumber });
    await clinic.post(`/patients/${merged.id}/merge`, {
      duplicatePatientId: id,
    });
  }
  const { patients } = await clinic.get('/patient-directory');
  const directory = sortDirectory(patients.map(convertToSearchable));

  for (const query of QUERIES) {
    const { items } = await clinic.get(
      `/patients?query=${encodeURIComponent(query)}`,
    );

    expect
      .soft(searchDirectory(directory, query), query)
      .toMatchObject(items.map(omitOnlineFields));
  }
});
