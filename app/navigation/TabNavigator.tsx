import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { MoreScreen } from '@/app/account/MoreScreen';
import { AdvisorScreen } from '@/app/advisor/AdvisorScreen';
import { KoiListScreen } from '@/app/koi/KoiListScreen';
import { MarketScreen } from '@/app/market/MarketScreen';
import { PondListScreen } from '@/app/ponds/PondListScreen';
import { TabBar } from '@/components/shell/TabBar';
import type { TabParams } from '@/lib/navigation/routes';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Ponds" component={PondListScreen} />
      <Tabs.Screen name="Koi" component={KoiListScreen} />
      <Tabs.Screen name="Advisor" component={AdvisorScreen} />
      <Tabs.Screen name="Market" component={MarketScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
