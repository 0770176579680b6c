import type { PrintBlock } from '@kilopost/domain';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../../i18n/Formatter';
import type { TemperatureTexts } from '../../units/TemperatureTexts';

/** What every document needs besides its subject. */
export interface PaperContext {
  t: TFunction;
  formatter: Formatter;
  temperatureTexts: TemperatureTexts;
  companyName: string;
  plate: string;
  driverName: string;
  now: string;
}

export const RULE: PrintBlock = { kind: 'rule' };

/** Returns a label with its value, or nothing when the value is missing. */
export function buildPair(label: string, value: string | null): PrintBlock[] {
  return value ? [{ kind: 'pair', label, value }] : [];
}

/** Paper crosses borders, so dates are in ISO 8601 order in every language. */
export function formatPaperTime(
  { formatter }: PaperContext,
  time: string,
): string {
  return formatter.toMoment(time).format('YYYY-MM-DD HH:mm');
}

export function buildHeader(
  { companyName }: PaperContext,
  title: string,
): PrintBlock[] {
  return [
    { kind: 'title', text: title },
    { kind: 'centered', text: companyName },
  ];
}

/** Returns the blocks below a rule, or nothing when there are none. */
export function buildSection(blocks: PrintBlock[]): PrintBlock[] {
  return blocks.length > 0 ? [RULE, ...blocks] : [];
}

/** Returns a block for each of the first `maxCount` items, and a count of the rest. */
export function buildList<Item>(
  { t }: PaperContext,
  items: Item[],
  maxCount: number,
  buildBlock: (item: Item) => PrintBlock,
): PrintBlock[] {
  const blocks = items.slice(0, maxCount).map(buildBlock);
  return items.length > maxCount
    ? [
        ...blocks,
        {
          kind: 'paragraph',
          text: t('paper.omitted', { count: items.length - maxCount }),
        },
      ]
    : blocks;
}
