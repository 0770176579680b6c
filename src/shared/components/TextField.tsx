import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import {
  createThemedStyles,
  MAX_FONT_SCALE,
  SIZE,
  SPACING,
  TYPOGRAPHY,
  useTheme,
} from '../theme';
import type { IconName } from '../types/icons';
import { AppText } from './AppText';
import { FieldFrame, type FieldTexts } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface TextFieldProps
  extends FieldTexts, Omit<TextInputProps, 'style'> {
  /** A unit such as "km". */
  suffix?: string;
  action?: { icon: IconName; label: string; onPress: () => void };
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorText,
  suffix,
  action,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorText={errorText}
      isFocused={isFocused}
    >
      <TextInput
        aria-label={label}
        // iOS has no live regions, so VoiceOver reads the error with the field.
        accessibilityHint={errorText ?? hint}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={theme.colors.textSecondary}
        cursorColor={theme.colors.accent}
        keyboardAppearance={theme.name === 'night' ? 'dark' : 'light'}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
        {...inputProps}
      />
      {suffix ? (
        <AppText
          variant="captionStrong"
          color="textSecondary"
          style={styles.suffix}
        >
          {suffix}
        </AppText>
      ) : null}
      {action && (
        <Touchable
          label={action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <Icon name={action.icon} color="textSecondary" />
        </Touchable>
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.lg,
    // A line height would misplace single-line text on iOS.
    fontFamily: TYPOGRAPHY.heading.fontFamily,
    fontSize: TYPOGRAPHY.heading.fontSize,
    color: colors.text,
    // The frame's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 88,
    maxHeight: 160,
    paddingVertical: SPACING.lg,
    textAlignVertical: 'top',
  },
  suffix: { paddingRight: SPACING.lg },
  action: {
    width: SIZE.control,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
