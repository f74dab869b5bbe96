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
from ikemori.koi.rules import derive_parent_lineage_id

_SELECT_STOCK = (
    select(Koi, LATEST_LENGTH)
    .where(Koi.owner_id == bindparam("owner_id"))
    .order_by(Koi.created_at, Koi.id)
)


@dataclass(frozen=True)
class Candidate:
    """A koi that can be paired: it is alive and still kept."""

    sex: Sex
    pedigree_key: str
    parent: PairingParent


@dataclass(frozen=True)
class Stock:
    candidates: dict[UUID, Candidate]
    pedigree: Pedigree


def load_stock(owner_id: UUID) -> Stock:
    rows = db_session.execute(_SELECT_STOCK, {"owner_id": owner_id}).all()
    candidates = {
        koi.id: _build_candidate(koi, length_cm) for koi, length_cm in rows if is_counted_koi(koi)
    }
    return Stock(candidates, _build_pedigree([koi for koi, _length_cm in rows]))


def _build_candidate(koi: Koi, length_cm: float | None) -> Candidate:
    parent = PairingParent(
        koi_id=koi.id,
        name=koi.name,
        variety=koi.variety,
        traits=koi.traits,
        age_years=max(get_current_time().year - koi.birth_year, 0) if koi.birth_year else None,
        length_cm=length_cm,
    )
    return Candidate(koi.sex, str(koi.lineage_id), parent)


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
        yield from _list_snapshot_links(koi.ancestors)

    keys: dict[UUID | None, str] = {koi.id: str(koi.lineage_id) for koi in all_koi}
    for koi in all_koi:
        fish = keys[koi.id]
        mother = keys.get(koi.mother_id) or _get_external_key(fish, "mother", koi.external_mother)
        father = keys.get(koi.father_id) or _get_external_key(fish, "father", koi.external_father)
        yield fish, "mother", mother
        yield fish, "father", father


def _list_snapshot_links(ancestors: list[dict[str, Any]]) -> Iterator[tuple[str, str, str | None]]:
    ancestors_by_id = {ancestor["lineageId"]: ancestor for ancestor in ancestors}
    for fish, ancestor in ancestors_by_id.items():
        for role in ("mother", "father"):
            parent_id = ancestor[f"{role}LineageId"]
            parent = ancestors_by_id.get(parent_id)
            yield fish, role, _get_external_key(fish, role, parent) or parent_id


def _get_external_key(child: str, role: str, parent: dict[str, Any] | None) -> str | None:
    if parent is None:
        return None
    lineage_id: str | None = parent.get("lineageId")
    # A derived id differs between siblings, so it does not identify the parent.
    if lineage_id and lineage_id != str(derive_parent_lineage_id(UUID(child), role)):
        return lineage_id
    # The same name in the same role counts as one fish: a needless warning costs less than
    # unnoticed siblings.
    return f"{role}:{parent['name'].casefold()}"
