from itertools import product

import pytest

from ikemori.breeding import genetics
from ikemori.koi.varieties import VARIETY_NAMES


def test_kohaku_by_sanke_matches_documented_shares():
    assert genetics.predict_varieties("kohaku", "taishoSanke") == {
        "kohaku": 22.5,
        "taishoSanke": 22.5,
        "benigoi": 15,
        "akaBekko": 15,
        "shiroMuji": 12.5,
        "shiroBekko": 12.5,
    }


@pytest.mark.parametrize(
    ("female", "male", "expected_pct"),
    [("taishoSanke", "taishoSanke", 75), ("shiroBekko", "kohaku", 50), ("kohaku", "showa", 0)],
)
def test_bekko_black_is_dominant(female, male, expected_pct):
    varieties = genetics.predict_varieties(female, male)

    black_pct = sum(varieties.get(name, 0) for name in ("taishoSanke", "shiroBekko", "akaBekko"))
    assert black_pct == pytest.approx(expected_pct, abs=0.2)


@pytest.mark.parametrize(("male", "is_expected"), [("showa", True), ("taishoSanke", False)])
def test_utsuri_black_needs_utsuri_parent(male, is_expected):
    assert ("showa" in genetics.predict_varieties("kohaku", male)) == is_expected


def test_every_cross_sums_to_100():
    for female, male in product(VARIETY_NAMES, repeat=2):
        total_pct = sum(genetics.predict_varieties(female, male).values())
        assert total_pct == pytest.approx(100, abs=0.5), (female, male)


@pytest.mark.parametrize(
    ("female", "male", "expected_confidence"),
    [
        ("kohaku", "taishoSanke", "moderate"),
        ("benigoi", "benigoi", "moderate"),
        ("kohaku", "benigoi", "low"),
        ("showa", "showa", "low"),
        ("kohaku", "chagoi", "rough"),
    ],
)
def test_confidence_follows_evidence(female, male, expected_confidence):
    assert genetics.get_confidence(female, male) == expected_confidence


@pytest.mark.parametrize(
    ("female_traits", "male_traits", "expected_percentages"),
    [
        ({"ginrin"}, set(), {"ginrin": 50}),
        ({"ginrin"}, {"ginrin"}, {"ginrin": 75}),
        ({"doitsu"}, set(), {"doitsu": 0}),
        ({"doitsu"}, {"doitsu"}, {"doitsu": 100}),
        ({"longFin"}, {"metallic"}, {"longFin": None, "metallic": None}),
    ],
)
def test_trait_percentages(female_traits, male_traits, expected_percentages):
    assert genetics.predict_traits(female_traits, male_traits) == expected_percentages
