import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/ui/FormScreen';
import { QrScanner } from '@/components/ui/QrScanner';
import { TextField } from '@/components/ui/TextField';
import { useGatewaySetup } from '@/hooks/useGateways';
import { useRecord } from '@/hooks/useRecords';
import { translateError } from '@/lib/i18n/errorMessages';
import type { ScreenProps } from '@/lib/navigation/routes';
import { showToast } from '@/lib/store/toast';

export function PairControllerScreen({
  route,
  navigation,
}: ScreenProps<'PairController'>) {
  const { t } = useTranslation(['devices', 'common']);
  const pond = useRecord('pond', route.params.pondId);
  const { pairController } = useGatewaySetup(route.params.pondId);
  const [typedCode, setTypedCode] = useState('');
  const [error, setError] = useState<string>();
  const [isPairing, setIsPairing] = useState(false);

  async function submitCode(code: string) {
    if (isPairing) return;
    if (!code.trim()) return setError(t('common:validation.required'));
    setIsPairing(true);
    try {
      await pairController(code);
      showToast(t('controller.paired'));
      navigation.goBack();
    } catch (failure) {
      setError(translateError(failure));
      setIsPairing(false);
    }
  }

  return (
    <FormScreen
      overline={pond?.name}
      title={t('controller.pair')}
      submit={{
        label: t('controller.confirm'),
        icon: 'link-variant',
        isBusy: isPairing,
        onPress: () => submitCode(typedCode),
      }}
    >
      <QrScanner hint={t('controller.scanHint')} onScan={submitCode} />
      <TextField
        label={t('controller.code')}
        hint={t('controller.codeHint')}
        error={error}
        value={typedCode}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={(text) => {
          setTypedCode(text);
          setError(undefined);
        }}
        onSubmitEditing={() => submitCode(typedCode)}
      />
    </FormScreen>
  );
}
