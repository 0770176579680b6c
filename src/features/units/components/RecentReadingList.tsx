import { isFaultyReading, type TempReading } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { RowGroup } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { Row } from '../../../shared/components/Row';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useTemperatureTexts } from '../hooks/useTemperatureTexts';

const SHOWN_READING_COUNT = 12;

export function RecentReadingList({
  readings,
  now,
}: {
  readings: TempReading[];
  now: string;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const texts = useTemperatureTexts();
  const newestReadings = readings
    .filter(({ at }) => at <= now)
    .slice(-SHOWN_READING_COUNT)
    .reverse();
  return (
    <>
      <SectionLabel text={t('temperatures.recent')} />
      <RowGroup>
        {newestReadings.map((reading, index) => (
          <Row
            key={index}
            title={texts.formatCelsius(reading.celsius)}
            trailing={
              <>
                {reading.manual && (
                  <Chip
                    tone="otherWork"
                    icon="pencil"
                    text={t('temperatures.kinds.manual')}
                  />
                )}
                {isFaultyReading(reading) && (
                  <Chip
                    tone="danger"
                    icon="close"
                    text={t('temperatures.kinds.faulty')}
                  />
                )}
                <AppText color="textSecondary" isTabular>
                  {formatter.formatShortTime(reading.at, now)}
                </AppText>
              </>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
