import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { RowGroup } from '../../../shared/components/Card';
import { PictureScreen } from '../../../shared/components/PictureScreen';
import { Row } from '../../../shared/components/Row';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { ScreenProps } from '../../../shared/types/navigation';
import { joinParts } from '../../../shared/utils/joinParts';
import { useNow } from '../../../store/hooks/useNow';
import { useStores } from '../../../store/hooks/useStores';
import { SystemViewerButton } from '../../files/components/SystemViewerButton';
import { useFileSizeFormatter } from '../../files/hooks/useFileSizeFormatter';
import { useFileUri } from '../../files/hooks/useFileUri';
import { DeliveryChip } from '../../outbox/components/DeliveryChip';
import { DeliveryProblemBanner } from '../../outbox/components/DeliveryProblemBanner';
import { useOutboxItem } from '../../outbox/hooks/useOutboxItem';
import { DocumentPicture } from '../components/DocumentPicture';
import { RecaptureButton } from '../components/RecaptureButton';
import { useDocumentSource } from '../hooks/useDocumentSource';

export function DocumentScreen({
  route: { params },
}: ScreenProps<'Document'>): ReactElement {
  const { t } = useTranslation();
  const { proof } = useStores();
  const formatter = useFormatter();
  const formatFileSize = useFileSizeFormatter();
  const now = useNow();
  // The collection's copy gains its storage key when the upload ends.
  const document =
    useStore(proof.documents.store, () =>
      proof.documents
        .getView(params.document.driverId)
        .data.find(({ id }) => id === params.document.id),
    ) ?? params.document;
  const item = useOutboxItem(document.id);
  const source = useDocumentSource(document);
  const isMissing = item?.errorCode === 'file_missing' || !source;
  const location = useFileUri(isMissing ? null : source);
  const { fileName, mime, pageNumber, pageCount } = document;
  return (
    <PictureScreen
      title={t(`documents.types.${document.type}`)}
      subtitle={
        pageCount > 1 ? t('files.page', { pageNumber, pageCount }) : undefined
      }
      picture={
        <DocumentPicture
          document={document}
          location={location}
          isMissing={isMissing}
        />
      }
      footer={
        item && isMissing ? (
          <RecaptureButton item={item} />
        ) : (
          <SystemViewerButton
            uri={location.uri}
            fileName={fileName}
            mime={mime}
          />
        )
      }
    >
      {item && !isMissing && <DeliveryProblemBanner item={item} />}
      <RowGroup>
        <Row
          title={formatter.formatDayAndTime(document.createdAt, now)}
          detail={joinParts([formatFileSize(document.sizeBytes), fileName])}
          trailing={source && <DeliveryChip recordId={document.id} />}
          maxLineCount={1}
        />
      </RowGroup>
    </PictureScreen>
  );
}
