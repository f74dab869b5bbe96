import { useState, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useFormatter';
import type { Quantity } from '@/lib/format/units';
import type { IconName } from '@/lib/theme/icons';
import { Field, FIELD_BOX_CLASSES, type FieldProps } from './Field';
import { useMaxFontScale } from './FontScaleLimit';
import { Icon } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  suffix?: string;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const maxFontScale = useMaxFontScale();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorder = isFocused ? 'border-link' : 'border-inputBorder';

  return (
    <Field label={label} hint={hint} error={error}>
      <View
        className={`${FIELD_BOX_CLASSES} ${error ? 'border-red' : idleBorder}`}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={maxFontScale}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 py-3 text-input text-text outline-none ${inputProps.multiline ? 'min-h-24' : 'min-h-[50px]'}`}
          {...inputProps}
        />
        {suffix ? (
          <Text variant="small" color="textSecondary">
            {suffix}
          </Text>
        ) : null}
      </View>
    </Field>
  );
}

export interface NumberFieldProps extends TextFieldProps {
  quantity: Quantity;
  /** Opens a keypad with a minus key, which the decimal keypad lacks. */
  isSigned?: boolean;
}

/** Holds the text as typed, in the keeper's unit. Parse it with a schema from `lib/forms`. */
export function NumberField({
  quantity,
  isSigned,
  ...props
}: NumberFieldProps) {
  const formatter = useFormatter();
  const signedKeypad =
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return (
    <TextField
      keyboardType={isSigned ? signedKeypad : 'decimal-pad'}
      autoCorrect={false}
      suffix={formatter.getUnitSymbol(quantity)}
      {...props}
    />
  );
}
