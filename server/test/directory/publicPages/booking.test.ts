import { expect, it } from 'vitest';
import { readBody } from '../../support/client.js';
import { createTestPage, getPublicText } from '../../support/publicPages.js';

it.each([
  [{ phone: '+20227350001' }, true],
  [{ phone: null, acceptsNewPatients: true }, true],
  [{ phone: null }, false],
])(
  'shows "Book a visit" for a clinic with %j: %s',
  async (changes, expected) => {
    const { clinic, path } = await createTestPage();

    await readBody(clinic.patch('', changes));

    expect((await getPublicText(path)).includes('Book a visit')).toBe(expected);
  },
);
