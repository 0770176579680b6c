import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { AppText } from '../../../shared/components/AppText';
import {
  createThemedStyles,
  DAY_THEME,
  FIXED_COLORS,
  RADIUS,
  SPACING,
  ThemeContext,
} from '../../../shared/theme';
import type { SignatureDrawing } from '../hooks/useSignatureDrawing';
import { useStrokeGesture } from '../hooks/useStrokeGesture';
import { InkPath } from './InkPath';

export const MIN_PAD_HEIGHT = 200;
const PEN_WIDTH = 3;

export function SignaturePad({
  drawing,
  errorText,
}: {
  drawing: SignatureDrawing;
  errorText?: string;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { gesture, currentStroke } = useStrokeGesture(drawing.addStroke);
  return (
    <View style={[styles.paper, Boolean(errorText) && styles.invalidPaper]}>
      {/* The paper is white by night too. */}
      <ThemeContext value={DAY_THEME}>
        <View style={styles.baseline}>
          <AppText
            role={errorText ? 'alert' : undefined}
            variant={errorText ? 'captionStrong' : 'caption'}
            color={errorText ? 'danger' : 'textSecondary'}
            isCentered
          >
            {errorText ?? t('signatures.hint')}
          </AppText>
        </View>
      </ThemeContext>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('signatures.pad')}
          onLayout={({ nativeEvent }) => drawing.setPadSize(nativeEvent.layout)}
          style={styles.canvas}
        >
          <Svg
            width="100%"
            height="100%"
            pointerEvents="none"
            style={StyleSheet.absoluteFill}
          >
            <InkPath strokes={drawing.strokes} strokeWidth={PEN_WIDTH} />
            <InkPath strokes={[currentStroke]} strokeWidth={PEN_WIDTH} />
          </Svg>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  paper: {
    flex: 1,
    minHeight: MIN_PAD_HEIGHT,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: FIXED_COLORS.paper,
    overflow: 'hidden',
  },
  invalidPaper: { borderColor: colors.danger },
  canvas: { flex: 1 },
  baseline: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderColor: DAY_THEME.colors.border,
  },
}));
