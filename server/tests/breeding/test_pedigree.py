from functools import cache
from random import Random

import pytest

from ikemori.breeding.pedigree import Pedigree


@pytest.mark.parametrize(
    ("parents_by_fish", "expected_coefficient"),
    [
        pytest.param({"F": "", "M": ""}, 0, id="founders"),
        pytest.param({"F": "ab", "M": "ab"}, 0.25, id="full siblings"),
        pytest.param({"F": "Ma"}, 0.25, id="parent and offspring"),
        pytest.param({"F": "ab", "M": "ac"}, 0.125, id="half siblings"),
        pytest.param({"F": "a", "M": "b", "a": "xy", "b": "xy"}, 0.0625, id="first cousins"),
        pytest.param({"F": "ab", "M": "ab", "a": "xy", "b": "xy"}, 0.375, id="inbred siblings"),
    ],
)
def test_coefficient_matches_textbook_value(parents_by_fish, expected_coefficient):
    assert Pedigree(parents_by_fish).calculate_inbreeding("F", "M") == expected_coefficient


@pytest.mark.parametrize("seed", range(10))
def test_coefficient_equals_recursive_definition(seed):
    random = Random(seed)
    parents = [
        random.sample(range(fish), min(fish, random.choice([1, 2, 2]))) for fish in range(30)
    ]

    @cache
    def calculate_kinship(first, second):
        older, younger = sorted([first, second])
        if older != younger:
            return sum(calculate_kinship(older, parent) for parent in parents[younger]) / 2
        return (1 + (calculate_kinship(*parents[older]) if len(parents[older]) == 2 else 0)) / 2

    pedigree = Pedigree({str(fish): map(str, row) for fish, row in enumerate(parents)})

    assert pedigree.calculate_inbreeding("28", "29") == pytest.approx(calculate_kinship(28, 29))


def test_cycle_is_broken():
    assert Pedigree({"F": "M", "M": "F"}).calculate_inbreeding("F", "M") == 0.25


def test_depth_is_not_limited_by_recursion():
    line = {str(fish): [str(fish - 1)] for fish in range(1, 1200)}

    assert Pedigree(line).calculate_inbreeding("1198", "1199") == pytest.approx(0.25)
