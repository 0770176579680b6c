import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, getTint, RADIUS, SIZE, SPACING } from '../theme';
import { ControlLabel } from './ControlLabel';
import { Touchable } from './Touchable';

interface TabsProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: TabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <ControlLabel
              text={option.label}
              variant="captionStrong"
              color={isSelected ? 'accent' : 'textSecondary'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.xs,
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  selectedTab: { backgroundColor: getTint(colors.accent) },
}));
