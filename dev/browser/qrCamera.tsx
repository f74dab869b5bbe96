import { TextInput, View } from 'react-native';
import type { QrCamera, QrPreviewProps } from '@/lib/services/types';
import { isPermissionDenied } from './permissions';

/** Typing a code's text and pressing Enter stands in for scanning it. */
function TypedCodePreview({ onScan }: QrPreviewProps) {
  return (
    <View className="absolute inset-0 items-center justify-center">
      <TextInput
        aria-label="QR code text"
        placeholder="QR code text"
        onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
        className="h-11 w-1/2 rounded-field bg-surface px-3 text-input text-text"
      />
    </View>
  );
}

const hasPermission = async () => !isPermissionDenied('camera');

export const browserQrCamera: QrCamera = {
  Preview: TypedCodePreview,
  hasPermission,
  requestPermission: hasPermission,
};
