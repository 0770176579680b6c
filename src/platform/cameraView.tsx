import { JPEG_MIME } from '@kilopost/domain';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraFormat,
  useCodeScanner,
  type Code,
  type CodeType,
} from 'react-native-vision-camera';
import type { Barcode, CameraViewProps } from '../shared/services/camera';
import { describeTemporaryFile, PHOTO_LONG_SIDE_PX } from './localFiles';

const PHOTO_ASPECT_RATIO = 4 / 3;

// The library cannot resize, so the sensor format closest to the target size does it.
const PHOTO_FORMAT_FILTERS = [
  {
    photoResolution: {
      width: PHOTO_LONG_SIDE_PX,
      height: PHOTO_LONG_SIDE_PX / PHOTO_ASPECT_RATIO,
    },
  },
  { photoAspectRatio: PHOTO_ASPECT_RATIO },
  // Formats of one photo size differ in the resolution of their preview.
  { videoResolution: { width: 1_440, height: 1_080 } },
];

const COMMON_CODE_TYPES: CodeType[] = [
  'code-128',
  'code-39',
  'code-93',
  'ean-13',
  'ean-8',
  'itf',
  'upc-e',
  'qr',
  'pdf-417',
  'aztec',
  'data-matrix',
];

function getCodeTypes(): CodeType[] {
  // iOS reports UPC-A as EAN-13 with a leading zero, and has no Codabar before 15.4.
  return Platform.OS === 'ios'
    ? COMMON_CODE_TYPES
    : [...COMMON_CODE_TYPES, 'upc-a', 'codabar'];
}

/** Drops the codes that were detected but not decoded. */
function toBarcodes(codes: Code[]): Barcode[] {
  return codes.flatMap(({ value, type }) =>
    // iOS reports "upce", contrary to the library's types.
    value ? { value, symbology: type.replace('upce', 'upc-e') } : [],
  );
}

export function CameraView({
  ref,
  isActive,
  isTorchOn,
  onBarcodes,
  onReady,
  onMissingCamera,
  onError,
}: CameraViewProps): ReactElement | null {
  const camera = useRef<Camera>(null);
  const backDevice = useCameraDevice('back');
  const frontDevice = useCameraDevice('front');
  const device = backDevice ?? frontDevice;
  const photoFormat = useCameraFormat(device, PHOTO_FORMAT_FILTERS);
  const codeScanner = useCodeScanner({
    codeTypes: getCodeTypes(),
    onCodeScanned: codes => onBarcodes?.(toBarcodes(codes)),
  });

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!camera.current) {
        throw new Error('takePhoto requires a camera device');
      }
      const { path } = await camera.current.takePhoto();
      return describeTemporaryFile(path, 'photo.jpg', JPEG_MIME);
    },
  }));

  useEffect(() => {
    if (!device) {
      onMissingCamera();
    }
  }, [device, onMissingCamera]);

  if (!device) {
    return null;
  }
  const outputProps = onBarcodes
    ? { codeScanner }
    : { photo: true, format: photoFormat };
  return (
    <Camera
      ref={camera}
      device={device}
      isActive={isActive}
      torch={isTorchOn && device.hasTorch ? 'on' : 'off'}
      // A photo's preview shows the whole frame, so that no edge of a page is cut off unseen.
      resizeMode={onBarcodes ? 'cover' : 'contain'}
      // The accelerometer cannot tell the orientation of a phone held flat over a page.
      outputOrientation="preview"
      // A surface view ignores the rounded corners of its parent.
      androidPreviewViewType="texture-view"
      enableZoomGesture
      onInitialized={() => onReady({ hasTorch: device.hasTorch })}
      onError={onError}
      style={StyleSheet.absoluteFill}
      {...outputProps}
    />
  );
}
