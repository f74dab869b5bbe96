import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useRequestSignInCode, useVerifySignInCode } from '@/hooks/useSignIn';
import { normalizeNumberText } from '@/lib/format/numbers';
import { translateError } from '@/lib/i18n/errorMessages';
import { showToast } from '@/lib/store/toast';

const CODE_LENGTH = 6;

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
  onSignedIn(): void;
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps) {
  const { t } = useTranslation('account');
  const [code, setCode] = useState('');
  const requestCode = useRequestSignInCode();
  const verifyCode = useVerifySignInCode(email);

  function submitCode(digits: string) {
    if (!verifyCode.isPending)
      verifyCode.mutate(digits, { onSuccess: onSignedIn });
  }

  function changeCode(text: string) {
    const digits = normalizeNumberText(text)
      .replace(/\D/g, '')
      .slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) submitCode(digits);
  }

  async function resendCode() {
    await requestCode.mutateAsync(email);
    verifyCode.reset();
    setCode('');
    showToast(t('signIn.codeResent'));
  }

  return (
    <>
      <Text role="heading" variant="title">
        {t('signIn.checkEmail')}
      </Text>
      <Text color="textSecondary" className="-mt-1 pb-1">
        {t('signIn.codeSent', { email })}
      </Text>
      <TextField
        label={t('signIn.code')}
        icon="lock-outline"
        value={code}
        onChangeText={changeCode}
        error={verifyCode.error ? translateError(verifyCode.error) : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Button
        label={t('signIn.verify')}
        onPress={() => submitCode(code)}
        isBusy={verifyCode.isPending}
        isDisabled={code.length < CODE_LENGTH}
      />
      <View className="flex-row gap-2">
        <Button
          variant="link"
          isCompact
          label={t('signIn.changeEmail')}
          onPress={onChangeEmail}
          className="flex-auto"
        />
        <Button
          variant="link"
          isCompact
          label={t('signIn.resend')}
          onPress={resendCode}
          className="flex-auto"
        />
      </View>
    </>
  );
}
