import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScroll } from '@/components/ui/Screen';
import { useCurrentKoi } from '@/hooks/useKoi';
import { useCreatePairing } from '@/hooks/usePairings';
import { BestPairs } from './BestPairs';
import { ParentPair } from './ParentPair';
import { ParentPicker } from './ParentPicker';

/** `initialKoiId` fills the slot of its sex. */
export function PairingPlanner({ initialKoiId }: { initialKoiId?: string }) {
  const { t } = useTranslation('breeding');
  const navigation = useNavigation();
  const currentKoi = useCurrentKoi();
  const [femaleId, setFemaleId] = useState(initialKoiId);
  const [maleId, setMaleId] = useState(initialKoiId);
  const creation = useCreatePairing();

  const females = currentKoi.filter(({ sex }) => sex === 'f');
  const males = currentKoi.filter(({ sex }) => sex === 'm');
  const female = females.find(({ id }) => id === femaleId);
  const male = males.find(({ id }) => id === maleId);

  async function openResult(pair: { femaleId: string; maleId: string }) {
    const { id } = await creation.mutateAsync(pair);
    navigation.navigate('PairingResult', { pairingId: id });
  }

  if (females.length === 0 || males.length === 0) {
    return (
      <ScreenScroll>
        <EmptyState
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            onPress: () =>
              navigation.navigate('Tabs', { screen: 'Koi' }, { pop: true }),
          }}
        />
      </ScreenScroll>
    );
  }
  return (
    <BestPairs onSelect={openResult}>
      <ParentPair>
        <ParentPicker
          sex="f"
          candidates={females}
          koi={female}
          onChange={setFemaleId}
        />
        <ParentPicker
          sex="m"
          candidates={males}
          koi={male}
          onChange={setMaleId}
        />
      </ParentPair>
      <Button
        icon="dna"
        label={t('analyse')}
        isDisabled={!female || !male}
        onPress={() =>
          female && male && openResult({ femaleId: female.id, maleId: male.id })
        }
      />
    </BestPairs>
  );
}
