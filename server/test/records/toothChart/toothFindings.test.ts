import { beforeEach, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { createTestFinding, postFinding } from '../../support/charts.js';
import { readBody, sendConcurrently } from '../../support/client.js';
import { createLinkablePatient, listItems } from '../../support/patientView.js';
import { clock } from '../../support/server.js';

let clinic;
let patient;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createLinkablePatient(clinic);
});

function listFindings() {
  return listItems(clinic, `/patients/${patient.id}/tooth-findings`);
}

function getFindingPath({ id }) {
  return `/patients/${patient.id}/tooth-findings/${id}`;
}

it("dates a finding with the clinic's current date", async () => {
  clock.setTime('2027-02-01T22:30:00Z');

  const finding = await createTestFinding(clinic, patient);

  expect(finding.date).toBe('2027-02-02');
});

it('stores each surface once, in the conventional order', async () => {
  const finding = await createTestFinding(clinic, patient, {
    surfaces: ['D', 'O', 'M', 'O'],
  });

  expect(finding.surfaces).toEqual(['M', 'O', 'D']);
});

it.each([
  [{ type: 'crown', surfaces: ['O'] }, 'surfaces'],
  [{ date: '2027-02-02' }, 'date'],
  [{ tooth: 19 }, 'tooth'],
])('returns 422 for %j', async (fields, field) => {
  const response = await postFinding(clinic, patient, fields);

  expect(response.body).toMatchObject({ status: 422, errors: [{ field }] });
});

it('records a finding once when it is sent concurrently', async () => {
  await sendConcurrently(3, () => createTestFinding(clinic, patient));

  expect(await listFindings()).toHaveLength(1);
});

it('records no finding of a batch that has an invalid one', async () => {
  const response = await clinic.post(
    `/patients/${patient.id}/tooth-findings/batch`,
    {
      items: [
        { tooth: 18, type: 'missing' },
        { tooth: 28, type: 'missing', surfaces: ['O'] },
      ],
    },
  );

  expect(response.status).toBe(422);
  expect(await listFindings()).toEqual([]);
});

it('clears the surfaces when the type changes to one without any', async () => {
  const finding = await createTestFinding(clinic, patient, { surfaces: ['O'] });

  const response = await clinic.patch(getFindingPath(finding), {
    type: 'crown',
  });

  expect(response.body).toMatchObject({ type: 'crown', surfaces: [] });
});

it('deletes a finding', async () => {
  const finding = await createTestFinding(clinic, patient);

  await readBody(clinic.delete(getFindingPath(finding)));

  expect(await listFindings()).toEqual([]);
});

it('adds nothing to the plan, so that a finding cannot be billed', async () => {
  await createTestFinding(clinic, patient);

  expect(await listItems(clinic, `/patients/${patient.id}/plan-items`)).toEqual(
    [],
  );
});
