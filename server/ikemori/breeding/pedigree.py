"""Wright's inbreeding coefficient over every known generation."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from graphlib import CycleError, TopologicalSorter

# A fish is identified by any string. Each maps to its zero, one or two known parents.
ParentsByFish = Mapping[str, Iterable[str]]


class Pedigree:
    """Uses the decomposition of Meuwissen and Luo (1992), which needs no path enumeration."""

    def __init__(self, parents_by_fish: ParentsByFish) -> None:
        self._parents = {fish: set(parents) for fish, parents in parents_by_fish.items()}
        # Fish -> the expected share of its genes from itself and from each ancestor.
        self._contributions: dict[str, dict[str, float]] = {}
        # Fish -> the share of genetic variance that its parents do not explain.
        self._sampling_variances: dict[str, float] = {}
        self._own_coefficients: dict[str, float] = {}
        for fish in self._sort_parents_first():
            self._add_fish(fish)

    def calculate_inbreeding(self, female: str, male: str) -> float:
        """Return the inbreeding coefficient of the offspring of `female` and `male`."""
        female_shares, male_shares = self._contributions[female], self._contributions[male]
        return 0.5 * sum(
            female_shares[ancestor] * male_shares[ancestor] * self._sampling_variances[ancestor]
            for ancestor in female_shares.keys() & male_shares.keys()
        )

    def has_both_parents(self, fish: str) -> bool:
        return len(self._parents[fish]) == 2

    def _sort_parents_first(self) -> list[str]:
        # Lineage ids of external parents come from clients, so they can form a cycle.
        while True:
            try:
                return list(TopologicalSorter(self._parents).static_order())
            except CycleError as error:
                parent, child, *_rest = error.args[1]
                self._parents[child].remove(parent)

    def _add_fish(self, fish: str) -> None:
        parents = self._parents.get(fish, set())
        contributions = defaultdict(float, {fish: 1.0})
        for parent in parents:
            for ancestor, share in self._contributions[parent].items():
                contributions[ancestor] += share / 2
        self._contributions[fish] = contributions
        self._own_coefficients[fish] = (
            self.calculate_inbreeding(*parents) if len(parents) == 2 else 0
        )
        self._sampling_variances[fish] = 1 - sum(
            (1 + self._own_coefficients[parent]) / 4 for parent in parents
        )
