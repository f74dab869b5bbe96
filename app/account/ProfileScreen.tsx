import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListRow } from '@/components/ui/ListRow';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { useSaveAndClose } from '@/hooks/useSaveAndClose';
import { useProfile } from '@/hooks/useSession';
import { useUpdateProfile } from '@/hooks/useUpdateProfile';
import { createResolver } from '@/lib/forms/resolver';
import { createOptionalTextSchema } from '@/lib/forms/schemas';

export function ProfileScreen() {
  const { t } = useTranslation('account');
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const form = useForm({
    resolver: createResolver(
      z.object({ displayName: createOptionalTextSchema('name') })
    ),
    defaultValues: { displayName: profile?.displayName ?? '' },
  });
  const { submitForm } = useSaveAndClose(form, updateProfile.mutateAsync);

  if (!profile) return <MissingRecordScreen title={t('profile.title')} />;
  return (
    <FormScreen
      overline={t('more.account')}
      title={t('profile.title')}
      submit={{ onPress: submitForm }}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        autoCapitalize="words"
      />
      <Card>
        <ListRow
          icon="email-outline"
          title={profile.email}
          subtitle={t('profile.emailHint')}
        />
      </Card>
    </FormScreen>
  );
}
