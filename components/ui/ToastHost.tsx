import { useEffect, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { addToastHost, clearToast, useToastStore } from '@/lib/store/toast';
import type { IconName } from '@/lib/theme/icons';
import type { Hue } from '@/lib/theme/tokens';
import { MAX_CONFINED_FONT_SCALE } from './FontScaleLimit';
import { IconCircle } from './Icon';
import { Text } from './Text';

const VISIBILITY_MS = { success: 3000, info: 3000, error: 6000 };
/** Keeps a toast below the header's buttons, which stay within reach. */
const HEADER_CLEARANCE = 72;

function ToastCard({
  icon,
  hue,
  message,
}: {
  icon: IconName;
  hue: Hue;
  message?: string;
}) {
  if (!message) return null;
  return (
    <View className="w-[92%] flex-row items-center gap-3 rounded-card border border-border bg-surface p-3">
      <IconCircle name={icon} hue={hue} size={32} />
      <Text
        variant="strong"
        maxFontSizeMultiplier={MAX_CONFINED_FONT_SCALE}
        className="flex-1"
      >
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => (
    <ToastCard icon="check" hue="green" message={text1} />
  ),
  error: ({ text1 }) => (
    <ToastCard icon="alert-circle" hue="red" message={text1} />
  ),
  info: ({ text1 }) => (
    <ToastCard icon="information-outline" hue="blue" message={text1} />
  ),
};

/**
 * Shows the message of `showToast`. The root and each overlay mount one. The topmost shows it, and
 * hands it on when its overlay closes.
 */
export function ToastHost() {
  const hostId = useId();
  const isTopmost = useToastStore(({ hostIds }) => hostIds.at(-1) === hostId);
  useEffect(() => addToastHost(hostId), [hostId]);
  return isTopmost && <CurrentToast />;
}

function CurrentToast() {
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    Toast.show({
      type: toast.type,
      text1: toast.message,
      visibilityTime: VISIBILITY_MS[toast.type],
      onHide: clearToast,
    });
  }, [toast]);

  return (
    <Toast config={TOAST_CONFIG} topOffset={insets.top + HEADER_CLEARANCE} />
  );
}
