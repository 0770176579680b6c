import type { StopDocument } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { LoadPlaceholder } from '../../../shared/components/LoadState';
import { useIsConnected } from '../../../shared/hooks/useIsConnected';
import { useStores } from '../../../store/hooks/useStores';
import { FilePreview } from '../../files/components/FilePreview';
import type { FileLocation } from '../../files/hooks/useFileUri';

interface DocumentPictureProps {
  document: StopDocument;
  location: FileLocation;
}

/** A page's file, or why it is not on the device yet. */
export function DocumentPicture({
  document,
  location,
}: DocumentPictureProps): ReactElement {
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
    <ScrollView contentContainerStyle={styles.placeholder}>
      <LoadPlaceholder
        status={{
          isConnected,
          hasError: location.download?.status === 'failed',
          isRefreshing: false,
          refreshData: retryDownload,
        }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ placeholder: { flexGrow: 1 } });
