import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOpenWaterTestForm } from '@/hooks/usePonds';

export function NoTestsState({
  pondId,
  title,
}: {
  pondId: string;
  title?: string;
}) {
  const { t } = useTranslation('water');
  const openTestForm = useOpenWaterTestForm(pondId);
  return (
    <EmptyState
      icon="test-tube"
      title={title ?? t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.action'),
        icon: 'plus',
        onPress: () => openTestForm(),
      }}
    />
  );
}
