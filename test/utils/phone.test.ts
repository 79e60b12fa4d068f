import { formatPhoneNumber, normalizePhoneNumber } from '../../src/utils/phone';

it('groups a number with non-breaking spaces', () => {
  expect(formatPhoneNumber('+201001234567')).toBe('+20\u00a010\u00a001234567');
});

it('reads a number that was copied from the app', () => {
  expect(normalizePhoneNumber(formatPhoneNumber('+201001234567'))).toBe(
    '+201001234567',
  );
});

it('ignores every default-ignorable code point in a number', () => {
  const ignorableText = Array.from({ length: 0xe1000 }, (_, code) =>
    String.fromCodePoint(code),
  )
    .filter(character => /\p{Default_Ignorable_Code_Point}/u.test(character))
    .join('');

  expect(normalizePhoneNumber(`0100${ignorableText}1234567`, 'EG')).toBe(
    '+201001234567',
  );
});
