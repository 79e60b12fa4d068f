import { expect, it } from 'vitest';
import { normalizeDigits } from '../../src/shared/digits.js';

it.each(['arab', 'arabext', 'deva', 'thai', 'fullwide', 'mathmono'])(
  'converts the digits of numbering system %s',
  numberingSystem => {
    const digits = (1234567890).toLocaleString('en', {
      numberingSystem,
      useGrouping: false,
    });

    expect(normalizeDigits(digits)).toBe('1234567890');
  },
);
