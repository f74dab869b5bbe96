import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { Icon } from '@/components/ui/Icon';
import { PagedList } from '@/components/ui/PagedList';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useListingSearch } from '@/hooks/useListings';
import { useMarketText } from '@/hooks/useMarketText';
import { useVarietyName } from '@/hooks/useVarietyName';
import type { ListingQuery } from '@/lib/api/services/listings';
import type { Schemas } from '@/lib/api/types';
import { ListingPortrait } from './ListingPortrait';

const SKELETON_CARD_COUNT = 6;
/** Half of the row and no more, so that a last card on its own keeps its width. */
const LEFT_CELL_CLASSES = 'w-1/2 pr-1.5';
const RIGHT_CELL_CLASSES = 'w-1/2 pl-1.5';

interface ListingGridProps {
  query: ListingQuery;
  header?: ReactElement;
  emptyState: ReactNode;
}

export function ListingGrid({ query, header, emptyState }: ListingGridProps) {
  return (
    <PagedList
      query={useListingSearch(query)}
      numColumns={2}
      initialNumToRender={4}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <ListingCard listing={item} isRight={index % 2 === 1} />
      )}
      skeleton={<ListingGridSkeleton />}
      emptyState={emptyState}
    />
  );
}

interface ListingCardProps {
  listing: Schemas['ListingSummary'];
  isRight: boolean;
}

const ListingCard = memo(function ListingCard({
  listing,
  isRight,
}: ListingCardProps) {
  const navigation = useNavigation();
  const { formatPrice, formatLength } = useMarketText();
  const variety = useVarietyName()(listing.variety);
  const price = formatPrice(listing.price, listing.currency);
  const length = formatLength(listing.lengthCm);
  const location = `${listing.town}, ${listing.country}`;

  return (
    <Pressable
      role="button"
      aria-label={[variety, price, length, location].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Listing', { listingId: listing.id })}
      className={`active:opacity-80 ${isRight ? RIGHT_CELL_CLASSES : LEFT_CELL_CLASSES}`}
    >
      <Card className="grow">
        <ListingPortrait
          listing={listing}
          isMirrored={isRight}
          hasRipples
          className="aspect-square w-full"
        />
        <FontScaleLimit>
          <View className="px-3 py-2">
            <View className="flex-row flex-wrap items-center justify-between gap-x-1">
              <Text variant="heading">{price}</Text>
              {length ? <Text variant="strong">{length}</Text> : null}
            </View>
            <Text numberOfLines={2}>{variety}</Text>
            <View className="flex-row items-center gap-0.5">
              <Icon name="map-marker-outline" size={15} />
              <Text
                variant="small"
                color="textSecondary"
                numberOfLines={1}
                className="flex-1"
              >
                {location}
              </Text>
            </View>
          </View>
        </FontScaleLimit>
      </Card>
    </Pressable>
  );
});

export function ListingGridSkeleton() {
  return (
    <SkeletonGroup className="flex-row flex-wrap gap-y-3">
      {Array.from({ length: SKELETON_CARD_COUNT }, (_item, index) => (
        <View
          key={index}
          className={index % 2 ? RIGHT_CELL_CLASSES : LEFT_CELL_CLASSES}
        >
          <Card>
            <View className="aspect-square w-full bg-surfaceMuted" />
            <View className="gap-2 p-3">
              <Skeleton className="h-4 w-1/2" />
              <Skeleton className="h-3 w-3/4" />
              <Skeleton className="h-3 w-2/3" />
            </View>
          </Card>
        </View>
      ))}
    </SkeletonGroup>
  );
}
