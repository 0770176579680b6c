import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import {
  CameraProblemButton,
  canResolveProblem,
} from '../../camera/components/CameraProblemButton';
import type { Camera } from '../../camera/hooks/useCamera';
import type { ScanSession } from '../hooks/useScanSession';

interface ScanFooterProps {
  camera: Camera;
  session: ScanSession;
  onTypeCode: () => void;
}

export function ScanFooter({
  camera,
  session,
  onTypeCode,
}: ScanFooterProps): ReactElement {
  const { t } = useTranslation();
  const { pendingCode } = session;
  return (
    <EqualColumns>
      {pendingCode ? (
        <Button
          variant="neutral"
          label={t('scans.discard')}
          onPress={() => session.dismissCode(pendingCode)}
        />
      ) : (
        <Button
          variant="outlined"
          label={t('scans.typeCode')}
          onPress={onTypeCode}
        />
      )}
      {!pendingCode && canResolveProblem(camera) && (
        <CameraProblemButton camera={camera} />
      )}
      {(pendingCode || !camera.problem) && (
        <Button
          icon="send"
          label={session.isRepeat ? t('scans.sendAgain') : t('scans.confirm')}
          isDisabled={!pendingCode}
          isBusy={session.isSaving}
          onPress={() => pendingCode && session.sendCode(pendingCode)}
        />
      )}
    </EqualColumns>
  );
}
