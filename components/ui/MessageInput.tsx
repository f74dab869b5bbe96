import { TextInput } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { TEXT_LIMITS } from '@/lib/generated/textLimits';
import { useMaxFontScale } from './FontScaleLimit';

interface MessageInputProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

/** The field in the footer of a `KeyboardAvoidingScreen`. It grows with its text. */
export function MessageInput(props: MessageInputProps) {
  const colors = useColors();
  const maxFontScale = useMaxFontScale();
  return (
    <TextInput
      multiline
      aria-label={props.placeholder}
      placeholderTextColor={colors.textSecondary}
      maxLength={TEXT_LIMITS.note}
      maxFontSizeMultiplier={maxFontScale}
      className="max-h-32 min-h-11 min-w-0 flex-1 rounded-sheet border border-inputBorder px-4 py-2.5 text-input text-text outline-none"
      {...props}
    />
  );
}
