import { beforeEach, describe, expect, it } from 'vitest';
import {
  createMemberClient,
  createTestClinic,
  signInUser,
} from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { uploadTestFile } from '../../support/files.js';
import {
  createLinkablePatient,
  createReturningUser,
  createTestDependant,
  createTestRequest,
  linkGuardian,
  linkOwnAccount,
  listItems,
  postAcceptance,
  unlinkAccount,
} from '../../support/patientView.js';

let clinic;
let patient;
let file;
let guardian;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createLinkablePatient(clinic);
  file = await uploadTestFile(clinic);
  await readBody(
    clinic.post(`/patients/${patient.id}/health-file/files`, {
      fileId: file.id,
    }),
  );
  guardian = await linkGuardian(clinic, patient);
});

/** Returns the distinct statuses of the health file and of each variant of its file under `recordPath`. */
async function listStatuses(client, recordPath) {
  const filePath = `${recordPath}/health-file/files/${file.id}`;
  const responses = await Promise.all([
    client.get(`${recordPath}/health-file`),
    ...['original', 'photo', 'thumbnail'].map(variant =>
      client.get(filePath, { variant }),
    ),
  ]);
  return [...new Set(responses.map(response => response.status))];
}

function listLinkStatuses(user) {
  return listStatuses(user, `/me/patient-links/${guardian.link.id}`);
}

function listClinicStatuses(user, clinicId = clinic.id) {
  return listStatuses(
    createMemberClient(clinicId, user),
    `/patients/${patient.id}`,
  );
}

describe('a guardian', () => {
  it('reads the health file and its files', async () => {
    expect(await listLinkStatuses(guardian)).toEqual([200]);
  });

  it("appears in the clinic's audit log as a reader", async () => {
    await guardian.get(`/me/patient-links/${guardian.link.id}/health-file`);

    const [latestEntry] = await listItems(clinic, '/audit-log');
    expect(latestEntry).toMatchObject({
      action: 'health_file_read',
      actorUserId: guardian.id,
    });
  });

  it("gets 403 from the clinic's routes", async () => {
    expect(await listClinicStatuses(guardian)).toEqual([403]);
  });
});

describe('an unlinked user', () => {
  it("gets 404 with another user's link", async () => {
    expect(await listLinkStatuses(await signInUser())).toEqual([404]);
  });

  it("gets 403 from the clinic's routes", async () => {
    expect(await listClinicStatuses(await signInUser())).toEqual([403]);
  });

  it('gets 404 for the file as their own upload', async () => {
    const user = await signInUser();

    expect((await user.get(`/me/files/${file.id}`)).status).toBe(404);
  });

  it.each(['', '/plan-items', '/invoices'])(
    "gets 404 for {id}%s of another user's link",
    async suffix => {
      const user = await signInUser();

      expect(
        (await user.get(`/me/patient-links/${guardian.link.id}${suffix}`))
          .status,
      ).toBe(404);
    },
  );
});

describe('a former guardian gets 404', () => {
  it('after the clinic ends the link', async () => {
    await unlinkAccount(clinic, guardian.link);

    expect(await listLinkStatuses(guardian)).toEqual([404]);
  });

  it('after ending the link', async () => {
    await guardian.delete(`/me/patient-links/${guardian.link.id}`);

    expect(await listLinkStatuses(guardian)).toEqual([404]);
  });

  it('after removing the dependant', async () => {
    await guardian.delete(`/me/dependants/${guardian.link.dependantId}`);

    expect(await listLinkStatuses(guardian)).toEqual([404]);
  });
});

describe('another clinic', () => {
  it('gets 404 for the patient under its own routes', async () => {
    const otherClinic = await createTestClinic();

    expect(await listClinicStatuses(otherClinic.user, otherClinic.id)).toEqual([
      404,
    ]);
  });

  it('gets 404 for the file as its own upload', async () => {
    const otherClinic = await createTestClinic();

    expect((await otherClinic.get(`/files/${file.id}`)).status).toBe(404);
  });
});

it("returns 404 for the file under another patient's link at the same clinic", async () => {
  const user = await linkOwnAccount(
    clinic,
    await createLinkablePatient(clinic),
  );

  const response = await user.get(
    `/me/patient-links/${user.link.id}/health-file/files/${file.id}`,
  );

  expect(response.status).toBe(404);
});

it('gives no link to a requester for whom the clinic picked the record', async () => {
  const requester = await createReturningUser(clinic);
  const { id } = await createTestDependant(requester);
  const request = await createTestRequest(requester, clinic, {
    dependantId: id,
  });

  await readBody(postAcceptance(clinic, request, { patientId: patient.id }));

  expect(await listItems(requester, '/me/patient-links')).toEqual([
    requester.link,
  ]);
});
