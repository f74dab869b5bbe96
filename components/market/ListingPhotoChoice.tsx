import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { PhotoTile } from '@/components/ui/PhotoTile';
import { Text } from '@/components/ui/Text';
import { MARKET_RULES } from '@/lib/generated/marketRules';
import type { Photo } from '@/lib/sync/recordTypes';

const { maxListingPhotos } = MARKET_RULES;

interface ListingPhotoChoiceProps {
  photos: readonly Photo[];
  /** The chosen ids, in the order in which the listing shows them. */
  value: readonly string[];
  onChange(photoIds: string[]): void;
}

export function ListingPhotoChoice({
  photos,
  value,
  onChange,
}: ListingPhotoChoiceProps) {
  const { t } = useTranslation('market');

  function togglePhoto(photoId: string) {
    if (value.includes(photoId)) onChange(value.filter((id) => id !== photoId));
    else if (value.length < maxListingPhotos) onChange([...value, photoId]);
  }

  return (
    <Field
      label={t('form.photos')}
      hint={
        photos.length > 0
          ? t('form.photosHint', { max: maxListingPhotos })
          : t('form.noPhotos')
      }
    >
      <View className="flex-row flex-wrap gap-2">
        {photos.map((photo, index) => {
          const position = value.indexOf(photo.id) + 1;
          const labelKey = position ? 'form.shownPhoto' : 'form.hiddenPhoto';
          return (
            <View key={photo.id}>
              <PhotoTile
                photo={photo}
                label={t(labelKey, { number: index + 1 })}
                onPress={() => togglePhoto(photo.id)}
              />
              <View
                aria-hidden
                className={`pointer-events-none absolute right-1 top-1 h-7 w-7 items-center justify-center rounded-full border-2 border-onHeader ${position ? 'bg-primary' : 'bg-imageLabel'}`}
              >
                {position ? (
                  <Text
                    variant="label"
                    color="onPrimary"
                    maxFontSizeMultiplier={1.2}
                  >
                    {position}
                  </Text>
                ) : (
                  <Icon name="eye-off-outline" size={15} color="onHeader" />
                )}
              </View>
            </View>
          );
        })}
      </View>
    </Field>
  );
}
