import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import { PictureScreen } from '../../../shared/components/PictureScreen';
import { useServices } from '../../../shared/services/ServicesContext';
import { joinParts } from '../../../shared/utils/joinParts';
import {
  CameraProblemButton,
  canResolveProblem,
} from '../../camera/components/CameraProblemButton';
import { CameraViewport } from '../../camera/components/CameraViewport';
import { ShutterButton } from '../../camera/components/ShutterButton';
import { useCamera } from '../../camera/hooks/useCamera';
import { useFileInput } from '../../files/hooks/useFileInput';
import type { DraftEditor } from '../hooks/useDraftEditor';

/** Gets one page from the camera, the gallery or a file. */
export function PageCapture({
  editor,
  stopName,
}: {
  editor: DraftEditor;
  stopName?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { filePickers } = useServices();
  const camera = useCamera();
  const input = useFileInput(editor.acceptPage);
  const hasPages = editor.pages.length > 0;

  // Unmounting the camera during a capture can crash Android, so Back is ignored meanwhile.
  usePreventRemove(input.isBusy, () => {});

  return (
    <PictureScreen
      title={t('documents.capture')}
      subtitle={joinParts([
        hasPages &&
          t('documents.pageNumber', { pageNumber: editor.pageIndex + 1 }),
        stopName,
      ])}
      picture={<CameraViewport camera={camera} />}
      footer={
        <>
          <EqualColumns>
            <Button
              variant="neutral"
              icon="image-outline"
              label={t('camera.gallery')}
              onPress={() => input.acquireFile(filePickers.pickImage)}
            />
            <Button
              variant="neutral"
              icon="paperclip"
              label={t('documents.file')}
              onPress={() => input.acquireFile(filePickers.pickFile)}
            />
          </EqualColumns>
          <EqualColumns>
            {hasPages && (
              <Button
                variant="outlined"
                label={t('documents.reviewPages', {
                  count: editor.pages.length,
                })}
                isDisabled={input.isBusy}
                onPress={() => editor.reviewPage(editor.pageIndex)}
              />
            )}
            {canResolveProblem(camera) ? (
              <CameraProblemButton camera={camera} />
            ) : (
              <ShutterButton camera={camera} input={input} />
            )}
          </EqualColumns>
        </>
      }
    >
      {input.errorText ? (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          text={input.errorText}
        />
      ) : null}
    </PictureScreen>
  );
}
