import { MAX_MESSAGE_LENGTH, messageBodySchema } from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { useSave } from '../../../shared/hooks/useSave';
import {
  createThemedStyles,
  MAX_FONT_SCALE,
  RADIUS,
  SIZE,
  SPACING,
  TYPOGRAPHY,
  useTheme,
} from '../../../shared/theme';
import { useStoredValue } from '../../../store/hooks/useStoredValue';
import { useStores } from '../../../store/hooks/useStores';

/** The field grows with its text up to this fraction of the window's height. */
const MAX_HEIGHT_FRACTION = 0.18;

export function Composer({ onSent }: { onSent: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const { draft, sendDraft } = useStores().messages;
  const text = useStoredValue(draft);
  const { runSave } = useSave();
  const [isFocused, setIsFocused] = useState(false);
  const excessLength = text.trim().length - MAX_MESSAGE_LENGTH;

  return (
    <>
      {excessLength > 0 && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="caption"
          color="danger"
        >
          {t('messages.tooLong', {
            count: excessLength,
            maximum: MAX_MESSAGE_LENGTH,
          })}
        </AppText>
      )}
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={t('messages.message')}
          placeholder={t('messages.message')}
          value={text}
          onChangeText={value => void draft.trySetValue(value)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={theme.colors.textSecondary}
          cursorColor={theme.colors.accent}
          keyboardAppearance={theme.name === 'night' ? 'dark' : 'light'}
          style={[
            styles.input,
            text ? { maxHeight } : styles.emptyInput,
            isFocused && styles.focusedInput,
            excessLength > 0 && styles.invalidInput,
          ]}
        />
        <Touchable
          label={t('messages.send')}
          disabled={!messageBodySchema.safeParse(text).success}
          onPress={() => runSave(sendDraft, { onSaved: onSent })}
          style={styles.sendButton}
        >
          <Icon name="send" color="onAccent" />
        </Touchable>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minHeight: SIZE.control,
    padding: SPACING.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  emptyInput: { height: SIZE.control },
  focusedInput: { borderColor: colors.accent },
  invalidInput: { borderColor: colors.danger },
  sendButton: {
    width: SIZE.control,
    height: SIZE.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.accent,
  },
}));
