import { useTranslation } from 'react-i18next';
import { showToast } from '../../../shared/components/ToastHost';
import type { FileViewer } from '../../../shared/services/files';
import { useServices } from '../../../shared/services/ServicesContext';

type ViewedFile = Parameters<FileViewer['openFile']>[0];

/** Returns a function that opens a local file in another app, or says why it cannot. */
export function useSystemViewer(): (file: ViewedFile) => void {
  const { t } = useTranslation();
  const { fileViewer, logger } = useServices();

  async function openFile(file: ViewedFile): Promise<void> {
    try {
      if (!(await fileViewer.openFile(file))) {
        showToast('warning', t('files.noApp', { fileName: file.fileName }));
      }
    } catch (error) {
      logger.warn(`Could not open a file of the type ${file.mime}`, error);
      showToast('danger', t('files.openFailed'));
    }
  }

  return file => void openFile(file);
}
