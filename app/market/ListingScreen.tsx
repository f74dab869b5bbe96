import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { CloseListingRows } from '@/components/market/CloseListingRows';
import {
  ListingGrowth,
  ListingParents,
  ListingSeller,
  ListingSummaryCard,
} from '@/components/market/ListingFacts';
import { ListingGallery } from '@/components/market/ListingGallery';
import { MarketQueryScreen } from '@/components/market/MarketQueryScreen';
import { ReportSheet } from '@/components/market/ReportSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Skeleton, SkeletonCards, SkeletonRow } from '@/components/ui/Skeleton';
import { useOpenThread } from '@/hooks/useInbox';
import { useListing, useReportListing } from '@/hooks/useListings';
import { useProfile, useRequireSignIn } from '@/hooks/useSession';
import { useVarietyName } from '@/hooks/useVarietyName';
import type { Schemas } from '@/lib/api/types';
import type { ScreenProps } from '@/lib/navigation/routes';
import { getServices } from '@/lib/services/registry';
import { showErrorToast } from '@/lib/store/toast';

export function ListingScreen({ route }: ScreenProps<'Listing'>) {
  const { t } = useTranslation('market');
  return (
    <MarketQueryScreen
      query={useListing(route.params.listingId)}
      title={t('listing.title')}
      missingTitle={t('listing.goneTitle')}
      missingMessage={t('listing.goneMessage')}
      skeleton={
        <SkeletonCards count={1}>
          <View className="aspect-[3/2] w-full bg-surfaceMuted" />
          <Skeleton className="m-3 h-8 w-1/3" />
          <SkeletonRow />
          <SkeletonRow />
        </SkeletonCards>
      }
    >
      {(listing) => <ListingContent listing={listing} />}
    </MarketQueryScreen>
  );
}

function ListingContent({ listing }: { listing: Schemas['ListingDetail'] }) {
  const { t } = useTranslation(['market', 'koi', 'common']);
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const openThread = useOpenThread();
  const report = useReportListing(listing.id);
  const [isReporting, setIsReporting] = useState(false);
  const isOwn = useProfile()?.storefrontSlug === listing.seller.slug;
  const traitNames = listing.traits.map((trait) => t(`koi:traits.${trait}`));

  function messageSeller() {
    openThread.mutate(listing.id, {
      onSuccess: ({ id }) =>
        navigation.navigate('InboxThread', { threadId: id }),
      onError: showErrorToast,
    });
  }

  return (
    <Screen
      overline={[useVarietyName()(listing.variety), ...traitNames].join(' · ')}
      title={listing.name}
      actions={
        <IconButton
          icon="share-variant"
          label={t('common:actions.share')}
          onPress={() => getServices().shareLink(listing.shareUrl)}
        />
      }
      footer={
        isOwn ? (
          <Button
            icon="pencil-outline"
            label={t('listing.edit')}
            onPress={() =>
              navigation.navigate('ListingForm', { koiId: listing.koiId })
            }
            className="flex-1"
          />
        ) : (
          <Button
            icon="message-text-outline"
            label={t('listing.message')}
            isBusy={openThread.isPending}
            onPress={() => requireSignIn(messageSeller)}
            className="flex-1"
          />
        )
      }
    >
      <ScrollView>
        <ListingGallery listing={listing} />
        <View className="-mt-6 gap-3 px-4 pb-6">
          <ListingSummaryCard listing={listing} />
          <ListingGrowth listing={listing} />
          <ListingParents listing={listing} />
          <ListingSeller listing={listing} />
          {isOwn ? (
            <Section title={t('listing.manage')}>
              <CloseListingRows
                listingId={listing.id}
                onClosed={navigation.goBack}
              />
            </Section>
          ) : (
            <>
              <Notice icon="history" message={t('listing.historyNotice')} />
              <Button
                variant="link"
                isCompact
                icon="flag-outline"
                label={t('listing.report')}
                onPress={() => requireSignIn(() => setIsReporting(true))}
              />
            </>
          )}
        </View>
      </ScrollView>
      {isReporting && (
        <ReportSheet report={report} onClose={() => setIsReporting(false)} />
      )}
    </Screen>
  );
}
