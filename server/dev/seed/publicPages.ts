import type { UserContext } from '../../src/context.js';
import { saveDentistProfile } from '../../src/directory/dentistProfiles/dentistProfiles.service.js';
import { createProfileCase } from '../../src/directory/dentistProfiles/profileCases.service.js';
import { pickItem } from './actors.js';
import type { DemoClinic } from './clinics.js';
import { getDemoInstant } from './demoTime.js';
import { storeDemoImage } from './files.js';
import { drawPortrait, drawSmile } from './pageDrawings.js';

const CASES = [
  {
    caption: 'Whitening in two visits',
    before: { toothColor: '#dcbf72', gapWidth: 0 },
    after: { toothColor: '#fffefa', gapWidth: 0 },
  },
  {
    caption: 'Front gap closed with clear aligners in five months',
    before: { toothColor: '#f6efdd', gapWidth: 26 },
    after: { toothColor: '#f6efdd', gapWidth: 0 },
  },
];

async function storeDrawing(
  dentist: UserContext,
  svg: string,
): Promise<string> {
  const owner = { userId: dentist.userId };
  const file = await storeDemoImage(dentist, owner, { name: 'photo.jpg', svg });
  return file.id;
}

export async function seedPublicPages({ dentists }: DemoClinic): Promise<void> {
  const karim = pickItem(dentists, 0);
  const salma = pickItem(dentists, 1);

  await saveDentistProfile(karim, {
    slug: 'dr-karim-adel',
    bio: 'أسست عيادة Nile Smile في الزمالك، وأعمل في زراعة الأسنان وعلاج الجذور منذ 15 عامًا. أشرح لك كل خطوة وتكلفتها قبل أن نبدأ.',
    skills: ['زراعة الأسنان', 'علاج الجذور', 'التيجان والجسور'],
    photoFileId: await storeDrawing(
      karim,
      drawPortrait({
        backgroundColor: '#c5dcef',
        skinColor: '#d39f77',
        hairColor: '#26201e',
        hasLongHair: false,
      }),
    ),
    published: true,
  });

  await saveDentistProfile(salma, {
    slug: 'dr-salma-nour',
    bio: "I am a cosmetic and restorative dentist with ten years of practice in Cairo, and a master's degree in conservative dentistry.\n\nI keep as much of your natural tooth as I can, and I leave extra time for anyone who feels nervous. I speak Arabic, English and French.",
    skills: [
      'Veneers',
      'Whitening',
      'Clear aligners',
      'Composite bonding',
      'Nervous patients',
    ],
    photoFileId: await storeDrawing(
      salma,
      drawPortrait({
        backgroundColor: '#f6dfc4',
        skinColor: '#e6b694',
        hairColor: '#46291d',
        hasLongHair: true,
      }),
    ),
    published: true,
  });
  for (const [index, { caption, before, after }] of CASES.entries()) {
    const context = { ...salma, now: getDemoInstant(-9 - 30 * index, '12:00') };
    await createProfileCase(context, {
      caption,
      beforeFileId: await storeDrawing(salma, drawSmile(before)),
      afterFileId: await storeDrawing(salma, drawSmile(after)),
      consentConfirmed: true,
    });
  }
}
