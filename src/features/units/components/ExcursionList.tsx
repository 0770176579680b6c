import type { Excursion } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Row';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { joinParts } from '../../../shared/utils/joinParts';
import { useTemperatureTexts } from '../hooks/useTemperatureTexts';
import { DeviationChip } from './DeviationChip';

const SHOWN_EXCURSION_COUNT = 10;

/** The newest excursions, each with its peak, start and length. */
export function ExcursionList({
  excursions,
  now,
}: {
  excursions: Excursion[];
  now: string;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const texts = useTemperatureTexts();
  const newestExcursions = excursions.slice(-SHOWN_EXCURSION_COUNT).reverse();
  return (
    <>
      <SectionLabel text={t('advice.temperature.outOfRange')} />
      <RowGroup>
        {newestExcursions.map((excursion, index) => (
          <Row
            key={index}
            title={texts.formatCelsius(excursion.peakCelsius)}
            detail={joinParts([
              formatter.formatShortTime(excursion.from, now),
              texts.formatExcursionLength(excursion),
            ])}
            trailing={<DeviationChip deviation={excursion.deviation} />}
          />
        ))}
      </RowGroup>
    </>
  );
}
