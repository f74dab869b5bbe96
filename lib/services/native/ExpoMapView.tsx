import { AppleMaps, GoogleMaps } from 'expo-maps';
import { Platform, StyleSheet } from 'react-native';
import type { MapViewProps } from '@/lib/services/types';

const EQUATOR_LENGTH_KM = 40_075;
/** The width of the map as a multiple of its radius, which leaves a margin around the markers. */
const WIDTH_PER_RADIUS = 2.4;

export function ExpoMapView({
  center,
  radiusKm,
  markers,
  onSelect,
}: MapViewProps) {
  const parallelLengthKm =
    EQUATOR_LENGTH_KM * Math.cos((center.lat * Math.PI) / 180);
  const mapProps = {
    style: StyleSheet.absoluteFill,
    cameraPosition: {
      coordinates: { latitude: center.lat, longitude: center.lng },
      // Zoom 0 spans all longitudes, and each level halves the span.
      zoom: Math.log2(parallelLengthKm / (radiusKm * WIDTH_PER_RADIUS)),
    },
    markers: markers.map(({ id, name, lat, lng }) => ({
      id,
      title: name,
      coordinates: { latitude: lat, longitude: lng },
    })),
    onMarkerClick: ({ id }: { id?: string }) => id && onSelect(id),
  };
  return Platform.OS === 'ios' ? (
    <AppleMaps.View {...mapProps} />
  ) : (
    <GoogleMaps.View
      {...mapProps}
      colorScheme={GoogleMaps.MapColorScheme.FOLLOW_SYSTEM}
    />
  );
}
