import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ListCard } from './Card';

/** A placeholder block. Size it with classes to match the content that it stands for. */
export function Skeleton({ className }: { className: string }) {
  return <View className={`rounded-field bg-surfaceMuted ${className}`} />;
}

/** Announces the placeholders inside it as one loading indicator. */
export function SkeletonGroup({
  className = 'gap-3',
  children,
}: {
  className?: string;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      className={className}
    >
      {children}
    </View>
  );
}

/** Stands for a list row. `leadingClassName` shapes its icon or picture. */
export function SkeletonRow({
  leadingClassName = 'h-9 w-9 rounded-full',
}: {
  leadingClassName?: string;
}) {
  return (
    <View className="flex-row items-center gap-3 p-3">
      <View className={`bg-surfaceMuted ${leadingClassName}`} />
      <View className="flex-1 gap-2">
        <Skeleton className="h-3.5 w-1/2" />
        <Skeleton className="h-3 w-3/4" />
      </View>
    </View>
  );
}

/** Stands for `count` cards, each of which holds `children`. */
export function SkeletonCards({
  count = 4,
  children,
}: {
  count?: number;
  children: ReactNode;
}) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_item, index) => (
        <Card key={index}>{children}</Card>
      ))}
    </SkeletonGroup>
  );
}

/** Stands for a card of rows, or for cards with an image when `imageHeight` is set. */
export function SkeletonList({
  count = 4,
  imageHeight,
}: {
  count?: number;
  imageHeight?: number;
}) {
  if (imageHeight)
    return (
      <SkeletonCards count={count}>
        <View className="bg-surfaceMuted" style={{ height: imageHeight }} />
        <SkeletonRow />
      </SkeletonCards>
    );
  return (
    <SkeletonGroup>
      <ListCard>
        {Array.from({ length: count }, (_item, index) => (
          <SkeletonRow key={index} />
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}

/** Stands for `count` labelled fields. */
export function SkeletonForm({ count = 4 }: { count?: number }) {
  return (
    <SkeletonGroup className="gap-4 pt-1">
      {Array.from({ length: count }, (_item, index) => (
        <View key={index} className="gap-2">
          <View className="h-3.5 w-1/3 rounded-field bg-border" />
          <Card className="h-[52px]" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

/** Stands for a message and its reply. */
export function SkeletonChat() {
  return (
    <SkeletonGroup>
      <View className="h-11 w-3/5 self-end rounded-bubble rounded-br bg-border" />
      <Card className="w-5/6 gap-2.5 p-3">
        <Skeleton className="h-3.5 w-full" />
        <Skeleton className="h-3.5 w-full" />
        <Skeleton className="h-3.5 w-2/3" />
      </Card>
    </SkeletonGroup>
  );
}
