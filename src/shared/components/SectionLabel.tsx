import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './AppText';

export function SectionLabel({
  text,
  detail,
}: {
  text: string;
  detail?: string;
}): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="label" color="textSecondary">
        {text}
      </AppText>
      {detail ? (
        <AppText variant="label" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
