import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KoiMarketTiles } from '@/components/market/KoiMarketTiles';
import { ActionTile, ActionTiles } from '@/components/ui/ActionTiles';
import type { KoiAccess } from '@/hooks/useKoi';
import { isPastKoi } from '@/lib/rules/koiFilter';
import type { Koi } from '@/lib/sync/recordTypes';

export function KoiActionTiles({
  koi,
  access,
}: {
  koi: Koi;
  access: KoiAccess;
}) {
  const { t } = useTranslation(['koi', 'studio']);
  const navigation = useNavigation();
  if (isPastKoi(koi)) return null;
  const koiId = koi.id;
  const isEditable = access === 'editable';

  return (
    <ActionTiles>
      {isEditable && (
        <ActionTile
          icon="ruler"
          label={t('detail.measure')}
          onPress={() => navigation.navigate('PhotoMeasure', { koiId })}
        />
      )}
      <ActionTile
        icon="card-account-details-star-outline"
        label={t('studio:card.title')}
        onPress={() => navigation.navigate('StudioCard', { koiId })}
      />
      <KoiMarketTiles koi={koi} access={access} />
    </ActionTiles>
  );
}
