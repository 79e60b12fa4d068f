import { pick } from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { pickFiles } from '../../src/services/device/native/filePicker';
import { removePhotoCopies } from '../../src/services/device/native/removePhotoCopies';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('react-native-fs', () => ({
  TemporaryDirectoryPath: '/private/var/app/tmp/',
  readDir: jest.fn().mockResolvedValue([]),
  exists: jest.fn().mockResolvedValue(true),
  unlink: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({}));

afterEach(() => jest.clearAllMocks());

async function pickDocument(fields) {
  pick.mockResolvedValue([
    {
      uri: 'content://documents/1',
      name: 'scan.stl',
      type: null,
      size: null,
      ...fields,
    },
  ]);
  const { files } = await pickFiles('document', 1);
  return files[0];
}

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'failed'],
])('reports the camera response %j as %s', async (response, status) => {
  launchCamera.mockResolvedValue(response);

  expect(await pickFiles('camera', 1)).toEqual({ status });
});

it.each([
  ['OPERATION_CANCELED', 'cancelled'],
  ['UNABLE_TO_OPEN_FILE_TYPE', 'failed'],
])('reports the document picker error %s as %s', async (code, status) => {
  pick.mockRejectedValue({ code });

  expect(await pickFiles('document', 1)).toEqual({ status });
});

it('asks the gallery to convert HEIC and not to resize', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await pickFiles('gallery', 5);

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 5,
    assetRepresentationMode: 'compatible',
  });
});

it.each([
  ['0B7C2E1A-5D3F-4C8B-9A6E-1F2D3C4B5A69.jpg', /^IMG_\d{8}_\d{6}_1\.jpg$/],
  ['smile.heic', /^smile\.jpg$/],
])('renames the photo %s', async (fileName, expectedName) => {
  launchImageLibrary.mockResolvedValue({
    assets: [
      { uri: 'file:///var/app/tmp/1.jpg', type: 'image/jpeg', fileName },
    ],
  });

  const { files } = await pickFiles('gallery', 1);

  expect(files[0].name).toMatch(expectedName);
});

it('gives a document without a type the generic one', async () => {
  const file = await pickDocument({ type: null });

  expect(file.contentType).toBe('application/octet-stream');
});

it('deletes only the unreported copy of a photo on Android', async () => {
  const [reportedCopy, secondCopy, otherFile] = [
    'rn_image_picker_lib_temp_1.jpg',
    'rn_image_picker_lib_temp_2.jpg',
    'http-cache',
  ].map(name => ({ name, path: `/data/app/cache/${name}` }));
  RNFS.readDir.mockResolvedValueOnce([reportedCopy, secondCopy, otherFile]);
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: `file://${reportedCopy.path}` }],
  });

  await pickFiles('gallery', 1);

  expect(RNFS.unlink.mock.calls).toEqual([[secondCopy.path]]);
});

it('deletes the photo of an interrupted upload on iOS', async () => {
  const [photo, otherFile] = [
    '0B7C2E1A-5D3F-4C8B-9A6E-1F2D3C4B5A69.jpg',
    'CFNetworkDownload_a1B2c3.tmp',
  ].map(name => ({ name, path: `/private/var/app/tmp/${name}` }));
  RNFS.readDir.mockResolvedValueOnce([photo, otherFile]);

  await removePhotoCopies();

  expect(RNFS.readDir).toHaveBeenCalledWith('/private/var/app/tmp/');
  expect(RNFS.unlink.mock.calls).toEqual([[photo.path]]);
});

it("deletes the picker's copy on release", async () => {
  const file = await pickDocument({
    uri: 'file:///var/app/tmp/upper%20arch.stl',
  });

  await file.release();

  expect(RNFS.unlink).toHaveBeenCalledWith('/var/app/tmp/upper arch.stl');
});

it.each(['content://documents/1', 'file:///storage/emulated/0/scan.stl'])(
  "never deletes the user's original at %s",
  async uri => {
    const file = await pickDocument({ uri });

    await file.release();

    expect(RNFS.unlink).not.toHaveBeenCalled();
  },
);
