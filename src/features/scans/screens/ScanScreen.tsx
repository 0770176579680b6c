import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../../shared/components/DiscardGuard';
import { PictureScreen } from '../../../shared/components/PictureScreen';
import { Screen } from '../../../shared/components/Screen';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { useIsLandscape } from '../../../shared/hooks/useIsLandscape';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useCollectionView } from '../../../store/hooks/useCollection';
import { useStores } from '../../../store/hooks/useStores';
import { CameraProblemNotice } from '../../camera/components/CameraProblemNotice';
import { CameraViewport } from '../../camera/components/CameraViewport';
import { useCamera } from '../../camera/hooks/useCamera';
import { useStop } from '../../proof/hooks/useStop';
import { PendingCodeCard } from '../components/PendingCodeCard';
import { RecentScans } from '../components/RecentScans';
import { ScanFooter } from '../components/ScanFooter';
import { ScanList } from '../components/ScanList';
import { TypeCodeSheet } from '../components/TypeCodeSheet';
import { useScanSession } from '../hooks/useScanSession';

export function ScanScreen({
  route: { params: target },
}: ScreenProps<'Scan'>): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const camera = useCamera();
  const stop = useStop(target?.stopId);
  const recentScans = useCollectionView(useStores().proof.scans).data;
  const session = useScanSession(target, stop?.scans ?? []);
  const [isTyping, setIsTyping] = useState(false);
  const { pendingCode, isRepeat } = session;
  // In portrait, an empty list leaves its space to the explanation of a camera problem.
  const hasPanel =
    isLandscape ||
    !camera.problem ||
    pendingCode !== null ||
    (stop?.scans ?? recentScans).length > 0;
  const screenProps = {
    title: t('scans.title'),
    subtitle: target?.stopName,
    footer: (
      <ScanFooter
        camera={camera}
        session={session}
        onTypeCode={() => setIsTyping(true)}
      />
    ),
  };

  function renderPanel(): ReactElement {
    if (pendingCode) {
      return <PendingCodeCard barcode={pendingCode} isRepeat={isRepeat} />;
    }
    if (!stop) {
      return <RecentScans />;
    }
    return (
      <>
        <SectionLabel
          text={t('scans.atStop')}
          detail={t('proof.counts.scan', { count: stop.scans.length })}
        />
        <ScanList
          scans={[...stop.scans].reverse()}
          emptyText={t('scans.noStopScans')}
        />
      </>
    );
  }

  return (
    <>
      {camera.problem && hasPanel && !isLandscape ? (
        <Screen {...screenProps} isScrollable={false}>
          <CameraProblemNotice
            problem={camera.problem}
            purpose="scan"
            isCompact
          />
          {renderPanel()}
        </Screen>
      ) : (
        <PictureScreen
          {...screenProps}
          hasList={hasPanel}
          picture={
            <CameraViewport
              camera={camera}
              hasResult={pendingCode !== null}
              onBarcodes={barcodes =>
                session.readFrame(isTyping ? [] : barcodes)
              }
            />
          }
        >
          {hasPanel && renderPanel()}
        </PictureScreen>
      )}
      <TypeCodeSheet
        isOpen={isTyping}
        onSubmit={session.enterCode}
        onClose={() => setIsTyping(false)}
      />
      <DiscardGuard hasChanges={pendingCode !== null && !isRepeat} />
    </>
  );
}
