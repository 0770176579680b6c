import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoredValue } from '../../../store/hooks/useStoredValue';
import { useStores } from '../../../store/hooks/useStores';
import { ChoiceSettingRow } from './ChoiceSettingRow';

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const { appearance } = useStores().settings;
  return (
    <ChoiceSettingRow
      icon="theme-light-dark"
      title={t('settings.appearance.title')}
      choices={[
        {
          value: 'night',
          icon: 'weather-night',
          title: t('settings.appearance.night'),
        },
        {
          value: 'day',
          icon: 'white-balance-sunny',
          title: t('settings.appearance.day'),
        },
        {
          value: 'automatic',
          icon: 'theme-light-dark',
          title: t('settings.appearance.automatic'),
          detail: t('settings.appearance.automaticDetail'),
        },
      ]}
      value={useStoredValue(appearance)}
      saveValue={value => appearance.setValue(value)}
    />
  );
}
