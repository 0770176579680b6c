import iconv from 'iconv-lite';

const LINE_FEED = 0x0a;
const FIRST_PRINTABLE_BYTE = 0x20;
const RASTER_HEADER_LENGTH = 8;
const CODE_PAGES: Record<number, string> = { 0: 'cp437', 18: 'cp852' };

/** The lengths of the commands without effect on the result, by their first two bytes in hexadecimal. */
const IGNORED_COMMAND_LENGTHS: Record<string, number> = {
  '1b40': 2, // ESC @: initialise
  '1c2e': 2, // FS .: leave Kanji mode
  '1b4d': 3, // ESC M: font
  '1b45': 3, // ESC E: bold
};

/** Rows of dots, true for black. */
export type Raster = boolean[][];

/** Reads bytes as a printer does, sharing no code with the encoder. An unknown command throws. */
export function decodeEscPos(input: ArrayLike<number>) {
  const bytes = Buffer.from(Uint8Array.from(input));
  const rasters: Raster[] = [];
  let codePage = CODE_PAGES[0];
  let text = '';
  let offset = 0;
  while (offset < bytes.length) {
    const command = bytes.toString('hex', offset, offset + 2);
    if (bytes[offset] >= FIRST_PRINTABLE_BYTE || bytes[offset] === LINE_FEED) {
      text += iconv.decode(bytes.subarray(offset, offset + 1), codePage);
      offset += 1;
    } else if (command === '1b74') {
      // ESC t: code page
      codePage = CODE_PAGES[bytes[offset + 2]];
      offset += 3;
    } else if (command === '1d76') {
      // GS v 0: raster image
      const raster = readRaster(bytes.subarray(offset));
      rasters.push(raster);
      offset += RASTER_HEADER_LENGTH + (raster.length * raster[0].length) / 8;
    } else if (command in IGNORED_COMMAND_LENGTHS) {
      offset += IGNORED_COMMAND_LENGTHS[command];
    } else {
      throw new Error(`Unknown command ${command} at offset ${offset}`);
    }
  }
  return { text, lines: text.trimEnd().split('\n'), rasters };
}

function readRaster(bytes: Buffer): Raster {
  const rowByteCount = bytes.readUInt16LE(4);
  return Array.from({ length: bytes.readUInt16LE(6) }, (_, rowIndex) => {
    const start = RASTER_HEADER_LENGTH + rowIndex * rowByteCount;
    const bits = Array.from(bytes.subarray(start, start + rowByteCount), byte =>
      byte.toString(2).padStart(8, '0'),
    ).join('');
    return Array.from(bits, bit => bit === '1');
  });
}
