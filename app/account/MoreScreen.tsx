import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';

export function MoreScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.More')} leading="none" />;
}
