import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { PLAN_LIMITS } from '@/lib/generated/planLimits';

export function PlanComparison() {
  const { t } = useTranslation('upgrade');
  const { free, premium } = PLAN_LIMITS;
  const rows = [
    {
      key: 'ponds',
      icon: 'waves',
      hue: 'cyan',
      free: free.pondCount,
      premium: t('unlimited'),
    },
    {
      key: 'koi',
      icon: 'fish',
      hue: 'blue',
      free: free.koiCount,
      premium: t('unlimited'),
    },
    {
      key: 'credits',
      icon: 'star-four-points',
      hue: 'orange',
      free: free.monthlyStudioCredits,
      premium: t('perMonth', { amount: premium.monthlyStudioCredits }),
    },
    {
      key: 'panels',
      icon: 'view-dashboard-outline',
      hue: 'purple',
      free: '–',
      premium: t('included'),
    },
  ] as const;

  return (
    <FontScaleLimit max={1.2}>
      <ListCard>
        <View className="flex-row items-center justify-end">
          <Text
            variant="label"
            color="textSecondary"
            className="w-[17%] text-center"
          >
            {t('plans.free')}
          </Text>
          <View className="w-[32%] bg-primary py-2">
            <Text variant="label" color="onPrimary" className="text-center">
              {t('plans.premium')}
            </Text>
          </View>
        </View>
        {rows.map((row) => (
          <View
            key={row.key}
            accessible
            className="min-h-[52px] flex-row items-center"
          >
            <View className="flex-1 flex-row items-center gap-2 py-1 pl-3">
              <IconCircle name={row.icon} hue={row.hue} size={32} />
              <Text className="shrink">{t(`features.${row.key}`)}</Text>
            </View>
            <Text color="textSecondary" className="w-[17%] text-center">
              {row.free}
            </Text>
            <View className="w-[32%] justify-center self-stretch bg-primaryTint px-1">
              <Text variant="label" color="primary" className="text-center">
                {row.premium}
              </Text>
            </View>
          </View>
        ))}
      </ListCard>
    </FontScaleLimit>
  );
}
