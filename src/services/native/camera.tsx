import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {
  isScannedCode,
  useObjectOutput,
  usePhotoOutput,
  VisionCamera,
  type CameraRef,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import { decodeBarcode } from '../../utils/decodeBarcode';
import type { Camera, CameraViewProps } from '../camera';
import { CameraPreview } from './CameraPreview';
import { convertPathToUri } from './fileSystem';

/** iOS reports a UPC-A code as EAN-13 with a leading zero. */
const IOS_CODE_TYPES: ScannedObjectType[] = ['ean-13', 'ean-8', 'code-128', 'qr'];
/** Snapshots are decoded in JavaScript, so they are scaled down first. */
const SNAPSHOT_SIZE_PIXELS = 720;

async function rejectForMode(): Promise<never> {
  throw new Error('the method is not available in the current camera mode');
}

function PhotoCamera({ ref, ...props }: CameraViewProps): ReactElement {
  const output = usePhotoOutput({ containerFormat: 'jpeg' });
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await output.capturePhotoToFile({ flashMode: 'off' }, {});
      const { size } = await BlobUtil.fs.stat(filePath);
      return {
        uri: convertPathToUri(filePath),
        name: 'Photo.jpg',
        mimeType: 'image/jpeg',
        sizeBytes: size,
      };
    },
    readBarcode: rejectForMode,
  }));
  return <CameraPreview {...props} outputs={[output]} />;
}

/** iOS cannot take snapshots of the preview, but recognises codes itself. */
function IosBarcodeCamera({ ref, ...props }: CameraViewProps): ReactElement {
  const latestText = useRef<string | null>(null);
  const output = useObjectOutput({
    types: IOS_CODE_TYPES,
    onObjectsScanned: objects => {
      latestText.current = objects.find(isScannedCode)?.value ?? null;
    },
  });
  useImperativeHandle(ref, () => ({
    capturePhoto: rejectForMode,
    async readBarcode() {
      const text = latestText.current;
      latestText.current = null;
      return text;
    },
  }));
  return <CameraPreview {...props} outputs={[output]} />;
}

/** Decodes the square in the middle of the preview. */
async function decodeSnapshot(camera: CameraRef | null): Promise<string | null> {
  // There is no snapshot until the first frame has been drawn.
  const snapshot = await camera?.takeSnapshot().catch(() => undefined);
  if (!snapshot) {
    return null;
  }
  const side = Math.min(snapshot.width, snapshot.height);
  const left = Math.floor((snapshot.width - side) / 2);
  const top = Math.floor((snapshot.height - side) / 2);
  const square = await snapshot.cropAsync(left, top, left + side, top + side);
  const scaledSquare = await square.resizeAsync(SNAPSHOT_SIZE_PIXELS, SNAPSHOT_SIZE_PIXELS);
  const frame = await scaledSquare.toRawPixelDataAsync();
  [snapshot, square, scaledSquare].forEach(image => image.dispose());
  return decodeBarcode(frame);
}

function AndroidBarcodeCamera({ ref, ...props }: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  useImperativeHandle(ref, () => ({
    capturePhoto: rejectForMode,
    readBarcode: () => decodeSnapshot(cameraRef.current),
  }));
  return <CameraPreview {...props} cameraRef={cameraRef} />;
}

function CameraView(props: CameraViewProps): ReactElement {
  const BarcodeCamera = Platform.OS === 'ios' ? IosBarcodeCamera : AndroidBarcodeCamera;
  return props.mode === 'photo' ? <PhotoCamera {...props} /> : <BarcodeCamera {...props} />;
}

export const nativeCamera: Camera = {
  // After a permanent denial, both systems answer false without showing a dialog.
  requestPermission: async () =>
    VisionCamera.cameraPermissionStatus === 'authorized' || VisionCamera.requestCameraPermission(),
  openSystemSettings: () => Linking.openSettings(),
  View: CameraView,
};
