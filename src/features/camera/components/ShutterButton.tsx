import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import type { FileInput } from '../../files/hooks/useFileInput';
import type { Camera } from '../hooks/useCamera';

export function ShutterButton({
  camera,
  input,
}: {
  camera: Camera;
  input: FileInput;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      icon="camera"
      label={t('camera.takePhoto')}
      isDisabled={!camera.isReady}
      isBusy={input.isBusy}
      onPress={() => input.acquireFile(camera.takePhoto)}
    />
  );
}
