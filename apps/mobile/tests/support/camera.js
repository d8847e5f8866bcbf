// Stands in for expo-camera, as its Android and iOS sources behave.
const { createElement, useEffect, useImperativeHandle } = require('react');
const { Platform } = require('react-native');

const permission = async () => ({ status: device.cameraAllowed ? 'granted' : 'denied' });

/**
 * Android decodes the whole photo, turns it and encodes it again, unless told to skip that: then the sensor's file comes
 * as it is, with its turn in EXIF. iOS has no such option, and always leaves the turn in EXIF.
 */
async function takePictureAsync({ skipProcessing = false } = {}) {
  const { orientation, ...size } = device.shot;
  let photo = await outside
    .sharp({ create: { ...size, channels: 3, background: 'teal' } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  device.decodedWhole = Platform.OS === 'android' && !skipProcessing;
  if (device.decodedWhole) photo = await outside.sharp(photo).autoOrient().jpeg().toBuffer();
  return { uri: await device.cached(photo) };
}

/** A code as the camera reports it, around a point of its view. `shown` is how Android would display it. */
function scanResult({ text, shown = text, type = 'code128', x, y }) {
  // iOS reads Code 39 with a second reader, which tells no position.
  const isPlaced = !(Platform.OS === 'ios' && type === 'code39');
  const [width, height] = isPlaced ? [120, 30] : [0, 0];
  const origin = isPlaced ? { x: x - width / 2, y: y - height / 2 } : { x: 0, y: 0 };
  const corner = (across, down) => ({ x: origin.x + across * width, y: origin.y + down * height });
  return {
    type,
    ...(Platform.OS === 'android' ? { data: shown, raw: text } : { data: text }),
    bounds: { origin, size: { width, height } },
    cornerPoints: isPlaced ? [corner(0, 0), corner(1, 0), corner(1, 1), corner(0, 1)] : [],
  };
}

function CameraView({ ref, onCameraReady, onBarcodeScanned }) {
  useImperativeHandle(ref, () => ({ takePictureAsync }));
  useEffect(() => void setTimeout(onCameraReady), []);
  return createElement('CameraView', { onSees: (code) => onBarcodeScanned?.(scanResult(code)) });
}

module.exports = {
  Camera: { requestCameraPermissionsAsync: permission, getCameraPermissionsAsync: permission },
  CameraView,
};
