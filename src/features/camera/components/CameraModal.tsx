import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppModal } from '../../../shared/components/AppModal';
import { Button } from '../../../shared/components/Button';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import { PictureScreen } from '../../../shared/components/PictureScreen';
import { HeaderControlsContext } from '../../../shared/components/ScreenHeader';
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
    <AppModal onClose={onClose}>
      <HeaderControlsContext value={NO_HEADER_CONTROLS}>
        <PictureScreen
          title={title}
          picture={children}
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
        />
      </HeaderControlsContext>
    </AppModal>
  );
}
