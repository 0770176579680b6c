import type { PrintBlock } from '@kilopost/domain';
import type { TFunction } from 'i18next';
import type { Printer } from '../../../store/printing/PrinterConnection';
import { RULE } from './paperContext';

const SAMPLE_TEXT = 'Dvořák, Łódź, Győr, Süd, −18 °C';

/** Shows whether the printer can print a signature. */
const ZIGZAG = Array.from({ length: 9 }, (_, index) => ({
  x: index,
  y: index % 2,
}));

export function buildTestPage(t: TFunction, printer: Printer): PrintBlock[] {
  return [
    { kind: 'title', text: t('paper.testPage.title') },
    { kind: 'centered', text: t('common.appName') },
    RULE,
    { kind: 'pair', label: t('printer.title'), value: printer.name },
    {
      kind: 'pair',
      label: t('printer.paperWidth'),
      value: t('printer.millimetres', { width: printer.paperWidth }),
    },
    RULE,
    { kind: 'paragraph', text: t('paper.testPage.widthHint') },
    RULE,
    { kind: 'centered', text: SAMPLE_TEXT },
    { kind: 'drawing', polylines: [ZIGZAG] },
  ];
}
