import type { Context, ReactNode } from 'react';
import {
  Modal,
  Platform,
  ScrollView,
  View,
  VirtualizedList,
} from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { FontScaleLimit, MAX_FONT_SCALE } from './FontScaleLimit';
import { ToastHost } from './ToastHost';

interface OverlayProps {
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
  children: ReactNode;
}

/** Covers the whole window while it is mounted. */
export function Overlay({ onClose, children }: OverlayProps) {
  // An overlay that a bar opens does not share the bar's font size limit.
  const content = (
    <FontScaleLimit max={MAX_FONT_SCALE}>
      {children}
      <ToastHost />
    </FontScaleLimit>
  );
  // iOS presents one modal at a time, which would lose a dialog or camera opened from a sheet.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        <View
          collapsable={false}
          className="flex-1"
          onAccessibilityEscape={onClose}
        >
          <ScrollContextReset>{content}</ScrollContextReset>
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
      {content}
    </Modal>
  );
}

/**
 * Resets the two contexts that `Modal` resets. Without this, a list in a sheet that is rendered
 * inside another list counts as nested, and gets no scroll view of its own.
 */
function ScrollContextReset({ children }: { children: ReactNode }) {
  const ListContext = VirtualizedList.contextType as Context<null>;
  // React Native's type declarations omit this static property.
  const { Context: ScrollContext } = ScrollView as typeof ScrollView & {
    Context: Context<null>;
  };
  return (
    <ListContext value={null}>
      <ScrollContext value={null}>{children}</ScrollContext>
    </ListContext>
  );
}
