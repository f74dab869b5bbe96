import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { queryClient } from '@/lib/api/queryClient';
import {
  closeListing,
  fetchCountryNames,
  fetchKoiListing,
  fetchListing,
  fetchStorefront,
  reportListing,
  saveKoiListing,
  searchListings,
  updateStorefront,
  type ListingQuery,
} from '@/lib/api/services/listings';
import type { Schemas } from '@/lib/api/types';
import { applyProfile } from '@/lib/session/profile';
import { requestSync, syncNow } from '@/lib/sync/accountSync';
import { useFormatter } from './useFormatter';
import { useHasToken } from './useSession';

export const LISTINGS_KEY = 'listings';

export function useListingSearch(query: ListingQuery) {
  return useInfiniteQuery({
    queryKey: [LISTINGS_KEY, 'search', query],
    queryFn: ({ pageParam }) => searchListings({ ...query, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.listings),
    placeholderData: keepPreviousData,
  });
}

export function useListing(listingId: string) {
  return useQuery({
    queryKey: [LISTINGS_KEY, 'detail', listingId],
    queryFn: () => fetchListing(listingId),
  });
}

/** The koi's active listing, once the server has the koi and its photos. Never from the cache. */
export function useKoiListing(koiId: string) {
  return useQuery({
    queryKey: ['koiListing', koiId],
    queryFn: () => syncNow().then(() => fetchKoiListing(koiId)),
    enabled: useHasToken(),
    gcTime: 0,
  });
}

export function useStorefront(slug: string) {
  return useQuery({
    queryKey: [LISTINGS_KEY, 'storefront', slug],
    queryFn: () => fetchStorefront(slug),
  });
}

/** Every country as a picker option, by name. Empty until the names have loaded. */
export function useCountryOptions() {
  const { language } = useFormatter().preferences;
  const { data = [] } = useQuery({
    queryKey: ['countries', language],
    queryFn: async () => {
      const { names } = await fetchCountryNames(language);
      const { compare } = new Intl.Collator(language);
      return Object.entries(names)
        .map(([value, label]) => ({ value, label }))
        .sort((first, second) => compare(first.label, second.label));
    },
    staleTime: Infinity,
  });
  return data;
}

function reloadListings(): void {
  requestSync();
  void queryClient.invalidateQueries({ queryKey: [LISTINGS_KEY] });
}

export function useSaveListing(koiId: string) {
  return useMutation({
    mutationFn: (fields: Schemas['ListingFields']) =>
      saveKoiListing(koiId, fields),
    onSuccess: reloadListings,
  });
}

export function useCloseListing(listingId: string) {
  return useMutation({
    mutationFn: (status: Schemas['ListingClosure']['status']) =>
      closeListing(listingId, { status }),
    onSuccess: reloadListings,
  });
}

export function useReportListing(listingId: string) {
  return useMutation({
    mutationFn: (report: Schemas['ReportRequest']) =>
      reportListing(listingId, report),
  });
}

export function useUpdateStorefront() {
  return useMutation({
    mutationFn: async (changes: Schemas['StorefrontUpdate']) =>
      applyProfile(await updateStorefront(changes)),
    onSuccess: reloadListings,
  });
}
