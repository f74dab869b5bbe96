import type { Profile } from '@/lib/api/types';
import koiVectors from '@/server/tests/vectors/koi_limits.json';
import pondVectors from '@/server/tests/vectors/pond_limits.json';
import {
  canAddKoi,
  canAddPond,
  getEditableKoiIds,
  getEditablePondIds,
} from './planLimits';

type Plan = Profile['plan'];
type KoiList = Parameters<typeof canAddKoi>[1];

function listLockedIds(
  records: readonly { id: string }[],
  editableIds: Set<string>
) {
  return records.map(({ id }) => id).filter((id) => !editableIds.has(id));
}

test.each(pondVectors)('$name', ({ plan, records, canAdd, beyondLimitIds }) => {
  const editableIds = getEditablePondIds(plan as Plan, records);

  expect(canAddPond(plan as Plan, records)).toBe(canAdd);
  expect(listLockedIds(records, editableIds)).toEqual(beyondLimitIds);
});

test.each(koiVectors)('$name', ({ plan, records, canAdd, beyondLimitIds }) => {
  const editableIds = getEditableKoiIds(plan as Plan, records as KoiList);
  const ownedKoi = records.filter(({ status }) => status !== 'transferred');

  expect(canAddKoi(plan as Plan, records as KoiList)).toBe(canAdd);
  expect(listLockedIds(ownedKoi, editableIds)).toEqual(beyondLimitIds);
});

test('a transferred koi is not editable on any plan', () => {
  const koi: KoiList = [
    {
      id: 'sold',
      createdAt: '2026-01-01T08:00:00Z',
      status: 'transferred',
      diedOn: null,
    },
  ];

  expect(getEditableKoiIds('premium', koi).size).toBe(0);
});
