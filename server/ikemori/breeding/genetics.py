"""The genetic model behind a pairing's percentages. docs/product-rules.md gives its sources."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from typing import Literal

from ikemori.reference_data import load_table

Ground = Literal["white", "patterned", "red"]
Black = Literal["none", "bekko", "utsuri"]
# moderate: published ratios. low: partly our extrapolation. rough: outside the model.
Confidence = Literal["moderate", "low", "rough"]
InheritedTrait = Literal["ginrin", "doitsu", "longFin", "metallic", "tancho"]


@dataclass(frozen=True)
class Phenotype:
    ground: Ground
    black: Black


VARIETIES_BY_PHENOTYPE = {
    Phenotype("white", "none"): "shiroMuji",
    Phenotype("patterned", "none"): "kohaku",
    Phenotype("red", "none"): "benigoi",
    Phenotype("white", "bekko"): "shiroBekko",
    Phenotype("patterned", "bekko"): "taishoSanke",
    Phenotype("red", "bekko"): "akaBekko",
    Phenotype("white", "utsuri"): "shiroUtsuri",
    Phenotype("patterned", "utsuri"): "showa",
    Phenotype("red", "utsuri"): "hiUtsuri",
}
PHENOTYPES_BY_VARIETY = {variety: key for key, variety in VARIETIES_BY_PHENOTYPE.items()} | {
    "tancho": Phenotype("patterned", "none"),
    "tanchoSanke": Phenotype("patterned", "bekko"),
    "tanchoShowa": Phenotype("patterned", "utsuri"),
}

# The parents' grounds, in alphabetical order -> the shares of their offspring.
GROUND_SHARES: dict[tuple[Ground, ...], dict[Ground, float]] = {
    ("patterned", "patterned"): {"white": 0.25, "patterned": 0.45, "red": 0.30},
    ("patterned", "red"): {"white": 0.10, "patterned": 0.30, "red": 0.60},
    ("patterned", "white"): {"white": 0.55, "patterned": 0.35, "red": 0.10},
    ("red", "red"): {"red": 1.0},
    ("red", "white"): {"white": 0.25, "patterned": 0.45, "red": 0.30},
    ("white", "white"): {"white": 0.90, "patterned": 0.10},
}
PUBLISHED_GROUND_CROSSES = {("patterned", "patterned"), ("red", "red")}
# Indexed by the number of parents that show the trait. They are assumed to be heterozygous.
DOMINANT_SHARES = (0.0, 0.5, 0.75)
RECESSIVE_SHARES = (0.0, 0.0, 1.0)
UTSURI_SHARES = (0.0, 0.04, 0.08)
SHARES_BY_TRAIT = {"ginrin": DOMINANT_SHARES, "doitsu": RECESSIVE_SHARES}

DOITSU_VARIETIES = {"shusui", "kikusui", "kikokuryu", "kumonryu", "beniKumonryu", "midorigoi"}
METALLIC_CLASSES = {"hikariMuji", "hikariMoyo", "hikariUtsuri"}
SHOW_CLASSES: dict[str, str] = {row["id"]: row["showClass"] for row in load_table("varieties")}


def is_modelled_cross(female_variety: str, male_variety: str) -> bool:
    return female_variety in PHENOTYPES_BY_VARIETY and male_variety in PHENOTYPES_BY_VARIETY


def get_confidence(female_variety: str, male_variety: str) -> Confidence:
    if not is_modelled_cross(female_variety, male_variety):
        return "rough"
    parents = [PHENOTYPES_BY_VARIETY[female_variety], PHENOTYPES_BY_VARIETY[male_variety]]
    has_utsuri = any(parent.black == "utsuri" for parent in parents)
    is_published = _get_ground_cross(parents) in PUBLISHED_GROUND_CROSSES
    return "moderate" if is_published and not has_utsuri else "low"


def predict_varieties(female_variety: str, male_variety: str) -> dict[str, float]:
    """Return variety id -> percentage of the offspring, largest first and `other` last."""
    if is_modelled_cross(female_variety, male_variety):
        parents = [PHENOTYPES_BY_VARIETY[female_variety], PHENOTYPES_BY_VARIETY[male_variety]]
        shares = {
            VARIETIES_BY_PHENOTYPE[Phenotype(ground, black)]: ground_share * black_share
            for black, black_share in _calculate_black_shares(parents).items()
            for ground, ground_share in GROUND_SHARES[_get_ground_cross(parents)].items()
        }
    else:
        shares = _estimate_mixed_shares(female_variety, male_variety)
    ranked = sorted(shares.items(), key=lambda item: (item[0] == "other", -item[1]))
    return {variety: round(share * 100, 1) for variety, share in ranked if share > 0}


def _get_ground_cross(parents: list[Phenotype]) -> tuple[Ground, ...]:
    return tuple(sorted(parent.ground for parent in parents))


def _calculate_black_shares(parents: list[Phenotype]) -> dict[Black, float]:
    blacks = [parent.black for parent in parents]
    utsuri_share = UTSURI_SHARES[blacks.count("utsuri")]
    bekko_share = (1 - utsuri_share) * DOMINANT_SHARES[blacks.count("bekko")]
    return {"none": 1 - utsuri_share - bekko_share, "bekko": bekko_share, "utsuri": utsuri_share}


def _estimate_mixed_shares(female_variety: str, male_variety: str) -> dict[str, float]:
    shares = defaultdict(float, other=0.5)
    shares[female_variety] += 0.25
    shares[male_variety] += 0.25
    return shares


def list_inherited_traits(variety: str, flags: Collection[InheritedTrait]) -> set[InheritedTrait]:
    """Return `flags` and the traits that every koi of `variety` has."""
    traits = set(flags)
    if variety in DOITSU_VARIETIES:
        traits.add("doitsu")
    if SHOW_CLASSES[variety] in METALLIC_CLASSES:
        traits.add("metallic")
    if SHOW_CLASSES[variety] == "tancho":
        traits.add("tancho")
    return traits


def predict_traits(
    female_traits: set[InheritedTrait], male_traits: set[InheritedTrait]
) -> dict[InheritedTrait, float | None]:
    """Return the percentage for each trait of a parent, or None where no ratio is known."""
    percentages: dict[InheritedTrait, float | None] = {}
    for trait in sorted(female_traits | male_traits):
        parent_count = (trait in female_traits) + (trait in male_traits)
        shares = SHARES_BY_TRAIT.get(trait)
        percentages[trait] = shares[parent_count] * 100 if shares else None
    return percentages
