"""Which parent links are possible. The app's twin is lib/rules/parentCheck.ts."""

from collections.abc import Callable, Iterable
from typing import Literal
from uuid import UUID

from ikemori.koi.models import Koi

ParentProblem = Literal["parentCycle", "parentSex", "parentTooYoung"]
KoiLookup = Callable[[UUID], Koi | None]


def find_parent_problem(
    koi: Koi, get_koi: KoiLookup, offspring: Iterable[Koi]
) -> ParentProblem | None:
    """Check `koi`, with its proposed values, against its ancestors and its `offspring`."""
    if _is_own_ancestor(koi, get_koi):
        return "parentCycle"
    parents = [parent for parent_id in list_parent_ids(koi) if (parent := get_koi(parent_id))]
    links = [(parent, koi) for parent in parents] + [(koi, child) for child in offspring]
    if any(_has_wrong_sex(parent, child) for parent, child in links):
        return "parentSex"
    if any(_is_born_after(parent, child) for parent, child in links):
        return "parentTooYoung"
    return None


def list_parent_ids(koi: Koi) -> list[UUID]:
    return [parent_id for parent_id in (koi.mother_id, koi.father_id) if parent_id]


def _is_own_ancestor(koi: Koi, get_koi: KoiLookup) -> bool:
    visited_ids = set()
    pending_ids = list_parent_ids(koi)
    while pending_ids:
        ancestor_id = pending_ids.pop()
        if ancestor_id == koi.id:
            return True
        if ancestor_id not in visited_ids and (ancestor := get_koi(ancestor_id)):
            visited_ids.add(ancestor_id)
            pending_ids.extend(list_parent_ids(ancestor))
    return False


def _has_wrong_sex(parent: Koi, child: Koi) -> bool:
    if child.mother_id == child.father_id:
        return True
    return parent.sex == ("m" if child.mother_id == parent.id else "f")


def _is_born_after(parent: Koi, child: Koi) -> bool:
    return bool(parent.birth_year and child.birth_year and parent.birth_year > child.birth_year)
