import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWideWindow } from '../../../shared/hooks/useIsWideWindow';
import { createThemedStyles, SPACING } from '../../../shared/theme';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { QuickReplies } from './QuickReplies';

interface ThreadLayoutProps {
  banner: ReactNode;
  /** Takes the space of the quick replies while it is given. */
  dayScroller: ReactElement | null;
  children: ReactNode;
}

/** Puts the controls above and below the thread, or beside it in a wide window. A rotation keeps the thread mounted. */
export function ThreadLayout({
  banner,
  dayScroller,
  children,
}: ThreadLayoutProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWideWindow();
  // With the keyboard open, a small phone has no space left for the thread otherwise.
  const hasSpaceAbove = !useIsKeyboardVisible() && !isWide;
  return (
    <>
      {hasSpaceAbove && banner}
      {hasSpaceAbove && dayScroller}
      <View style={styles.columns}>
        <View style={styles.threadColumn}>
          <View style={styles.threadColumn}>{children}</View>
          {!isWide && !dayScroller && <QuickReplies isHorizontal />}
        </View>
        {isWide && (
          <View style={styles.sideColumn}>
            {banner}
            {dayScroller ?? <QuickReplies />}
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  columns: { flex: 1, flexDirection: 'row', gap: SPACING.lg },
  threadColumn: { flex: 1 },
  sideColumn: {
    width: 300,
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
}));
