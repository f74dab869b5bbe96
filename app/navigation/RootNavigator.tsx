import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '@/hooks/useColors';
import { navigationRef } from '@/lib/navigation/navigationRef';
import type { StackParams } from '@/lib/navigation/routes';
import { ROUTE_ENTRIES } from './allRoutes';
import { LINKING } from './linking';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

interface RootNavigatorProps {
  initialState?: InitialState;
  /** Mounted once navigation is ready, so that they can navigate. */
  children: ReactNode;
}

export function RootNavigator({ initialState, children }: RootNavigatorProps) {
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();
  const { background } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;

  function chooseAnimation(isForm?: boolean) {
    if (isMotionReduced) return 'none';
    return isForm ? 'slide_from_bottom' : 'default';
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={{ ...LINKING, enabled: !initialState }}
      initialState={initialState}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animationDuration: 250 }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {ROUTE_ENTRIES.map(([name, { component, isForm }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{
              animation: chooseAnimation(isForm),
              // From iOS 26 a swipe anywhere goes back, which competes with a form's own drags.
              fullScreenGestureEnabled: isForm ? false : undefined,
            }}
          />
        ))}
      </Stack.Navigator>
      {isReady && children}
    </NavigationContainer>
  );
}
