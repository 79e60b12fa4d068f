import { readdir } from 'node:fs/promises';
import { extractText } from 'unpdf';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import {
  createTestConsentTemplate,
  postConsent,
  SIGNATURE,
} from '../../support/charts.js';
import { readBody } from '../../support/client.js';
import { listOwnedFileIds } from '../../support/deletion.js';
import { downloadDocument } from '../../support/money.js';
import { listPatientAuditEntries } from '../../support/patientRecords.js';
import {
  createLinkablePatient,
  linkOwnAccount,
  listItems,
} from '../../support/patientView.js';
import { dependencies, queryDatabase } from '../../support/server.js';

async function listOriginalPaths() {
  const paths = await readdir(dependencies.config.FILE_DIRECTORY, {
    recursive: true,
  });
  return paths.filter(path => path.endsWith('original')).sort();
}

let clinic;
let patient;
let template;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createLinkablePatient(clinic);
  template = await createTestConsentTemplate(clinic);
});

function listConsents() {
  return listItems(clinic, `/patients/${patient.id}/consents`);
}

function editTemplate() {
  return readBody(
    clinic.patch(`/consent-templates/${template.id}`, { text: 'New wording.' }),
  );
}

it('gives a new clinic no template', async () => {
  expect(
    await listItems(await createTestClinic(), '/consent-templates'),
  ).toEqual([]);
});

it('returns 409 when the template changed after the signer read it', async () => {
  await editTemplate();

  const response = await postConsent(clinic, patient, template);

  expect(response.body.code).toBe('stale_version');
});

it.each(['', 'M10 10', 'M600 10L20 20', 'M10 10L20 300', '<script>'])(
  'returns 422 for the signature "%s"',
  async signature => {
    const response = await postConsent(clinic, patient, template, {
      signature,
    });

    expect(response.body.errors).toMatchObject([{ field: 'signature' }]);
  },
);

it('stores one consent when a request is retried after the template has changed', async () => {
  const headers = { 'Idempotency-Key': 'key-1' };
  await readBody(postConsent(clinic, patient, template, {}, headers));
  await editTemplate();

  await readBody(postConsent(clinic, patient, template, {}, headers));

  expect(await listConsents()).toHaveLength(1);
});

it('keeps no second PDF when a request is repeated', async () => {
  const headers = { 'Idempotency-Key': 'key-1' };
  await readBody(postConsent(clinic, patient, template, {}, headers));
  const originalPaths = await listOriginalPaths();

  await readBody(postConsent(clinic, patient, template, {}, headers));

  expect(await listOriginalPaths()).toEqual(originalPaths);
});

describe('a signed consent', () => {
  let consent;
  let path;

  beforeEach(async () => {
    consent = await readBody(postConsent(clinic, patient, template));
    path = `/patients/${patient.id}/consents/${consent.id}`;
  });

  it('has a PDF with its text, signer and time', async () => {
    const pdf = await downloadDocument(clinic, `${path}/pdf`);

    const { text } = await extractText(new Uint8Array(pdf), {
      mergePages: true,
    });
    expect(text).toMatch(
      /Nile Smile Clinic.*Second paragraph.*guardian.*Hoda Kamel.*1 February 2027.*09:00 UTC\+2/,
    );
  });

  it('keeps its text after its template is edited and deleted', async () => {
    await editTemplate();
    await readBody(clinic.delete(`/consent-templates/${template.id}`));

    expect(await readBody(clinic.get(path))).toEqual({
      ...consent,
      text: template.text,
      signature: SIGNATURE,
    });
  });

  it('keeps its PDF after the patient is renamed', async () => {
    const signedPdf = await downloadDocument(clinic, `${path}/pdf`);

    await readBody(
      clinic.patch(`/patients/${patient.id}`, { name: 'Mona Adel' }),
    );

    expect(await downloadDocument(clinic, `${path}/pdf`)).toEqual(signedPdf);
  });

  it('cannot be changed in the database', async () => {
    await expect(
      queryDatabase("UPDATE consents SET text = '' WHERE id = $1", [
        consent.id,
      ]),
    ).rejects.toThrow('immutable');
  });

  it('is deleted with its file', async () => {
    await readBody(clinic.delete(path));

    expect(await listConsents()).toEqual([]);
    expect(await listOwnedFileIds(clinic.id)).toEqual([]);
  });

  it('has its signing and deletion audited', async () => {
    await readBody(clinic.delete(path));

    expect(await listPatientAuditEntries(clinic, patient)).toMatchObject([
      { action: 'consent_deleted' },
      { action: 'consent_signed' },
    ]);
  });

  it('is listed for a linked account', async () => {
    const user = await linkOwnAccount(clinic, patient);

    expect(
      await listItems(user, `/me/patient-links/${user.link.id}/consents`),
    ).toEqual([consent]);
  });

  it("returns 404 to the linked account of another of the clinic's patients", async () => {
    const user = await linkOwnAccount(
      clinic,
      await createLinkablePatient(clinic),
    );

    const response = await user.get(
      `/me/patient-links/${user.link.id}/consents/${consent.id}/pdf`,
    );

    expect(response.status).toBe(404);
  });
});
