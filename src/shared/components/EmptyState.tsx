import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '../theme';
import type { IconName } from '../types/icons';
import { AppText } from './AppText';
import { Button } from './Button';
import { Disc } from './Disc';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
  action?: {
    label: string;
    icon?: IconName;
    isBusy?: boolean;
    onPress: () => void;
  };
}

/** The layout of the empty, error and permission states. */
export function EmptyState({
  icon,
  tone,
  title,
  text,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Disc icon={icon} tone={tone} size="large" />
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.text}>
        {text}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button variant="outlined" {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  text: { maxWidth: 320 },
  action: { minWidth: 200, marginTop: SPACING.sm },
});
