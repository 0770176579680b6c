import type { FuelDirectiveItem, Position } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disc } from '../../../shared/components/Disc';
import { IconButton } from '../../../shared/components/IconButton';
import { Row } from '../../../shared/components/Row';
import { useFuelFormatter } from '../hooks/useFuelFormatter';

export const RULE_APPEARANCES = {
  allowed: { icon: 'gas-station', tone: 'success' },
  forbidden: { icon: 'gas-station-off', tone: 'danger' },
} as const;

interface StationRowProps {
  station: FuelDirectiveItem;
  position: Position | null;
  onNavigate: () => void;
}

export function StationRow({
  station,
  position,
  onNavigate,
}: StationRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFuelFormatter();
  return (
    <Row
      leading={<Disc {...RULE_APPEARANCES[station.rule]} />}
      title={station.stationName}
      detail={formatter.formatStationFacts(station, position)}
      trailing={
        station.rule === 'allowed' && (
          <IconButton
            icon="navigation-variant"
            tone="accent"
            label={t('fuel.directive.navigateTo', {
              station: station.stationName,
            })}
            onPress={onNavigate}
          />
        )
      }
    />
  );
}
