import { TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/hooks/useColors';
import { TEXT_LIMITS } from '@/lib/generated/textLimits';
import { Screen, type ScreenProps } from './Screen';

/** A screen whose footer stays above the keyboard while its body shrinks. */
export function ChatScreen(props: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    // The footer's safe-area padding is not needed above the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <Screen {...props} />
    </KeyboardAvoidingView>
  );
}

interface MessageInputProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

/** The field in the footer of a `ChatScreen`. It grows with its text. */
export function MessageInput(props: MessageInputProps) {
  const colors = useColors();
  return (
    <TextInput
      multiline
      numberOfLines={props.value === '' ? 1 : undefined}
      aria-label={props.placeholder}
      placeholderTextColor={colors.textSecondary}
      maxLength={TEXT_LIMITS.note}
      maxFontSizeMultiplier={2}
      className="max-h-32 min-h-11 min-w-0 flex-1 rounded-sheet border border-inputBorder px-4 py-2.5 text-input text-text outline-none"
      {...props}
    />
  );
}
