import type { ReactNode } from 'react';
import { Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayProps {
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
  children: ReactNode;
}

/** Covers the whole window while it is mounted. */
export function Overlay({ onClose, children }: OverlayProps) {
  // iOS presents one modal at a time, which would lose a dialog or camera opened from a sheet.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        <View className="flex-1" onAccessibilityEscape={onClose}>
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
