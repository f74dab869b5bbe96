"""Judges a pair of koi."""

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
from ikemori.breeding.stock import Candidate, Stock
from ikemori.koi.varieties import VARIETY_NAMES

PREFERRED_AGE_YEARS = 4
PREFERRED_LENGTH_CM = 50
NOTED_COEFFICIENT = 0.0625
WARNED_COEFFICIENT = 0.125
DISCOURAGED_COEFFICIENT = 0.25


def analyze_pair(stock: Stock, female: Candidate, male: Candidate) -> PairingAnalysis:
    varieties = (female.parent.variety, male.parent.variety)
    traits = genetics.predict_traits(
        genetics.list_inherited_traits(female.parent.variety, female.parent.traits),
        genetics.list_inherited_traits(male.parent.variety, male.parent.traits),
    )
    keys = (female.pedigree_key, male.pedigree_key)
    # Rounding removes float error at the thresholds.
    coefficient = round(stock.pedigree.calculate_inbreeding(*keys), 6)
    variety_code = classify_varieties(*varieties)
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


def classify_varieties(female_variety: str, male_variety: str) -> NoteCode:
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
