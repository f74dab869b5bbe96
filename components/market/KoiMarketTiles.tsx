import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '@/components/ui/ActionTiles';
import type { KoiAccess } from '@/hooks/useKoi';
import { usePendingTransfers } from '@/hooks/useTransfers';
import { openUpgradeSheet } from '@/lib/store/upgrade';
import type { Koi } from '@/lib/sync/recordTypes';

/** The Transfer and List for sale tiles of a koi's detail screen. */
export function KoiMarketTiles({
  koi,
  access,
}: {
  koi: Koi;
  access: KoiAccess;
}) {
  const { t } = useTranslation(['market', 'transfers']);
  const navigation = useNavigation();
  const transfer = usePendingTransfers().find(
    ({ ownKoiId }) => ownKoiId === koi.id
  );

  function openTransfer() {
    if (transfer) navigation.navigate('Transfer', { transferId: transfer.id });
    else if (koi.status === 'transferPending') navigation.navigate('Transfers');
    else navigation.navigate('TransferForm', { koiId: koi.id });
  }

  function openListing() {
    // A listing made before a downgrade must stay reachable, so that it can be closed.
    if (access === 'planLocked' && koi.status !== 'listed')
      openUpgradeSheet('koiCount');
    else navigation.navigate('ListingForm', { koiId: koi.id });
  }

  return (
    <>
      <ActionTile
        icon="swap-horizontal"
        label={t('transfers:transfer')}
        onPress={openTransfer}
      />
      {koi.status !== 'transferPending' && (
        <ActionTile
          icon="tag-outline"
          label={t(koi.status === 'listed' ? 'listing.edit' : 'form.tile')}
          onPress={openListing}
        />
      )}
    </>
  );
}
