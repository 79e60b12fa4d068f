import {
  attachFileToHealthFile,
  updateHealthFile,
} from '../../src/records/healthFiles/healthFiles.service.js';
import {
  createPatient,
  updatePatient,
} from '../../src/records/patients/patients.service.js';
import type { PriceListItem } from '../../src/records/priceList/priceList.schemas.js';
import { createPriceListItem } from '../../src/records/priceList/priceList.service.js';
import { listVisits } from '../../src/scheduling/visits/visits.repository.js';
import { saveVisitNote } from '../../src/scheduling/visits/visits.service.js';
import { pickItem } from './actors.js';
import { DEMO_PROCEDURES } from './appointments.js';
import type { DemoClinic, DemoClinics } from './clinics.js';
import { seedConsents } from './consents.js';
import { storeDemoImage } from './files.js';
import { seedPlans } from './plans.js';
import { drawPeriapicalRadiograph } from './radiograph.js';

const OTHER_PROCEDURES = [
  { name: 'Fissure sealant', price: 350 },
  { name: 'Implant', price: 14000 },
  { name: 'Night guard', price: 1800 },
  { name: 'Periapical X-ray', price: 150 },
];

const MARKS_BY_PROCEDURE: Record<string, PriceListItem['mark']> = {
  'Composite filling': 'filling',
  Extraction: 'extraction',
  Implant: 'implant',
  'Root canal': 'root_filling',
  'Zirconia crown': 'crown',
};

// One health file for each of a clinic's first patients; the others have none.
const HEALTH_FILES = [
  {
    allergies: ['Latex'],
    conditions: ['Asthma'],
    medications: ['Salbutamol inhaler'],
  },
  {
    allergies: ['Penicillin'],
    conditions: ['Type 2 diabetes', 'High blood pressure'],
    medications: ['Metformin 500 mg', 'Amlodipine 5 mg'],
  },
  { allergies: [] },
  { allergies: ['Ibuprofen', 'Chlorhexidine'] },
  { allergies: [], conditions: ['Hypothyroidism'] },
];

const NOTES_BY_REASON: Record<string, string> = {
  'Check-up': 'No new caries. Gums healthy. Recall in six months.',
  'Composite filling':
    'Occlusal composite, shade A2, under local anaesthesia. Bite checked.',
  'Root canal': 'Three canals cleaned and shaped. Temporary filling placed.',
  Scaling:
    'Moderate calculus behind the lower front teeth. Showed how to floss.',
  'Zirconia crown': 'Crown cemented. Margins and contacts are good.',
  Extraction: 'Simple extraction with no complications. Aftercare explained.',
};

async function seedPriceList({ owner }: DemoClinic): Promise<void> {
  for (const { name, price } of [...DEMO_PROCEDURES, ...OTHER_PROCEDURES]) {
    await createPriceListItem(owner, {
      procedure: name,
      price: String(price),
      mark: MARKS_BY_PROCEDURE[name],
    });
  }
}

async function seedHealthFiles({ owner, patients }: DemoClinic): Promise<void> {
  for (const [index, entries] of HEALTH_FILES.entries()) {
    await updateHealthFile(owner, pickItem(patients, index), {
      ...entries,
      version: 0,
    });
  }
}

async function seedRadiographs({ owner, patients }: DemoClinic): Promise<void> {
  for (const [index, hasRootFilling] of [true, false].entries()) {
    const file = await storeDemoImage(
      owner,
      { organisationId: owner.organisation.id },
      {
        name: 'Periapical.jpg',
        svg: drawPeriapicalRadiograph({ hasRootFilling }),
      },
    );
    await attachFileToHealthFile(owner, pickItem(patients, index), file.id);
  }
}

async function seedVisitNotes({
  owner,
  dentists,
  patients,
}: DemoClinic): Promise<void> {
  for (const patient of patients.slice(0, HEALTH_FILES.length)) {
    const visits = await listVisits(owner.db, patient.id, { limit: 30 });
    for (const { id, status, reason, start, dentistUserId } of visits.items) {
      const text = NOTES_BY_REASON[reason];
      const dentist = dentists.find(({ userId }) => userId === dentistUserId);
      if (status === 'attended' && text && dentist) {
        await saveVisitNote({ ...dentist, now: new Date(start) }, id, {
          text,
          version: 0,
        });
      }
    }
  }
}

async function seedArchivedPatient({ owner }: DemoClinic): Promise<void> {
  const patient = await createPatient(owner, {
    name: 'Adel Ramzy',
    fileNumber: '0874',
  });
  await updatePatient(owner, patient.id, { archived: true });
}

export async function seedRecords({
  nileSmile,
  maadiDental,
}: DemoClinics): Promise<void> {
  await seedPriceList(nileSmile);
  await seedPriceList(maadiDental);
  await seedPlans(nileSmile);
  await seedConsents(nileSmile);
  await seedHealthFiles(nileSmile);
  await seedRadiographs(nileSmile);
  await seedVisitNotes(nileSmile);
  await seedArchivedPatient(nileSmile);
}
