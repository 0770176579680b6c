import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { Screen } from './Screen';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SPACING } from '../theme';

const MAX_PANEL_WIDTH = 420;

interface PictureScreenProps extends ScreenHeaderProps {
  /** A camera or a preview, which fills the space that it is given. */
  picture: ReactNode;
  children?: ReactNode;
  footer: ReactNode;
  /** Gives the children half of a portrait screen, as a list needs. */
  hasList?: boolean;
}

/**
 * A large picture with its controls below it, or beside it in landscape. The
 * picture keeps its position in the tree, so a rotation never restarts the camera.
 */
export function PictureScreen({
  picture,
  children,
  footer,
  hasList,
  ...headerProps
}: PictureScreenProps): ReactElement {
  const isLandscape = useIsLandscape();
  const screenProps = isLandscape
    ? { isFullWidth: true }
    : { ...headerProps, footer };
  return (
    <Screen isScrollable={false} {...screenProps}>
      <View style={[styles.body, isLandscape && styles.columns]}>
        <View style={styles.fill}>{picture}</View>
        {isLandscape ? (
          <View style={[styles.fill, styles.panel]}>
            <ScreenHeader {...headerProps} />
            <View style={styles.fill}>{children}</View>
            {footer}
          </View>
        ) : (
          <View
            style={hasList ? styles.fill : Boolean(children) && styles.controls}
          >
            {children}
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.md },
  columns: { flexDirection: 'row-reverse', paddingBottom: SPACING.sm },
  fill: { flex: 1, gap: SPACING.md },
  panel: { maxWidth: MAX_PANEL_WIDTH },
  controls: { gap: SPACING.md, paddingBottom: SPACING.md },
});
