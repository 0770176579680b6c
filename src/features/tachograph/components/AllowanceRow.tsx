import {
  floorToMinutes,
  getLimitLevel,
  MINUTE_MS,
  type DrivingWarningKind,
  type LimitLevel,
} from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { SPACING } from '../../../shared/theme';
import { useNow } from '../../../store/hooks/useNow';
import { LIMIT_TONES } from '../../workingState/limitTones';

interface AllowanceRowProps {
  label: string;
  value: string;
  level?: LimitLevel;
}

export function AllowanceRow({
  label,
  value,
  level = 'normal',
}: AllowanceRowProps): ReactElement {
  const tone = level === 'normal' ? undefined : LIMIT_TONES[level];
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      {tone && (
        <Icon
          name={level === 'near' ? 'alert' : 'alert-octagon'}
          color={tone}
          size={18}
        />
      )}
      <AppText variant="heading" color={tone} isTabular>
        {value}
      </AppText>
    </View>
  );
}

interface UsageRowProps {
  label: string;
  /** Decides how early the row turns amber. */
  kind: DrivingWarningKind;
  usedMin: number;
  limitMs: number;
}

/** "34:20 of 56:00" above a bar. */
export function UsageRow({
  label,
  kind,
  usedMin,
  limitMs,
}: UsageRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const limitMin = floorToMinutes(limitMs);
  const level = getLimitLevel(kind, limitMin - usedMin);
  const value = t('tachograph.fraction', {
    part: formatter.formatHours(usedMin),
    total: formatter.formatHours(limitMin),
  });
  return (
    <View style={styles.usage}>
      <AllowanceRow label={label} value={value} level={level} />
      <ProgressBar fraction={usedMin / limitMin} tone={LIMIT_TONES[level]} />
    </View>
  );
}

interface DeadlineRowProps {
  label: string;
  kind: DrivingWarningKind;
  /** Null hides the row. */
  dueAt: string | null;
}

export function DeadlineRow({
  label,
  kind,
  dueAt,
}: DeadlineRowProps): ReactElement | null {
  const formatter = useFormatter();
  const now = useNow();
  if (!dueAt) {
    return null;
  }
  const remainingMin = (Date.parse(dueAt) - Date.parse(now)) / MINUTE_MS;
  return (
    <AllowanceRow
      label={label}
      value={formatter.formatShortTime(dueAt, now)}
      level={getLimitLevel(kind, remainingMin)}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  usage: { gap: SPACING.sm },
});
