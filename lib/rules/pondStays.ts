import type { Schemas } from '@/lib/api/types';

type Koi = Pick<Schemas['KoiRecord'], 'pondId' | 'acquiredOn' | 'diedOn'>;
type HistoryEvent = Pick<
  Schemas['HistoryEventRecord'],
  'id' | 'type' | 'date' | 'createdAt' | 'pondId' | 'fromPondId'
>;

export interface PondStay {
  pondId: string;
  /** Null when the acquisition date is unknown. */
  startedOn: string | null;
  /** Null while the koi still lives there. */
  endedOn: string | null;
}

export interface MoveLinks {
  /** The pond that the koi lives in after its last move. */
  pondId: string | null;
  /** Move id -> its `fromPondId`. */
  fromPondIds: Map<string, string | null>;
}

function compareMoves(first: HistoryEvent, second: HistoryEvent): number {
  return (
    first.date.localeCompare(second.date) ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}

/** Returns the moves of the present owner, oldest first. Those of earlier owners name no pond. */
function getOwnMoves(
  koi: Koi,
  events: readonly HistoryEvent[]
): HistoryEvent[] {
  return events
    .filter(
      ({ type, pondId, fromPondId }) =>
        type === 'move' && (pondId || fromPondId)
    )
    .filter(({ date }) => !koi.acquiredOn || date >= koi.acquiredOn)
    .sort(compareMoves);
}

function getFirstPondId(
  koi: Koi,
  moves: readonly HistoryEvent[]
): string | null {
  return moves[0] ? moves[0].fromPondId : koi.pondId;
}

/** Returns the ponds that `koi` lived in, oldest first. Time without a pond is omitted. */
export function getPondStays(
  koi: Koi,
  events: readonly HistoryEvent[]
): PondStay[] {
  const moves = getOwnMoves(koi, events);
  const arrivals = [
    { pondId: getFirstPondId(koi, moves), date: koi.acquiredOn },
    ...moves,
  ];
  return arrivals.flatMap(({ pondId, date }, index) =>
    pondId
      ? [{ pondId, startedOn: date, endedOn: moves[index]?.date ?? koi.diedOn }]
      : []
  );
}

/**
 * Returns the links after the move `moveId` is replaced by `newMove`, or deleted if that is null:
 * each move starts where the previous one ended.
 */
export function relinkMoves(
  koi: Koi,
  events: readonly HistoryEvent[],
  moveId: string,
  newMove: Pick<HistoryEvent, 'date' | 'createdAt' | 'pondId'> | null
): MoveLinks {
  const oldMoves = getOwnMoves(koi, events);
  const moves = oldMoves.filter(({ id }) => id !== moveId);
  if (newMove)
    moves.push({ ...newMove, id: moveId, type: 'move', fromPondId: null });

  const fromPondIds = new Map<string, string | null>();
  let pondId = getFirstPondId(koi, oldMoves);
  for (const move of moves.sort(compareMoves)) {
    fromPondIds.set(move.id, pondId);
    pondId = move.pondId;
  }
  return { pondId, fromPondIds };
}
