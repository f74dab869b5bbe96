import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormFields';
import { Text } from '@/components/ui/Text';
import { useRequestSignInCode } from '@/hooks/useSignIn';
import { hasErrorCode } from '@/lib/api/errors';
import { createResolver } from '@/lib/forms/resolver';
import { createEmailSchema } from '@/lib/forms/schemas';
import { translateError } from '@/lib/i18n/errorMessages';

interface EmailStepProps {
  initialEmail: string;
  isSessionExpired: boolean;
  onCodeSent(email: string): void;
}

export function EmailStep({
  initialEmail,
  isSessionExpired,
  onCodeSent,
}: EmailStepProps) {
  const { t } = useTranslation(['account', 'common']);
  const requestCode = useRequestSignInCode();
  const { control, handleSubmit, setError } = useForm({
    resolver: createResolver(z.object({ email: createEmailSchema() })),
    defaultValues: { email: initialEmail },
  });
  const mode = isSessionExpired ? 'expired' : 'join';

  const sendCode = handleSubmit(({ email }) =>
    requestCode.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: (error) =>
        setError('email', {
          message: hasErrorCode(error, 'invalidInput')
            ? t('common:validation.email')
            : translateError(error),
        }),
    })
  );

  return (
    <>
      <Text role="heading" variant="title">
        {t(`signIn.${mode}.title`)}
      </Text>
      <Text color="textSecondary" className="-mt-1 pb-1">
        {t(`signIn.${mode}.message`)}
      </Text>
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email')}
        icon="email-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={sendCode}
      />
      <Button
        label={t('signIn.sendCode')}
        onPress={sendCode}
        isBusy={requestCode.isPending}
      />
    </>
  );
}
