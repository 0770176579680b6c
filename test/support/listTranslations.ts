import { RESOURCES, type Language } from '../../src/i18n/languages';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

interface Translation {
  /** As passed to `t`: without a plural suffix. */
  key: string;
  pluralForm: string | undefined;
  text: string;
}

interface TranslationTree {
  [name: string]: string | TranslationTree;
}

export function listTranslations(language: Language): Translation[] {
  return flattenTree(RESOURCES[language].translation, '');
}

function flattenTree(tree: TranslationTree, prefix: string): Translation[] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? {
          key: prefix + name.replace(PLURAL_SUFFIX_PATTERN, ''),
          pluralForm: PLURAL_SUFFIX_PATTERN.exec(name)?.[1],
          text: value,
        }
      : flattenTree(value, `${prefix}${name}.`),
  );
}
