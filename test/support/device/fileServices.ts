import { NativeAuthorizedImage } from '../../../src/services/device/native/NativeAuthorizedImage';

export function createFakeFileServices() {
  return {
    pickFiles: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    downloadFile: jest.fn().mockResolvedValue({
      status: 'downloaded',
      share: jest.fn().mockResolvedValue(undefined),
    }),
    AuthorizedImage: NativeAuthorizedImage,
  };
}
