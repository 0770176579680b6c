import { stat } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { filePickers } from './filePickers';

jest.mock('@dr.pogodin/react-native-fs', () => ({ stat: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const PICKED_FILE = {
  uri: 'content://downloads/7',
  name: 'CMR.pdf',
  type: 'application/pdf',
  size: null,
};

beforeEach(() => {
  jest.resetAllMocks();
  stat.mockResolvedValue({ size: 1_234 });
});

describe('pickImage', () => {
  beforeEach(() => {
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: 'file:///tmp/a.jpg', type: 'image/jpg' }],
    });
  });

  it('asks for the downscaling that also converts HEIC', async () => {
    await filePickers.pickImage();

    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({
        maxWidth: 2_400,
        maxHeight: 2_400,
        quality: 0.8,
      }),
    );
  });

  it('normalises the type "image/jpg"', async () => {
    expect(await filePickers.pickImage()).toMatchObject({
      mime: 'image/jpeg',
      fileName: 'photo.jpg',
    });
  });

  it('reports the real size of an original that Android could not resize', async () => {
    stat.mockResolvedValue({ size: 30_000_000 });

    expect(await filePickers.pickImage()).toMatchObject({
      sizeBytes: 30_000_000,
    });
  });

  it('resolves to null after Cancel', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await filePickers.pickImage()).toBeNull();
  });

  it('rejects for an error, for which the library resolves', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

    await expect(filePickers.pickImage()).rejects.toThrow('permission');
  });
});

describe('pickFile', () => {
  it('returns a local copy of a content URI', async () => {
    pick.mockResolvedValue([PICKED_FILE]);
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///cache/1/file.pdf' },
    ]);

    expect(await filePickers.pickFile()).toEqual({
      uri: 'file:///cache/1/file.pdf',
      fileName: 'CMR.pdf',
      mime: 'application/pdf',
      sizeBytes: 1_234,
    });
  });

  it('rejects for a failed copy, for which the library resolves', async () => {
    pick.mockResolvedValue([PICKED_FILE]);
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No space' },
    ]);

    await expect(filePickers.pickFile()).rejects.toThrow('No space');
  });

  it('reports an oversized file without copying it', async () => {
    pick.mockResolvedValue([{ ...PICKED_FILE, size: 900_000_000 }]);

    expect(await filePickers.pickFile()).toMatchObject({
      sizeBytes: 900_000_000,
    });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('resolves to null after Cancel, for which the library rejects', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await filePickers.pickFile()).toBeNull();
  });
});
