import { useRef, type ReactElement } from 'react';
import type { Barcode } from '../../../shared/services/camera';
import { useCamera } from '../hooks/useCamera';
import { CameraModal } from './CameraModal';
import { CameraViewport } from './CameraViewport';

interface ScannerModalProps {
  title: string;
  /** Called once, with the first code. The caller then unmounts the modal. */
  onScan: (barcode: Barcode) => void;
  onClose: () => void;
}

/** Reads one code for a form's field. */
export function ScannerModal({
  title,
  onScan,
  onClose,
}: ScannerModalProps): ReactElement {
  const camera = useCamera();
  const hasScanned = useRef(false);

  function reportFirstCode([barcode]: Barcode[]): void {
    if (barcode && !hasScanned.current) {
      hasScanned.current = true;
      onScan(barcode);
    }
  }

  return (
    <CameraModal title={title} camera={camera} onClose={onClose}>
      <CameraViewport camera={camera} onBarcodes={reportFirstCode} />
    </CameraModal>
  );
}
