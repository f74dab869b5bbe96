import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CreditBalance } from '@/components/subscription/CreditBalance';
import { ImageFailure } from '@/components/subscription/ImageFailure';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useKoiPhotos } from '@/hooks/useKoi';
import { useCreateStudioCard } from '@/hooks/useStudioCards';
import { checkStudioCredit } from '@/hooks/useSubscription';
import type { Koi } from '@/lib/sync/recordTypes';
import { CardPhotoChooser } from './CardPhotoChooser';
import { CardPreview } from './CardPreview';

export function CardCreator({ koi }: { koi: Koi }) {
  const { t } = useTranslation('studio');
  const navigation = useNavigation();
  const photos = useKoiPhotos(koi);
  const [chosenPhotoId, setChosenPhotoId] = useState<string>();
  const photo = photos.find(({ id }) => id === chosenPhotoId) ?? photos[0];
  const creation = useCreateStudioCard(koi.id);

  function createCard() {
    if (!checkStudioCredit()) return;
    creation.mutate(photo?.id, {
      onSuccess: ({ id }) =>
        navigation.dispatch(
          StackActions.popTo('StudioCard', { koiId: koi.id, cardId: id })
        ),
    });
  }

  return (
    <Screen
      overline={koi.name}
      title={t('create.title')}
      footer={
        <View className="flex-1 gap-2">
          <ImageFailure error={creation.error} />
          <Button
            icon="star-four-points"
            label={t('create.action')}
            isBusy={creation.isPending}
            onPress={createCard}
          />
          <CreditBalance />
        </View>
      }
    >
      <ScreenScroll>
        <CardPhotoChooser
          koi={koi}
          photos={photos}
          selectedPhotoId={photo?.id}
          onSelect={setChosenPhotoId}
        />
        <CardPreview
          koi={koi}
          photo={photo}
          isGenerating={creation.isPending}
        />
        <Text variant="small" color="textSecondary" className="text-center">
          {t('create.explanation')}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
