import { PDF_MIME } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../../shared/components/Screen';
import { useIsWideWindow } from '../../../shared/hooks/useIsWideWindow';
import { SPACING } from '../../../shared/theme';
import type { ScreenProps } from '../../../shared/types/navigation';
import { FilePreview } from '../components/FilePreview';
import { SystemViewerButton } from '../components/SystemViewerButton';

export function PdfScreen({
  route: { params },
}: ScreenProps<'Pdf'>): ReactElement {
  const file = { ...params, mime: PDF_MIME };
  const viewerButton = <SystemViewerButton {...file} />;
  // A phone in landscape has no height to spare for a footer.
  const buttonSlot = useIsWideWindow()
    ? { actions: viewerButton }
    : { footer: viewerButton };
  return (
    <Screen
      title={file.fileName}
      isScrollable={false}
      isFullWidth
      {...buttonSlot}
    >
      <View style={styles.body}>
        <FilePreview key={file.uri} {...file} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingBottom: SPACING.md },
});
