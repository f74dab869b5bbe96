"""Finds an account's best pairs without scoring all of them: 1,000 koi make 250,000 pairs."""

import heapq
from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence
from functools import cache
from uuid import UUID

from ikemori.breeding.analysis import (
    PREFERRED_AGE_YEARS,
    PREFERRED_LENGTH_CM,
    WARNED_COEFFICIENT,
    analyze_pair,
    classify_varieties,
)
from ikemori.breeding.schemas import NoteCode, PairingAnalysis
from ikemori.breeding.stock import Candidate, Stock

BEST_PAIR_COUNT = 5
MAX_BEST_PAIRS_PER_KOI = 2
VARIETY_POINTS: dict[NoteCode, int] = {"sameVariety": 3, "compatibleVarieties": 2, "mixedCross": 0}
# The same variety, and both koi old and long enough.
MAX_POINTS = 7
# Cousins (0.0625) lose 2 points.
PENALTY_PER_COEFFICIENT = 32

# The negated points, the female's index and the male's index, so that the best pair sorts first.
Rank = tuple[float, int, int]


def rank_best_pairs(stock: Stock) -> list[PairingAnalysis]:
    """Return the highest-scoring pairs. Ties keep the order in which the koi were registered."""
    females = [candidate for candidate in stock.candidates.values() if candidate.sex == "f"]
    males = [candidate for candidate in stock.candidates.values() if candidate.sex == "m"]
    best_pairs: list[PairingAnalysis] = []
    pair_counts: Counter[UUID] = Counter()
    for _points, female_index, male_index in _iterate_ranks(stock, females, males):
        female, male = females[female_index], males[male_index]
        koi_ids = (female.parent.koi_id, male.parent.koi_id)
        if all(pair_counts[koi_id] < MAX_BEST_PAIRS_PER_KOI for koi_id in koi_ids):
            pair_counts.update(koi_ids)
            best_pairs.append(analyze_pair(stock, female, male))
        if len(best_pairs) == BEST_PAIR_COUNT:
            break
    return best_pairs


def _iterate_ranks(
    stock: Stock, females: Sequence[Candidate], males: Sequence[Candidate]
) -> Iterator[Rank]:
    """Yield the pairs below the inbreeding warning, best first.

    Inbreeding only lowers a score, so a pair is final once no unseen pair can rank before it.
    """
    pending_ranks: list[Rank] = []
    for best_case in _iterate_ranks_before_inbreeding(females, males):
        negated_points, female_index, male_index = best_case
        coefficient = stock.pedigree.calculate_inbreeding(
            females[female_index].pedigree_key, males[male_index].pedigree_key
        )
        if coefficient < WARNED_COEFFICIENT:
            penalty = PENALTY_PER_COEFFICIENT * coefficient
            heapq.heappush(pending_ranks, (negated_points + penalty, female_index, male_index))
        while pending_ranks and pending_ranks[0] <= best_case:
            yield heapq.heappop(pending_ranks)
    yield from sorted(pending_ranks)


def _iterate_ranks_before_inbreeding(
    females: Sequence[Candidate], males: Sequence[Candidate]
) -> Iterator[Rank]:
    male_traits = [(male.parent.variety, _score_maturity(male)) for male in males]

    @cache
    def group_males_by_points(female_variety: str) -> dict[int, list[int]]:
        indexes_by_points = defaultdict(list)
        for index, (variety, maturity_points) in enumerate(male_traits):
            points = _score_varieties(female_variety, variety) + maturity_points
            indexes_by_points[points].append(index)
        return indexes_by_points

    for points in range(MAX_POINTS, -1, -1):
        for female_index, female in enumerate(females):
            male_points = points - _score_maturity(female)
            for male_index in group_males_by_points(female.parent.variety).get(male_points, []):
                yield -points, female_index, male_index


@cache
def _score_varieties(female_variety: str, male_variety: str) -> int:
    return VARIETY_POINTS[classify_varieties(female_variety, male_variety)]


def _score_maturity(candidate: Candidate) -> int:
    is_old_enough = (candidate.parent.age_years or 0) >= PREFERRED_AGE_YEARS
    return is_old_enough + ((candidate.parent.length_cm or 0) >= PREFERRED_LENGTH_CM)
