/* global jest */
import { View } from 'react-native';

export function createTestFileServices(_fileStorage) {
  return {
    camera: { requestPermission: jest.fn(async () => true), openSystemSettings: jest.fn(), View },
    filePickers: { pickPhoto: jest.fn(async () => null), pickFile: jest.fn(async () => null) },
    imageResizer: { compressImage: jest.fn(async image => image) },
    sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    PdfView: View,
  };
}
