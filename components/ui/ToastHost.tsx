import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { IconName } from '@/lib/theme/icons';
import type { Hue } from '@/lib/theme/tokens';
import { IconCircle } from './Icon';
import { Text } from './Text';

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
      <Text variant="strong" className="flex-1">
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

/** Shows the messages of `showToast`. Mounted once, at the root. */
export function ToastHost() {
  // Below the header's buttons, which stay within reach.
  return (
    <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 72} />
  );
}
