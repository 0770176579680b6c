import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, RADIUS, SIZE, SPACING, useTheme, type Tone } from '../theme';
import type { IconName } from '../types/icons';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  text: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  tone,
  icon,
  title,
  text,
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isAlert = tone === 'danger' || tone === 'warning';
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: getTint(colors[tone]) }]}
    >
      <View style={[styles.rule, { backgroundColor: colors[tone] }]} />
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        <View style={styles.texts}>
          {title ? <AppText variant="heading">{title}</AppText> : null}
          <AppText>{text}</AppText>
        </View>
        {action && (
          <Touchable
            label={action.label}
            onPress={action.onPress}
            style={styles.action}
          >
            <AppText variant="captionStrong" color={tone}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.chip,
    overflow: 'hidden',
  },
  rule: { width: SPACING.xs, alignSelf: 'stretch' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
  },
  // An action that would leave the text narrower than this moves below it.
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 170,
    paddingVertical: SPACING.md,
  },
  action: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
