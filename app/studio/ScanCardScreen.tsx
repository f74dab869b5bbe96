import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QrScanner } from '@/components/ui/QrScanner';
import { TextField } from '@/components/ui/TextField';
import { parseCardCode, parseCardUrl } from '@/lib/format/cardCodes';
import type { ScreenProps } from '@/lib/navigation/routes';
import { showToast } from '@/lib/store/toast';
import { FormScreen } from '@/components/ui/FormScreen';

export function ScanCardScreen({ navigation }: ScreenProps<'ScanCard'>) {
  const { t } = useTranslation('studio');
  const [typedCode, setTypedCode] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function openScannedCard(text: string) {
    const code = parseCardUrl(text);
    if (code) navigation.replace('CardLookup', { code });
    else showToast(t('scan.notACard'), 'error');
  }

  function openTypedCard() {
    const code = parseCardCode(typedCode);
    setIsInvalid(!code);
    if (code) navigation.replace('CardLookup', { code });
  }

  return (
    <FormScreen
      overline={t('list.overline')}
      title={t('scan.title')}
      submit={{
        icon: 'magnify',
        label: t('scan.find'),
        onPress: openTypedCard,
      }}
    >
      <QrScanner hint={t('scan.hint')} onScan={openScannedCard} />
      <TextField
        label={t('scan.code')}
        hint={t('scan.codeHint')}
        error={isInvalid ? t('scan.invalidCode') : undefined}
        value={typedCode}
        onChangeText={setTypedCode}
        onSubmitEditing={openTypedCard}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
      />
    </FormScreen>
  );
}
