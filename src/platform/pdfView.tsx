import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../shared/services/files';
import { FIXED_COLORS } from '../shared/theme';

const FIT_WIDTH = 0;

export function PdfView({
  uri,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      // The default disables certificate checks.
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      onLoadComplete={pageCount => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={onError}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: FIXED_COLORS.transparent },
});
