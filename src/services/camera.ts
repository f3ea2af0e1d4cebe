import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { LocalFile } from './files';

export interface CameraHandle {
  capturePhoto(): Promise<LocalFile>;
  /** Returns the text of the barcode that is in view, or null. */
  readBarcode(): Promise<string | null>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  /** Selects which method of `CameraHandle` is available. */
  mode: 'photo' | 'barcode';
  isActive: boolean;
  isTorchOn: boolean;
  style: StyleProp<ViewStyle>;
  onReady(capabilities: { hasTorch: boolean }): void;
  /** Called if the phone has no camera, or it cannot be started. */
  onError(error: Error): void;
}

export interface Camera {
  /** Asks the user if the system still allows asking, and resolves with whether access is granted. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  View: ComponentType<CameraViewProps>;
}
