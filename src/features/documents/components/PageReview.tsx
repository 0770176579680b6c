import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import { IconButton } from '../../../shared/components/IconButton';
import { PictureScreen } from '../../../shared/components/PictureScreen';
import type { TemporaryFile } from '../../../shared/services/files';
import { SPACING } from '../../../shared/theme';
import { joinParts } from '../../../shared/utils/joinParts';
import { FilePreview } from '../../files/components/FilePreview';
import { useFileSizeFormatter } from '../../files/hooks/useFileSizeFormatter';
import type { DocumentDraft } from '../hooks/useDocumentDraft';
import { DocumentTypeField } from './DocumentTypeField';
import { PageStrip } from './PageStrip';

interface PageReviewProps {
  draft: DocumentDraft;
  page: TemporaryFile;
  stopName?: string;
}

/** Lets the driver check the pages, choose the type and send. */
export function PageReview({
  draft,
  page,
  stopName,
}: PageReviewProps): ReactElement {
  const { t } = useTranslation();
  const formatFileSize = useFileSizeFormatter();
  const totalBytes = draft.pages.reduce(
    (sum, { sizeBytes }) => sum + sizeBytes,
    0,
  );
  return (
    <PictureScreen
      title={t('documents.review')}
      subtitle={joinParts([formatFileSize(totalBytes), stopName])}
      picture={
        <>
          <FilePreview key={page.uri} {...page} />
          <View style={styles.removeButton}>
            <IconButton
              icon="trash-can-outline"
              tone="danger"
              label={t('documents.removePage')}
              isDisabled={draft.isSaving}
              onPress={draft.removePage}
            />
          </View>
        </>
      }
      footer={
        <EqualColumns>
          <Button
            variant="neutral"
            icon="camera-retake-outline"
            label={t('documents.retake')}
            isDisabled={draft.isSaving}
            onPress={() => draft.startCapture(draft.pageIndex)}
          />
          <Button
            icon="send"
            label={t('documents.send')}
            isBusy={draft.isSaving || draft.isSaved}
            onPress={draft.saveDocument}
          />
        </EqualColumns>
      }
    >
      <ScrollView bounces={false} contentContainerStyle={styles.controls}>
        <PageStrip draft={draft} />
        <DocumentTypeField value={draft.type} onChange={draft.setType} />
      </ScrollView>
    </PictureScreen>
  );
}

const styles = StyleSheet.create({
  removeButton: { position: 'absolute', top: SPACING.md, right: SPACING.md },
  controls: { gap: SPACING.md },
});
