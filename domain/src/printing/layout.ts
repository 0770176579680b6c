import { toPrintableText } from './printableText';
import { fitDrawing, type PaperDrawing } from './raster';
import { PAPER_SIZES, type PrintBlock, type PrintFormat } from './schemas';

/** What the preview shows and the printer receives. Text is padded and never wider than the paper. */
type PaperLine = { kind: 'text'; text: string; isBold: boolean } | PaperDrawing;

export function layOutDocument(
  blocks: PrintBlock[],
  format: PrintFormat,
): PaperLine[] {
  return blocks.flatMap((block): PaperLine[] => {
    if (block.kind === 'drawing') {
      return [
        fitDrawing(block.polylines, PAPER_SIZES[format.paperWidth].dotCount),
      ];
    }
    const isBold = block.kind === 'title' || block.kind === 'heading';
    return layOutText(block, format).map(text => ({
      kind: 'text',
      text,
      isBold,
    }));
  });
}

function layOutText(
  block: Exclude<PrintBlock, { kind: 'drawing' }>,
  format: PrintFormat,
): string[] {
  const { columnCount } = PAPER_SIZES[format.paperWidth];

  function wrapText(text: string, width: number = columnCount): string[] {
    return text
      .split('\n')
      .flatMap(paragraph =>
        wrapWords(toPrintableText(paragraph, format.hasLatin2), width),
      );
  }

  switch (block.kind) {
    case 'rule':
      return ['-'.repeat(columnCount)];
    case 'heading':
    case 'paragraph':
      return wrapText(block.text);
    case 'title':
    case 'centered':
      return wrapText(block.text).map(line =>
        line.padStart(Math.floor((columnCount + line.length) / 2)),
      );
    case 'checkbox': {
      const mark = block.isChecked ? '[x] ' : '[ ] ';
      return wrapText(block.text, columnCount - mark.length).map(
        (line, index) => (index === 0 ? mark : ' '.repeat(mark.length)) + line,
      );
    }
    case 'pair':
      return alignPair(
        wrapText(block.label),
        wrapText(block.value),
        columnCount,
      );
  }
}

/** Right-aligns the value beside its label, or below it when both do not fit on one line. */
function alignPair(
  labelLines: string[],
  valueLines: string[],
  columnCount: number,
): string[] {
  const label = labelLines.join(' ');
  const value = valueLines.join(' ');
  if (label.length + value.length < columnCount) {
    return [label + value.padStart(columnCount - label.length)];
  }
  return [...labelLines, ...valueLines.map(line => line.padStart(columnCount))];
}

/** Breaks at spaces, and inside a word only when it is longer than `width`. */
function wrapWords(text: string, width: number): string[] {
  const lines: string[] = [];
  let remainder = text.trim();
  while (remainder.length > width) {
    const spaceIndex = remainder.lastIndexOf(' ', width);
    const breakIndex = spaceIndex > 0 ? spaceIndex : width;
    lines.push(remainder.slice(0, breakIndex).trimEnd());
    remainder = remainder.slice(breakIndex).trimStart();
  }
  return remainder ? [...lines, remainder] : lines;
}
