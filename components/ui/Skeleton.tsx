import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ListCard } from './Card';

/** A placeholder block. Size it with classes to match the content that it stands for. */
export function Skeleton({ className }: { className: string }) {
  return <View className={`rounded-field bg-surfaceMuted ${className}`} />;
}

/** Stands for a card of rows, or for cards with an image when `imageHeight` is set. */
export function SkeletonList({
  count = 4,
  imageHeight,
}: {
  count?: number;
  imageHeight?: number;
}) {
  const { t } = useTranslation();
  const rows = Array.from({ length: count }, (_item, index) => (
    <View key={index} className="flex-row items-center gap-3 p-3">
      <View className="h-9 w-9 rounded-full bg-surfaceMuted" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-3.5 w-1/2" />
        <Skeleton className="h-3 w-3/4" />
      </View>
    </View>
  ));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      className="gap-3"
    >
      {imageHeight ? (
        rows.map((row) => (
          <Card key={row.key}>
            <View className="bg-surfaceMuted" style={{ height: imageHeight }} />
            {row}
          </Card>
        ))
      ) : (
        <ListCard>{rows}</ListCard>
      )}
    </View>
  );
}
