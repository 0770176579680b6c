import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, SIZE, SPACING } from '../theme';
import { FormScrollView } from './FormScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends Partial<ScreenHeaderProps> {
  children: ReactNode;
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when the children scroll by themselves, as a list does. */
  isScrollable?: boolean;
  /** Lifts the width limit of the centred column, for a layout with two columns. */
  isFullWidth?: boolean;
}

/** The frame of every screen: insets, keyboard avoidance, header, body and footer. */
export function Screen({
  title,
  children,
  footer,
  isScrollable = true,
  isFullWidth,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const columnStyle = [styles.column, !isFullWidth && styles.limitedColumn];
  const insetStyle = {
    paddingTop: insets.top + SPACING.sm,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // Android draws edge to edge and does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.background}
    >
      <View style={[styles.fill, insetStyle]}>
        {title !== undefined && (
          <View style={[columnStyle, styles.header]}>
            <ScreenHeader title={title} {...headerProps} />
          </View>
        )}
        {isScrollable ? (
          <FormScrollView
            contentContainerStyle={[columnStyle, styles.scrollingBody]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[columnStyle, styles.fixedBody]}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footer}>
            <View style={columnStyle}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  background: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: {
    width: '100%',
    alignSelf: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  limitedColumn: { maxWidth: SIZE.column },
  header: { paddingBottom: SPACING.md },
  scrollingBody: { flexGrow: 1, paddingBottom: SPACING.md },
  fixedBody: { flex: 1 },
  footer: {
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
