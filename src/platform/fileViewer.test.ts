import { viewDocument } from '@react-native-documents/viewer';
import { fileViewer } from './fileViewer';

jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  isErrorWithCode: error => 'code' in error,
  viewDocument: jest.fn(),
}));

const FILE = {
  uri: 'file:///data/downloads/a.csv',
  fileName: 'Plan.csv',
  mime: 'text/csv',
};

it('passes a file URI with its type', async () => {
  await fileViewer.openFile(FILE);

  expect(viewDocument).toHaveBeenCalledWith({
    uri: FILE.uri,
    mimeType: 'text/csv',
    headerTitle: 'Plan.csv',
  });
});

it('resolves to false when no app handles the type', async () => {
  viewDocument.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  expect(await fileViewer.openFile(FILE)).toBe(false);
});

it('rejects for any other failure', async () => {
  viewDocument.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(fileViewer.openFile(FILE)).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});
