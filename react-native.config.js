module.exports = {
  dependencies: {
    // On iOS it reaches only MFi accessories, and crashes without their protocol list.
    'react-native-bluetooth-classic': { platforms: { ios: null } },
    // Android prints over Bluetooth Classic.
    'react-native-ble-manager': { platforms: { android: null } },
  },
};
