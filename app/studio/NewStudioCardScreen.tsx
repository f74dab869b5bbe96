import { useTranslation } from 'react-i18next';
import { CardCreator } from '@/components/studio/CardCreator';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { useKoi } from '@/hooks/useKoi';
import type { ScreenProps } from '@/lib/navigation/routes';

export function NewStudioCardScreen({ route }: ScreenProps<'NewStudioCard'>) {
  const { t } = useTranslation('studio');
  const koi = useKoi(route.params.koiId);
  return koi ? (
    <CardCreator koi={koi} />
  ) : (
    <MissingRecordScreen title={t('create.title')} />
  );
}
