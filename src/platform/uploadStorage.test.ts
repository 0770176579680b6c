import { copyFile, exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';
import { uploadStorage } from './uploadStorage';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/App Data',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));

const FILE = {
  name: 'a.pdf',
  fileName: 'Dodací list.pdf',
  mime: 'application/pdf',
};

beforeEach(() => jest.resetAllMocks());

it.each([
  ['a file URI', 'file:///cache/page%201.jpg'],
  ['a bare path', '/cache/page 1.jpg'],
])('imports %s under its relative name', async (_name, source) => {
  await uploadStorage.importFile(source, 'a.jpg');

  expect(copyFile).toHaveBeenCalledWith(
    '/cache/page 1.jpg',
    '/App Data/uploads/a.jpg',
  );
});

it('keeps its directory out of iCloud backups', async () => {
  await uploadStorage.importFile('/cache/a.jpg', 'a.jpg');

  expect(mkdir).toHaveBeenCalledWith('/App Data/uploads', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('rejects when the copy fails', async () => {
  copyFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(
    uploadStorage.importFile('/cache/a.jpg', 'a.jpg'),
  ).rejects.toThrow('ENOSPC');
});

it('gives the form part a scheme, a name and a type', async () => {
  const form = { append: jest.fn() };

  await uploadStorage.appendToForm(form, FILE);

  expect(form.append).toHaveBeenCalledWith('file', {
    uri: 'file:///App%20Data/uploads/a.pdf',
    name: 'a.pdf',
    type: 'application/pdf',
  });
});

it('sends the unencoded file name as a field', async () => {
  const form = { append: jest.fn() };

  await uploadStorage.appendToForm(form, FILE);

  expect(form.append).toHaveBeenCalledWith('fileName', 'Dodací list.pdf');
});

it('accepts the removal of a file that is already gone', async () => {
  exists.mockResolvedValue(false);
  unlink.mockRejectedValue(new Error('ENOENT'));

  await expect(uploadStorage.removeFile('a.jpg')).resolves.toBeUndefined();
});
