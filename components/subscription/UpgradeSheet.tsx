import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useSession';
import { closeUpgradeSheet, useUpgradeStore } from '@/lib/store/upgrade';
import { CreditsCard } from './CreditsCard';
import { PlanComparison } from './PlanComparison';
import { PremiumBanner } from './PremiumBanner';
import { PurchaseActions } from './PurchaseActions';

/** Opened by `openUpgradeSheet` and by any 402. Mounted once, at the root. */
export function UpgradeSheet() {
  const { t } = useTranslation(['upgrade', 'subscription', 'common']);
  const reason = useUpgradeStore((state) => state.reason);
  const profile = useProfile();
  if (!reason) return null;

  const sheet = {
    isOpen: true,
    onClose: closeUpgradeSheet,
    header: <PremiumBanner title={t(`reasons.${reason}.title`)} />,
  };
  const closeButton = { onPress: closeUpgradeSheet, className: 'flex-auto' };

  // A keeper who already has Premium has nothing to buy.
  if (profile?.plan === 'premium' && profile.studioCredits === 0) {
    return (
      <Sheet
        {...sheet}
        footer={
          <Button
            variant="tinted"
            label={t('common:actions.close')}
            {...closeButton}
          />
        }
      >
        <Text className="pt-2">{t('subscription:credits.usedUp')}</Text>
        <CreditsCard profile={profile} />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheet}
      footer={
        <View className="flex-1">
          <PurchaseActions onUpgraded={closeUpgradeSheet}>
            <Button
              variant="link"
              isCompact
              label={t('common:actions.notNow')}
              {...closeButton}
            />
          </PurchaseActions>
        </View>
      }
    >
      <Text className="pt-2">{t(`reasons.${reason}.message`)}</Text>
      <PlanComparison />
    </Sheet>
  );
}
