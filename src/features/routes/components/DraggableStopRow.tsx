import type { Route, Stop } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '../../../shared/components/Icon';
import { SIZE } from '../../../shared/theme';
import { StopRow } from './StopRow';

interface DraggableStopRowProps {
  route: Route;
  stop: Stop;
  onPress: () => void;
}

export function DraggableStopRow({
  route,
  stop,
  onPress,
}: DraggableStopRowProps): ReactElement {
  const startDrag = useReorderableDrag();
  return (
    <View style={styles.row}>
      <View style={styles.stop}>
        <StopRow route={route} stop={stop} trailing={null} onPress={onPress} />
      </View>
      {/* Hidden from screen readers: pressing the row offers the same moves. */}
      <Pressable
        aria-hidden
        testID="drag-handle"
        onPressIn={startDrag}
        style={styles.handle}
      >
        <Icon name="drag-horizontal-variant" color="textSecondary" />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  stop: { flex: 1 },
  handle: {
    width: SIZE.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
