import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Screen } from '../../../shared/components/Screen';
import type { ScreenProps } from '../../../shared/types/navigation';
import { getLicenseParagraphs } from '../licenses';

export function LicenseScreen({ route }: ScreenProps<'License'>): ReactElement {
  const { t } = useTranslation();
  const { componentName } = route.params;
  return (
    <Screen title={t('about.license')}>
      <Card>
        <AppText role="heading" variant="heading">
          {componentName}
        </AppText>
        {getLicenseParagraphs(componentName).map((paragraph, index) => (
          <AppText key={index} variant="caption" color="textSecondary">
            {paragraph}
          </AppText>
        ))}
      </Card>
    </Screen>
  );
}
