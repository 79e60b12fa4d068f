import { beforeAll, describe, expect, it } from 'vitest';
import {
  addTestMember,
  createTestClinic,
  requestCode,
  signInUser,
} from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createIssuedInvoice,
  createTestAppointment,
  createTestPayment,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import {
  createTestAcademy,
  createTestCourse,
  enrolNewUsers,
  getEnrolment,
  postEnrolment,
} from '../../support/courses.js';
import {
  deleteAccount,
  deleteOrganisation,
  filterStoredFileIds,
  LAST_UNDO_TIME,
  listOwnedFileIds,
  listTablesContaining,
  postRestore,
  runErasureJobs,
  signInAgain,
} from '../../support/deletion.js';
import { uploadTestFile } from '../../support/files.js';
import {
  createLinkablePatient,
  createLinkCode,
  createTestDependant,
  createTestRequest,
  listItems,
  postLink,
} from '../../support/patientView.js';
import { postProfileCase, putProfile } from '../../support/publicPages.js';
import { clock, START_TIME } from '../../support/server.js';

const LATE_COURSE_TIMES = {
  start: '2027-04-01T07:00:00.000Z',
  end: '2027-04-01T14:00:00.000Z',
};

const PERSONAL_DATA = {
  name: 'Zahra Qattan',
  phone: '+201559876543',
  email: 'zahra.q@example.com',
  dependantName: 'Yahya Qattan',
  dependantBirthDate: '2015-06-17',
  deviceName: 'Fairphone of Zahra',
  pushToken: 'installation-7f3a',
  slug: 'dr-zahra-q',
  bio: 'Trained in Leuven',
  caseCaption: 'Veneers for a violinist',
  fileName: 'portrait-at-home.png',
  requestReason: 'Chipped a tooth at judo',
};

async function createUserWithDevice() {
  const { name, phone, email, pushToken, deviceName } = PERSONAL_DATA;
  const user = await signInUser({ destination: phone, displayName: name });
  const code = await requestCode(email, 'email');
  await readBody(user.put('/me/destination', { destination: email, code }));
  await readBody(
    user.post(
      '/me/devices',
      { pushToken, platform: 'android', name: deviceName },
      { 'Idempotency-Key': 'launch' },
    ),
  );
  return user;
}

async function publishPage(user) {
  const { slug, bio, caseCaption, fileName } = PERSONAL_DATA;
  await createTestClinic({ owner: user, name: `${PERSONAL_DATA.name} Dental` });
  const photo = await uploadTestFile(user, { name: fileName });
  await readBody(putProfile(user, { slug, bio, photoFileId: photo.id }));
  await readBody(postProfileCase(user, { caption: caseCaption }));
}

async function requestVisits(user, clinic, patient) {
  await readBody(postLink(user, await createLinkCode(clinic, patient)));
  await createTestAppointment(clinic, {
    patientId: patient.id,
    start: getCairoInstant('10:00', '2027-01-04'),
  });
  const dependant = await createTestDependant(user, {
    name: PERSONAL_DATA.dependantName,
    birthDate: PERSONAL_DATA.dependantBirthDate,
  });
  await createTestRequest(user, clinic, {
    dependantId: dependant.id,
    reason: PERSONAL_DATA.requestReason,
  });
}

describe('an erased account', () => {
  let user;
  let clinic;
  let patient;
  let invoice;
  let fileIds;

  beforeAll(async () => {
    clock.setTime(START_TIME);
    user = await createUserWithDevice();
    clinic = await createTestClinic();
    patient = await createLinkablePatient(clinic);
    await publishPage(user);
    await requestVisits(user, clinic, patient);
    await readBody(
      postEnrolment(
        user,
        await createTestCourse(await createTestAcademy(), LATE_COURSE_TIMES),
      ),
    );
    const frontDesk = await addTestMember(clinic, 'frontdesk', user);
    invoice = await createIssuedInvoice(frontDesk);
    await createTestPayment(frontDesk, invoice);
    fileIds = await listOwnedFileIds(user.id);
    await deleteAccount(user);
    const inviter = await createTestClinic();
    await readBody(
      inviter.post(
        '/invitations',
        { destination: PERSONAL_DATA.email, role: 'staff' },
        { 'Idempotency-Key': 'invite' },
      ),
    );
    await requestCode(PERSONAL_DATA.phone);

    await runErasureJobs();
  });

  it.each(Object.entries(PERSONAL_DATA))(
    'has its %s removed from every table',
    async (_field, value) => {
      expect(await listTablesContaining(value)).toEqual([]);
    },
  );

  it("leaves its id only on its anonymised row and in organisations' own records", async () => {
    expect(await listTablesContaining(user.id)).toEqual([
      'audit_entries',
      'enrolments',
      'payments',
      'users',
    ]);
  });

  it('leaves none of its three photos in the file directory', async () => {
    expect(fileIds).toHaveLength(3);
    expect(await filterStoredFileIds(fileIds)).toEqual([]);
  });

  it("keeps the clinic's patient record, without the link", async () => {
    expect(await listItems(clinic, `/patients/${patient.id}/links`)).toEqual(
      [],
    );
  });

  it("keeps the clinic's payment that it recorded", async () => {
    expect(await readBody(clinic.get(`/invoices/${invoice.id}`))).toMatchObject(
      { payments: [{ amount: '100.00' }] },
    );
  });
});

describe('the erasure job', () => {
  it("gives the user's seat to the first on the waitlist", async () => {
    const course = await createTestCourse(
      await createTestAcademy(),
      LATE_COURSE_TIMES,
    );
    const [enrolledUser, waitingUser] = await enrolNewUsers(course, 2);
    await deleteAccount(enrolledUser);

    await runErasureJobs();

    expect((await getEnrolment(waitingUser)).status).toBe('enrolled');
  });

  it("unassigns a dentist's future appointments", async () => {
    const clinic = await createTestClinic();
    const dentist = await addTestMember(clinic, 'dentist');
    const { id } = await createTestAppointment(dentist, {
      start: getCairoInstant('10:00', '2027-04-01'),
    });
    await deleteAccount(dentist.user);

    await runErasureJobs();

    expect(await readBody(clinic.get(`/appointments/${id}`))).toMatchObject({
      status: 'confirmed',
      dentistUserId: null,
    });
  });

  it('removes the user from a deleted organisation that is restored later', async () => {
    const clinic = await createTestClinic();
    await deleteAccount((await addTestMember(clinic, 'dentist')).user);
    clock.advanceTime({ days: 10 });
    await deleteOrganisation(clinic);

    await runErasureJobs();

    await readBody(postRestore(clinic));
    expect(await listItems(clinic, '/members')).toMatchObject([
      { userId: clinic.user.id },
    ]);
  });

  it('keeps an account until its completion time', async () => {
    const user = await signInUser();
    await deleteAccount(user);

    await runErasureJobs(LAST_UNDO_TIME);

    expect((await signInAgain(user)).user.id).toBe(user.id);
  });

  it('keeps an account whose deletion was cancelled', async () => {
    const user = await signInUser();
    await deleteAccount(user);
    await signInAgain(user);

    await runErasureJobs();

    expect((await signInAgain(user)).user.id).toBe(user.id);
  });
});
