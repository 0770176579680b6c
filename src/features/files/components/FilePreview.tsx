import { getFileKind } from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ScrollingPane } from '../../../shared/components/ScrollingPane';
import { useServices } from '../../../shared/services/ServicesContext';
import { createThemedStyles, RADIUS, SPACING } from '../../../shared/theme';
import { getFileSymbol } from '../getFileSymbol';

interface FilePreviewProps {
  uri: string;
  fileName: string;
  mime: string;
}

/** Shows a local image or PDF, or else the file's name. It fills its parent. Give it `uri` as its key. */
export function FilePreview({
  uri,
  fileName,
  mime,
}: FilePreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { logger, PdfView } = useServices();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const [page, setPage] = useState({ pageNumber: 1, pageCount: 1 });
  const kind = isUnreadable ? 'other' : getFileKind(mime);

  function reportUnreadable(error?: unknown): void {
    logger.warn(`Could not display a file of the type ${mime}`, error);
    setIsUnreadable(true);
  }

  function renderContent(): ReactElement {
    switch (kind) {
      case 'image':
        return (
          <Image
            alt={fileName}
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="resize"
            onError={() => reportUnreadable()}
            style={styles.fill}
          />
        );
      case 'pdf':
        return (
          <PdfView
            uri={uri}
            onPageChange={(pageNumber, pageCount) =>
              setPage({ pageNumber, pageCount })
            }
            onError={reportUnreadable}
          />
        );
      default:
        return (
          <ScrollingPane>
            <EmptyState
              {...getFileSymbol(mime)}
              title={fileName}
              text={isUnreadable ? t('files.unreadable') : t('files.noPreview')}
            />
          </ScrollingPane>
        );
    }
  }

  return (
    <View style={styles.frame}>
      {renderContent()}
      {page.pageCount > 1 && (
        <View style={styles.pageBadge}>
          <AppText variant="chip" isTabular>
            {t('files.page', page)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flex: 1,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
  pageBadge: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.surfaceRaised,
  },
}));
