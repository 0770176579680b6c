import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../shared/components/Avatar';
import { RowGroup } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Row';
import { Screen } from '../../../shared/components/Screen';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { joinParts } from '../../../shared/utils/joinParts';
import { useActiveDriver, useProfile } from '../../../store/hooks/useProfile';
import { AlertProblemsSection } from '../../alerts/components/AlertProblemsSection';
import { VoiceAlertsRow } from '../../alerts/components/VoiceAlertsRow';
import { SignOutButton } from '../../auth/components/SignOutButton';
import { AppearanceRow } from '../components/AppearanceRow';
import { LocationRow } from '../components/LocationRow';
import { NavigationAppRow } from '../components/NavigationAppRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const driverName = useActiveDriver()?.name ?? '';
  const profile = useProfile();
  return (
    <Screen title={t('settings.title')} footer={<SignOutButton />}>
      <SectionLabel text={t('settings.driver')} />
      <RowGroup>
        <Row
          leading={<Avatar name={driverName} />}
          title={driverName}
          detail={joinParts([profile?.company.name, profile?.vehicle?.plate])}
        />
      </RowGroup>
      <AlertProblemsSection />
      <SectionLabel text={t('settings.device')} />
      <RowGroup>
        <NavigationAppRow />
        <VoiceAlertsRow />
        <LocationRow />
        <AppearanceRow />
      </RowGroup>
    </Screen>
  );
}
