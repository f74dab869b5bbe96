import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { useMaxFontScale } from './FontScaleLimit';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
  className?: string;
}

export function SearchField({
  className = '',
  ...inputProps
}: SearchFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const maxFontScale = useMaxFontScale();
  return (
    <View
      className={`min-h-11 flex-row items-center gap-2 rounded-control bg-background pl-3 ${className}`}
    >
      <Icon name="magnify" size={22} />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        placeholderTextColor={colors.textSecondary}
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={maxFontScale}
        className="min-h-11 min-w-0 flex-1 text-input text-text outline-none"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('actions.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
