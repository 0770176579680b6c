import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import { Screen } from '../../../shared/components/Screen';
import { HeaderControlsContext } from '../../../shared/components/ScreenHeader';
import { SPACING } from '../../../shared/theme';
import type { Camera } from '../hooks/useCamera';
import { CameraProblemButton, canResolveProblem } from './CameraProblemButton';

// The navigator's controls would act on the screen under the modal.
const NO_HEADER_CONTROLS = {};

interface CameraModalProps {
  title: string;
  camera: Camera;
  children: ReactNode;
  /** The footer's main action while the camera works. */
  action?: ReactNode;
  onClose: () => void;
}

/** A full-screen camera over a form, shown while mounted. */
export function CameraModal({
  title,
  camera,
  children,
  action,
  onClose,
}: CameraModalProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <HeaderControlsContext value={NO_HEADER_CONTROLS}>
        <Screen
          title={title}
          isScrollable={false}
          footer={
            <EqualColumns>
              <Button
                variant="neutral"
                label={t('common.goBack')}
                onPress={onClose}
              />
              {canResolveProblem(camera) && (
                <CameraProblemButton camera={camera} />
              )}
              {!camera.problem && action}
            </EqualColumns>
          }
        >
          <View style={styles.body}>{children}</View>
        </Screen>
      </HeaderControlsContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.md, paddingBottom: SPACING.md },
});
