import { getPondStays, relinkMoves } from './pondStays';

const KOI = { pondId: 'garden', acquiredOn: '2025-04-01', diedOn: null };

function createMove(date, fromPondId, pondId) {
  return {
    id: date,
    type: 'move',
    date,
    fromPondId,
    pondId,
    createdAt: '2026-01-01T00:00:00Z',
  };
}

test('a koi that never moved has lived in its pond since acquisition', () => {
  expect(getPondStays(KOI, [{ type: 'note', date: '2025-05-01' }])).toEqual([
    { pondId: 'garden', startedOn: '2025-04-01', endedOn: null },
  ]);
});

test('moves split the stays in date order', () => {
  const moves = [
    createMove('2025-09-01', 'indoor', 'garden'),
    createMove('2025-05-01', 'quarantine', 'indoor'),
  ];

  expect(getPondStays(KOI, moves)).toEqual([
    { pondId: 'quarantine', startedOn: '2025-04-01', endedOn: '2025-05-01' },
    { pondId: 'indoor', startedOn: '2025-05-01', endedOn: '2025-09-01' },
    { pondId: 'garden', startedOn: '2025-09-01', endedOn: null },
  ]);
});

test('time without a pond is no stay', () => {
  expect(getPondStays(KOI, [createMove('2025-05-01', null, 'garden')])).toEqual(
    [{ pondId: 'garden', startedOn: '2025-05-01', endedOn: null }]
  );
});

test('a death ends the last stay', () => {
  expect(getPondStays({ ...KOI, diedOn: '2026-02-01' }, [])[0].endedOn).toBe(
    '2026-02-01'
  );
});

test('moves under an earlier owner are ignored', () => {
  expect(getPondStays(KOI, [createMove('2025-04-01', null, null)])).toEqual([
    { pondId: 'garden', startedOn: '2025-04-01', endedOn: null },
  ]);
});

describe('relinkMoves', () => {
  const moves = [createMove('2025-05-01', 'quarantine', 'garden')];

  test('a latest move sets the pond of the koi', () => {
    const links = relinkMoves(
      KOI,
      moves,
      'new',
      createMove('2025-09-01', null, 'indoor')
    );

    expect([links.fromPondIds.get('new'), links.pondId]).toEqual([
      'garden',
      'indoor',
    ]);
  });

  test('a backdated move becomes the origin of the next move', () => {
    const links = relinkMoves(
      KOI,
      moves,
      'new',
      createMove('2025-04-10', null, 'indoor')
    );

    expect(links).toEqual({
      pondId: 'garden',
      fromPondIds: new Map([
        ['new', 'quarantine'],
        ['2025-05-01', 'indoor'],
      ]),
    });
  });

  test('deleting the latest move returns the koi to its origin', () => {
    expect(relinkMoves(KOI, moves, '2025-05-01', null).pondId).toBe(
      'quarantine'
    );
  });
});
