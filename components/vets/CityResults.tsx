import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Text } from '@/components/ui/Text';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useCitySearch } from '@/hooks/useVets';
import type { City } from '@/lib/api/services/vets';

interface CityResultsProps {
  name: string;
  onChoose(city: City): void;
}

export function CityResults({ name, onChoose }: CityResultsProps) {
  const { t } = useTranslation('vets');
  return (
    <>
      <QueryContent query={useCitySearch(useDebouncedValue(name))}>
        {({ cities }) =>
          cities.length === 0 ? (
            <EmptyState
              icon="city-variant-outline"
              hue="slate"
              title={t('city.noMatchTitle')}
              message={t('city.noMatchMessage')}
            />
          ) : (
            <ListCard>
              {cities.map((city) => (
                <ListRow
                  key={city.id}
                  icon="map-marker-outline"
                  title={city.name}
                  subtitle={city.region}
                  onPress={() => onChoose(city)}
                />
              ))}
            </ListCard>
          )
        }
      </QueryContent>
      <Text variant="caption" color="textSecondary" className="text-center">
        {t('attribution.cities')}
      </Text>
    </>
  );
}
