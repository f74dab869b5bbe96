import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SkeletonCards, SkeletonRow } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useColors';
import { usePressHandler, type PressHandler } from '@/hooks/usePressHandler';
import { useVarietyName } from '@/hooks/useVarietyName';
import type { PairingAnalysis } from '@/lib/api/services/pairings';
import { PairingNoteSummary } from './PairingNotes';
import { ParentPortrait } from './ParentCard';

interface PairCardProps {
  analysis: PairingAnalysis;
  /** The rank of a suggestion, or the date of a saved result. */
  overline: string;
  onPress: PressHandler;
}

export function PairCard({ analysis, overline, onPress }: PairCardProps) {
  const { t } = useTranslation('breeding');
  const colors = useColors();
  const getVarietyName = useVarietyName();
  const { handlePress, isPending } = usePressHandler(onPress);
  const { female, male } = analysis;
  return (
    <Card>
      <Pressable
        role="button"
        aria-busy={isPending}
        onPress={handlePress}
        className="gap-2 p-3 active:bg-surfaceMuted"
      >
        <View className="flex-row items-center gap-3">
          <View className="flex-row gap-0.5">
            <ParentPortrait
              parent={female}
              sex="f"
              className="h-16 w-12 rounded-l-field"
            />
            <ParentPortrait
              parent={male}
              sex="m"
              className="h-16 w-12 rounded-r-field"
            />
          </View>
          <View className="flex-1">
            <Text variant="overline" color="accentText">
              {overline}
            </Text>
            <Text variant="bold" numberOfLines={2}>
              {t('cross', { female: female.name, male: male.name })}
            </Text>
            <Text variant="small" color="textSecondary">
              {t('cross', {
                female: getVarietyName(female.variety),
                male: getVarietyName(male.variety),
              })}
            </Text>
          </View>
          {isPending ? (
            <ActivityIndicator color={colors.link} />
          ) : (
            <Icon name="chevron-right" size={22} />
          )}
        </View>
        <PairingNoteSummary analysis={analysis} />
      </Pressable>
    </Card>
  );
}

export function PairCardsSkeleton() {
  return (
    <SkeletonCards count={3}>
      <SkeletonRow leadingClassName="h-16 w-24 rounded-field" />
    </SkeletonCards>
  );
}
