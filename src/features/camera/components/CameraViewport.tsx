import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { IconButton } from '../../../shared/components/IconButton';
import type { Barcode } from '../../../shared/services/camera';
import { useServices } from '../../../shared/services/ServicesContext';
import {
  FIXED_COLORS,
  NIGHT_THEME,
  RADIUS,
  SPACING,
  ThemeContext,
} from '../../../shared/theme';
import type { Camera } from '../hooks/useCamera';
import { CameraProblemNotice } from './CameraProblemNotice';
import { Viewfinder } from './Viewfinder';

interface CameraViewportProps {
  camera: Camera;
  /** Makes it a scanner. It is called for each frame that shows a code. */
  onBarcodes?: (barcodes: Barcode[]) => void;
  /** Shows that a code has been read. */
  hasResult?: boolean;
}

/** The live picture with its viewfinder and torch, or the reason why there is none. It fills its parent. */
export function CameraViewport({
  camera,
  onBarcodes,
  hasResult,
}: CameraViewportProps): ReactElement {
  const { t } = useTranslation();
  const { CameraView } = useServices();
  const { isTorchOn } = camera.viewProps;
  const { colors } = NIGHT_THEME;
  const purpose = onBarcodes ? 'scan' : 'photo';
  if (camera.problem) {
    return <CameraProblemNotice problem={camera.problem} purpose={purpose} />;
  }
  return (
    // The overlays lie on the picture, so they are light on dark by day too.
    <ThemeContext value={NIGHT_THEME}>
      <View style={styles.viewport}>
        {camera.isPermitted && (
          <CameraView {...camera.viewProps} onBarcodes={onBarcodes} />
        )}
        <View style={styles.overlay}>
          {camera.isReady ? (
            <>
              <Viewfinder
                hasAimLine={purpose === 'scan'}
                color={hasResult ? colors.success : colors.accent}
              />
              <View style={styles.hint}>
                <AppText variant="captionStrong" isCentered>
                  {t(`camera.hints.${hasResult ? 'result' : purpose}`)}
                </AppText>
              </View>
            </>
          ) : (
            <ActivityIndicator
              aria-label={t('camera.starting')}
              color={colors.text}
            />
          )}
        </View>
        {camera.hasTorch && (
          <View style={styles.torch}>
            <IconButton
              icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
              tone={isTorchOn ? 'warning' : undefined}
              label={isTorchOn ? t('camera.torchOff') : t('camera.torchOn')}
              onPress={camera.toggleTorch}
            />
          </View>
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    borderRadius: RADIUS.card,
    backgroundColor: NIGHT_THEME.colors.surface,
    overflow: 'hidden',
  },
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    pointerEvents: 'none',
  },
  hint: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.scrim,
  },
  torch: { position: 'absolute', top: SPACING.xl, right: SPACING.xl },
});
