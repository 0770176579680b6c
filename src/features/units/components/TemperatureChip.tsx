import {
  findLatestReading,
  getDeviation,
  isFaultyReading,
  isReadingGap,
  type Unit,
} from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../shared/components/Chip';
import { joinParts } from '../../../shared/utils/joinParts';
import { useLogTime } from '../hooks/useLogTime';
import { useReadings } from '../hooks/useReadings';
import { useTemperatureTexts } from '../hooks/useTemperatureTexts';

/** A unit's latest temperature. An old one shows its age. */
export function TemperatureChip({ unit }: { unit: Unit }): ReactElement | null {
  const { t } = useTranslation();
  const texts = useTemperatureTexts();
  const now = useLogTime();
  const reading = findLatestReading(useReadings(unit.id).data, now);
  if (!reading) {
    return null;
  }
  if (isFaultyReading(reading)) {
    return (
      <Chip
        tone="danger"
        icon="thermometer-alert"
        text={t('temperatures.sensorFault')}
      />
    );
  }
  const celsiusText = texts.formatCelsius(reading.celsius);
  const isOld = isReadingGap(reading.at, now);
  if (!isOld && getDeviation(reading.celsius, unit)) {
    return <Chip tone="danger" icon="thermometer-alert" text={celsiusText} />;
  }
  return isOld ? (
    <Chip
      tone="warning"
      icon="clock-outline"
      text={joinParts([celsiusText, texts.formatAge(reading.at, now)])}
    />
  ) : (
    <Chip tone="accent" icon="thermometer" text={celsiusText} />
  );
}
