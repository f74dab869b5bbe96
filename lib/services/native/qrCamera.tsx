import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';
import type { QrCamera, QrPreviewProps } from '@/lib/services/types';

function CameraPreview({ onScan }: QrPreviewProps) {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeQrCamera: QrCamera = {
  Preview: CameraPreview,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () =>
    (await Camera.requestCameraPermissionsAsync()).granted,
};
