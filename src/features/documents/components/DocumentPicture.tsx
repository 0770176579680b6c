import type { StopDocument } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/components/EmptyState';
import { LoadPlaceholder } from '../../../shared/components/LoadState';
import { ScrollingPane } from '../../../shared/components/ScrollingPane';
import { useIsConnected } from '../../../shared/hooks/useIsConnected';
import { useStores } from '../../../store/hooks/useStores';
import { FilePreview } from '../../files/components/FilePreview';
import type { FileLocation } from '../../files/hooks/useFileUri';

interface DocumentPictureProps {
  document: StopDocument;
  location: FileLocation;
  /** The file was lost or discarded before its upload. */
  isMissing: boolean;
}

/** A page's file, or why it is not on the device yet. */
export function DocumentPicture({
  document,
  location,
  isMissing,
}: DocumentPictureProps): ReactElement {
  const { t } = useTranslation();
  const { downloads } = useStores().files;
  const isConnected = useIsConnected();
  const { storageKey, fileName, mime } = document;
  if (location.uri) {
    return (
      <FilePreview
        key={location.uri}
        uri={location.uri}
        fileName={fileName}
        mime={mime}
      />
    );
  }

  function retryDownload(): void {
    if (storageKey) {
      void downloads.fetchFile({ storageKey, fileName });
    }
  }

  return (
    <ScrollingPane>
      {isMissing ? (
        <EmptyState
          icon="file-alert-outline"
          tone="danger"
          title={t('documents.captureAgain')}
          text={t('errors.file_missing')}
        />
      ) : (
        <LoadPlaceholder
          status={{
            isConnected,
            hasError: location.download?.status === 'failed',
            isRefreshing: false,
            refreshData: retryDownload,
          }}
        />
      )}
    </ScrollingPane>
  );
}
