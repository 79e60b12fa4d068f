import { updateProfile } from '../../src/accounts/organisations/profiles.service.js';
import { getUser } from '../../src/accounts/users/users.service.js';
import type { MemberContext, UserContext } from '../../src/context.js';
import { createDependant } from '../../src/records/dependants/dependants.service.js';
import {
  createLinkCode,
  redeemLinkCode,
} from '../../src/records/patientLinks/linkCodes.service.js';
import type { Patient } from '../../src/records/patients/patients.schemas.js';
import { createPatient } from '../../src/records/patients/patients.service.js';
import { updateAppointment } from '../../src/scheduling/appointments/appointments.service.js';
import { acceptBookingRequest } from '../../src/scheduling/bookingRequests/acceptance.service.js';
import { getBookingRequest } from '../../src/scheduling/bookingRequests/bookingRequests.service.js';
import { createBookingRequest } from '../../src/scheduling/bookingRequests/myBookingRequests.service.js';
import { listUpcomingAppointments } from '../../src/scheduling/myAppointments/myAppointments.repository.js';
import { createDemoUser, pickItem } from './actors.js';
import type { DemoClinics } from './clinics.js';
import { getDemoDate } from './demoTime.js';

interface DemoRequest {
  reason: string;
  dayOffset: number;
  dependantId?: string;
  companionDependantIds?: string[];
}

async function createLinkedUser(
  owner: MemberContext,
  patient: Patient,
  phone: string,
): Promise<UserContext> {
  const user = await createDemoUser(owner, phone, patient.name);
  const { code } = await createLinkCode(owner, patient.id);
  await redeemLinkCode(user, { code, birthDate: patient.birthDate ?? '' });
  return user;
}

function sendRequest(
  { organisation }: MemberContext,
  user: UserContext,
  { dayOffset, ...fields }: DemoRequest,
) {
  return createBookingRequest(user, {
    ...fields,
    clinicId: organisation.id,
    preferredDate: getDemoDate(dayOffset),
  });
}

async function bookByRequest(
  owner: MemberContext,
  user: UserContext,
  request: DemoRequest,
): Promise<void> {
  const { id } = await sendRequest(owner, user, request);
  const { proposedSlot } = await getBookingRequest(owner, id);
  if (proposedSlot === null) {
    throw new Error(`booking request ${id} has no proposedSlot`);
  }
  await acceptBookingRequest(owner, id, proposedSlot);
}

async function addPreparationNotes(
  owner: MemberContext,
  { db, userId, now }: UserContext,
): Promise<void> {
  const { items } = await listUpcomingAppointments(
    db,
    userId,
    { limit: 1 },
    now,
  );
  await updateAppointment(owner, pickItem(items, 0).id, {
    prepNotes: 'Please bring your X-ray and arrive ten minutes early.',
  });
}

/** The clinic has a record of the first child under a longer name, with the parent's phone. */
async function sendFamilyRequest(
  owner: MemberContext,
  parent: UserContext,
): Promise<void> {
  const adam = await createDependant(parent, {
    name: 'Adam Saleh',
    birthDate: '2016-09-03',
    relation: 'son',
  });
  const jana = await createDependant(parent, {
    name: 'Jana Saleh',
    birthDate: '2019-11-21',
    relation: 'daughter',
  });
  const { phone } = await getUser(parent, parent.userId);
  await createPatient(owner, {
    name: 'Adam Omar Saleh',
    birthDate: adam.birthDate,
    phone,
  });
  await sendRequest(owner, parent, {
    dependantId: adam.id,
    companionDependantIds: [jana.id],
    reason: 'Check-up',
    dayOffset: 5,
  });
}

async function sendFirstVisitRequest(owner: MemberContext): Promise<void> {
  await updateProfile(owner, { acceptsNewPatients: true });
  const user = await createDemoUser(owner, '+201000000043', 'Nadia Fouad');
  await sendRequest(owner, user, {
    reason: 'Whitening consultation',
    dayOffset: 3,
  });
}

export async function seedPatientView({
  nileSmile: { owner, patients },
}: DemoClinics): Promise<void> {
  const mona = await createLinkedUser(
    owner,
    pickItem(patients, 0),
    '+201000000041',
  );
  const omar = await createLinkedUser(
    owner,
    pickItem(patients, 1),
    '+201000000042',
  );
  const laila = await createDependant(mona, {
    name: 'Laila Hassan',
    birthDate: '2018-04-12',
    relation: 'daughter',
  });

  await addPreparationNotes(owner, mona);
  await bookByRequest(owner, mona, {
    dependantId: laila.id,
    reason: 'Check-up',
    dayOffset: 9,
  });
  await sendRequest(owner, mona, { reason: 'Cleaning', dayOffset: 12 });
  await sendRequest(owner, omar, { reason: 'Toothache', dayOffset: 1 });
  await sendFamilyRequest(owner, omar);
  await sendFirstVisitRequest(owner);
}
