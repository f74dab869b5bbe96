"""Judges a pair of koi, and ranks the pairs of an account."""

from collections import Counter
from uuid import UUID

from ikemori.breeding import genetics
from ikemori.breeding.schemas import (
    NoteCode,
    OffspringTrait,
    OffspringVariety,
    PairingAnalysis,
    PairingNote,
    PairingParent,
    ParentRole,
)
from ikemori.breeding.stock import Breeder, Stock
from ikemori.koi.varieties import VARIETY_NAMES

PREFERRED_AGE_YEARS = 4
PREFERRED_LENGTH_CM = 50
NOTED_COEFFICIENT = 0.0625
WARNED_COEFFICIENT = 0.125
DISCOURAGED_COEFFICIENT = 0.25

BEST_PAIR_COUNT = 5
MAX_BEST_PAIRS_PER_KOI = 2
VARIETY_POINTS: dict[NoteCode, int] = {"sameVariety": 3, "compatibleVarieties": 2, "mixedCross": 0}
# Cousins (0.0625) lose 2 points.
POINTS_PER_COEFFICIENT = -32


def analyze_pair(stock: Stock, female: Breeder, male: Breeder) -> PairingAnalysis:
    varieties = (female.parent.variety, male.parent.variety)
    traits = genetics.predict_traits(
        genetics.list_inherited_traits(female.parent.variety, female.parent.traits),
        genetics.list_inherited_traits(male.parent.variety, male.parent.traits),
    )
    keys = (female.pedigree_key, male.pedigree_key)
    # Rounding removes float error at the thresholds.
    coefficient = round(stock.pedigree.calculate_inbreeding(*keys), 6)
    variety_code = _classify_varieties(*varieties)
    maturity_notes = _list_maturity_notes("female", female.parent)
    maturity_notes += _list_maturity_notes("male", male.parent)
    return PairingAnalysis(
        female=female.parent,
        male=male.parent,
        varieties=[
            OffspringVariety(variety=variety, name=VARIETY_NAMES[variety], pct=pct)
            for variety, pct in genetics.predict_varieties(*varieties).items()
        ],
        traits=[OffspringTrait(trait=trait, pct=pct) for trait, pct in traits.items()],
        confidence=genetics.get_confidence(*varieties),
        inbreeding_coefficient=coefficient,
        notes=[
            _build_relation_note(coefficient, all(map(stock.pedigree.has_both_parents, keys))),
            PairingNote(
                code=variety_code, level="info" if variety_code == "mixedCross" else "good"
            ),
            *(maturity_notes or [PairingNote(code="bothMature", level="good")]),
        ],
    )


def _classify_varieties(female_variety: str, male_variety: str) -> NoteCode:
    if female_variety == male_variety != "other":
        return "sameVariety"
    if genetics.is_modelled_cross(female_variety, male_variety):
        return "compatibleVarieties"
    return "mixedCross"


def _build_relation_note(coefficient: float, are_all_parents_known: bool) -> PairingNote:
    if coefficient >= DISCOURAGED_COEFFICIENT:
        return PairingNote(code="tooCloselyRelated", level="danger")
    if coefficient >= WARNED_COEFFICIENT:
        return PairingNote(code="closelyRelated", level="warning")
    if coefficient >= NOTED_COEFFICIENT:
        return PairingNote(code="related", level="info")
    if coefficient > 0:
        return PairingNote(code="distantlyRelated", level="good")
    if are_all_parents_known:
        return PairingNote(code="unrelated", level="good")
    return PairingNote(code="noKnownRelation", level="info")


def _list_maturity_notes(role: ParentRole, parent: PairingParent) -> list[PairingNote]:
    notes = []
    if parent.age_years is None:
        notes.append(PairingNote(code="ageUnknown", level="info", parent=role))
    elif parent.age_years < PREFERRED_AGE_YEARS:
        notes.append(PairingNote(code="young", level="warning", parent=role))
    if parent.length_cm is None:
        notes.append(PairingNote(code="lengthUnknown", level="info", parent=role))
    elif parent.length_cm < PREFERRED_LENGTH_CM:
        notes.append(PairingNote(code="small", level="warning", parent=role))
    return notes


def rank_best_pairs(stock: Stock) -> list[PairingAnalysis]:
    """Return the highest-scoring pairs. Ties keep the order in which the koi were registered."""
    best_pairs: list[PairingAnalysis] = []
    pair_counts: Counter[UUID] = Counter()
    for _score, female, male in sorted(_score_pairs(stock), key=lambda pair: -pair[0]):
        koi_ids = (female.parent.koi_id, male.parent.koi_id)
        if all(pair_counts[koi_id] < MAX_BEST_PAIRS_PER_KOI for koi_id in koi_ids):
            pair_counts.update(koi_ids)
            best_pairs.append(analyze_pair(stock, female, male))
        if len(best_pairs) == BEST_PAIR_COUNT:
            break
    return best_pairs


def _score_pairs(stock: Stock) -> list[tuple[float, Breeder, Breeder]]:
    """Score every pair whose inbreeding coefficient is below the warning."""
    breeders = [(item, _score_maturity(item.parent)) for item in stock.breeders.values()]
    females = [(item, points) for item, points in breeders if item.sex == "f"]
    males = [(item, points) for item, points in breeders if item.sex == "m"]
    scored_pairs = []
    for female, female_points in females:
        for male, male_points in males:
            coefficient = stock.pedigree.calculate_inbreeding(
                female.pedigree_key, male.pedigree_key
            )
            if coefficient < WARNED_COEFFICIENT:
                variety_code = _classify_varieties(female.parent.variety, male.parent.variety)
                score = VARIETY_POINTS[variety_code] + female_points + male_points
                scored_pairs.append((score + POINTS_PER_COEFFICIENT * coefficient, female, male))
    return scored_pairs


def _score_maturity(parent: PairingParent) -> int:
    is_old_enough = (parent.age_years or 0) >= PREFERRED_AGE_YEARS
    return is_old_enough + ((parent.length_cm or 0) >= PREFERRED_LENGTH_CM)
