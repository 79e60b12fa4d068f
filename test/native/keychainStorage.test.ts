import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createKeychainStorage } from '../../src/services/device/native/keychainStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it.each([
  [{ password: 'token-1' }, 'token-1'],
  [false, null],
])('reads the credentials %j as %j', async (credentials, expectedSecret) => {
  getGenericPassword.mockResolvedValue(credentials);

  expect(await createKeychainStorage('token').readSecret()).toBe(
    expectedSecret,
  );
});

it('rejects when the keychain refuses a write', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(
    createKeychainStorage('token').writeSecret('token-1'),
  ).rejects.toThrow('refused');
});
