"""The columns of a koi that follow from a keeper's change to others."""

from typing import Any
from uuid import UUID, uuid4, uuid5

from pydantic.alias_generators import to_camel

from ikemori.core.errors import ApiError
from ikemori.koi.models import Koi
from ikemori.koi.schemas import ExternalParent

# The column of an own parent -> the column of an external parent in the same role.
EXTERNAL_PARENT_COLUMNS = {"mother_id": "external_mother", "father_id": "external_father"}


def derive_koi_values(stored_koi: Koi | None, values: dict[str, Any]) -> dict[str, Any]:
    """Return the column values that writing `values` to a new or stored koi implies."""
    derived: dict[str, Any] = {}
    if stored_koi is None:
        derived.update(status="active", ancestors=[], lineage_id=uuid4())
    if values.get("died_on"):
        derived["status"] = "deceased"
    elif "died_on" in values and stored_koi and stored_koi.status == "deceased":
        derived["status"] = "active"
    for own_column, external_column in EXTERNAL_PARENT_COLUMNS.items():
        if values.get(own_column) and values.get(external_column):
            own_field, external_field = to_camel(own_column), to_camel(external_column)
            message = f"{own_field} and {external_field} cannot both be set"
            raise ApiError(422, "invalidInput", message, {"fields": {external_field: "conflict"}})
        if values.get(own_column):
            derived[external_column] = None
        elif values.get(external_column):
            derived[own_column] = None
    return derived


def convert_to_external_parent(koi: Koi) -> dict[str, Any]:
    """Return what remains of `koi` on its offspring. The lineage id keeps siblings related."""
    return ExternalParent.model_validate(koi).model_dump(mode="json")


def derive_parent_lineage_id(child_lineage_id: UUID, role: str) -> UUID:
    """Return the id that an ancestry snapshot gives a parent that is known only by name."""
    return uuid5(child_lineage_id, role)
