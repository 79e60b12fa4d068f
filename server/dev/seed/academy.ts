import type { MemberContext, UserContext } from '../../src/context.js';
import { createCourse } from '../../src/directory/courses/courses.service.js';
import {
  addParticipant,
  cancelMyEnrolment,
  createEnrolment,
  updateParticipant,
} from '../../src/directory/courses/enrolments.service.js';
import { createDemoOrganisation, createDemoUser } from './actors.js';
import type { DemoClinics } from './clinics.js';
import { getDemoInstant } from './demoTime.js';

const ACADEMY_ADDRESS = '27 Mossadak Street, Dokki';

const STUDENT_NAMES = [
  'Dr. Laila Hamdy',
  'د. مصطفى كامل',
  'Dr. Peter Hanna',
  'Dr. Aya Soliman',
  'د. رحاب فؤاد',
];

const COURSES = [
  {
    title: 'Rotary endodontics: hands-on',
    description:
      'Two days on extracted teeth under the microscope: access, glide path, shaping, irrigation and warm obturation. Instruments and lunch are included.',
    dayOffset: 9,
    dayCount: 2,
    seats: 4,
    fee: '6500',
    requestCount: 7,
  },
  {
    title: 'Digital impressions for crowns and bridges',
    description:
      'Scan, check margins and send a clean file to your lab. Each pair of participants works with its own intraoral scanner.',
    dayOffset: 23,
    dayCount: 1,
    seats: 12,
    fee: '3200',
    requestCount: 5,
  },
  {
    title: 'Infection control for the whole team',
    description: 'A practical day for dentists, assistants and the front desk.',
    dayOffset: 40,
    dayCount: 1,
    seats: 40,
    fee: '0',
    requestCount: 0,
  },
  {
    title: 'Anterior composite layering',
    description: 'Shade selection, palatal shells, finishing and polishing.',
    dayOffset: -20,
    dayCount: 1,
    seats: 8,
    fee: '4000',
    requestCount: 6,
  },
];

async function seedCourse(
  academy: MemberContext,
  students: UserContext[],
  { dayOffset, dayCount, requestCount, ...fields }: (typeof COURSES)[number],
): Promise<void> {
  // A course and its enrolments must be created before its start time.
  const now = getDemoInstant(Math.min(dayOffset, 0) - 3, '12:00');
  const course = await createCourse(
    { ...academy, now },
    {
      ...fields,
      venue: ACADEMY_ADDRESS,
      start: getDemoInstant(dayOffset, '09:00').toISOString(),
      end: getDemoInstant(dayOffset + dayCount - 1, '16:00').toISOString(),
    },
  );
  for (const [index, student] of students.slice(0, requestCount).entries()) {
    const { id } = await createEnrolment(
      { ...student, now },
      { courseId: course.id },
    );
    if (index < 2) {
      await updateParticipant(
        academy,
        { id: course.id, enrolmentId: id },
        { paid: true },
      );
    } else if (index === 2) {
      await cancelMyEnrolment({ ...student, now }, id, {});
    }
  }
  if (requestCount > 0) {
    await addParticipant({ ...academy, now }, course.id, {
      name: 'Dr. Hany Samir',
      phone: '+201110000301',
    });
  }
}

export async function seedAcademy({ nileSmile }: DemoClinics): Promise<void> {
  const owner = await createDemoUser(
    nileSmile.owner,
    '+201000000031',
    'Prof. Hoda Mostafa',
  );
  const academy = await createDemoOrganisation(owner, {
    type: 'academy',
    name: 'Cairo Dental Academy',
    address: ACADEMY_ADDRESS,
    lat: 30.0409,
    lng: 31.2046,
    phone: '+20233370031',
  });
  const guests: UserContext[] = [];
  for (const [index, name] of STUDENT_NAMES.entries()) {
    guests.push(await createDemoUser(owner, `+2010000000${32 + index}`, name));
  }
  // The clinic's owner is enrolled in every course, and its second dentist is waitlisted.
  const students = [nileSmile.owner, ...guests, ...nileSmile.dentists.slice(1)];
  for (const course of COURSES) {
    await seedCourse(academy, students, course);
  }
}
