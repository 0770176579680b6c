import { getFileKind, type RouteFile } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disc } from '../../../shared/components/Disc';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Row';
import { showToast } from '../../../shared/components/ToastHost';
import { useIsConnected } from '../../../shared/hooks/useIsConnected';
import type { AppNavigation } from '../../../shared/types/navigation';
import { joinParts } from '../../../shared/utils/joinParts';
import { useStores } from '../../../store/hooks/useStores';
import { getFileSymbol } from '../getFileSymbol';
import { useFileSizeFormatter } from '../hooks/useFileSizeFormatter';
import { useCachedFile } from '../hooks/useFileUri';
import { useSystemViewer } from '../hooks/useSystemViewer';
import { DownloadProgress } from './DownloadProgress';

export function RouteFileRow({ file }: { file: RouteFile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { downloads } = useStores().files;
  const { uri: cachedUri, download } = useCachedFile(file.storageKey);
  const isConnected = useIsConnected();
  const formatFileSize = useFileSizeFormatter();
  const openInSystemViewer = useSystemViewer();
  const isOpening = useRef(false);
  const status = cachedUri ? 'cached' : download?.status;

  async function openFile(): Promise<void> {
    if (isOpening.current) {
      return;
    }
    isOpening.current = true;
    const uri = await downloads.fetchFile(file);
    isOpening.current = false;
    // A slow download must not open over another screen.
    if (!navigation.isFocused()) {
      return;
    }
    if (!uri) {
      showToast(
        'warning',
        isConnected ? t('files.downloadFailed') : t('files.notOnDevice'),
      );
    } else if (getFileKind(file.mime) === 'pdf') {
      navigation.navigate('Pdf', { uri, fileName: file.fileName });
    } else {
      openInSystemViewer({ ...file, uri });
    }
  }

  function renderTrailing(): ReactElement | undefined {
    if (download?.status === 'downloading') {
      return (
        <DownloadProgress fraction={download.receivedBytes / file.sizeBytes} />
      );
    }
    return cachedUri ? undefined : (
      <Icon name={download ? 'refresh' : 'download'} color="accent" />
    );
  }

  return (
    <Row
      leading={<Disc {...getFileSymbol(file.mime)} />}
      title={file.fileName}
      detail={joinParts([
        formatFileSize(file.sizeBytes),
        status && t(`files.statuses.${status}`),
      ])}
      trailing={renderTrailing()}
      maxLineCount={2}
      onPress={() => void openFile()}
    />
  );
}
