import { beforeEach, describe, expect, it } from 'vitest';
import {
  addTestMember,
  createTestClinic,
  signInUser,
} from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestAppointment,
  createTestPatient,
} from '../../support/clinicRecords.js';
import {
  createTestAcademy,
  createTestCourse,
  enrolNewUsers,
} from '../../support/courses.js';
import { deleteOrganisation, postRestore } from '../../support/deletion.js';
import { uploadTestFile } from '../../support/files.js';
import {
  createReturningUser,
  createTestDependant,
  createTestRequest,
  postAcceptance,
} from '../../support/patientView.js';
import { createTestPage } from '../../support/publicPages.js';
import {
  createTestProduct,
  createTestStore,
} from '../../support/storeRecords.js';

const HIDDEN_UNTIL_RESTORED = {
  beforeDeletion: true,
  afterDeletion: false,
  afterRestore: true,
};

/** Deletes and restores the organisation, and returns the result of `isVisible` at each stage. */
async function getVisibilityByStage(owner, isVisible) {
  const beforeDeletion = await isVisible();
  await deleteOrganisation(owner);
  const afterDeletion = await isVisible();
  await readBody(postRestore(owner));
  return { beforeDeletion, afterDeletion, afterRestore: await isVisible() };
}

/** Returns whether the response to `path` contains the organisation's id at each stage. */
function getIdVisibilityByStage(owner, reader, path) {
  return getVisibilityByStage(owner, async () =>
    JSON.stringify(await readBody(reader.get(path))).includes(owner.id),
  );
}

/** Returns whether `path` can be read at each stage. */
function getReadabilityByStage(owner, reader, path) {
  return getVisibilityByStage(owner, async () => (await reader.get(path)).ok);
}

describe('a deleted clinic', () => {
  let clinic;

  beforeEach(async () => {
    clinic = await createTestClinic({ published: true });
  });

  it("is hidden from a member's account", async () => {
    const dentist = await addTestMember(clinic, 'dentist');

    expect(await getIdVisibilityByStage(clinic, dentist.user, '/me')).toEqual(
      HIDDEN_UNTIL_RESTORED,
    );
  });

  it('hides its patients from its owner', async () => {
    expect(await getReadabilityByStage(clinic, clinic, '/patients')).toEqual(
      HIDDEN_UNTIL_RESTORED,
    );
  });

  it("hides today's earlier visit from My Bookings", async () => {
    await createTestAppointment(clinic, { start: '2027-02-01T06:00:00.000Z' });

    expect(
      await getIdVisibilityByStage(clinic, clinic.user, '/me/bookings'),
    ).toEqual(HIDDEN_UNTIL_RESTORED);
  });

  it.each([
    '/me/patient-links',
    '/me/rebookable-clinics',
    '/me/booking-requests',
    '/explore/organisations?country=EG&limit=100',
  ])("is hidden from a patient's %s", async path => {
    const user = await createReturningUser(clinic);
    await createTestRequest(user, clinic);

    expect(await getIdVisibilityByStage(clinic, user, path)).toEqual(
      HIDDEN_UNTIL_RESTORED,
    );
  });

  it.each(['health-file', 'invoices', 'plan-items'])(
    "hides a linked patient's %s",
    async section => {
      const user = await createReturningUser(clinic);

      expect(
        await getReadabilityByStage(
          clinic,
          user,
          `/me/patient-links/${user.link.id}/${section}`,
        ),
      ).toEqual(HIDDEN_UNTIL_RESTORED);
    },
  );

  it('hides an appointment that a user follows without a link', async () => {
    const user = await createReturningUser(clinic);
    const { id: dependantId } = await createTestDependant(user);
    const request = await createTestRequest(user, clinic, { dependantId });
    const { id: patientId } = await createTestPatient(clinic);
    const { id } = await readBody(
      postAcceptance(clinic, request, { patientId }),
    );

    expect(
      await getReadabilityByStage(clinic, user, `/me/appointments/${id}`),
    ).toEqual(HIDDEN_UNTIL_RESTORED);
  });

  it('hides its photos', async () => {
    const { id: fileId } = await uploadTestFile(clinic);
    await readBody(clinic.post('/photos', { fileId }));

    expect(
      await getReadabilityByStage(
        clinic,
        await signInUser(),
        `/organisation-photos/${fileId}`,
      ),
    ).toEqual(HIDDEN_UNTIL_RESTORED);
  });

  it('is hidden from the public page of a dentist who also works elsewhere', async () => {
    const { user, path } = await createTestPage();
    const secondClinic = await createTestClinic({
      owner: user,
      name: 'Maadi Dental',
      published: true,
    });

    const visibility = await getVisibilityByStage(secondClinic, async () =>
      (await user.get(path)).text.includes('Maadi Dental'),
    );

    expect(visibility).toEqual(HIDDEN_UNTIL_RESTORED);
  });

  it('unpublishes the page of a dentist who works nowhere else', async () => {
    const page = await createTestPage();

    expect(
      await getReadabilityByStage(page.clinic, page.user, page.path),
    ).toEqual({ ...HIDDEN_UNTIL_RESTORED, afterRestore: false });
  });
});

describe('a deleted store', () => {
  it("is hidden from a clinic's partners", async () => {
    expect(
      await getIdVisibilityByStage(
        await createTestStore(),
        await createTestClinic(),
        '/partners',
      ),
    ).toEqual(HIDDEN_UNTIL_RESTORED);
  });

  it('hides its catalogue', async () => {
    const store = await createTestStore();
    await createTestProduct(store);

    expect(
      await getReadabilityByStage(
        store,
        await createTestClinic(),
        `/partners/${store.id}/products`,
      ),
    ).toEqual(HIDDEN_UNTIL_RESTORED);
  });
});

describe('a deleted academy', () => {
  let academy;
  let course;
  let participant;

  beforeEach(async () => {
    academy = await createTestAcademy();
    course = await createTestCourse(academy);
    [participant] = await enrolNewUsers(course, 1);
  });

  it.each(['/explore/courses', '/me/enrolments'])(
    "is hidden from a participant's %s",
    async path => {
      expect(await getIdVisibilityByStage(academy, participant, path)).toEqual(
        HIDDEN_UNTIL_RESTORED,
      );
    },
  );

  it('hides a course from its participant', async () => {
    expect(
      await getReadabilityByStage(
        academy,
        participant,
        `/explore/courses/${course.id}`,
      ),
    ).toEqual(HIDDEN_UNTIL_RESTORED);
  });
});
