import { callApi } from './accounts';

export const BERLIN = {
  geolocation: { latitude: 52.52, longitude: 13.405 },
  permissions: ['geolocation'],
};

/** Sets the `outcome`, `delaySeconds` or `reply` of the fake model for `account`. */
export function configureFakeModel(account, behavior) {
  return callApi(
    'PUT',
    `/dev/model?email=${encodeURIComponent(account.email)}`,
    { body: behavior }
  );
}

/** Stores a pond whose pH is crashing, and returns the id of its latest test. */
export async function createCrashingPond(account) {
  const pondId = await account.createRecord('pond', {
    name: 'Quarantine',
    volumeL: 2000,
  });
  const threeDaysAgo = new Date(Date.now() - 3 * 86_400_000).toISOString();
  await account.createRecord('waterTest', {
    pondId,
    takenAt: threeDaysAgo,
    pH: 7,
  });
  return account.createRecord('waterTest', {
    pondId,
    takenAt: new Date().toISOString(),
    tempC: 22,
    pH: 6.2,
    khDh: 2,
    nitriteMgL: 0.3,
    ammoniaMgL: 0.25,
  });
}
