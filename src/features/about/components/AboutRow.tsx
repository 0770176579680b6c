import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../../package.json';
import { Disc } from '../../../shared/components/Disc';
import { Row } from '../../../shared/components/Row';
import type { AppNavigation } from '../../../shared/types/navigation';

export function AboutRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  return (
    <Row
      leading={<Disc icon="information-outline" />}
      title={t('about.rowTitle')}
      detail={t('about.version', { version })}
      onPress={() => navigation.navigate('About')}
    />
  );
}
