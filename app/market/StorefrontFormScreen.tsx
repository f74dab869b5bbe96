import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useUpdateStorefront } from '@/hooks/useListings';
import { useProfile } from '@/hooks/useSession';
import { hasErrorCode } from '@/lib/api/errors';
import type { Profile } from '@/lib/api/types';
import { createStorefrontSchema } from '@/lib/forms/listingSchemas';
import { createResolver } from '@/lib/forms/resolver';

export function StorefrontFormScreen() {
  const { t } = useTranslation('market');
  const profile = useProfile();
  if (!profile) return <MissingRecordScreen title={t('storefront.edit')} />;
  return <StorefrontForm profile={profile} />;
}

function StorefrontForm({ profile }: { profile: Profile }) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const updateStorefront = useUpdateStorefront();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: createResolver(createStorefrontSchema()),
    defaultValues: {
      displayName: profile.displayName ?? '',
      slug: profile.storefrontSlug,
    },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const saveStorefront = handleSubmit(async (changes) => {
    try {
      await updateStorefront.mutateAsync(changes);
    } catch (error) {
      if (!hasErrorCode(error, 'slugTaken')) throw error;
      return setError('slug', { message: t('errors.slugTaken') });
    }
    allowLeaving();
    navigation.goBack();
  });

  return (
    <FormScreen
      overline={t('title')}
      title={t('storefront.edit')}
      submit={{ onPress: saveStorefront }}
    >
      <FormTextField
        control={control}
        name="displayName"
        icon="storefront-outline"
        autoCapitalize="words"
        label={t('storefront.name')}
        hint={t('storefront.nameHint')}
      />
      <FormTextField
        control={control}
        name="slug"
        icon="link-variant"
        autoCapitalize="none"
        autoCorrect={false}
        label={t('storefront.slug')}
        hint={t('storefront.slugHint')}
      />
    </FormScreen>
  );
}
