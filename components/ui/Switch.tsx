import { Pressable, View } from 'react-native';

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

/** Shows `isOn` alone: it never moves before the caller has confirmed the change. */
export function Switch({ label, isOn, onChange, isDisabled }: SwitchProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={`h-11 justify-center active:opacity-70 ${isDisabled ? 'opacity-50' : ''}`}
    >
      <View
        className={`h-7 w-12 justify-center rounded-full px-0.5 ${isOn ? 'items-end bg-link' : 'items-start bg-inputBorder'}`}
      >
        <View className="h-6 w-6 rounded-full bg-surface" />
      </View>
    </Pressable>
  );
}
