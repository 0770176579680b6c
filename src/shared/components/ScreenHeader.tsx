import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACING } from '../theme';
import { AppText } from './AppText';

/** The controls that the navigator places in every header. */
export const HeaderControlsContext = createContext<{
  backButton?: ReactNode;
  syncBadge?: ReactNode;
}>({});

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  /** Icon buttons before the sync badge. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { backButton, syncBadge } = useContext(HeaderControlsContext);
  return (
    <View style={styles.header}>
      {leading ?? backButton}
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant={leading ? 'heading' : 'title'}
          numberOfLines={1}
          // A large title keeps its size, as in the systems' own title bars.
          allowFontScaling={Boolean(leading)}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
      {syncBadge}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
});
