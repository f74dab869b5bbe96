import { randomUUID } from 'node:crypto';
import { METRIC_UNITS } from '@/lib/format/units';
import { RECORD_DEFINITIONS } from '@/lib/sync/recordDefinitions';

const DAY_MS = 86_400_000;
let recordCount = 0;

export function getInstantDaysAgo(dayCount) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

export function buildProfile(values = {}) {
  return {
    id: randomUUID(),
    email: 'keeper@example.test',
    displayName: null,
    language: 'en',
    plan: 'free',
    studioCredits: 0,
    creditsResetAt: null,
    storefrontSlug: 'koi-garden',
    ...METRIC_UNITS,
    ...values,
  };
}

/** Returns a stored record with its defaults. Records are dated in the order they are built. */
export function buildRecord(recordType, fields) {
  const { defaults, serverOwned } = RECORD_DEFINITIONS[recordType];
  const createdAt = new Date(
    Date.UTC(2020, 0, 1, 0, 0, recordCount++)
  ).toISOString();
  return {
    id: randomUUID(),
    createdAt,
    ...defaults,
    ...serverOwned,
    ...fields,
  };
}

export function buildPond(fields = {}) {
  return buildRecord('pond', { name: 'Garden', volumeL: 12000, ...fields });
}

export function buildWaterTest(pond, fields) {
  return buildRecord('waterTest', {
    pondId: pond.id,
    takenAt: getInstantDaysAgo(1),
    ...fields,
  });
}

export function buildKoi(fields = {}) {
  return buildRecord('koi', {
    name: 'Hana',
    variety: 'kohaku',
    lineageId: randomUUID(),
    ...fields,
  });
}
