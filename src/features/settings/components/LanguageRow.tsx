import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../i18n/languages';
import { useStoredValue } from '../../../store/hooks/useStoredValue';
import { useStores } from '../../../store/hooks/useStores';
import type { LanguageSetting } from '../../../store/settingsStore';
import { ChoiceSettingRow } from './ChoiceSettingRow';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { language } = useStores().settings;
  return (
    <ChoiceSettingRow<LanguageSetting>
      icon="translate"
      title={t('settings.language.title')}
      choices={[
        {
          value: 'automatic',
          title: t('settings.language.automatic'),
          detail: t('settings.language.automaticDetail'),
        },
        ...LANGUAGES.map(value => ({ value, title: LANGUAGE_NAMES[value] })),
      ]}
      value={useStoredValue(language)}
      saveValue={value => language.setValue(value)}
    />
  );
}
