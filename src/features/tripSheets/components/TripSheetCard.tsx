import {
  clipPeriods,
  getDayAt,
  getDaySpan,
  getElapsedSpan,
  getTripDistanceKm,
  isInLogHistory,
  toIsoString,
  TOTAL_FIELDS,
  type Period,
  type TripSheet,
} from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { TouchableCard } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { FigureRow } from '../../../shared/components/FigureRow';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { SPACING } from '../../../shared/theme';
import { joinParts } from '../../../shared/utils/joinParts';
import { DayStrip } from '../../workingState/components/DayStrip';
import { useSheetStatus } from '../hooks/useSheetStatus';

const LISTED_STATES = ['driving', 'other_work', 'rest'] as const;

interface TripSheetCardProps {
  sheet: TripSheet;
  /** The whole cached log. */
  periods: Period[];
  now: string;
  timeZone: string;
  onPress: () => void;
}

export function TripSheetCard({
  sheet,
  periods,
  now,
  timeZone,
  onPress,
}: TripSheetCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter(timeZone);
  const status = useSheetStatus(sheet, getDayAt(now, timeZone));
  const daySpan = getDaySpan(sheet.day, timeZone);
  const dayName = formatter.formatRelativeDay(
    toIsoString(daySpan.startMs),
    now,
  );
  const distanceKm = getTripDistanceKm(sheet);
  const figures = [
    ...LISTED_STATES.map(state => ({
      label: t(`workingState.shortStates.${state}`),
      value: formatter.formatHours(sheet[TOTAL_FIELDS[state]]),
    })),
    {
      label: t('tripSheets.distanceUnit'),
      value: distanceKm === null ? '–' : formatter.formatNumber(distanceKm),
    },
  ];
  const figureTexts = figures.map(({ label, value }) => `${label} ${value}`);
  return (
    <TouchableCard
      label={joinParts([dayName, status.text, ...figureTexts], ', ')}
      onPress={onPress}
    >
      <View style={styles.header}>
        <AppText variant="heading">{dayName}</AppText>
        <Chip text={status.text} tone={status.tone} icon={status.icon} />
      </View>
      {isInLogHistory(daySpan, now) && (
        <DayStrip
          periods={clipPeriods(
            periods,
            getElapsedSpan(daySpan, Date.parse(now)),
          )}
          daySpan={daySpan}
        />
      )}
      <FigureRow figures={figures} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
