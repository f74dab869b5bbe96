import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { VarietyPortrait } from '@/components/koi/VarietyPortrait';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useMarketText } from '@/hooks/useMarketText';
import { useIncomingTransfers } from '@/hooks/useTransfers';

/** A card for each transfer that waits for the keeper's answer. */
export function IncomingTransfers() {
  const { t } = useTranslation('transfers');
  const navigation = useNavigation();
  const { getKeeperName } = useMarketText();
  return useIncomingTransfers().map(({ id, koiName, variety, otherName }) => (
    <Card key={id} borderColor="accent">
      <ListRow
        leading={
          <VarietyPortrait
            variety={variety}
            className="h-11 w-11 rounded-field"
          />
        }
        title={t('offer', { name: getKeeperName(otherName), koi: koiName })}
        subtitle={t('review')}
        onPress={() => navigation.navigate('Transfer', { transferId: id })}
      />
    </Card>
  ));
}
