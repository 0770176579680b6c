export const camera = {
  starting: 'Starting the camera',
  takePhoto: 'Take photo',
  addPhoto: 'Add photo',
  retakePhoto: 'Retake photo',
  removePhoto: 'Remove photo',
  gallery: 'Gallery',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  allow: 'Allow camera',
  openSettings: 'Open settings',
  hints: {
    photo: 'Fit the whole page in the frame',
    scan: 'Point the camera at a code',
    result: 'Code read',
  },
  problems: {
    notAsked: {
      title: 'Use the camera',
      photo: 'Kilopost uses the camera to photograph your papers for dispatch.',
      scan: 'Kilopost uses the camera to read labels. No picture is kept.',
    },
    denied: {
      title: 'Camera not allowed',
      photo:
        'Kilopost needs the camera to take photos. Allow it, or use the gallery.',
      scan: 'Kilopost needs the camera to read labels. Allow it, or type the code.',
    },
    blocked: {
      title: 'Camera access is off',
      photo:
        'Kilopost needs the camera to take photos. Turn it on in settings, or use the gallery.',
      scan: 'Kilopost needs the camera to read labels. Turn it on in settings, or type the code.',
    },
    missing: {
      title: 'No camera found',
      photo:
        'Use the gallery instead. If this device has a camera, restart Kilopost.',
      scan: 'Type the code instead. If this device has a camera, restart Kilopost.',
    },
    failed: {
      title: 'The camera stopped',
      photo: 'Another app may be using it. Try again, or use the gallery.',
      scan: 'Another app may be using it. Try again, or type the code.',
    },
  },
};
