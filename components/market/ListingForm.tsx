import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/components/ui/Columns';
import { FormTextField } from '@/components/ui/FormFields';
import { FormSelectField } from '@/components/ui/FormSelectField';
import { FormScreen } from '@/components/ui/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useKoiPhotos } from '@/hooks/useKoi';
import { useCountryOptions, useSaveListing } from '@/hooks/useListings';
import { useLocalRegion } from '@/hooks/useMarketText';
import type { Schemas } from '@/lib/api/types';
import { CURRENCY_OPTIONS, formatPriceInput } from '@/lib/format/prices';
import { createListingSchema } from '@/lib/forms/listingSchemas';
import { createResolver } from '@/lib/forms/resolver';
import type { StackParams } from '@/lib/navigation/routes';
import { showToast } from '@/lib/store/toast';
import type { Koi } from '@/lib/sync/recordTypes';
import { CloseListingRows } from './CloseListingRows';
import { ListingPhotoChoice } from './ListingPhotoChoice';

interface ListingFormProps extends Pick<
  Schemas['KoiListingResponse'],
  'listing' | 'defaults'
> {
  koi: Koi;
}

export function ListingForm({ koi, listing, defaults }: ListingFormProps) {
  const { t } = useTranslation('market');
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>();
  const { language } = useFormatter().preferences;
  const region = useLocalRegion();
  const countryOptions = useCountryOptions();
  const photos = useKoiPhotos(koi).filter(({ url }) => url);
  const saveListing = useSaveListing(koi.id);
  const { currency, country, town } = listing ??
    defaults ?? { ...region, town: '' };
  const { control, handleSubmit, formState } = useForm({
    resolver: createResolver(createListingSchema()),
    defaultValues: {
      price: formatPriceInput(listing?.price, currency, language),
      currency,
      country,
      town,
      description: listing?.description ?? '',
      photoIds: listing?.photoIds ?? photos.slice(0, 1).map(({ id }) => id),
    },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  function leaveForm() {
    allowLeaving();
    navigation.goBack();
  }

  const submitListing = handleSubmit(async (fields) => {
    // A chosen photo can be deleted on another phone while the form is open.
    const photoIds = fields.photoIds.filter((id) =>
      photos.some((photo) => photo.id === id)
    );
    const { id } = await saveListing.mutateAsync({ ...fields, photoIds });
    allowLeaving();
    showToast(
      listing ? t('form.saved') : t('form.published', { name: koi.name })
    );
    if (listing) navigation.goBack();
    else navigation.replace('Listing', { listingId: id });
  });

  return (
    <FormScreen
      overline={koi.name}
      title={t(listing ? 'listing.edit' : 'form.title')}
      submit={{
        onPress: submitListing,
        ...(!listing && { label: t('form.publish') }),
      }}
    >
      <Columns weights={[3, 2]}>
        <FormTextField
          control={control}
          name="price"
          inputMode="decimal"
          label={t('form.price')}
        />
        <FormSelectField
          control={control}
          name="currency"
          label={t('form.currency')}
          options={CURRENCY_OPTIONS}
        />
      </Columns>
      <FormTextField
        control={control}
        name="town"
        icon="map-marker-outline"
        autoCapitalize="words"
        label={t('form.town')}
      />
      <FormSelectField
        control={control}
        name="country"
        label={t('form.country')}
        options={countryOptions}
      />
      <FormTextField
        control={control}
        name="description"
        multiline
        label={t('form.description')}
        hint={t('form.descriptionHint')}
      />
      <Controller
        control={control}
        name="photoIds"
        render={({ field: { value, onChange } }) => (
          <ListingPhotoChoice
            photos={photos}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Notice icon="shield-lock-outline" message={t('form.privacy')} />
      {listing && (
        <CloseListingRows listingId={listing.id} onClosed={leaveForm} />
      )}
    </FormScreen>
  );
}
