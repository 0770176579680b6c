import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import { PictureScreen } from '../../../shared/components/PictureScreen';
import { SPACING } from '../../../shared/theme';
import { joinParts } from '../../../shared/utils/joinParts';
import type { StoredPage } from '../../../store/proof/proofStore';
import { FilePreview } from '../../files/components/FilePreview';
import { useFileSizeFormatter } from '../../files/hooks/useFileSizeFormatter';
import { useFileUri } from '../../files/hooks/useFileUri';
import type { DraftEditor } from '../hooks/useDraftEditor';
import { DocumentTypeField } from './DocumentTypeField';
import { PageStrip } from './PageStrip';
import { RemovePageButton } from './RemovePageButton';

interface PageReviewProps {
  editor: DraftEditor;
  page: StoredPage;
  stopName?: string;
}

/** Lets the driver check the pages, choose the type and send. */
export function PageReview({
  editor,
  page,
  stopName,
}: PageReviewProps): ReactElement {
  const { t } = useTranslation();
  const formatFileSize = useFileSizeFormatter();
  const { uri } = useFileUri(page);
  const totalBytes = editor.pages.reduce(
    (sum, { sizeBytes }) => sum + sizeBytes,
    0,
  );
  return (
    <PictureScreen
      title={t('documents.review')}
      subtitle={joinParts([formatFileSize(totalBytes), stopName])}
      picture={
        <>
          {uri && (
            <FilePreview
              key={uri}
              uri={uri}
              fileName={page.fileName}
              mime={page.mime}
            />
          )}
          <View style={styles.removeButton}>
            <RemovePageButton
              pageNumber={editor.pageIndex + 1}
              isDisabled={editor.isSending}
              onRemove={() => editor.discardPages([page])}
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
            isDisabled={editor.isSending}
            onPress={() => editor.startCapture(editor.pageIndex)}
          />
          <Button
            icon="send"
            label={t('documents.send')}
            isBusy={editor.isSending}
            onPress={editor.sendDocument}
          />
        </EqualColumns>
      }
    >
      <ScrollView bounces={false} contentContainerStyle={styles.controls}>
        <PageStrip editor={editor} />
        <DocumentTypeField value={editor.type} onChange={editor.setType} />
      </ScrollView>
    </PictureScreen>
  );
}

const styles = StyleSheet.create({
  removeButton: { position: 'absolute', top: SPACING.md, right: SPACING.md },
  controls: { gap: SPACING.md },
});
