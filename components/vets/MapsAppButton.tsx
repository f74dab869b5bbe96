import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { buildMapSearchUrl } from '@/lib/maps/links';
import type { Coordinates } from '@/lib/services/types';

/** The way to a vet that needs neither our server nor the location permission. */
export function MapsAppButton({ center }: { center?: Coordinates }) {
  const { t } = useTranslation('vets');
  return (
    <Button
      label={t('mapsApp.label')}
      icon="map-search-outline"
      variant="outline"
      isCompact
      className="flex-1"
      onPress={() =>
        Linking.openURL(buildMapSearchUrl(t('mapsApp.query'), center))
      }
    />
  );
}
