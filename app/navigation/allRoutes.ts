import type { Route, RouteName, Routes } from '@/lib/navigation/routes';
import { ACCOUNT_ROUTES } from '@/app/account/routes';
import { ADVISOR_ROUTES } from '@/app/advisor/routes';
import { ALERT_ROUTES } from '@/app/alerts/routes';
import { BREEDING_ROUTES } from '@/app/breeding/routes';
import { CALCULATOR_ROUTES } from '@/app/calculators/routes';
import { DATA_ROUTES } from '@/app/data/routes';
import { DEVICE_ROUTES } from '@/app/devices/routes';
import { FAMILY_ROUTES } from '@/app/family/routes';
import { FEEDING_ROUTES } from '@/app/feeding/routes';
import { GROWTH_ROUTES } from '@/app/growth/routes';
import { INBOX_ROUTES } from '@/app/inbox/routes';
import { JOURNAL_ROUTES } from '@/app/journal/routes';
import { KOI_ROUTES } from '@/app/koi/routes';
import { MARKET_ROUTES } from '@/app/market/routes';
import { POND_ROUTES } from '@/app/ponds/routes';
import { REMINDER_ROUTES } from '@/app/reminders/routes';
import { STUDIO_ROUTES } from '@/app/studio/routes';
import { SUBSCRIPTION_ROUTES } from '@/app/subscription/routes';
import { TRANSFER_ROUTES } from '@/app/transfers/routes';
import { VET_ROUTES } from '@/app/vets/routes';
import { WATER_ROUTES } from '@/app/water/routes';

/** Every screen above the tabs. */
export const ROUTES: Routes = {
  ...ACCOUNT_ROUTES,
  ...ADVISOR_ROUTES,
  ...ALERT_ROUTES,
  ...BREEDING_ROUTES,
  ...CALCULATOR_ROUTES,
  ...DATA_ROUTES,
  ...DEVICE_ROUTES,
  ...FAMILY_ROUTES,
  ...FEEDING_ROUTES,
  ...GROWTH_ROUTES,
  ...INBOX_ROUTES,
  ...JOURNAL_ROUTES,
  ...KOI_ROUTES,
  ...MARKET_ROUTES,
  ...POND_ROUTES,
  ...REMINDER_ROUTES,
  ...STUDIO_ROUTES,
  ...SUBSCRIPTION_ROUTES,
  ...TRANSFER_ROUTES,
  ...VET_ROUTES,
  ...WATER_ROUTES,
};

export const ROUTE_ENTRIES = Object.entries(ROUTES) as [
  RouteName,
  Route<RouteName>,
][];
