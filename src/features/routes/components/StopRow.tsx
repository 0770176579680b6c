import {
  findNextStop,
  getStopNumber,
  isRouteOpen,
  type Route,
  type Stop,
} from '@kilopost/domain';
import type { ReactElement, ReactNode } from 'react';
import { Disc } from '../../../shared/components/Disc';
import { Row } from '../../../shared/components/Row';
import { joinParts } from '../../../shared/utils/joinParts';
import { useStopTexts } from '../hooks/useStopTexts';

interface StopRowProps {
  route: Route;
  stop: Stop;
  trailing?: ReactNode;
  onPress: () => void;
}

export function StopRow({
  route,
  stop,
  trailing,
  onPress,
}: StopRowProps): ReactElement {
  const { kindText, windowText, statusText } = useStopTexts(stop);
  return (
    <Row
      leading={<StopDisc route={route} stop={stop} />}
      title={stop.name}
      detail={joinParts([kindText, statusText ?? windowText ?? stop.address])}
      trailing={trailing}
      maxLineCount={2}
      onPress={onPress}
    />
  );
}

function StopDisc({ route, stop }: { route: Route; stop: Stop }): ReactElement {
  if (stop.status === 'done') {
    return <Disc size="small" icon="check" tone="success" />;
  }
  if (stop.status === 'skipped') {
    return <Disc size="small" icon="debug-step-over" tone="warning" />;
  }
  const isNext = isRouteOpen(route) && stop.id === findNextStop(route)?.id;
  return (
    <Disc
      size="small"
      text={String(getStopNumber(route, stop.id))}
      tone={isNext ? 'accent' : 'textSecondary'}
    />
  );
}
