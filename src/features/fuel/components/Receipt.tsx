import { JPEG_MIME } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../shared/components/Banner';
import { RowGroup } from '../../../shared/components/Card';
import { Disc } from '../../../shared/components/Disc';
import { Row } from '../../../shared/components/Row';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { Skeleton } from '../../../shared/components/Skeleton';
import { useIsConnected } from '../../../shared/hooks/useIsConnected';
import { useStores } from '../../../store/hooks/useStores';
import { FilePreview } from '../../files/components/FilePreview';
import { SystemViewerButton } from '../../files/components/SystemViewerButton';
import { useFileUri, type FileSource } from '../../files/hooks/useFileUri';

/** A refuel's receipt photo, or why it is not shown. */
export function Receipt({
  receipt,
}: {
  receipt: FileSource | null;
}): ReactElement {
  const { t } = useTranslation();
  const { downloads } = useStores().files;
  const { uri, download } = useFileUri(receipt);
  const isConnected = useIsConnected();

  if (uri) {
    // A record carries no file type. Image decoders detect the format by themselves.
    const file = {
      uri,
      fileName: `${t('fuel.form.receipt')}.jpg`,
      mime: JPEG_MIME,
    };
    return (
      <>
        <SectionLabel text={t('fuel.form.receipt')} />
        <View style={styles.picture}>
          <FilePreview key={uri} {...file} />
        </View>
        <SystemViewerButton {...file} />
      </>
    );
  }
  if (!receipt || ('storageKey' in receipt && !isConnected)) {
    return (
      <RowGroup>
        <Row
          leading={<Disc icon="receipt-text-outline" tone="textSecondary" />}
          title={t('fuel.form.receipt')}
          detail={
            receipt
              ? t('fuel.record.receiptOffline')
              : t('fuel.record.noReceipt')
          }
        />
      </RowGroup>
    );
  }
  if ('storageKey' in receipt && download?.status === 'failed') {
    return (
      <Banner
        tone="warning"
        icon="cloud-alert-outline"
        text={t('fuel.record.receiptFailed')}
        action={{
          label: t('common.retry'),
          onPress: () => void downloads.fetchFile(receipt),
        }}
      />
    );
  }
  return <Skeleton cardCount={1} />;
}

const styles = StyleSheet.create({ picture: { height: 400 } });
