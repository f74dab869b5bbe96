import { useTranslation } from 'react-i18next';
import {
  ListingGrid,
  ListingGridSkeleton,
} from '@/components/market/ListingGrid';
import { MarketQueryScreen } from '@/components/market/MarketQueryScreen';
import { SellButton } from '@/components/market/SellButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Ripples } from '@/components/ui/Ripples';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useStorefront } from '@/hooks/useListings';
import { useMarketText } from '@/hooks/useMarketText';
import { useProfile } from '@/hooks/useSession';
import type { Schemas } from '@/lib/api/types';
import type { ScreenProps } from '@/lib/navigation/routes';
import { getServices } from '@/lib/services/registry';

export function StorefrontScreen({
  route,
  navigation,
}: ScreenProps<'Storefront'>) {
  const { t } = useTranslation('market');
  const ownSlug = useProfile()?.storefrontSlug;
  const slug = route.params?.slug ?? ownSlug;

  function editStorefront() {
    // The slug may change, so this screen must follow the profile from now on.
    navigation.setParams({ slug: undefined });
    navigation.navigate('StorefrontForm');
  }

  if (!slug) return <MissingRecordScreen title={t('storefront.own')} />;
  return (
    <StorefrontLoader
      slug={slug}
      onEdit={slug === ownSlug ? editStorefront : undefined}
    />
  );
}

interface OwnerActions {
  /** Present for the keeper's own storefront. */
  onEdit?(): void;
}

function StorefrontLoader({ slug, onEdit }: OwnerActions & { slug: string }) {
  const { t } = useTranslation('market');
  return (
    <MarketQueryScreen
      query={useStorefront(slug)}
      skeleton={<ListingGridSkeleton />}
      title={t('storefront.title')}
      missingTitle={t('storefront.goneTitle')}
      missingMessage={t('storefront.goneMessage')}
    >
      {(storefront) => (
        <StorefrontContent storefront={storefront} onEdit={onEdit} />
      )}
    </MarketQueryScreen>
  );
}

function StorefrontContent({
  storefront,
  onEdit,
}: OwnerActions & { storefront: Schemas['StorefrontResponse'] }) {
  const { t } = useTranslation('market');
  const { formatDate } = useFormatter();
  const { getKeeperName } = useMarketText();
  const summary = [
    t('storefront.count', { count: storefront.listingCount }),
    t('storefront.since', { month: formatDate(storefront.createdAt, 'month') }),
  ];
  return (
    <Screen
      overline={t(onEdit ? 'storefront.own' : 'storefront.title')}
      title={getKeeperName(storefront.displayName)}
      headerBackground={<Ripples left="88%" top="40%" />}
      headerContent={
        <Text variant="small" color="overline">
          {summary.join(' · ')}
        </Text>
      }
      actions={
        onEdit && (
          <IconButton
            icon="pencil-outline"
            label={t('storefront.edit')}
            onPress={onEdit}
          />
        )
      }
      footer={
        <>
          <Button
            variant="tinted"
            icon="share-variant"
            label={t('storefront.share')}
            onPress={() => getServices().shareLink(storefront.shareUrl)}
            className="flex-1"
          />
          {onEdit && <SellButton className="flex-1" />}
        </>
      }
    >
      <ListingGrid
        query={{ storefront: storefront.slug }}
        emptyState={
          <EmptyState
            title={t('storefront.emptyTitle')}
            message={t(
              onEdit ? 'storefront.ownEmptyMessage' : 'storefront.emptyMessage'
            )}
          />
        }
      />
    </Screen>
  );
}
