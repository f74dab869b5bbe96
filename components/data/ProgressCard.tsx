import { ActivityIndicator, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useColors';

interface ProgressCardProps {
  title: string;
  detail: string;
  /** Null while the amount of work is unknown. */
  progress: { done: number; total: number } | null;
}

export function ProgressCard({ title, detail, progress }: ProgressCardProps) {
  const colors = useColors();
  const percentage = progress?.total
    ? Math.round((progress.done / progress.total) * 100)
    : 0;
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <ActivityIndicator aria-hidden color={colors.link} />
        <View className="flex-1">
          <Text variant="bold">{title}</Text>
          <Text variant="small" color="textSecondary">
            {detail}
          </Text>
        </View>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        className="h-2 overflow-hidden rounded-full bg-surfaceMuted"
      >
        <View
          className="h-full rounded-full bg-link"
          style={{ width: `${percentage}%` }}
        />
      </View>
    </Card>
  );
}
