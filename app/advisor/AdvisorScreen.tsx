import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';

export function AdvisorScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.Advisor')} leading="none" />;
}
