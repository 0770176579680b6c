import { layOutDocument, type PrintBlock } from '@kilopost/domain';
import { listTranslations } from '../../test/support/listTranslations';
import { createI18n } from './createI18n';
import { LANGUAGES } from './languages';

const PRINTED_KEY_PATTERN =
  /^(paper|temperatures|advice\.temperature|units\.kinds)\./;
const TIME_LABEL_KEYS = [
  'paper.issued',
  'paper.handover.arrived',
  'paper.handover.departed',
  'paper.handover.skipped',
  'paper.handover.measured',
  'paper.handover.signed',
  'paper.temperatureLog.from',
  'paper.temperatureLog.to',
] as const;

function layOutOnNarrowPaper(block: PrintBlock) {
  return layOutDocument([block], { paperWidth: '58', hasLatin2: true });
}

describe.each(LANGUAGES)('58 mm paper in %s', language => {
  it('keeps every word and accent', () => {
    const texts = listTranslations(language)
      .filter(({ key }) => PRINTED_KEY_PATTERN.test(key))
      .map(({ text }) => text);

    const printedTexts = texts.map(text =>
      layOutOnNarrowPaper({ kind: 'paragraph', text })
        .map(line => line.text)
        .join(' '),
    );

    expect(printedTexts).toEqual(texts);
  });

  it('fits each time beside its label', () => {
    const { t } = createI18n(language);
    const value = '2027-01-08 10:42';

    const wrappedKeys = TIME_LABEL_KEYS.filter(
      key =>
        layOutOnNarrowPaper({ kind: 'pair', label: t(key), value }).length > 1,
    );

    expect(wrappedKeys).toEqual([]);
  });
});
