import type { ListingQuery } from '@/lib/api/services/listings';

export type ListingSort = NonNullable<ListingQuery['sort']>;

export const LISTING_SORTS: readonly ListingSort[] = [
  'newest',
  'lowestPrice',
  'highestPrice',
  'longest',
];

/** Null means no restriction. */
export interface ListingFilter {
  variety: string | null;
  sex: NonNullable<ListingQuery['sex']> | null;
  country: string | null;
  minLengthCm: number | null;
  maxLengthCm: number | null;
  minPrice: number | null;
  maxPrice: number | null;
  /** Restricts the market only together with a price bound or a sort by price. */
  currency: string;
}

export function createEmptyFilter(currency: string): ListingFilter {
  return {
    variety: null,
    sex: null,
    country: null,
    minLengthCm: null,
    maxLengthCm: null,
    minPrice: null,
    maxPrice: null,
    currency,
  };
}

export function getActiveCriteria(filter: ListingFilter) {
  return {
    variety: filter.variety !== null,
    sex: filter.sex !== null,
    length: filter.minLengthCm !== null || filter.maxLengthCm !== null,
    price: filter.minPrice !== null || filter.maxPrice !== null,
    country: filter.country !== null,
  };
}

export function countActiveCriteria(filter: ListingFilter): number {
  return Object.values(getActiveCriteria(filter)).filter(Boolean).length;
}

export function buildListingQuery(
  filter: ListingFilter,
  sort: ListingSort,
  search: string
): ListingQuery {
  const comparesPrices =
    getActiveCriteria(filter).price ||
    sort === 'lowestPrice' ||
    sort === 'highestPrice';
  const currency = comparesPrices ? filter.currency : null;
  return { ...filter, currency, sort, search: search.trim() };
}
