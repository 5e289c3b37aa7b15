module.exports = {
  dependencies: {
    // Its ML Kit pod has no arm64 simulator slice. iOS scans with the camera's own object output.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
