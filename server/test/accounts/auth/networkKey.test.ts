import { expect, it } from 'vitest';
import { getNetworkKey } from '../../../src/accounts/auth/networkKey.js';

it.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::'],
  ['2001:0DB8:0001:2::9', '2001:db8:1:2::'],
  ['2001:db8::2:3:4:5:6', '2001:db8:0:2::'],
  ['fe80::1%eth0', 'fe80::'],
  ['::1', '::'],
  ['unknown', 'unknown'],
])('gives %s the rate limit key %s', (ipAddress, expectedKey) => {
  expect(getNetworkKey(ipAddress)).toBe(expectedKey);
});
