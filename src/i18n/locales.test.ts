import path from 'node:path';
import ts from 'typescript';
import { listTranslations } from '../../test/support/listTranslations';
import { LANGUAGES } from './languages';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const englishTranslations = listTranslations('en');

function listUnique(values: string[]) {
  return [...new Set(values)].sort();
}

function getParentKey(key: string) {
  return key.slice(0, key.lastIndexOf('.'));
}

function listPlaceholders(text: string) {
  return listUnique(text.match(/{{.*?}}/g) ?? []);
}

/** Returns every string that the app can pass first to a function named `t`, according to the type checker. */
function findUsedKeys() {
  const { config } = ts.readConfigFile(
    path.join(PROJECT_DIRECTORY, 'tsconfig.json'),
    ts.sys.readFile,
  );
  const { fileNames, options } = ts.parseJsonConfigFileContent(
    config,
    ts.sys,
    PROJECT_DIRECTORY,
  );
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  const usedKeys = new Set<string>();

  function visitNode(node: ts.Node) {
    if (ts.isCallExpression(node) && /\bt$/.test(node.expression.getText())) {
      const keyType = checker.getTypeAtLocation(node.arguments[0]);
      (keyType.isUnion() ? keyType.types : [keyType])
        .filter(type => type.isStringLiteral())
        .forEach(type => usedKeys.add(type.value));
    }
    node.forEachChild(visitNode);
  }

  fileNames.forEach(name =>
    program.getSourceFile(name)?.forEachChild(visitNode),
  );
  return usedKeys;
}

it('has no key that the app never uses', () => {
  const usedKeys = findUsedKeys();

  const unusedKeys = englishTranslations
    .map(({ key }) => key)
    // With `returnObjects`, a key stands for all of its children.
    .filter(key => !usedKeys.has(key) && !usedKeys.has(getParentKey(key)));

  expect(unusedKeys).toEqual([]);
});

describe.each(LANGUAGES)('the locale %s', language => {
  const translations = listTranslations(language);

  it('has the same keys as English', () => {
    expect(listUnique(translations.map(({ key }) => key))).toEqual(
      listUnique(englishTranslations.map(({ key }) => key)),
    );
  });

  it('has every plural form of its language, and each zero form of English', () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedForms = englishTranslations
      .filter(({ pluralForm }) => pluralForm)
      .flatMap(({ key, pluralForm }) =>
        (pluralForm === 'zero' ? ['zero'] : pluralCategories).map(
          category => `${key}_${category}`,
        ),
      );

    const forms = translations
      .filter(({ pluralForm }) => pluralForm)
      .map(({ key, pluralForm }) => `${key}_${pluralForm}`);

    expect(listUnique(forms)).toEqual(listUnique(expectedForms));
  });

  it('has the same placeholders as English', () => {
    for (const { key, pluralForm, text } of translations) {
      const englishForm =
        pluralForm && (pluralForm === 'zero' ? 'zero' : 'other');
      const englishText = englishTranslations.find(
        english => english.key === key && english.pluralForm === englishForm,
      )?.text;
      // A singular may spell its count out.
      const isRequired = (placeholder: string) =>
        pluralForm !== 'one' || !placeholder.startsWith('{{count');

      expect({ [key]: listPlaceholders(text).filter(isRequired) }).toEqual({
        [key]: listPlaceholders(englishText ?? '').filter(isRequired),
      });
    }
  });

  it('has no empty text', () => {
    expect(translations.filter(({ text }) => text.trim() === '')).toEqual([]);
  });
});
