import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../shared/components/IconButton';
import { SPACING } from '../../../shared/theme';

interface StepperProps {
  previousLabel: string;
  nextLabel: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (offset: -1 | 1) => void;
  children: ReactNode;
}

/** Centred content between a previous and a next button. */
export function Stepper({
  previousLabel,
  nextLabel,
  hasPrevious,
  hasNext,
  onStep,
  children,
}: StepperProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={previousLabel}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <View aria-live="polite" style={styles.content}>
        {children}
      </View>
      <IconButton
        icon="chevron-right"
        label={nextLabel}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  content: { flex: 1 },
});
