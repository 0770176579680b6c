import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SIZE, SPACING } from '../theme';
import type { IconName } from '../types/icons';
import { joinParts } from '../utils/joinParts';
import { ControlLabel } from './ControlLabel';
import { CountBadge } from './CountBadge';
import { EqualColumns } from './EqualColumns';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface Tile {
  icon: IconName;
  label: string;
  count?: number;
  onPress: () => void;
}

export function TileGrid({
  tiles,
  columnCount,
}: {
  tiles: Tile[];
  columnCount: number;
}): ReactElement {
  const styles = useStyles();
  const rows = Array.from(
    { length: Math.ceil(tiles.length / columnCount) },
    (_, rowIndex) =>
      tiles.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return (
    <View style={styles.grid}>
      {rows.map((rowTiles, rowIndex) => (
        <EqualColumns key={rowIndex}>
          {rowTiles.map(({ icon, label, count = 0, onPress }) => (
            <Touchable
              key={label}
              label={joinParts([label, count > 0 && String(count)], ', ')}
              onPress={onPress}
              style={styles.tile}
            >
              <Icon name={icon} color="accent" size={26} />
              <ControlLabel text={label} variant="captionStrong" />
              <CountBadge count={count} style={styles.badge} />
            </Touchable>
          ))}
        </EqualColumns>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minHeight: SIZE.row,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  badge: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
}));
