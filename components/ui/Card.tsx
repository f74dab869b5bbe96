import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { ColorToken } from '@/lib/theme/tokens';

interface CardProps extends ViewProps {
  borderColor?: ColorToken;
}

/** Has no padding, so that strips and rows reach its edge: add `p-3` for plain content. */
export function Card({
  borderColor = 'border',
  className = '',
  ...props
}: CardProps) {
  return (
    <View
      className={`overflow-hidden rounded-card border bg-surface border-${borderColor} ${className}`}
      {...props}
    />
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}

/** A card with a line between its children. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
