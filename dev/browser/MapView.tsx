import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import type { MapViewProps } from '@/lib/services/types';

const KM_PER_DEGREE = 111.2;
const RADIUS_PX = 140;
const RING_FRACTIONS = [0.33, 0.66, 1];

/** Plots the markers around the centre, on rings in place of map tiles. */
export function BrowserMapView({
  center,
  radiusKm,
  markers,
  selectedId,
  onSelect,
}: MapViewProps) {
  const pxPerLat = (RADIUS_PX / radiusKm) * KM_PER_DEGREE;
  const pxPerLng = pxPerLat * Math.cos((center.lat * Math.PI) / 180);
  return (
    <View className="flex-1 items-center justify-center overflow-hidden bg-primaryTint">
      {RING_FRACTIONS.map((fraction) => (
        <View
          key={fraction}
          className="absolute aspect-square rounded-full border border-inputBorder opacity-40"
          style={{ width: 2 * RADIUS_PX * fraction }}
        />
      ))}
      <View className="h-4 w-4 rounded-full border-2 border-surface bg-link" />
      {markers.map(({ id, name, lat, lng }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={name}
          onPress={() => onSelect(id)}
          className="absolute h-11 w-11 items-center justify-center"
          style={{
            transform: [
              { translateX: (lng - center.lng) * pxPerLng },
              { translateY: (center.lat - lat) * pxPerLat },
            ],
          }}
        >
          <Icon
            name="map-marker"
            size={36}
            color={id === selectedId ? 'accent' : 'primary'}
          />
        </Pressable>
      ))}
    </View>
  );
}
