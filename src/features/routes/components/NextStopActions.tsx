import type { Stop } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import type { AppNavigation } from '../../../shared/types/navigation';
import { useNavigationHandOff } from '../../navigationApps/useNavigationHandOff';
import { ArrivedButton } from './ArrivedButton';
import { DoneButton } from './DoneButton';

/** Arrived and Navigate on the way to a stop; Tasks and Done once there. */
export function NextStopActions({ stop }: { stop: Stop }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { navigateTo, appSheet } = useNavigationHandOff();
  if (stop.status === 'arrived') {
    return (
      <EqualColumns>
        <Button
          variant="outlined"
          icon="format-list-checks"
          label={t('stops.tasks.title')}
          onPress={() => navigation.navigate('StopDetail', { stopId: stop.id })}
        />
        <DoneButton stop={stop} />
      </EqualColumns>
    );
  }
  return (
    <>
      <EqualColumns>
        <ArrivedButton stop={stop} variant="outlined" />
        <Button
          icon="navigation-variant"
          label={t('navigationApps.navigate')}
          onPress={() => navigateTo(stop)}
        />
      </EqualColumns>
      {appSheet}
    </>
  );
}
