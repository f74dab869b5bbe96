import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';

export function MarketScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.Market')} leading="none" />;
}
