import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Camera, CameraViewProps } from '../../../src/services/camera';
import { decodeBarcode } from '../../../src/utils/decodeBarcode';
import { drawImage, encodeJpeg } from './canvas';

const VIDEO_STYLE = { width: '100%', height: '100%', objectFit: 'cover' } as const;

function openStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
}

function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

function CameraView({ ref, style, onReady, onError }: CameraViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  function drawFrame() {
    const video = videoRef.current as HTMLVideoElement;
    return drawImage(video, video.videoWidth, video.videoHeight);
  }

  useImperativeHandle(ref, () => ({
    capturePhoto: () => encodeJpeg(drawFrame(), 'Photo.jpg'),
    async readBarcode() {
      if (!videoRef.current?.videoWidth) {
        return null;
      }
      const frame = drawFrame();
      const { width, height } = frame.canvas;
      return decodeBarcode({
        width,
        height,
        buffer: frame.getImageData(0, 0, width, height).data.buffer,
      });
    },
  }));

  useEffect(() => {
    const video = videoRef.current as HTMLVideoElement;
    const opening = openStream();
    opening.then(
      stream => (video.srcObject = stream),
      error => reportError(error),
    );
    return () => void opening.then(closeStream, () => {});
  }, []);

  // A webcam has no torch; the button is shown so that the screen looks as it does on a phone.
  return (
    <View style={style}>
      <video
        ref={videoRef}
        autoPlay
        muted
        aria-hidden
        onLoadedData={() => onReady({ hasTorch: true })}
        style={VIDEO_STYLE}
      />
    </View>
  );
}

export const browserCamera: Camera = {
  async requestPermission() {
    try {
      closeStream(await openStream());
      return true;
    } catch (error) {
      // Without a webcam there is nothing to deny, and the view reports the failure.
      return (error as DOMException).name === 'NotFoundError';
    }
  },
  // eslint-disable-next-line no-alert -- a page cannot open the browser's settings
  openSystemSettings: async () => window.alert('Allow the camera in this site’s browser settings.'),
  View: CameraView,
};
