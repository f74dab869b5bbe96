from ikemori.koi.models import Koi
from ikemori.koi.parent_check import find_parent_problem, list_parent_ids
from tests.support.vectors import parametrize_with_vectors


def build_koi(values):
    return Koi(
        id=values["id"],
        sex=values["sex"],
        birth_year=values["birthYear"],
        mother_id=values["motherId"],
        father_id=values["fatherId"],
    )


@parametrize_with_vectors("parent_check")
def test_parent_check_matches_vector(vector):
    koi = build_koi(vector["koi"])
    koi_by_id = {values["id"]: build_koi(values) for values in vector["allKoi"]}
    offspring = [other for other in koi_by_id.values() if koi.id in list_parent_ids(other)]

    assert find_parent_problem(koi, koi_by_id.get, offspring) == vector["expected"]
