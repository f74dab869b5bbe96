import type { Schemas } from '@/lib/api/types';
import {
  createSearchMatcher,
  normalizeSearchText,
} from '@/lib/format/searchText';
import { getVarietySearchText } from './varieties';

type Koi = Schemas['KoiRecord'];

export const SEXES = ['f', 'm', 'unknown'] as const;
export const KOI_SORT_ORDERS = ['newest', 'name', 'longest', 'oldest'] as const;
export type KoiSortOrder = (typeof KOI_SORT_ORDERS)[number];

/** The `pondId` filter value that selects the koi without a pond. */
export const NO_POND = 'none';

/** A null field matches every koi. */
export interface KoiFilter {
  pondId: string | null;
  variety: string | null;
  sex: Koi['sex'] | null;
}

export const EMPTY_KOI_FILTER: KoiFilter = {
  pondId: null,
  variety: null,
  sex: null,
};

// Records are immutable, so each is normalized once and not on every keystroke.
const searchTexts = new WeakMap<Koi, string>();

function getSearchText(koi: Koi): string {
  const text =
    searchTexts.get(koi) ??
    `${normalizeSearchText([koi.name, koi.breeder, ...koi.traits].join(' '))} ${getVarietySearchText(koi.variety)}`;
  searchTexts.set(koi, text);
  return text;
}

export function isPastKoi({ status }: Pick<Koi, 'status'>): boolean {
  return status === 'deceased' || status === 'transferred';
}

export function countActiveFilters(filter: KoiFilter): number {
  return Object.values(filter).filter((value) => value !== null).length;
}

export function filterKoi(
  koiList: readonly Koi[],
  { pondId, variety, sex }: KoiFilter
): Koi[] {
  return koiList.filter(
    (koi) =>
      (!pondId || (koi.pondId ?? NO_POND) === pondId) &&
      (!variety || koi.variety === variety) &&
      (!sex || koi.sex === sex)
  );
}

/** Matches `query` against the name, breeder, traits, and the variety's names and aliases. */
export function searchKoi(
  koiList: readonly Koi[],
  query: string
): readonly Koi[] {
  if (!query.trim()) return koiList;
  const isMatch = createSearchMatcher(query);
  return koiList.filter((koi) => isMatch(getSearchText(koi)));
}

function sortDescending(
  koiList: readonly Koi[],
  getKey: (koi: Koi) => number
): Koi[] {
  return koiList
    .map((koi) => ({ koi, key: getKey(koi) }))
    .sort((first, second) => second.key - first.key)
    .map(({ koi }) => koi);
}

/** `koiList` is in order of creation. Koi that lack the sorted value come last. */
export function sortKoi(
  koiList: readonly Koi[],
  order: KoiSortOrder,
  {
    language,
    getLengthCm,
  }: { language: string; getLengthCm(koi: Koi): number | undefined }
): Koi[] {
  switch (order) {
    case 'newest':
      return [...koiList].reverse();
    case 'name': {
      const collator = new Intl.Collator(language, { numeric: true });
      return [...koiList].sort((first, second) =>
        collator.compare(first.name, second.name)
      );
    }
    case 'longest':
      return sortDescending(koiList, (koi) => getLengthCm(koi) ?? 0);
    case 'oldest':
      return sortDescending(
        koiList,
        (koi) => -(koi.birthYear ?? Number.MAX_SAFE_INTEGER)
      );
  }
}

/** Returns the number of koi per value of `getKey`, in order of first occurrence. */
export function countKoiBy(
  koiList: readonly Koi[],
  getKey: (koi: Koi) => string
): Map<string, number> {
  const counts = new Map<string, number>();
  for (const koi of koiList) {
    const key = getKey(koi);
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return counts;
}
