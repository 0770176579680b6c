import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { createThemedStyles, SPACING } from '../../../shared/theme';

interface ThreadDividerProps {
  text: string;
  isHighlighted?: boolean;
}

export function ThreadDivider({
  text,
  isHighlighted,
}: ThreadDividerProps): ReactElement {
  const styles = useStyles();
  const lineStyle = [styles.line, isHighlighted && styles.highlightedLine];
  return (
    <View style={styles.divider}>
      <View style={lineStyle} />
      <AppText
        role="heading"
        variant="label"
        color={isHighlighted ? 'accent' : 'textSecondary'}
      >
        {text}
      </AppText>
      <View style={lineStyle} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  highlightedLine: { backgroundColor: colors.accent },
}));
