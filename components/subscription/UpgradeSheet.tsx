import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bowl, Ripples } from '@/components/ui/Bowl';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SwimmingKoi } from '@/components/ui/SwimmingKoi';
import { Text } from '@/components/ui/Text';
import { closeUpgradeSheet, useUpgradeStore } from '@/lib/store/upgrade';
import { PlanComparison } from './PlanComparison';

/** Opened by `openUpgradeSheet` and by any 402. Mounted once, at the root. */
export function UpgradeSheet() {
  const { t } = useTranslation(['upgrade', 'common']);
  const reason = useUpgradeStore((state) => state.reason);
  if (!reason) return null;

  return (
    <Sheet
      isOpen
      onClose={closeUpgradeSheet}
      header={<UpgradeBanner title={t(`reasons.${reason}.title`)} />}
      footer={
        <Button
          variant="link"
          label={t('common:actions.notNow')}
          onPress={closeUpgradeSheet}
          className="flex-1"
        />
      }
    >
      <Text className="pt-2">{t(`reasons.${reason}.message`)}</Text>
      <PlanComparison />
      <Notice message={t('cannotBuy')} />
    </Sheet>
  );
}

function UpgradeBanner({ title }: { title: string }) {
  const { t } = useTranslation('upgrade');
  return (
    <Bowl gradient="deepWater" className="min-h-[156px] justify-end p-5">
      <Ripples left="88%" top="20%" />
      <SwimmingKoi
        variety="yamabukiOgon"
        length={180}
        heading={44}
        left="78%"
        top="52%"
      />
      <View className="w-[64%] gap-1.5">
        <View className="flex-row items-center gap-1">
          <Icon name="star-four-points" size={14} color="accentOnHeader" />
          <Text
            variant="overline"
            color="accentOnHeader"
            maxFontSizeMultiplier={1.2}
          >
            {t('overline')}
          </Text>
        </View>
        <Text
          role="heading"
          variant="display"
          color="onHeader"
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Text>
      </View>
    </Bowl>
  );
}
