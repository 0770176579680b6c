import { JPEG_MIME } from '@kilopost/domain';
import {
  useEffect,
  useImperativeHandle,
  useState,
  type ReactElement,
} from 'react';
import type { CameraViewProps } from '../../src/shared/services/camera';
import type { TemporaryFile } from '../../src/shared/services/files';
import { toTemporaryFile } from './browserFiles';
import { drawDeliveryNote, drawPalletLabel, SCENE_COLOR } from './cameraScenes';
import { isSwitchOn } from './deviceSwitches';

const PICTURE_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
  background: SCENE_COLOR,
} as const;
const LIT_PICTURE_STYLE = { ...PICTURE_STYLE, filter: 'brightness(1.25)' };

async function takePhoto(): Promise<TemporaryFile> {
  const image = Object.assign(new Image(), { src: drawDeliveryNote() });
  await image.decode();
  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return toTemporaryFile(
    await canvas.convertToBlob({ type: JPEG_MIME }),
    'photo.jpg',
  );
}

/**
 * Shows a drawn scene. The scanner reads its label on a click, and any value
 * from `dispatchEvent(new CustomEvent('barcode', { detail: value }))`.
 * The switches "noCamera" and "cameraFailure" simulate those conditions.
 */
export function SketchCameraView({
  ref,
  isTorchOn,
  onBarcodes,
  onReady,
  onMissingCamera,
  onError,
}: CameraViewProps): ReactElement {
  const [labelNumber, setLabelNumber] = useState(4_410);
  const labelValue = `0038594001200882${labelNumber}`;

  useImperativeHandle(ref, () => ({ takePhoto }));

  useEffect(() => {
    function readEventValue(event: Event): void {
      if (event instanceof CustomEvent) {
        onBarcodes?.([{ value: String(event.detail), symbology: 'code-128' }]);
      }
    }
    window.addEventListener('barcode', readEventValue);
    return () => window.removeEventListener('barcode', readEventValue);
  }, [onBarcodes]);

  function reportStart(): void {
    if (isSwitchOn('noCamera')) {
      onMissingCamera();
    } else if (isSwitchOn('cameraFailure')) {
      onError(new Error('The switch "cameraFailure" is on'));
    } else {
      onReady({ hasTorch: true });
    }
  }

  function readNextLabel(): void {
    onBarcodes?.([{ value: labelValue, symbology: 'code-128' }]);
    setLabelNumber(labelNumber + 1);
  }

  return (
    <img
      alt="Simulated camera picture"
      src={onBarcodes ? drawPalletLabel() : drawDeliveryNote()}
      onLoad={reportStart}
      onClick={readNextLabel}
      style={isTorchOn ? LIT_PICTURE_STYLE : PICTURE_STYLE}
    />
  );
}
