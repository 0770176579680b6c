import { encodeEscPos } from '../store/printing/encodeEscPos';

it('lets the encoder run on an engine without structuredClone', () => {
  delete globalThis.structuredClone;
  require('./structuredClone');

  const bytes = encodeEscPos([{ kind: 'paragraph', text: 'Dvořák' }], {
    paperWidth: '58',
    hasLatin2: true,
  });

  expect(bytes).toContain(0xfd);
});
