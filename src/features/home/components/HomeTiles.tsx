import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TileGrid, type Tile } from '../../../shared/components/TileGrid';
import type { AppNavigation } from '../../../shared/types/navigation';
import { useUnreadMessageCount } from '../../messages/hooks/useUnreadMessageCount';
import { useNewRouteIds } from '../../routes/hooks/useNewRouteIds';

export function HomeTiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const newRouteCount = useNewRouteIds().length;
  const unreadMessageCount = useUnreadMessageCount();
  const tiles: Tile[] = [
    {
      icon: 'message-text-outline',
      label: t('messages.title'),
      count: unreadMessageCount,
      onPress: () => navigation.navigate('Messages'),
    },
    {
      icon: 'map-marker-path',
      label: t('routes.title'),
      count: newRouteCount,
      onPress: () => navigation.navigate('Routes'),
    },
    {
      icon: 'gas-station',
      label: t('fuel.title'),
      onPress: () => navigation.navigate('Fuel'),
    },
    {
      icon: 'gauge',
      label: t('tachograph.title'),
      onPress: () => navigation.navigate('Tachograph'),
    },
    {
      icon: 'clipboard-text-clock-outline',
      label: t('tripSheets.title'),
      onPress: () => navigation.navigate('TripSheets'),
    },
    {
      icon: 'truck-trailer',
      label: t('units.title'),
      onPress: () => navigation.navigate('Units'),
    },
    {
      icon: 'file-document-outline',
      label: t('documents.title'),
      onPress: () => navigation.navigate('Documents'),
    },
    {
      icon: 'barcode-scan',
      label: t('scans.shortTitle'),
      onPress: () => navigation.navigate('Scan'),
    },
    {
      icon: 'cog-outline',
      label: t('settings.title'),
      onPress: () => navigation.navigate('Settings'),
    },
  ];
  return <TileGrid tiles={tiles} columnCount={3} />;
}
