import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { AccountSection } from '@/components/account/AccountSection';
import { ProfileCard } from '@/components/account/ProfileCard';
import { SettingsSection } from '@/components/account/SettingsSection';
import { ToolsSection } from '@/components/account/ToolsSection';
import { MarketSection } from '@/components/market/MarketSection';
import { DataSection } from '@/components/data/DataSection';
import { StudioSection } from '@/components/studio/StudioSection';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useSession';

export function MoreScreen() {
  const { t } = useTranslation(['account', 'common']);
  const profile = useProfile();
  return (
    <Screen
      leading="none"
      overline={t(`more.plans.${profile?.plan ?? 'guest'}`)}
      title={t('common:tabs.More')}
    >
      <ScreenScroll>
        <ProfileCard />
        <ToolsSection />
        {profile && <StudioSection />}
        {profile && <MarketSection />}
        <SettingsSection />
        {profile && <AccountSection />}
        {profile && <DataSection />}
        <Text
          variant="caption"
          color="textSecondary"
          className="pt-2 text-center"
        >
          {t('more.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
