import { beforeEach, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { createTestFinding } from '../../support/charts.js';
import { readBody } from '../../support/client.js';
import {
  createTestPlanItem,
  createTestPriceListItem,
} from '../../support/patientRecords.js';
import {
  createLinkablePatient,
  linkOwnAccount,
} from '../../support/patientView.js';

let clinic;
let patient;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createLinkablePatient(clinic);
});

async function listMarks() {
  const { marks } = await readBody(
    clinic.get(`/patients/${patient.id}/tooth-chart`),
  );
  return marks.map(({ tooth, state, type }) => `${tooth} ${state} ${type}`);
}

it('gives existing, done and planned work their own states', async () => {
  await createTestPlanItem(clinic, patient, { mark: 'crown' });
  await createTestPlanItem(clinic, patient, {
    mark: 'root_filling',
    status: 'done',
  });
  await createTestFinding(clinic, patient);

  expect(await listMarks()).toEqual([
    '36 existing filling',
    '36 done root_filling',
    '36 planned crown',
  ]);
});

it('omits cancelled items and work on the whole mouth', async () => {
  await createTestPlanItem(clinic, patient, { status: 'cancelled' });
  await createTestPlanItem(clinic, patient, { tooth: null });

  expect(await listMarks()).toEqual([]);
});

it('shows only a missing tooth after a done extraction', async () => {
  await createTestFinding(clinic, patient);
  await createTestPlanItem(clinic, patient, {
    mark: 'extraction',
    status: 'done',
  });

  expect(await listMarks()).toEqual(['36 done missing']);
});

it('keeps an implant that is recorded on the same day as its missing tooth', async () => {
  await createTestFinding(clinic, patient, { type: 'implant' });
  await createTestFinding(clinic, patient, { type: 'missing' });

  expect(await listMarks()).toEqual([
    '36 existing missing',
    '36 existing implant',
  ]);
});

it.each([
  [['M', 'O'], ['36 done filling']],
  [['D'], ['36 existing decay', '36 done filling']],
])(
  'shows occlusal decay and a done filling of %j as %j',
  async (surfaces, expectedMarks) => {
    await createTestFinding(clinic, patient, {
      type: 'decay',
      surfaces: ['O'],
    });
    await createTestPlanItem(clinic, patient, {
      mark: 'filling',
      surfaces,
      status: 'done',
    });

    expect(await listMarks()).toEqual(expectedMarks);
  },
);

it('holds primary and permanent teeth at once', async () => {
  await createTestFinding(clinic, patient, { tooth: 16 });
  await createTestFinding(clinic, patient, { tooth: 55 });

  expect(await listMarks()).toEqual([
    '16 existing filling',
    '55 existing filling',
  ]);
});

it('takes the mark of a new item from the price list', async () => {
  await createTestPriceListItem(clinic, { mark: 'filling' });
  await createTestPlanItem(clinic, patient, { procedure: 'filling' });

  expect(await listMarks()).toEqual(['36 planned filling']);
});

it('marks earlier items when their procedure gets a mark', async () => {
  const { id } = await createTestPriceListItem(clinic);
  await createTestPlanItem(clinic, patient);
  await createTestPlanItem(clinic, patient, { tooth: 11, procedure: 'Veneer' });

  await readBody(clinic.patch(`/price-list-items/${id}`, { mark: 'filling' }));

  expect(await listMarks()).toEqual(['36 planned filling', '11 planned other']);
});

it('shows the chart to a linked account', async () => {
  await createTestFinding(clinic, patient);
  const user = await linkOwnAccount(clinic, patient);

  const response = await user.get(
    `/me/patient-links/${user.link.id}/tooth-chart`,
  );

  expect(response.body.marks).toMatchObject([{ tooth: 36, type: 'filling' }]);
});
