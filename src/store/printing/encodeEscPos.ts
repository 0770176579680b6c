import {
  layOutDocument,
  PAPER_SIZES,
  rasteriseDrawing,
  splitByCodePage,
  type PrintBlock,
  type PrintFormat,
} from '@kilopost/domain';
import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';

/** Epson's `ESC t` numbers, which most mobile printers share. */
const CODE_PAGE_NUMBERS = { cp437: 0, cp852: 18 };

/** Moves the last line past the tear bar. Mobile printers have no cutter. */
const FEED_LINE_COUNT = 4;

export function encodeEscPos(
  blocks: PrintBlock[],
  format: PrintFormat,
): Uint8Array {
  const encoder = new ReceiptPrinterEncoder({
    language: 'esc-pos',
    columns: PAPER_SIZES[format.paperWidth].columnCount,
    imageMode: 'raster',
    newline: '\n',
    codepageMapping: CODE_PAGE_NUMBERS,
  });
  encoder.initialize();
  for (const line of layOutDocument(blocks, format)) {
    if (line.kind === 'drawing') {
      encoder.image(rasteriseDrawing(line), line.width, line.height);
    } else {
      encoder.bold(line.isBold);
      // The encoder's 'auto' code page is several times slower than naming each one.
      for (const { text, codePage } of splitByCodePage(line.text)) {
        encoder.codepage(codePage).text(text);
      }
      encoder.newline();
    }
  }
  return encoder.newline(FEED_LINE_COUNT).encode();
}
