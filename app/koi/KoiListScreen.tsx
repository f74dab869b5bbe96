import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';

export function KoiListScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.Koi')} leading="none" />;
}
