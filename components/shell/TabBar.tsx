import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Bowl } from '@/components/ui/Bowl';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTabBadges } from '@/hooks/useTabBadges';
import type { TabParams } from '@/lib/navigation/routes';
import type { IconName } from '@/lib/theme/icons';

type TabName = keyof TabParams;

const TAB_ICONS: Record<TabName, IconName> = {
  Ponds: 'waves',
  Koi: 'fish',
  Advisor: 'chat-question',
  Market: 'storefront-outline',
  More: 'dots-horizontal',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const badges = useTabBadges();

  function openTab(name: string, key: string) {
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: Math.max(insets.bottom, 6) }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => openTab(name, route.key)}
            className="flex-1 items-center gap-0.5 pt-2 active:opacity-80"
          >
            {name === 'Advisor' ? (
              <CenterButton />
            ) : (
              <View
                // Android drops the radius of a flattened view that gains a background.
                collapsable={false}
                className={`h-[30px] w-14 items-center justify-center rounded-full ${isSelected ? 'bg-primaryTint' : ''}`}
              >
                <Icon name={TAB_ICONS[name]} size={24} color={color} />
                <Badge
                  count={badges[name] ?? 0}
                  className="absolute -top-1 right-0"
                />
              </View>
            )}
            <Text
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

/** The ring in the background colour cuts the notch into the bar. */
function CenterButton() {
  return (
    <View className="-mt-[38px] rounded-full bg-background p-[5px]">
      <Bowl
        gradient="centerTab"
        className="h-[58px] w-[58px] items-center justify-center rounded-full"
      >
        <View>
          <Icon name={TAB_ICONS.Advisor} size={28} color="onHeader" />
        </View>
      </Bowl>
    </View>
  );
}
