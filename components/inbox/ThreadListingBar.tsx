import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListingPortrait } from '@/components/market/ListingPortrait';
import { Button } from '@/components/ui/Button';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { ListRow } from '@/components/ui/ListRow';
import { useKoi } from '@/hooks/useKoi';
import { useMarketText } from '@/hooks/useMarketText';
import { useTransfers } from '@/hooks/useTransfers';
import type { Schemas } from '@/lib/api/types';
import { joinParts } from '@/lib/format/text';

interface ThreadProps {
  thread: Schemas['InboxThreadResponse'];
}

/** The listing that the thread is about, and the next step of its handover. */
export function ThreadListingBar({ thread }: ThreadProps) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const { formatPrice } = useMarketText();
  const { listing } = thread;
  const isActive = listing.status === 'active';
  return (
    <FontScaleLimit>
      <View className="border-b border-border bg-surface px-1">
        <ListRow
          leading={
            <ListingPortrait
              listing={listing}
              className="h-11 w-11 rounded-field"
            />
          }
          title={listing.name}
          subtitle={
            isActive
              ? formatPrice(listing.price, listing.currency)
              : t(`status.${listing.status}`)
          }
          onPress={
            isActive
              ? () => navigation.navigate('Listing', { listingId: listing.id })
              : undefined
          }
        />
        <TransferButton thread={thread} />
      </View>
    </FontScaleLimit>
  );
}

function TransferButton({ thread }: ThreadProps) {
  const { t } = useTranslation('transfers');
  const navigation = useNavigation();
  const koi = useKoi(thread.ownKoiId);
  const transfer = useTransfers().data?.find(
    ({ threadId, status }) =>
      threadId === thread.id && (status === 'pending' || status === 'accepted')
  );
  const button = {
    icon: 'swap-horizontal',
    isCompact: true,
    className: 'mx-3 mb-2',
  } as const;

  if (transfer) {
    const needsAnswer = transfer.isIncoming && transfer.status === 'pending';
    return (
      <Button
        {...button}
        variant={needsAnswer ? 'primary' : 'tinted'}
        label={
          needsAnswer
            ? t('review')
            : joinParts([t('detailTitle'), t(`status.${transfer.status}`)])
        }
        onPress={() =>
          navigation.navigate('Transfer', { transferId: transfer.id })
        }
      />
    );
  }
  if (
    thread.isBlocked ||
    (koi?.status !== 'active' && koi?.status !== 'listed')
  )
    return null;
  return (
    <Button
      {...button}
      variant="tinted"
      label={t('transfer')}
      onPress={() =>
        navigation.navigate('TransferForm', {
          koiId: koi.id,
          threadId: thread.id,
        })
      }
    />
  );
}
