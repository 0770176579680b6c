import { getFileKind, type FileKind } from '@kilopost/domain';
import type { Tone } from '../../shared/theme';
import type { IconName } from '../../shared/types/icons';

interface FileSymbol {
  icon: IconName;
  tone: Tone;
}

const SYMBOLS: Record<FileKind, FileSymbol> = {
  pdf: { icon: 'file-pdf-box', tone: 'danger' },
  image: { icon: 'image-outline', tone: 'otherWork' },
  spreadsheet: { icon: 'file-table-outline', tone: 'success' },
  other: { icon: 'file-document-outline', tone: 'accent' },
};

export function getFileSymbol(mime: string): FileSymbol {
  return SYMBOLS[getFileKind(mime)];
}
