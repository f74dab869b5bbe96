import { useFormatter } from '@/hooks/useFormatter';
import type { Quantity } from '@/lib/format/units';
import type { ColorToken } from '@/lib/theme/tokens';
import { Text, type TextProps } from './Text';

interface QuantityTextProps extends TextProps {
  quantity: Quantity;
  /** Metric. */
  value: number;
  unitColor?: ColorToken;
}

/** A large number with its small unit. */
export function QuantityText({
  quantity,
  value,
  unitColor = 'textSecondary',
  ...props
}: QuantityTextProps) {
  const parts = useFormatter().splitQuantity(quantity, value);
  return (
    <Text variant="heading" {...props}>
      {parts.value}
      {parts.unit ? (
        <Text
          variant="small"
          color={unitColor}
          className="font-normal"
        >{`\u00a0${parts.unit}`}</Text>
      ) : null}
    </Text>
  );
}
