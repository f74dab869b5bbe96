import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListRow } from '@/components/ui/ListRow';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useProfile } from '@/hooks/useSession';
import { useUpdateProfile } from '@/hooks/useUpdateProfile';
import { createOptionalTextSchema } from '@/lib/forms/schemas';
import type { ScreenProps } from '@/lib/navigation/routes';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation('account');
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({ displayName: createOptionalTextSchema('name') })
    ),
    defaultValues: { displayName: profile?.displayName ?? '' },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const saveProfile = handleSubmit(async (values) => {
    await updateProfile.mutateAsync(values);
    allowLeaving();
    navigation.goBack();
  });

  if (!profile) return <MissingRecordScreen title={t('profile.title')} />;
  return (
    <FormScreen
      overline={t('more.account')}
      title={t('profile.title')}
      submit={{ onPress: saveProfile }}
    >
      <FormTextField
        control={control}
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
