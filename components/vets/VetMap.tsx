import { Suspense, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { Text } from '@/components/ui/Text';
import type { Vet } from '@/lib/api/services/vets';
import type { Coordinates, MapViewProps } from '@/lib/services/types';
import { VetCard } from './VetCard';

const MIN_RADIUS_KM = 2;

interface VetMapProps {
  MapView: ComponentType<MapViewProps>;
  center: Coordinates;
  vets: readonly Vet[];
}

/** Shows the card of the selected vet, at first the nearest, below the map. */
export function VetMap({ MapView, center, vets }: VetMapProps) {
  const { t } = useTranslation('vets');
  const [selectedId, setSelectedId] = useState<string>();
  const selectedVet = vets.find(({ id }) => id === selectedId) ?? vets[0];
  return (
    <>
      <View className="flex-1 bg-surfaceMuted">
        <Suspense>
          <MapView
            center={center}
            radiusKm={Math.max(
              MIN_RADIUS_KM,
              ...vets.map((vet) => vet.distanceKm)
            )}
            markers={vets}
            selectedId={selectedVet?.id}
            onSelect={setSelectedId}
          />
        </Suspense>
      </View>
      <View className="gap-2 px-4 pb-2 pt-3">
        {selectedVet && (
          <FontScaleLimit>
            <VetCard vet={selectedVet} />
          </FontScaleLimit>
        )}
        <Text variant="caption" color="textSecondary" className="text-center">
          {t('attribution.vets')}
        </Text>
      </View>
    </>
  );
}
