import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoredValue } from '../../../store/hooks/useStoredValue';
import { useStores } from '../../../store/hooks/useStores';
import { getNavigationAppChoices } from '../../navigationApps/getNavigationAppChoices';
import { ChoiceSettingRow } from './ChoiceSettingRow';

export function NavigationAppRow(): ReactElement {
  const { t } = useTranslation();
  const { navigationApp } = useStores().settings;
  return (
    <ChoiceSettingRow
      icon="navigation-variant"
      title={t('navigationApps.title')}
      placeholder={t('navigationApps.notChosen')}
      choices={getNavigationAppChoices(t)}
      value={useStoredValue(navigationApp)}
      saveValue={value => navigationApp.setValue(value)}
    />
  );
}
