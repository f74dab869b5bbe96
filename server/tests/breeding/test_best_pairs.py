from tests.support.statements import record_statements


def list_best_males(keeper):
    return [pair["male"]["name"] for pair in keeper.client.get("/best-pairs").json["pairs"]]


def test_same_variety_ranks_above_mixed_cross(keeper, add_koi):
    add_koi("f")
    add_koi("m", name="Chagoi", variety="chagoi")
    add_koi("m", name="Kohaku")

    assert list_best_males(keeper) == ["Kohaku", "Chagoi"]


def test_mature_koi_ranks_above_young_koi(keeper, add_koi):
    add_koi("f")
    add_koi("m", name="Young", age_years=2)
    add_koi("m", name="Mature")

    assert list_best_males(keeper) == ["Mature", "Young"]


def test_close_relative_is_never_suggested(keeper, add_koi):
    add_koi("m", name="Son", mother_id=add_koi("f").id)

    assert list_best_males(keeper) == []


def test_pair_says_why_it_ranks(keeper, add_koi):
    add_koi("f")
    add_koi("m")

    [pair] = keeper.client.get("/best-pairs").json["pairs"]

    expected_codes = ["noKnownRelation", "sameVariety", "bothMature"]
    assert [note["code"] for note in pair["notes"]] == expected_codes


def test_statement_count_does_not_grow_with_koi(app, keeper, add_koi):
    statement_counts = []
    for added_count in (4, 40):
        for index in range(added_count):
            add_koi("fm"[index % 2])
        with record_statements(app) as statements:
            keeper.client.get("/best-pairs")
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]
