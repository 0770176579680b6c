import type { Deviation } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../shared/components/Chip';

export function DeviationChip({
  deviation,
}: {
  deviation: Deviation | null;
}): ReactElement | null {
  const { t } = useTranslation();
  return (
    deviation && (
      <Chip
        tone="danger"
        icon={deviation === 'tooWarm' ? 'arrow-up' : 'arrow-down'}
        text={t(`advice.temperature.deviations.${deviation}`)}
      />
    )
  );
}
