import type { StopDocument } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../shared/components/Row';
import type { AppNavigation } from '../../../shared/types/navigation';
import { joinParts } from '../../../shared/utils/joinParts';
import { DeliveryChip } from '../../outbox/components/DeliveryChip';
import { useDeliveryState } from '../../outbox/hooks/useDeliveryState';
import { useDocumentSource } from '../hooks/useDocumentSource';
import { PageThumbnail } from './PageThumbnail';

interface DocumentRowProps {
  document: StopDocument;
  timeText: string;
  stopName?: string | null;
}

export function DocumentRow({
  document,
  timeText,
  stopName,
}: DocumentRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const source = useDocumentSource(document);
  const deliveryState = useDeliveryState(document.id);
  const { pageNumber, pageCount } = document;
  const timeAndPage = joinParts([
    timeText,
    pageCount > 1 && t('files.page', { pageNumber, pageCount }),
  ]);
  return (
    <Row
      leading={<PageThumbnail source={source} mime={document.mime} />}
      title={t(`documents.types.${document.type}`)}
      detail={joinParts([timeAndPage, stopName], '\n')}
      trailing={null}
      chip={<DeliveryChip recordId={document.id} />}
      trailingText={t(`outbox.states.${deliveryState}`)}
      maxLineCount={2}
      onPress={() => navigation.navigate('Document', { document })}
    />
  );
}
