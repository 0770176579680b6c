import type { Route, Stop } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RowGroup } from '../../../shared/components/Card';
import type { AppNavigation } from '../../../shared/types/navigation';
import { StopRow } from './StopRow';

export function StopList({
  route,
  stops,
}: {
  route: Route;
  stops: Stop[];
}): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  return (
    <RowGroup>
      {stops.map(stop => (
        <StopRow
          key={stop.id}
          route={route}
          stop={stop}
          onPress={() => navigation.navigate('StopDetail', { stopId: stop.id })}
        />
      ))}
    </RowGroup>
  );
}
