import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Divider } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/lib/theme/icons';
import type { Hue } from '@/lib/theme/tokens';

interface Figure {
  value: string;
  caption: string;
}

interface ResultCardProps {
  icon: IconName;
  hue: Hue;
  /** Omitted while an input is missing. */
  result?: Figure;
  secondResult?: Figure;
  note: string;
  children?: ReactNode;
}

/** A calculator's answer, with its advice below. */
export function ResultCard({
  icon,
  hue,
  result,
  secondResult,
  note,
  children,
}: ResultCardProps) {
  return (
    <Card aria-live="polite">
      <View className="flex-row items-center gap-3 p-3">
        <IconCircle name={icon} hue={result ? hue : 'slate'} size={48} />
        {result ? (
          <View className="flex-1 flex-row flex-wrap items-end justify-between gap-x-4 gap-y-1">
            <FigureText {...result} variant="display" />
            {secondResult && <FigureText {...secondResult} variant="heading" />}
          </View>
        ) : (
          <Text variant="small" color="textSecondary" className="flex-1">
            {note}
          </Text>
        )}
      </View>
      {result && (
        <>
          <Divider />
          <View className="gap-3 p-3">
            <Text variant="small" color="textSecondary">
              {note}
            </Text>
            {children}
          </View>
        </>
      )}
    </Card>
  );
}

function FigureText({
  value,
  caption,
  variant,
}: Figure & { variant: 'display' | 'heading' }) {
  return (
    <View accessible className="shrink">
      <Text variant={variant}>{value}</Text>
      <Text variant="small" color="textSecondary">
        {caption}
      </Text>
    </View>
  );
}
