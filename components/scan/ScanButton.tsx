import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/hooks/useFormatter';
import { useKoiFormContext } from '@/hooks/useKoiForm';
import { useOpenScan } from '@/hooks/useScan';
import { showToast } from '@/lib/store/toast';

const AS_EDIT = { shouldDirty: true, shouldValidate: true };

/** Fills the koi form from a scan. A length that the keeper has typed is kept. */
export function ScanButton({ hasLengthField }: { hasLengthField: boolean }) {
  const { t } = useTranslation('scan');
  const { formatInput } = useFormatter();
  const { getValues, setValue } = useKoiFormContext();

  const openScan = useOpenScan((fish, photo) => {
    const { traits, photos, lengthCm, sizeMethod } = getValues();
    setValue('variety', fish.variety, AS_EDIT);
    setValue('traits', [...new Set([...traits, ...fish.traits])], AS_EDIT);
    setValue('photos', [...photos, photo], AS_EDIT);
    const hasTypedLength = lengthCm.trim() !== '' && sizeMethod === 'manual';
    if (hasLengthField && !hasTypedLength && fish.lengthCm !== null) {
      setValue('lengthCm', formatInput('length', fish.lengthCm), AS_EDIT);
      setValue('sizeMethod', 'ai');
    }
    showToast(t('accepted'), 'info');
  });

  return (
    <Button
      label={t('title')}
      icon="creation"
      variant="tinted"
      onPress={openScan}
    />
  );
}
