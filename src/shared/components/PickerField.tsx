import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { SPACING } from '../theme';
import type { IconName } from '../types/icons';
import { AppText } from './AppText';
import { FieldFrame, type FieldTexts } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldTexts {
  valueText: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet or a system picker. */
export function PickerField({
  valueText,
  icon = 'chevron-down',
  onPress,
  ...texts
}: PickerFieldProps): ReactElement {
  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...texts}>
      <Touchable
        label={`${texts.label}, ${valueText}`}
        onPress={openPicker}
        style={styles.button}
      >
        <AppText variant="heading" numberOfLines={1} style={styles.value}>
          {valueText}
        </AppText>
        <Icon name={icon} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  value: { flex: 1 },
});
