import {
  getFileExtension,
  getFileKind,
  isFileTooLarge,
  mimeSchema,
} from './files';

it.each([
  [20 * 1024 * 1024, false],
  [20 * 1024 * 1024 + 1, true],
])('takes %d bytes for too large: %s', (sizeBytes, expected) => {
  expect(isFileTooLarge(sizeBytes)).toBe(expected);
});

it.each([
  ['CMR 1.PDF', '.pdf'],
  ['README', ''],
  ['a./../../b', ''],
])('finds in %j the extension %j', (fileName, expected) => {
  expect(getFileExtension(fileName)).toBe(expected);
});

it.each([
  ['application/pdf', 'pdf'],
  ['image/png', 'image'],
  ['image/svg+xml', 'other'],
  ['application/vnd.ms-excel', 'spreadsheet'],
])('classes %s as %s', (mime, expected) => {
  expect(getFileKind(mime)).toBe(expected);
});

it.each([null, '', 'text/html\r\nX: 1'])('replaces the media type %j', mime => {
  expect(mimeSchema.parse(mime)).toBe('application/octet-stream');
});
