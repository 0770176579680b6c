import type { Ref } from 'react';
import type { TemporaryFile } from './files';

export interface Barcode {
  value: string;
  /** For example "code-128" or "qr". */
  symbology: string;
}

export interface CameraHandle {
  /** The view must stay mounted until this settles, or Android can crash. */
  takePhoto: () => Promise<TemporaryFile>;
}

/** The live picture alone. It fills its parent, and requires the camera permission. */
export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** Makes the view a scanner. It is called for each frame that shows a code. */
  onBarcodes?: (barcodes: Barcode[]) => void;
  onReady: (capabilities: { hasTorch: boolean }) => void;
  onMissingCamera: () => void;
  onError: (error: unknown) => void;
}
