from collections.abc import Sequence
from dataclasses import asdict

from sqlalchemy import Double, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import array, insert

from ikemori.core.database import db_session
from ikemori.vets.geometry import convert_chord_to_km, convert_to_unit_vector
from ikemori.vets.import_file import ImportedVet
from ikemori.vets.models import Vet
from ikemori.vets.schemas import MAX_RADIUS_KM, VetResponse, VetSearchResponse

MAX_LISTED_VETS = 50

_origin = func.cube(array([bindparam(axis, type_=Double) for axis in "xyz"]))
_chord_length = func.cube(array([Vet.x, Vet.y, Vet.z])).op("<->", return_type=Double)(_origin)
NEAREST_VETS_STATEMENT = (
    select(Vet.id, Vet.name, Vet.address, Vet.phone, Vet.website, Vet.lat, Vet.lng, Vet.data_date)
    .add_columns(_chord_length.label("chord_length"))
    .order_by("chord_length")
    .limit(MAX_LISTED_VETS + 1)
)


def search_vets(lat: float, lng: float, radius_km: float) -> VetSearchResponse:
    """Return the nearest vets within `radius_km`, nearest first."""
    x, y, z = convert_to_unit_vector(lat, lng)
    rows = db_session.execute(NEAREST_VETS_STATEMENT, {"x": x, "y": y, "z": z}).mappings()
    nearest = [{**row, "distance_km": convert_chord_to_km(row["chord_length"])} for row in rows]
    within_radius = [row for row in nearest if row["distance_km"] <= radius_km]
    listed = within_radius[:MAX_LISTED_VETS]
    is_area_covered = bool(nearest) and nearest[0]["distance_km"] <= MAX_RADIUS_KM
    return VetSearchResponse(
        vets=[VetResponse.model_validate(row) for row in listed],
        has_more=len(within_radius) > len(listed),
        nearest_distance_km=nearest[0]["distance_km"] if is_area_covered else None,
        data_date=min((row["data_date"] for row in listed), default=None),
    )


def store_vets(vets: Sequence[ImportedVet], should_replace: bool = False) -> int:
    """Insert or update `vets` by id, and return their distinct count. The caller commits."""
    rows_by_id = {}
    for vet in vets:
        x, y, z = convert_to_unit_vector(vet.lat, vet.lng)
        rows_by_id[vet.id] = {**asdict(vet), "x": x, "y": y, "z": z}
    if should_replace:
        db_session.execute(delete(Vet))
    statement = insert(Vet)
    upsert = statement.on_conflict_do_update(index_elements=[Vet.id], set_=dict(statement.excluded))
    db_session.connection().execute(upsert.returning(Vet.id), list(rows_by_id.values()))
    return len(rows_by_id)
