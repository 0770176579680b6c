import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACING } from '../theme';
import { joinParts } from '../utils/joinParts';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** A pressable row shows a chevron unless this is given. Null shows nothing. */
  trailing?: ReactNode;
  /** A chip beside or below `detail`, which leaves `title` the full width. */
  chip?: ReactNode;
  /** What `trailing` or `chip` says, for the accessibility label of a pressable row. */
  trailingText?: string;
  onPress?: () => void;
  /** Makes the row a checkbox, radio button or switch. */
  selection?: { role: 'checkbox' | 'radio' | 'switch'; isChecked: boolean };
  maxLineCount?: number;
}

export function Row({
  title,
  detail,
  leading,
  trailing,
  chip,
  trailingText,
  onPress,
  selection,
  maxLineCount,
}: RowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="heading" numberOfLines={maxLineCount}>
          {title}
        </AppText>
        <View style={styles.details}>
          {detail ? (
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={maxLineCount}
              style={styles.detail}
            >
              {detail}
            </AppText>
          ) : null}
          {chip}
        </View>
      </View>
      {onPress && trailing === undefined ? (
        <Icon name="chevron-right" color="textSecondary" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      label={joinParts([title, detail, trailingText], ', ')}
      role={selection?.role ?? 'button'}
      aria-checked={selection?.isChecked}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  detail: { flexGrow: 1, flexShrink: 1 },
});
