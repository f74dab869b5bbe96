"""Loads an account's koi and their pedigree in one statement."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select

from ikemori.breeding.pedigree import Pedigree
from ikemori.breeding.schemas import PairingParent
from ikemori.core.database import db_session, get_current_time
from ikemori.koi.limits import is_counted_koi
from ikemori.koi.lookups import LATEST_LENGTH
from ikemori.koi.models import Koi, Sex

_SELECT_STOCK = (
    select(Koi, LATEST_LENGTH)
    .where(Koi.owner_id == bindparam("owner_id"))
    .order_by(Koi.created_at, Koi.id)
)


@dataclass(frozen=True)
class Breeder:
    """A koi that is alive and still kept."""

    sex: Sex
    pedigree_key: str
    parent: PairingParent


@dataclass(frozen=True)
class Stock:
    breeders: dict[UUID, Breeder]
    pedigree: Pedigree


def load_stock(owner_id: UUID) -> Stock:
    rows = db_session.execute(_SELECT_STOCK, {"owner_id": owner_id}).all()
    breeders = {
        koi.id: _build_breeder(koi, length_cm) for koi, length_cm in rows if is_counted_koi(koi)
    }
    return Stock(breeders, _build_pedigree([koi for koi, _length_cm in rows]))


def _build_breeder(koi: Koi, length_cm: float | None) -> Breeder:
    parent = PairingParent(
        koi_id=koi.id,
        name=koi.name,
        variety=koi.variety,
        traits=koi.traits,
        age_years=max(get_current_time().year - koi.birth_year, 0) if koi.birth_year else None,
        length_cm=length_cm,
    )
    return Breeder(koi.sex, str(koi.lineage_id), parent)


def _build_pedigree(all_koi: Sequence[Koi]) -> Pedigree:
    parents_by_role: dict[str, dict[str, str]] = defaultdict(dict)
    for fish, role, parent in _list_parent_links(all_koi):
        if parent:
            parents_by_role[fish][role] = parent
    founders: dict[str, list[str]] = {str(koi.lineage_id): [] for koi in all_koi}
    return Pedigree(founders | {fish: [*row.values()] for fish, row in parents_by_role.items()})


def _list_parent_links(all_koi: Sequence[Koi]) -> Iterator[tuple[str, str, str | None]]:
    """Yield (fish, role, parent). The keeper's own records come last and override snapshots."""
    for koi in all_koi:
        for ancestor in koi.ancestors:
            yield ancestor["lineageId"], "mother", ancestor["motherLineageId"]
            yield ancestor["lineageId"], "father", ancestor["fatherLineageId"]
    keys: dict[UUID | None, str] = {koi.id: str(koi.lineage_id) for koi in all_koi}
    for koi in all_koi:
        mother = keys.get(koi.mother_id) or _get_external_key("mother", koi.external_mother)
        father = keys.get(koi.father_id) or _get_external_key("father", koi.external_father)
        yield keys[koi.id], "mother", mother
        yield keys[koi.id], "father", father


def _get_external_key(role: str, parent: dict[str, Any] | None) -> str | None:
    if parent is None:
        return None
    # Without a lineage id, the same name in the same role counts as one fish: a needless warning
    # costs less than unnoticed siblings.
    return parent.get("lineageId") or f"{role}:{parent['name'].casefold()}"
