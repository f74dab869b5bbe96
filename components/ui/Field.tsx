import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { IconName } from '@/lib/theme/icons';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export const FIELD_BOX_CLASSES =
  'min-h-[52px] flex-row items-center gap-2 rounded-control border bg-surface px-3';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View role="alert" className="flex-row gap-1">
      <Icon name="alert-circle" size={17} color="red" />
      <Text variant="small" color="red" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="small" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface ButtonFieldProps extends FieldProps {
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  leading?: ReactNode;
  onPress(): void;
}

/** A field that opens a picker. */
export function ButtonField({
  value,
  placeholder,
  icon,
  leading,
  onPress,
  ...field
}: ButtonFieldProps) {
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={value ? `${field.label}: ${value}` : field.label}
        onPress={onPress}
        className={`${FIELD_BOX_CLASSES} py-1 active:opacity-70 ${field.error ? 'border-red' : 'border-inputBorder'}`}
      >
        {leading ?? (icon && <Icon name={icon} />)}
        <Text color={value ? 'text' : 'textSecondary'} className="flex-1">
          {value ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={22} />
      </Pressable>
    </Field>
  );
}
