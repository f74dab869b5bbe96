import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabParams = Record<
  'Ponds' | 'Advisor' | 'Market' | 'More',
  undefined
> & { Koi: { pondId: string } | undefined };

/** Route name -> params. Each feature adds its own in `app/<feature>/routes.ts`. */
export interface RouteParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

export type RouteName = keyof RouteParams;
export type StackParams = { [Name in RouteName]: RouteParams[Name] };
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  StackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RouteParams {}
  }
}

export interface Route<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>;
  /** The deep link, such as `ponds/:pondId`. Other params travel in the query string. */
  path: string;
  /** A form slides up from the bottom. */
  isForm?: boolean;
}

export type Routes = { [Name in RouteName]?: Route<Name> };
