import type { Stop } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { TileGrid, type Tile } from '../../../shared/components/TileGrid';
import type { AppNavigation } from '../../../shared/types/navigation';
import { useProofNavigation } from '../hooks/useProofNavigation';

export function StopTiles({ stop }: { stop: Stop }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const collectProof = useProofNavigation(stop);
  const tiles: Tile[] = [
    {
      icon: 'camera-outline',
      label: t('documents.capture'),
      count: stop.documents.length,
      onPress: () => collectProof('document'),
    },
    {
      icon: 'barcode-scan',
      label: t('scans.title'),
      count: stop.scans.length,
      onPress: () => collectProof('scan'),
    },
    {
      icon: 'draw',
      label: t('signatures.title'),
      count: stop.signatures.length,
      onPress: () => collectProof('signature'),
    },
    {
      icon: 'printer-outline',
      label: t('printing.printHandover'),
      onPress: () => navigation.navigate('Print', { stopId: stop.id }),
    },
  ];
  return (
    <>
      <SectionLabel text={t('proof.addToStop')} />
      <TileGrid tiles={tiles} columnCount={2} />
    </>
  );
}
