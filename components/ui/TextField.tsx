import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useFormatter';
import type { Quantity } from '@/lib/format/units';
import type { IconName } from '@/lib/theme/icons';
import { Field, FIELD_BOX_CLASSES, type FieldProps } from './Field';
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
          maxFontSizeMultiplier={2}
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
}

/** Holds the text as typed, in the keeper's unit. Parse it with a schema from `lib/forms`. */
export function NumberField({ quantity, ...props }: NumberFieldProps) {
  const formatter = useFormatter();
  return (
    <TextField
      inputMode="decimal"
      suffix={formatter.getUnitSymbol(quantity)}
      {...props}
    />
  );
}
