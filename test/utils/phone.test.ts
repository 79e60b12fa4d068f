import { formatPhoneNumber, normalizePhoneNumber } from '../../src/utils/phone';

it('groups a number with non-breaking spaces', () => {
  expect(formatPhoneNumber('+201001234567')).toBe('+20\u00a010\u00a001234567');
});

it('reads a number that was copied from the app', () => {
  expect(normalizePhoneNumber(formatPhoneNumber('+201001234567'))).toBe(
    '+201001234567',
  );
});
