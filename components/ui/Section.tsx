import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Text at the end of the title's line. */
  detail?: string;
  children?: ReactNode;
}

export function Section({ title, detail, children }: SectionProps) {
  return (
    <View className="gap-2 pt-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-0.5">
        <Text
          role="heading"
          variant="overline"
          color="textSecondary"
          className="shrink"
        >
          {title}
        </Text>
        {detail ? (
          <Text variant="small" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
