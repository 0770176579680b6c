import { DEFAULT_PRINT_FORMAT } from '@kilopost/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '../../../shared/components/Banner';
import { RowGroup } from '../../../shared/components/Card';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import { Screen } from '../../../shared/components/Screen';
import { useIsWideWindow } from '../../../shared/hooks/useIsWideWindow';
import { SPACING } from '../../../shared/theme';
import type { PrintDocument } from '../../../store/printing/PrintJobs';
import { useKeptJobs } from '../hooks/useKeptJobs';
import { usePrinterStatus } from '../hooks/usePrinterStatus';
import { DiscardJobButton } from './DiscardJobButton';
import { KeptJobCard } from './KeptJobCard';
import { PaperPreview } from './PaperPreview';
import { PrintButton } from './PrintButton';
import { PrinterNotice } from './PrinterNotice';
import { PrinterRow } from './PrinterRow';

/** Until the first layout has measured the real one. */
const INITIAL_PREVIEW_WIDTH = 328;

interface PrintLayoutProps {
  tabs: ReactNode;
  document?: PrintDocument;
  /** The rows that choose the document's subject. */
  children?: ReactNode;
  /** Shown while there is no document. */
  placeholder?: ReactNode;
  warningText?: string;
}

/** The Print screen around one document: notices, choices, the paper preview and the Print button. */
export function PrintLayout({
  tabs,
  document,
  children,
  placeholder,
  warningText,
}: PrintLayoutProps): ReactElement {
  const { t } = useTranslation();
  const hasTwoColumns = useIsWideWindow() && document !== undefined;
  const { printer } = usePrinterStatus();
  const keptJobs = useKeptJobs();
  const failure = keptJobs.find(({ key }) => key === document?.key)?.failure;
  const [previewWidth, setPreviewWidth] = useState(INITIAL_PREVIEW_WIDTH);

  const preview = document && (
    <View
      onLayout={({ nativeEvent }) =>
        setPreviewWidth(nativeEvent.layout.width || INITIAL_PREVIEW_WIDTH)
      }
    >
      <PaperPreview
        blocks={document.blocks}
        format={printer ?? DEFAULT_PRINT_FORMAT}
        maxWidth={previewWidth}
      />
    </View>
  );
  const footer = document && (
    <EqualColumns>
      {failure ? <DiscardJobButton jobKey={document.key} /> : null}
      <PrintButton document={document} isRetry={failure !== undefined} />
    </EqualColumns>
  );
  return (
    <Screen
      title={t('printing.title')}
      subtitle={document?.subject}
      isScrollable={false}
      isFullWidth={hasTwoColumns}
      footer={footer}
    >
      <View style={styles.columns}>
        {/* The key returns a scrolled preview to the top, where a failure is explained. */}
        <ScrollView
          key={failure}
          style={styles.column}
          contentContainerStyle={styles.content}
        >
          {tabs}
          <PrinterNotice failure={failure} />
          {warningText ? (
            <Banner
              tone="warning"
              icon="cloud-off-outline"
              text={warningText}
            />
          ) : null}
          {keptJobs
            .filter(({ key }) => key !== document?.key)
            .map(job => (
              <KeptJobCard key={job.key} job={job} />
            ))}
          {!document && placeholder}
          <RowGroup>
            {children}
            <PrinterRow />
          </RowGroup>
          {!hasTwoColumns && preview}
        </ScrollView>
        {hasTwoColumns && (
          <ScrollView
            style={styles.column}
            contentContainerStyle={styles.content}
          >
            {preview}
          </ScrollView>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: SPACING.lg },
  column: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.md },
});
