import type { Routes } from '@/lib/navigation/routes';
import { ListingFormScreen } from './ListingFormScreen';
import { ListingScreen } from './ListingScreen';
import { StorefrontFormScreen } from './StorefrontFormScreen';
import { StorefrontScreen } from './StorefrontScreen';

declare module '@/lib/navigation/routes' {
  interface RouteParams {
    Listing: { listingId: string };
    ListingForm: { koiId: string };
    /** Without `slug`, the keeper's own storefront. */
    Storefront: { slug?: string } | undefined;
    StorefrontForm: undefined;
  }
}

export const MARKET_ROUTES: Routes = {
  Listing: { component: ListingScreen, path: 'listings/:listingId' },
  ListingForm: {
    component: ListingFormScreen,
    path: 'koi/:koiId/listing',
    isForm: true,
  },
  Storefront: { component: StorefrontScreen, path: 'storefronts/:slug?' },
  StorefrontForm: {
    component: StorefrontFormScreen,
    path: 'storefront-settings',
    isForm: true,
  },
};
