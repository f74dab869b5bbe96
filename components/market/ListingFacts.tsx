import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GrowthChart } from '@/components/koi/GrowthChart';
import { VarietyPortrait } from '@/components/koi/VarietyPortrait';
import { Card, Divider, ListCard } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useMarketText } from '@/hooks/useMarketText';
import { useHasLargeText } from '@/hooks/useTextSpace';
import { useVarietyName } from '@/hooks/useVarietyName';
import type { Schemas } from '@/lib/api/types';

interface ListingProps {
  listing: Schemas['ListingDetail'];
}

const SEX_ICONS = {
  f: 'gender-female',
  m: 'gender-male',
  unknown: 'help',
} as const;

export function ListingSummaryCard({ listing }: ListingProps) {
  const { t } = useTranslation(['market', 'koi']);
  const { formatAge, formatQuantity } = useFormatter();
  const { formatPrice } = useMarketText();
  const factWidth = useHasLargeText() ? 'w-full' : 'w-1/2 pr-2';
  const latest = listing.measurements.at(-1);
  const length = latest && formatQuantity('length', latest.lengthCm);
  const facts = [
    {
      icon: 'ruler',
      hue: 'blue',
      caption: t('filter.length'),
      value:
        latest?.method === 'ai'
          ? t('koi:size.approximately', { value: length })
          : length,
    },
    {
      icon: SEX_ICONS[listing.sex],
      hue: 'pink',
      caption: t('filter.sex'),
      value: t(`koi:sex.${listing.sex}`),
    },
    {
      icon: 'cake-variant-outline',
      hue: 'orange',
      caption: t('listing.born'),
      value: listing.birthYear?.toString(),
    },
    {
      icon: 'barn',
      hue: 'teal',
      caption: t('listing.breeder'),
      value: listing.breeder,
    },
  ] as const;

  return (
    <Card className="gap-3 p-3">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="display">
            {formatPrice(listing.price, listing.currency)}
          </Text>
          {listing.isReserved && (
            <StatusPill
              status="amber"
              icon="clock-outline"
              label={t('listing.reserved')}
            />
          )}
        </View>
        <Text variant="small" color="textSecondary">
          {`${listing.town}, ${listing.country} · ${t('listing.listedAge', { age: formatAge(listing.createdAt) })}`}
        </Text>
      </View>
      <Divider />
      <View className="flex-row flex-wrap gap-y-3">
        {facts.map(
          ({ value, ...fact }) =>
            value && (
              <Fact
                key={fact.caption}
                {...fact}
                value={value}
                className={factWidth}
              />
            )
        )}
      </View>
      {listing.description !== '' && (
        <>
          <Divider />
          <Text selectable>{listing.description}</Text>
        </>
      )}
    </Card>
  );
}

export function ListingGrowth({ listing }: ListingProps) {
  const { t } = useTranslation('market');
  // The server puts the measurement that counts last within its day.
  const pointsByDate = new Map(
    listing.measurements.map((point) => [point.date, point])
  );
  if (pointsByDate.size < 2) return null;
  return (
    <Section title={t('listing.growth')}>
      <Card className="p-3">
        <GrowthChart points={[...pointsByDate.values()]} />
      </Card>
    </Section>
  );
}

export function ListingParents({ listing }: ListingProps) {
  const { t } = useTranslation('market');
  const getVarietyName = useVarietyName();
  if (!listing.mother && !listing.father) return null;
  return (
    <Section title={t('listing.parents')}>
      <ListCard>
        {(['mother', 'father'] as const).map((role) => {
          const parent = listing[role];
          return (
            parent && (
              <ListRow
                key={role}
                title={parent.name}
                subtitle={
                  parent.variety ? getVarietyName(parent.variety) : undefined
                }
                value={t(`listing.${role}`)}
                leading={
                  <VarietyPortrait
                    variety={parent.variety ?? 'other'}
                    className="h-11 w-11 rounded-field"
                  />
                }
              />
            )
          );
        })}
      </ListCard>
    </Section>
  );
}

export function ListingSeller({ listing: { seller } }: ListingProps) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const { getKeeperName } = useMarketText();
  return (
    <Section title={t('listing.seller')}>
      <Card>
        <ListRow
          icon="storefront-outline"
          title={getKeeperName(seller.displayName)}
          subtitle={t('storefront.count', { count: seller.listingCount })}
          onPress={() =>
            navigation.navigate('Storefront', { slug: seller.slug })
          }
        />
      </Card>
    </Section>
  );
}
