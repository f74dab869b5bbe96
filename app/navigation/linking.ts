import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { StackParams } from '@/lib/navigation/routes';
import { ROUTE_ENTRIES } from './allRoutes';

export const LINKING: LinkingOptions<StackParams> = {
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Ponds: '',
          Koi: 'koi',
          Advisor: 'advisor',
          Market: 'market',
          More: 'more',
        },
      },
      ...Object.fromEntries(
        ROUTE_ENTRIES.map(([name, { path }]) => [name, path])
      ),
    },
  },
};
