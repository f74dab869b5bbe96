from uuid import UUID

from ikemori.accounts.models import Profile
from ikemori.core.database import db_session
from ikemori.core.errors import ApiError
from ikemori.koi.limits import check_koi_editable, check_koi_limit
from ikemori.koi.models import Koi
from ikemori.ponds.limits import check_pond_editable, check_pond_limit
from ikemori.ponds.models import Pond
from tests.support.vectors import parametrize_with_vectors


def convert_to_uuid(vector_id):
    """Return a UUID that sorts like `vector_id`."""
    return UUID(bytes=vector_id.encode().ljust(16, b"\0"))


def is_allowed(keeper, check, *arguments):
    with keeper.app.app_context():
        try:
            check(db_session.get(Profile, keeper.id), *arguments)
        except ApiError as error:
            if error.status != 402:
                raise
            return False
    return True


def get_limit_outcome(keeper, vector, check_limit, check_editable):
    beyond_limit_ids = [
        record["id"]
        for record in vector["records"]
        if not is_allowed(keeper, check_editable, convert_to_uuid(record["id"]))
    ]
    return is_allowed(keeper, check_limit), beyond_limit_ids


@parametrize_with_vectors("pond_limits")
def test_pond_limit_matches_vector(create_keeper, vector):
    keeper = create_keeper(plan=vector["plan"])
    for record in vector["records"]:
        values = {"created_at": record["createdAt"], "archived_at": record["archivedAt"]}
        keeper.add_record(Pond(id=convert_to_uuid(record["id"]), name="A", volume_l=100, **values))

    outcome = get_limit_outcome(keeper, vector, check_pond_limit, check_pond_editable)

    assert outcome == (vector["canAdd"], vector["beyondLimitIds"])


@parametrize_with_vectors("koi_limits")
def test_koi_limit_matches_vector(create_keeper, vector):
    keeper = create_keeper(plan=vector["plan"])
    for record in vector["records"]:
        values = {"created_at": record["createdAt"], "status": record["status"]}
        keeper.add_record(
            Koi(id=convert_to_uuid(record["id"]), name="A", variety="showa", **values)
        )

    outcome = get_limit_outcome(keeper, vector, check_koi_limit, check_koi_editable)

    assert outcome == (vector["canAdd"], vector["beyondLimitIds"])
