import type { ReactElement } from 'react';
import { Banner } from '../../../shared/components/Banner';
import type { TemporaryFile } from '../../../shared/services/files';
import { useFileInput } from '../../files/hooks/useFileInput';
import { useCamera } from '../hooks/useCamera';
import { CameraModal } from './CameraModal';
import { CameraViewport } from './CameraViewport';
import { ShutterButton } from './ShutterButton';

interface PhotoModalProps {
  title: string;
  onPhoto: (photo: TemporaryFile) => void;
  onClose: () => void;
}

export function PhotoModal({
  title,
  onPhoto,
  onClose,
}: PhotoModalProps): ReactElement {
  const camera = useCamera();
  const input = useFileInput(onPhoto);

  function closeUnlessBusy(): void {
    // Unmounting the camera during a capture can crash Android.
    if (!input.isBusy) {
      onClose();
    }
  }

  return (
    <CameraModal
      title={title}
      camera={camera}
      action={<ShutterButton camera={camera} input={input} />}
      onClose={closeUnlessBusy}
    >
      {input.errorText ? (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          text={input.errorText}
        />
      ) : null}
      <CameraViewport camera={camera} />
    </CameraModal>
  );
}
