import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CreditBalance } from '@/components/subscription/CreditBalance';
import { ImageFailure } from '@/components/subscription/ImageFailure';
import { Bowl } from '@/components/ui/Bowl';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ImageLabel } from '@/components/ui/ImageLabel';
import { Text } from '@/components/ui/Text';
import { useCreateOffspringImage } from '@/hooks/usePairings';
import { checkStudioCredit } from '@/hooks/useSubscription';
import { getPrivateImageSource } from '@/lib/api/images';
import type { Pairing } from '@/lib/api/services/pairings';

export function OffspringImage({ pairing }: { pairing: Pairing }) {
  const { t } = useTranslation(['breeding', 'studio']);
  const creation = useCreateOffspringImage(pairing.id);

  if (pairing.imageUrl) {
    return (
      <Card>
        <Bowl className="aspect-square">
          <Image
            source={getPrivateImageSource(pairing.imageUrl)}
            accessible
            alt={t('image.alt')}
            style={StyleSheet.absoluteFill}
          />
          <ImageLabel
            icon="palette-outline"
            label={t('studio:illustration')}
            className="absolute bottom-3 left-3"
          />
        </Bowl>
        <Text variant="small" color="textSecondary" className="p-3">
          {t('image.caption')}
        </Text>
      </Card>
    );
  }
  return (
    <Card className="gap-3 p-3">
      <Text color="textSecondary">
        {t(creation.isPending ? 'image.working' : 'image.offer')}
      </Text>
      <ImageFailure error={creation.error} />
      <Button
        icon="star-four-points"
        label={t('image.create')}
        isBusy={creation.isPending}
        onPress={() => checkStudioCredit() && creation.mutate()}
      />
      <CreditBalance />
    </Card>
  );
}
