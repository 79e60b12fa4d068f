import axios from 'axios';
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

export function buildPickedFile(fields = {}) {
  return {
    name: 'reception.jpg',
    size: 2048,
    contentType: 'image/jpeg',
    async upload({ url, headers, signal }) {
      const { status, data } = await axios.post(url, 'content', {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
      });
      return { status, body: data };
    },
    release: jest.fn().mockResolvedValue(undefined),
    ...fields,
  };
}
