import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastShowParams,
} from 'react-native-toast-message';
import { createThemedStyles, RADIUS, SIZE, SPACING, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TOAST_TYPES = {
  success: { icon: 'check-circle', durationMs: 2_000 },
  warning: { icon: 'alert', durationMs: 5_000 },
  danger: { icon: 'alert-circle', durationMs: 7_000 },
} as const;
type ToastTone = keyof typeof TOAST_TYPES;

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastBody tone="success" text={text1} />,
  warning: ({ text1 }) => <ToastBody tone="warning" text={text1} />,
  danger: ({ text1 }) => <ToastBody tone="danger" text={text1} />,
};

export function showToast(tone: ToastTone, text: string): void {
  Toast.show({
    type: tone,
    text1: text,
    visibilityTime: TOAST_TYPES[tone].durationMs,
  });
  AccessibilityInfo.announceForAccessibility(text);
}

/** The app and each modal mount one, because a modal covers the app's. The latest one shows the toasts. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const visibleToast = useRef<ToastShowParams | null>(null);

  // Below the header, so that the back button stays reachable.
  const topOffset = insets.top + SPACING.sm + SIZE.touchTarget + SPACING.sm;

  // The toast of a modal that closes moves to the host below it.
  useEffect(
    () => () => {
      if (visibleToast.current) {
        Toast.show(visibleToast.current);
      }
    },
    [],
  );

  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={topOffset}
      onShow={toast => {
        visibleToast.current = toast;
      }}
      onHide={() => {
        visibleToast.current = null;
      }}
    />
  );
}

function ToastBody({
  tone,
  text,
}: {
  tone: ToastTone;
  text?: string;
}): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  if (!text) {
    return null;
  }
  return (
    <View
      pointerEvents="none"
      style={[styles.toast, { borderColor: colors[tone] }]}
    >
      <Icon name={TOAST_TYPES[tone].icon} color={tone} />
      <AppText variant="heading" numberOfLines={4} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    width: '94%',
    maxWidth: 480,
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    backgroundColor: colors.surfaceRaised,
  },
  text: { flex: 1 },
}));
