import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideWindow } from '../hooks/useIsWideWindow';
import {
  createThemedStyles,
  FIXED_COLORS,
  RADIUS,
  SPACING,
  type Tone,
} from '../theme';
import type { IconName } from '../types/icons';
import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { Disc } from './Disc';
import { FormScrollView } from './FormScrollView';

export interface SheetProps {
  title: string;
  text?: string;
  icon?: IconName;
  tone?: Tone;
  children?: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  onClose: () => void;
}

/**
 * A bottom sheet, centred in a wide window, shown while mounted. iOS presents
 * one modal at a time, so a flow with several steps changes one sheet's content.
 */
export function Sheet({
  title,
  text,
  icon,
  tone,
  children,
  footer,
  onClose,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCentered = useIsWideWindow();
  const insetStyle = isCentered
    ? {
        marginTop: insets.top + SPACING.sm,
        marginBottom: insets.bottom + SPACING.sm,
      }
    : {
        marginTop: insets.top + SPACING.xl,
        paddingBottom: insets.bottom + SPACING.md,
      };
  return (
    <AppModal isTransparent onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        onAccessibilityEscape={onClose}
        style={[styles.scrim, isCentered && styles.centeredScrim]}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[styles.sheet, isCentered && styles.centeredSheet, insetStyle]}
        >
          <FormScrollView
            bounces={false}
            contentContainerStyle={styles.content}
          >
            <View style={styles.header}>
              {icon && <Disc icon={icon} tone={tone} />}
              <AppText
                role="heading"
                variant="title"
                numberOfLines={3}
                style={styles.title}
              >
                {title}
              </AppText>
            </View>
            {text ? <AppText color="textSecondary">{text}</AppText> : null}
            {children}
          </FormScrollView>
          {footer}
        </View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: FIXED_COLORS.scrim,
  },
  centeredScrim: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  centeredSheet: { width: 520, borderRadius: RADIUS.sheet },
  content: { gap: SPACING.md, paddingTop: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
}));
