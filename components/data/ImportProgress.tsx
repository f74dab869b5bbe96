import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/hooks/useFormatter';
import type { WaterTestImport } from '@/hooks/useWaterTestImport';
import { ProgressCard } from './ProgressCard';

export function ImportProgress({
  title,
  progress,
}: { title: string } & Pick<WaterTestImport, 'progress'>) {
  const { t } = useTranslation('data');
  const { formatNumber } = useFormatter();

  function getDetail(): string {
    if (!progress) return t('import.sending');
    if (progress.done === progress.total) return t('import.finishing');
    return t('import.rowProgress', {
      done: formatNumber(progress.done),
      total: formatNumber(progress.total),
    });
  }
  return (
    <ProgressCard title={title} detail={getDetail()} progress={progress} />
  );
}
