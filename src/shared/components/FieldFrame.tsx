import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SIZE } from '../theme';
import { AppText } from './AppText';
import { useScrollIntoView } from './FormScrollView';

export interface FieldTexts {
  label: string;
  hint?: string;
  errorText?: string;
}

interface FieldFrameProps extends FieldTexts {
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, box and error line that all form fields share. */
export function FieldFrame({
  label,
  hint,
  errorText,
  isFocused = false,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  const fieldRef = useScrollIntoView(isFocused);
  return (
    <View ref={fieldRef} style={styles.field}>
      <AppText variant="label" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          Boolean(errorText) && styles.invalidBox,
        ]}
      >
        {children}
      </View>
      {errorText ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="caption"
          color="danger"
        >
          {errorText}
        </AppText>
      ) : null}
      {hint && !errorText ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 6 },
  box: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
}));
