import { normalizeSearchText } from '@/lib/format/searchText';
import { VARIETIES } from '@/lib/generated/varieties';

export type Variety = (typeof VARIETIES)[number];
export type VarietyId = Variety['id'];

const VARIETIES_BY_ID = new Map<string, Variety>(
  VARIETIES.map((variety) => [variety.id, variety])
);

const SEARCH_TEXTS = new Map(
  VARIETIES.map(({ id, name, japaneseName, japaneseReading, aliases }) => [
    id,
    normalizeSearchText(
      [name, japaneseName, japaneseReading, ...aliases].join(' ')
    ),
  ])
);

/** Returns the variety `other` for an unknown `varietyId`, which a newer server can send. */
export function getVariety(varietyId: string): Variety {
  return VARIETIES_BY_ID.get(varietyId) ?? getVariety('other');
}

/** Returns the normalized names and aliases of `varietyId`. */
export function getVarietySearchText(varietyId: string): string {
  return SEARCH_TEXTS.get(getVariety(varietyId).id) ?? '';
}
