import { useTranslation } from 'react-i18next';
import { ListingForm } from '@/components/market/ListingForm';
import { MarketQueryScreen } from '@/components/market/MarketQueryScreen';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { SkeletonForm } from '@/components/ui/Skeleton';
import { useKoi } from '@/hooks/useKoi';
import { useKoiListing } from '@/hooks/useListings';
import type { ScreenProps } from '@/lib/navigation/routes';

export function ListingFormScreen({ route }: ScreenProps<'ListingForm'>) {
  const { t } = useTranslation(['market', 'transfers']);
  const koi = useKoi(route.params.koiId);
  const query = useKoiListing(route.params.koiId);
  if (!koi) return <MissingRecordScreen title={t('form.title')} />;
  return (
    <MarketQueryScreen
      query={query}
      overline={koi.name}
      skeleton={<SkeletonForm />}
      title={t(koi.status === 'listed' ? 'listing.edit' : 'form.title')}
      missingTitle={koi.name}
      missingMessage={t('transfers:errors.koiNotSynced')}
    >
      {(koiListing) => <ListingForm koi={koi} {...koiListing} />}
    </MarketQueryScreen>
  );
}
