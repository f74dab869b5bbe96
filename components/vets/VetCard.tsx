import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton, SkeletonCards, SkeletonRow } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useHasLargeText } from '@/hooks/useTextSpace';
import type { Vet } from '@/lib/api/services/vets';
import { buildCallUrl, buildDirectionsUrl } from '@/lib/maps/links';

export function VetCard({ vet }: { vet: Vet }) {
  const { t } = useTranslation('vets');
  const { formatNumber } = useFormatter();
  const hasLargeText = useHasLargeText();
  const { name, address, phone, website, distanceKm } = vet;
  const km = formatNumber(distanceKm, { maxDigits: distanceKm < 10 ? 1 : 0 });

  return (
    <Card className="gap-3 p-3">
      <View className="flex-row items-start gap-3">
        <IconCircle name="stethoscope" hue="teal" />
        <View className="flex-1">
          <View className={hasLargeText ? 'flex-col' : 'flex-row gap-2'}>
            <Text variant="bold" className="flex-auto">
              {name}
            </Text>
            <Text variant="strong" color="primary">
              {t('card.distance', { km })}
            </Text>
          </View>
          {address && (
            <Text variant="small" color="textSecondary">
              {address}
            </Text>
          )}
          <Text variant="small" color="textSecondary" selectable>
            {phone ?? t('card.noPhone')}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {phone && (
          <Button
            label={t('card.call')}
            accessibilityLabel={`${t('card.call')}: ${name}`}
            icon="phone"
            isCompact
            className="grow"
            onPress={() => Linking.openURL(buildCallUrl(phone))}
          />
        )}
        <Button
          label={t('card.directions')}
          accessibilityLabel={`${t('card.directions')}: ${name}`}
          icon="directions"
          variant="tinted"
          isCompact
          className="grow"
          onPress={() => Linking.openURL(buildDirectionsUrl(vet))}
        />
        {website && (
          <IconButton
            label={`${t('card.website')}: ${name}`}
            icon="web"
            variant="tinted"
            onPress={() => Linking.openURL(website)}
          />
        )}
      </View>
    </Card>
  );
}

export function VetListSkeleton() {
  return (
    <SkeletonCards>
      <SkeletonRow />
      <View className="flex-row gap-2 px-3 pb-3">
        <Skeleton className="h-11 flex-1" />
        <Skeleton className="h-11 flex-1" />
      </View>
    </SkeletonCards>
  );
}
