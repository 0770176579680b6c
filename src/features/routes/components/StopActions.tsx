import type { Stop } from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import { ArrivedButton } from './ArrivedButton';
import { DoneButton } from './DoneButton';
import { SkipButton } from './SkipButton';
import { SkipSheet } from './SkipSheet';

/** Skip, and Arrived or Done, for an open stop. `onClosed` runs once it is done or skipped. */
export function StopActions({
  stop,
  onClosed,
}: {
  stop: Stop;
  onClosed: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [isSkipping, setIsSkipping] = useState(false);
  return (
    <>
      <EqualColumns>
        <SkipButton
          label={t('stops.skip.action')}
          onPress={() => setIsSkipping(true)}
        />
        {stop.status === 'arrived' ? (
          <DoneButton stop={stop} onSaved={onClosed} />
        ) : (
          <ArrivedButton stop={stop} variant="filled" />
        )}
      </EqualColumns>
      <SkipSheet
        stop={stop}
        isOpen={isSkipping}
        onClose={() => setIsSkipping(false)}
        onSaved={onClosed}
      />
    </>
  );
}
