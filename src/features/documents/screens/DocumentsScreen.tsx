import { sortDocuments } from '@kilopost/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { HistoryFooter } from '../../../shared/components/HistoryFooter';
import {
  LoadPlaceholder,
  StaleDataBanner,
} from '../../../shared/components/LoadState';
import { Screen } from '../../../shared/components/Screen';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useCollection } from '../../../store/hooks/useCollection';
import { useStores } from '../../../store/hooks/useStores';
import { useRecordHistory } from '../../proof/hooks/useRecordHistory';
import { DocumentList } from '../components/DocumentList';
import { DraftBanners } from '../components/DraftBanners';

export function DocumentsScreen({
  navigation,
}: ScreenProps<'Documents'>): ReactElement {
  const { t } = useTranslation();
  const { proof, sync } = useStores();
  const status = useCollection(proof.documents);
  const history = useRecordHistory(
    proof.documents,
    document => document.createdAt,
  );
  const rejectedItems = useStore(
    sync.outbox.store,
    useShallow(({ items }) => items.filter(item => item.status === 'rejected')),
  );
  const documents = useMemo(
    () =>
      sortDocuments([
        ...history.records,
        ...proof.parseDocuments(rejectedItems),
      ]),
    [history.records, proof, rejectedItems],
  );

  function renderBody(): ReactElement {
    if (documents.length > 0) {
      return (
        <>
          <StaleDataBanner status={status} />
          <DocumentList
            documents={documents}
            status={status}
            footer={
              <HistoryFooter
                status={history.status}
                onLoad={history.loadOlderRecords}
              />
            }
          />
        </>
      );
    }
    if (!status.isLoaded) {
      return <LoadPlaceholder status={status} />;
    }
    return (
      <>
        <StaleDataBanner status={status} />
        <EmptyState
          icon="file-document-outline"
          title={t('documents.empty.title')}
          text={t('documents.empty.text')}
        />
        <HistoryFooter
          status={history.status}
          onLoad={history.loadOlderRecords}
        />
      </>
    );
  }

  return (
    <Screen
      title={t('documents.title')}
      isScrollable={documents.length === 0}
      footer={
        <Button
          icon="camera"
          label={t('documents.capture')}
          onPress={() => navigation.navigate('CaptureDocument')}
        />
      }
    >
      <DraftBanners />
      {renderBody()}
    </Screen>
  );
}
