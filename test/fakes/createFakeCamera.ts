import { createElement, useEffect, useImperativeHandle } from 'react';
import type { CameraViewProps } from '../../src/shared/services/camera';
import { buildTemporaryFile } from './fakeFiles';

/** Returns a camera whose photos contain "photo 1", "photo 2" and so on. Its view has the testID "camera-view". */
export function createFakeCamera() {
  let photoCount = 0;
  let mountedProps: CameraViewProps | undefined;

  const camera = {
    isPresent: true,

    async takePhoto() {
      photoCount += 1;
      return buildTemporaryFile(`photo ${photoCount}`);
    },

    /** Delivers one frame that shows a code. */
    showBarcode(value: string, symbology = 'code-128') {
      mountedProps?.onBarcodes?.([{ value, symbology }]);
    },
  };

  function CameraView({ ref, ...props }: CameraViewProps) {
    const { onReady, onMissingCamera } = props;
    useImperativeHandle(ref, () => ({ takePhoto: () => camera.takePhoto() }));
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = undefined;
      };
    });
    useEffect(
      () =>
        camera.isPresent ? onReady({ hasTorch: true }) : onMissingCamera(),
      [onMissingCamera, onReady],
    );
    return createElement('View', { ...props, testID: 'camera-view' });
  }

  return { camera, CameraView };
}
