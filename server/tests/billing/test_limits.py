from uuid import UUID

from ikemori.koi.models import Koi
from ikemori.ponds.models import Pond
from tests.support.sync import build_create, build_update, push_operation
from tests.support.vectors import parametrize_with_vectors


def convert_to_uuid(vector_id):
    """Return a UUID that sorts like `vector_id`."""
    return UUID(bytes=vector_id.encode().ljust(16, b"\0"))


def get_limit_outcome(keeper, vector, record_type):
    """Return whether a record can be added, and the vector ids of those that cannot be renamed."""

    def is_refused(operation):
        return push_operation(keeper, operation)["status"] == 402

    beyond_limit_ids = [
        record["id"]
        for record in vector["records"]
        if is_refused(build_update(record_type, convert_to_uuid(record["id"]), name="B"))
    ]
    return not is_refused(build_create(record_type)), beyond_limit_ids


@parametrize_with_vectors("pond_limits")
def test_pond_limit_matches_vector(create_keeper, vector):
    keeper = create_keeper(plan=vector["plan"])
    for record in vector["records"]:
        values = {"created_at": record["createdAt"], "archived_at": record["archivedAt"]}
        keeper.add_record(Pond(id=convert_to_uuid(record["id"]), name="A", volume_l=100, **values))

    outcome = get_limit_outcome(keeper, vector, "pond")

    assert outcome == (vector["canAdd"], vector["beyondLimitIds"])


@parametrize_with_vectors("koi_limits")
def test_koi_limit_matches_vector(create_keeper, vector):
    keeper = create_keeper(plan=vector["plan"])
    for record in vector["records"]:
        values = {"created_at": record["createdAt"], "status": record["status"]}
        keeper.add_record(
            Koi(id=convert_to_uuid(record["id"]), name="A", variety="showa", **values)
        )

    outcome = get_limit_outcome(keeper, vector, "koi")

    assert outcome == (vector["canAdd"], vector["beyondLimitIds"])
