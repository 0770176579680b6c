import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../../shared/theme';

const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

interface ViewfinderProps {
  color: string;
  hasAimLine: boolean;
}

/** Corner marks around the whole picture, all of which is photographed or searched for codes. */
export function Viewfinder({
  color,
  hasAimLine,
}: ViewfinderProps): ReactElement {
  return (
    <View style={styles.frame}>
      {CORNERS.map(corner => (
        <View
          key={corner}
          style={[styles.corner, styles[corner], { borderColor: color }]}
        />
      ))}
      {hasAimLine && (
        <View style={[styles.aimLine, { backgroundColor: color }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  aimLine: { height: 2, marginHorizontal: SPACING.xl },
  corner: {
    position: 'absolute',
    width: SPACING.xxl,
    height: SPACING.xxl,
    borderTopWidth: SPACING.xs,
    borderLeftWidth: SPACING.xs,
    borderTopLeftRadius: RADIUS.control,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
});
