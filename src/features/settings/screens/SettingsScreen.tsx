import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/components/Card';
import { Screen } from '../../../shared/components/Screen';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { AboutRow } from '../../about/components/AboutRow';
import { AlertProblemsSection } from '../../alerts/components/AlertProblemsSection';
import { VoiceAlertsRow } from '../../alerts/components/VoiceAlertsRow';
import { CrewSection } from '../../auth/components/CrewSection';
import { SignOutButton } from '../../auth/components/SignOutButton';
import { PrinterRow } from '../../printing/components/PrinterRow';
import { AppearanceRow } from '../components/AppearanceRow';
import { LanguageRow } from '../components/LanguageRow';
import { LocationRow } from '../components/LocationRow';
import { NavigationAppRow } from '../components/NavigationAppRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')} footer={<SignOutButton />}>
      <CrewSection />
      <AlertProblemsSection />
      <SectionLabel text={t('settings.device')} />
      <RowGroup>
        <NavigationAppRow />
        <VoiceAlertsRow />
        <PrinterRow />
        <LocationRow />
        <AppearanceRow />
        <LanguageRow />
      </RowGroup>
      <RowGroup>
        <AboutRow />
      </RowGroup>
    </Screen>
  );
}
