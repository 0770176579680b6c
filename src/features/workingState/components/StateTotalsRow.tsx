import {
  TOTAL_FIELDS,
  WORKING_STATES,
  type StateTotals,
} from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow } from '../../../shared/components/FigureRow';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { STATE_TONES } from '../../../shared/theme/workingStates';

export function StateTotalsRow({
  totals,
}: {
  totals: StateTotals;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <FigureRow
      figures={WORKING_STATES.map(state => ({
        label: t(`workingState.shortStates.${state}`),
        value: formatter.formatHours(totals[TOTAL_FIELDS[state]]),
        tone: STATE_TONES[state],
      }))}
    />
  );
}
