"""The snapshot of a koi's ancestors, which no longer depends on the sender's records."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select

from ikemori.core.database import db_session
from ikemori.koi.models import Koi
from ikemori.koi.rules import derive_parent_lineage_id
from ikemori.koi.schemas import Ancestor

_LINKS = select(Koi.id, Koi.mother_id, Koi.father_id)
_ROOT = _LINKS.where(Koi.id == bindparam("koi_id")).cte(recursive=True)
_TREE = _ROOT.union(_LINKS.join(_ROOT, Koi.id.in_([_ROOT.c.mother_id, _ROOT.c.father_id])))
_SELECT_TREE = select(Koi).join(_TREE, _TREE.c.id == Koi.id)


@dataclass(frozen=True)
class AncestrySnapshot:
    mother: Ancestor | None
    father: Ancestor | None
    ancestors: list[Ancestor]


def build_ancestry_snapshot(koi: Koi) -> AncestrySnapshot:
    relatives = _load_koi_with_ancestors(koi.id)
    # The snapshots that relatives arrived with come first, so that current records replace them.
    nodes = {
        node.lineage_id: node
        for relative in relatives.values()
        for node in map(Ancestor.model_validate, relative.ancestors)
    }

    def register_parent(
        child: Koi, role: str, parent_id: UUID | None, external: dict[str, Any] | None
    ) -> UUID | None:
        """Return the lineage id of a parent, adding a node for one known only by name."""
        if parent_id:
            return relatives[parent_id].lineage_id
        if not external:
            return None
        if external.get("lineageId"):
            lineage_id = UUID(external["lineageId"])
        else:
            lineage_id = derive_parent_lineage_id(child.lineage_id, role)
        node = Ancestor(
            lineage_id=lineage_id,
            name=external["name"],
            variety=external.get("variety"),
            mother_lineage_id=None,
            father_lineage_id=None,
        )
        return nodes.setdefault(lineage_id, node).lineage_id

    for relative in relatives.values():
        mother = register_parent(relative, "mother", relative.mother_id, relative.external_mother)
        father = register_parent(relative, "father", relative.father_id, relative.external_father)
        nodes[relative.lineage_id] = Ancestor(
            lineage_id=relative.lineage_id,
            name=relative.name,
            variety=relative.variety,
            mother_lineage_id=mother,
            father_lineage_id=father,
        )

    root = nodes.pop(koi.lineage_id)
    ancestors = _collect_ancestors(root, nodes)
    return AncestrySnapshot(
        mother=ancestors.get(root.mother_lineage_id),
        father=ancestors.get(root.father_lineage_id),
        ancestors=list(ancestors.values()),
    )


def _load_koi_with_ancestors(koi_id: UUID) -> dict[UUID, Koi]:
    return {koi.id: koi for koi in db_session.scalars(_SELECT_TREE, {"koi_id": koi_id})}


def _collect_ancestors(root: Ancestor, nodes: dict[UUID, Ancestor]) -> dict[UUID | None, Ancestor]:
    """Return the nodes that are reachable from `root`, by lineage id."""
    ancestors: dict[UUID | None, Ancestor] = {}
    stack = [root]
    while stack:
        child = stack.pop()
        for lineage_id in (child.mother_lineage_id, child.father_lineage_id):
            if lineage_id and lineage_id in nodes and lineage_id not in ancestors:
                ancestors[lineage_id] = nodes[lineage_id]
                stack.append(nodes[lineage_id])
    return ancestors
