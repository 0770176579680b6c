import type { RestShortfall } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import { Sheet } from '../../../shared/components/Sheet';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useNow } from '../../../store/hooks/useNow';
import { formatEarliestTime } from '../formatEarliestTime';

interface EndRestSheetProps {
  shortfall: RestShortfall;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a rest ends just short of a threshold. The filled button keeps the rest. */
export function EndRestSheet({
  shortfall: { threshold, missingMin },
  onConfirm,
  onClose,
}: EndRestSheetProps): ReactElement {
  const { t } = useTranslation();
  const time = formatEarliestTime(
    useFormatter(),
    threshold.reachedAtMs,
    useNow(),
  );
  return (
    <Sheet
      icon="timer-alert-outline"
      tone="warning"
      title={t(`advice.endRest.${threshold.kind}`, { count: missingMin })}
      text={t('advice.endRest.text', { time })}
      onClose={onClose}
      footer={
        <EqualColumns>
          <Button
            variant="neutral"
            label={t('advice.endRest.confirm')}
            onPress={onConfirm}
          />
          <Button label={t('advice.endRest.keepResting')} onPress={onClose} />
        </EqualColumns>
      }
    />
  );
}
