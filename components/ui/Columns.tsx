import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '@/hooks/useTextSpace';

interface ColumnsProps {
  /** The columns' relative widths. They are equal by default. */
  weights?: readonly number[];
  className?: string;
  children: ReactNode;
}

/** Its children side by side, or stacked at a large font size. */
export function Columns({ weights, className = '', children }: ColumnsProps) {
  const isStacked = useHasLargeText();
  return (
    <View
      className={`gap-3 ${isStacked ? 'flex-col' : 'flex-row'} ${className}`}
    >
      {Children.map(
        children,
        (child, index) =>
          child && (
            <View
              style={isStacked ? undefined : { flex: weights?.[index] ?? 1 }}
            >
              {child}
            </View>
          )
      )}
    </View>
  );
}
