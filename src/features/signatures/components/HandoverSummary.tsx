import type { Stop } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Row';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { joinParts } from '../../../shared/utils/joinParts';
import { useNow } from '../../../store/hooks/useNow';

/** Tells the signer what they sign for. */
export function HandoverSummary({ stop }: { stop: Stop }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const checkTexts = stop.tasks
    .filter(task => task.kind === 'check')
    .map(task => task.text);
  return (
    <RowGroup>
      <Row
        title={joinParts(checkTexts) || stop.name}
        detail={joinParts([
          stop.reference &&
            t('signatures.reference', { reference: stop.reference }),
          formatter.formatDayAndTime(now, now),
        ])}
        maxLineCount={2}
      />
    </RowGroup>
  );
}
