import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

export function DeleteEntryButton({ onPress }: { onPress(): Promise<void> }) {
  const { t } = useTranslation('koi');
  return (
    <Button
      variant="destructive"
      icon="trash-can-outline"
      label={t('entry.delete')}
      onPress={onPress}
      className="mt-2"
    />
  );
}
