import {
  DRIVING_WARNING_KINDS,
  floorToMinutes,
  getLimitLevel,
  MAX_CONTINUOUS_DRIVING_MS,
  MAX_DAILY_DRIVING_MS,
  MAX_WEEKLY_DRIVING_MS,
  type DrivingWarningKind,
  type RemainingDriving,
} from '@kilopost/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Formatter } from '../../../i18n/Formatter';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { SPACING, useTheme } from '../../../shared/theme';
import { LIMIT_TONES } from '../../workingState/limitTones';

const DIAMETER = 90;
const STROKE_WIDTH = 8;
const RING_RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE = {
  cx: DIAMETER / 2,
  cy: DIAMETER / 2,
  r: RING_RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

const LIMITS_MS: Record<DrivingWarningKind, number> = {
  break: MAX_CONTINUOUS_DRIVING_MS,
  daily: MAX_DAILY_DRIVING_MS,
  weekly: MAX_WEEKLY_DRIVING_MS,
};

/** The driving time left until the break, today and this week. Without `remainingDriving` they show dashes. */
export function LimitRings({
  remainingDriving,
}: {
  remainingDriving: RemainingDriving | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View
      accessible
      role="img"
      aria-label={describeLimits(t, formatter, remainingDriving)}
      style={styles.row}
    >
      {DRIVING_WARNING_KINDS.map(kind => (
        <LimitRing
          key={kind}
          kind={kind}
          remainingMin={remainingDriving?.[kind]}
        />
      ))}
    </View>
  );
}

export function describeLimits(
  t: TFunction,
  formatter: Formatter,
  remainingDriving: RemainingDriving | undefined,
): string {
  if (!remainingDriving) {
    return t('tachograph.rings.unknown');
  }
  return t('tachograph.rings.summary', {
    untilBreak: formatter.formatDuration(remainingDriving.break),
    daily: formatter.formatDuration(remainingDriving.daily),
    weekly: formatter.formatDuration(remainingDriving.weekly),
  });
}

function LimitRing({
  kind,
  remainingMin,
}: {
  kind: DrivingWarningKind;
  remainingMin: number | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const level = getLimitLevel(kind, remainingMin ?? Infinity);
  const tone = LIMIT_TONES[level];
  const fraction = (remainingMin ?? 0) / floorToMinutes(LIMITS_MS[kind]);
  return (
    <View style={styles.column}>
      <View style={styles.ring}>
        <Svg width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
          <Circle
            {...CIRCLE}
            stroke={level === 'reached' ? colors.danger : colors.surfaceRaised}
          />
          {fraction > 0 && (
            <Circle
              {...CIRCLE}
              stroke={colors[tone]}
              strokeLinecap="round"
              strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
              transform={`rotate(-90 ${CIRCLE.cx} ${CIRCLE.cy})`}
            />
          )}
        </Svg>
        {level !== 'normal' && (
          <View style={styles.levelIcon}>
            <Icon
              name={level === 'near' ? 'alert' : 'alert-octagon'}
              color={tone}
              size={16}
            />
          </View>
        )}
        <AppText
          variant="title"
          color={level === 'normal' ? 'text' : tone}
          isTabular
          maxFontSizeMultiplier={1.1}
        >
          {remainingMin === undefined
            ? '–'
            : formatter.formatHours(remainingMin)}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t(`tachograph.rings.${kind}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
  },
  levelIcon: { position: 'absolute', top: SPACING.lg },
});
