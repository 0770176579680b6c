import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../shared/components/Avatar';
import { RowGroup } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { Disc } from '../../../shared/components/Disc';
import { IconButton } from '../../../shared/components/IconButton';
import { Row } from '../../../shared/components/Row';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import type { AppNavigation } from '../../../shared/types/navigation';
import { joinParts } from '../../../shared/utils/joinParts';
import { useActiveDriver, useProfile } from '../../../store/hooks/useProfile';
import { useCoDriver } from '../hooks/useCoDriver';
import { CrewChangeSheet } from './CrewChangeSheet';
import { RemoveCoDriverSheet } from './RemoveCoDriverSheet';

/** The crew part of Settings. */
export function CrewSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const driverName = useActiveDriver()?.name ?? '';
  const profile = useProfile();
  const coDriver = useCoDriver();
  const [openSheet, setOpenSheet] = useState<'change' | 'remove' | null>(null);
  return (
    <>
      <SectionLabel text={t('crew.title')} />
      <RowGroup>
        <Row
          leading={<Avatar name={driverName} />}
          title={driverName}
          detail={
            coDriver
              ? t('crew.driver')
              : joinParts([profile?.company.name, profile?.vehicle?.plate])
          }
          trailing={coDriver && <Chip text={t('crew.active')} tone="success" />}
        />
        {coDriver && (
          <Row
            leading={<Avatar name={coDriver.name} tone="textSecondary" />}
            title={coDriver.name}
            detail={t('crew.coDriver')}
            trailing={
              <IconButton
                icon="account-switch"
                tone="accent"
                label={t('crew.change.title')}
                onPress={() => setOpenSheet('change')}
              />
            }
          />
        )}
        {coDriver ? (
          <Row
            leading={<Disc icon="account-minus-outline" />}
            title={t('crew.remove.action')}
            onPress={() => setOpenSheet('remove')}
          />
        ) : (
          <Row
            leading={<Disc icon="account-plus-outline" />}
            title={t('crew.add.title')}
            detail={t('crew.add.detail')}
            onPress={() => navigation.navigate('CoDriverSignIn')}
          />
        )}
      </RowGroup>
      {coDriver && openSheet === 'change' && (
        <CrewChangeSheet
          coDriver={coDriver}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {coDriver && openSheet === 'remove' && (
        <RemoveCoDriverSheet
          coDriver={coDriver}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
