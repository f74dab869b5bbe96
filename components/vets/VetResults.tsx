import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenList, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useVetSearch } from '@/hooks/useVets';
import type { VetSearchResult } from '@/lib/api/services/vets';
import { getServices } from '@/lib/services/registry';
import type { Coordinates } from '@/lib/services/types';
import { VetCard, VetListSkeleton } from './VetCard';
import { VetMap } from './VetMap';

interface ResultProps {
  result: VetSearchResult;
  radiusKm: number;
  widenAction: ButtonProps | undefined;
}

export function VetResults({
  center,
  isMapShown,
}: {
  center: Coordinates;
  isMapShown: boolean;
}) {
  const { t } = useTranslation('vets');
  const { query, radiusKm, widerRadiusKm, setRadiusKm } = useVetSearch(center);
  const { MapView } = getServices();
  const widenAction: ButtonProps | undefined = widerRadiusKm && {
    label: t('results.widen', { km: widerRadiusKm }),
    icon: 'map-marker-radius-outline',
    variant: 'tinted',
    onPress: () => setRadiusKm(widerRadiusKm),
  };

  if (!query.data?.vets.length) {
    return (
      <ScreenScroll>
        <QueryContent query={query} skeleton={<VetListSkeleton />}>
          {(result) => (
            <NoVets
              result={result}
              radiusKm={radiusKm}
              widenAction={widenAction}
            />
          )}
        </QueryContent>
      </ScreenScroll>
    );
  }
  return isMapShown && MapView ? (
    <VetMap MapView={MapView} center={center} vets={query.data.vets} />
  ) : (
    <VetList
      result={query.data}
      radiusKm={radiusKm}
      widenAction={widenAction}
    />
  );
}

function VetList({ result, radiusKm, widenAction }: ResultProps) {
  const { t } = useTranslation('vets');
  const { formatDate } = useFormatter();
  const { vets, hasMore, dataDate } = result;
  const title = hasMore
    ? t('results.nearest', { vetCount: vets.length })
    : t('results.within', { count: vets.length, km: radiusKm });
  return (
    <ScreenList
      data={vets}
      renderItem={({ item }) => <VetCard vet={item} />}
      ListHeaderComponent={
        <View className="gap-3">
          <Notice icon="phone-outline" message={t('results.askFirst')} />
          <Section title={title} />
        </View>
      }
      ListFooterComponent={
        <View className="gap-3">
          {widenAction && <Button {...widenAction} />}
          <Text variant="caption" color="textSecondary" className="text-center">
            {t('attribution.vets')}
            {dataDate &&
              `\n${t('attribution.date', { date: formatDate(dataDate, 'dayWithYear') })}`}
          </Text>
        </View>
      }
    />
  );
}

function NoVets({ result, radiusKm, widenAction }: ResultProps) {
  const { t } = useTranslation('vets');
  if (result.nearestDistanceKm === null) {
    return (
      <EmptyState
        icon="map-marker-question-outline"
        hue="slate"
        title={t('noData.title')}
        message={t('noData.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="map-marker-distance"
      hue="teal"
      title={t('noneNearby.title', { km: radiusKm })}
      message={t('noneNearby.message', {
        km: Math.ceil(result.nearestDistanceKm),
      })}
      action={widenAction}
    />
  );
}
