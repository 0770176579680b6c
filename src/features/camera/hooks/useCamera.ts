import { useCallback, useRef, useState } from 'react';
import { useIsScreenVisible } from '../../../shared/hooks/useIsScreenVisible';
import { usePermission } from '../../../shared/hooks/usePermission';
import type {
  CameraHandle,
  CameraViewProps,
} from '../../../shared/services/camera';
import type { TemporaryFile } from '../../../shared/services/files';
import { useServices } from '../../../shared/services/ServicesContext';

export type CameraProblem =
  'notAsked' | 'denied' | 'blocked' | 'missing' | 'failed';

export interface Camera {
  /** Why there is no picture. Null while the camera runs or its permission is being checked. */
  problem: CameraProblem | null;
  /** Asks for the permission, opens the system settings or restarts the camera. */
  resolveProblem: () => void;
  isPermitted: boolean;
  isReady: boolean;
  hasTorch: boolean;
  toggleTorch: () => void;
  takePhoto: () => Promise<TemporaryFile | null>;
  viewProps: CameraViewProps;
}

/** The permission, state and controls of one `CameraViewport`. */
export function useCamera(): Camera {
  const { logger } = useServices();
  const { status, wasDenied, requestAccess } = usePermission('camera');
  const isScreenVisible = useIsScreenVisible();
  const handle = useRef<CameraHandle>(null);
  const [capabilities, setCapabilities] = useState<{
    hasTorch: boolean;
  } | null>(null);
  const [fault, setFault] = useState<'missing' | 'failed' | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const reportMissingCamera = useCallback(() => setFault('missing'), []);

  function getProblem(): CameraProblem | null {
    switch (status) {
      case 'requestable':
        return wasDenied ? 'denied' : 'notAsked';
      case 'blocked':
        return 'blocked';
      case 'unavailable':
        return 'missing';
      default:
        return fault;
    }
  }

  function reportError(error: unknown): void {
    logger.warn('The camera failed', error);
    setCapabilities(null);
    setFault('failed');
  }

  const problem = getProblem();
  return {
    problem,
    resolveProblem: problem === 'failed' ? () => setFault(null) : requestAccess,
    isPermitted: status === 'granted',
    isReady: capabilities !== null,
    hasTorch: capabilities?.hasTorch ?? false,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    takePhoto: async () => (await handle.current?.takePhoto()) ?? null,
    viewProps: {
      ref: handle,
      isActive: isScreenVisible,
      isTorchOn,
      onReady: setCapabilities,
      onMissingCamera: reportMissingCamera,
      onError: reportError,
    },
  };
}
