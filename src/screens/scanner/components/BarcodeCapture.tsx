import type { ReactElement } from 'react';
import { CameraGate } from '../../../components/files/CameraGate';
import { FullScreenModal } from '../../../components/files/FullScreenModal';
import { useCameraController } from '../../../components/files/useCameraController';
import { BarcodeViewfinder } from './BarcodeViewfinder';

interface BarcodeCaptureProps {
  onRead(code: string): void;
  onClose(): void;
}

/** Reads a code for a form field. It is open for as long as it is mounted. */
export function BarcodeCapture({ onRead, onClose }: BarcodeCaptureProps): ReactElement {
  const controller = useCameraController();
  return (
    <FullScreenModal title="Scan barcode" action={controller.torchButton} onClose={onClose}>
      <CameraGate
        controller={controller}
        purpose="scan barcodes"
        alternative={{ label: 'Type it instead', onPress: onClose }}
      >
        <BarcodeViewfinder
          controller={controller}
          hint="Point at the item’s barcode"
          onRead={onRead}
        />
      </CameraGate>
    </FullScreenModal>
  );
}
