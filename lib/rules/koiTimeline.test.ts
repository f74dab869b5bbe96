import { buildTimeline } from './koiTimeline';

const createdAt = '2026-12-01T10:00:00Z';

function getKinds(sources) {
  const emptySources = {
    koi: {},
    measurements: [],
    events: [],
    photos: [],
    waterTests: [],
  };
  return buildTimeline({ ...emptySources, ...sources }).map(({ kind }) => kind);
}

test('entries of every source are merged newest first', () => {
  const kinds = getKinds({
    measurements: [{ date: '2026-03-01', createdAt }],
    events: [{ type: 'treatment', date: '2026-05-01', createdAt }],
    photos: [{ takenAt: '2026-04-01T12:00:00Z' }],
    waterTests: [{ takenAt: '2026-02-01T12:00:00Z' }],
  });

  expect(kinds).toEqual(['treatment', 'photo', 'measurement', 'waterTest']);
});

test('acquisition and death enclose the other entries of their day', () => {
  const date = '2026-03-01';

  const kinds = getKinds({
    koi: { acquiredOn: date, diedOn: date },
    measurements: [{ date, createdAt }],
  });

  expect(kinds).toEqual(['death', 'measurement', 'acquisition']);
});

test('a transfer replaces the acquisition of the same day', () => {
  const date = '2026-03-01';

  expect(
    getKinds({
      koi: { acquiredOn: date },
      events: [{ type: 'transfer', date, createdAt }],
    })
  ).toEqual(['transfer']);
});
