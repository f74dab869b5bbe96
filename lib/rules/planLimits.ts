// The server's twin is server/ikemori/billing/limits.py.
import type { Profile, Schemas } from '@/lib/api/types';
import { PLAN_LIMITS } from '@/lib/generated/planLimits';

type Plan = Profile['plan'];
type DatedRecord = { id: string; createdAt: string };
type LimitedPond = DatedRecord & Pick<Schemas['PondRecord'], 'archivedAt'>;
type LimitedKoi = DatedRecord & Pick<Schemas['KoiRecord'], 'status' | 'diedOn'>;

function isCountedPond(pond: LimitedPond): boolean {
  return !pond.archivedAt;
}

// `diedOn` decides, because `status` lags behind a change that is still queued.
function isCountedKoi(koi: LimitedKoi): boolean {
  return !koi.diedOn && koi.status !== 'transferred';
}

/** Compares UTC instants as text, since `Date` drops the server's microseconds. */
function compareCreationOrder(first: DatedRecord, second: DatedRecord): number {
  const getKey = (record: DatedRecord) =>
    `${record.createdAt.replace('Z', '')} ${record.id}`;
  return getKey(first) < getKey(second) ? -1 : 1;
}

function getIdsWithinLimit<Item extends DatedRecord>(
  records: readonly Item[],
  isCounted: (record: Item) => boolean,
  limit: number | null
): Set<string> {
  const ids = new Set(records.map((record) => record.id));
  if (limit === null) return ids;
  const oldestFirst = records.filter(isCounted).sort(compareCreationOrder);
  for (const record of oldestFirst.slice(limit)) ids.delete(record.id);
  return ids;
}

/** Whether `plan` allows creating or unarchiving a pond beside `ponds`. */
export function canAddPond(plan: Plan, ponds: readonly LimitedPond[]): boolean {
  const limit = PLAN_LIMITS[plan].pondCount;
  return limit === null || ponds.filter(isCountedPond).length < limit;
}

/** Whether `plan` allows one more living koi beside `koi`. */
export function canAddKoi(plan: Plan, koi: readonly LimitedKoi[]): boolean {
  const limit = PLAN_LIMITS[plan].koiCount;
  return limit === null || koi.filter(isCountedKoi).length < limit;
}

/** Returns every id except those of unarchived ponds beyond the limit. */
export function getEditablePondIds(
  plan: Plan,
  ponds: readonly LimitedPond[]
): Set<string> {
  return getIdsWithinLimit(ponds, isCountedPond, PLAN_LIMITS[plan].pondCount);
}

/** Returns every id except those of transferred koi and of living koi beyond the limit. */
export function getEditableKoiIds(
  plan: Plan,
  koi: readonly LimitedKoi[]
): Set<string> {
  const ownedKoi = koi.filter(({ status }) => status !== 'transferred');
  return getIdsWithinLimit(ownedKoi, isCountedKoi, PLAN_LIMITS[plan].koiCount);
}
