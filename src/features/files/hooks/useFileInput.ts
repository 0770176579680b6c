import { isFileTooLarge } from '@kilopost/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TemporaryFile } from '../../../shared/services/files';
import { useServices } from '../../../shared/services/ServicesContext';
import { useFileSizeFormatter } from './useFileSizeFormatter';

type GetFile = () => Promise<TemporaryFile | null>;

export interface FileInput {
  isBusy: boolean;
  /** Why the last file was not accepted. */
  errorText?: string;
  /** Runs the camera's `takePhoto` or a picker. It ignores calls meanwhile. */
  acquireFile: (getFile: GetFile) => void;
}

/** Takes files from the camera or a picker, and passes on those within the size limit. */
export function useFileInput(
  onFile: (file: TemporaryFile) => void | Promise<void>,
): FileInput {
  const { t } = useTranslation();
  const { logger } = useServices();
  const formatFileSize = useFileSizeFormatter();
  const [isBusy, setIsBusy] = useState(false);
  const [errorText, setErrorText] = useState<string>();
  // State alone would let a second tap through before the next render.
  const isRunning = useRef(false);

  async function acceptFile(file: TemporaryFile): Promise<void> {
    if (isFileTooLarge(file.sizeBytes)) {
      setErrorText(
        t('files.tooLarge', { size: formatFileSize(file.sizeBytes) }),
      );
    } else if (file.sizeBytes === 0) {
      setErrorText(t('files.empty'));
    } else {
      await onFile(file);
    }
  }

  function acquireFile(getFile: GetFile): void {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsBusy(true);
    setErrorText(undefined);
    getFile()
      .then(file => file && acceptFile(file))
      .catch((error: unknown) => {
        logger.warn('Could not get a file from the camera or a picker', error);
        setErrorText(t('files.inputFailed'));
      })
      .finally(() => {
        isRunning.current = false;
        setIsBusy(false);
      });
  }

  return { isBusy, errorText, acquireFile };
}
