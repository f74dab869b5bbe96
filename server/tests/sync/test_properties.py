"""Properties of arbitrary operation sequences over a few records that refer to each other."""

from uuid import uuid5

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.sync import (
    DAY,
    TIME,
    build_create,
    build_delete,
    build_update,
    get_outcome,
    pull_changes,
    pull_records,
    push_operation,
    push_operations,
)

property_settings = settings(
    max_examples=25,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)


def draw_name(record_type):
    """Names such as "koi#0" stand for ids, which differ between accounts."""
    return st.sampled_from([f"{record_type}#0", f"{record_type}#1"])


FIELD_STRATEGIES = {
    "pond": {"archivedAt": st.none() | st.just(TIME)},
    "waterTest": {"pondId": draw_name("pond"), "stripPhotoId": draw_name("photo")},
    "koi": {
        "pondId": st.none() | draw_name("pond"),
        "motherId": st.none() | draw_name("koi"),
        "coverPhotoId": draw_name("photo"),
        "sex": st.sampled_from(["m", "f"]),
        "diedOn": st.none() | st.just(DAY),
    },
    "historyEvent": {"koiId": draw_name("koi"), "pondId": draw_name("pond")},
    "photo": {"koiId": draw_name("koi"), "testId": draw_name("waterTest")},
}
INITIAL_STEPS = [
    ("create", "pond#0", {}),
    ("create", "koi#0", {"pondId": "pond#0"}),
    ("create", "koi#1", {"motherId": "koi#0"}),
    ("create", "waterTest#0", {"pondId": "pond#0"}),
    ("create", "photo#0", {"koiId": "koi#0"}),
    ("create", "historyEvent#0", {"koiId": "koi#1"}),
]
steps_strategy = st.lists(
    st.one_of(
        st.tuples(
            st.sampled_from(["update", "create", "delete"]),
            draw_name(record_type),
            st.fixed_dictionaries({}, optional=fields),
        )
        for record_type, fields in FIELD_STRATEGIES.items()
    ),
    min_size=5,
    max_size=20,
)


def build_operations(keeper, steps):
    def resolve_name(value):
        return str(uuid5(keeper.id, value)) if value and "#" in value else value

    operations = []
    for action, name, fields in steps:
        target = (name.split("#")[0], resolve_name(name))
        values = {field: resolve_name(value) for field, value in fields.items()}
        if action == "delete":
            operations.append(build_delete(*target))
        else:
            build = build_create if action == "create" else build_update
            operations.append(build(*target, **values))
    return operations


def create_populated_keeper(create_keeper):
    keeper = create_keeper()
    push_operations(keeper, *build_operations(keeper, INITIAL_STEPS))
    return keeper


def describe_records(keeper):
    """Return the fields that the steps write, with names in place of ids."""
    all_names = [f"{record_type}#{index}" for record_type in FIELD_STRATEGIES for index in (0, 1)]
    names = {str(uuid5(keeper.id, name)): name for name in all_names}
    descriptions = {}
    for change in pull_changes(keeper)[0]:
        record, fields = change["record"], FIELD_STRATEGIES[change["recordType"]]
        values = record and [names.get(record[field], record[field]) for field in fields]
        descriptions[names[change["recordId"]]] = values
    return descriptions


@property_settings
@given(steps=steps_strategy)
def test_one_push_equals_separate_pushes(create_keeper, steps):
    batching, stepping = (create_populated_keeper(create_keeper) for _ in range(2))

    batch_results = push_operations(batching, *build_operations(batching, steps))
    step_results = [push_operation(stepping, item) for item in build_operations(stepping, steps)]

    assert list(map(get_outcome, batch_results)) == list(map(get_outcome, step_results))
    assert describe_records(batching) == describe_records(stepping)


@property_settings
@given(steps=steps_strategy)
def test_replay_of_successful_operations_changes_nothing(create_keeper, steps):
    keeper = create_populated_keeper(create_keeper)
    operations = build_operations(keeper, steps)
    results = push_operations(keeper, *operations)
    successful = [
        item for item, result in zip(operations, results, strict=True) if not result["error"]
    ]
    expected = pull_changes(keeper)

    replay_results = push_operations(keeper, *successful)

    assert list(map(get_outcome, replay_results)) == [200] * len(successful)
    assert pull_changes(keeper) == expected


@property_settings
@given(steps=steps_strategy)
def test_incremental_pull_equals_full_pull(create_keeper, steps):
    keeper = create_populated_keeper(create_keeper)
    initial_changes, cursor = pull_changes(keeper)

    push_operations(keeper, *build_operations(keeper, steps))

    changes = initial_changes + pull_changes(keeper, cursor)[0]
    assert {change["recordId"]: change["record"] for change in changes} == pull_records(keeper)


@property_settings
@given(steps=steps_strategy)
def test_no_record_refers_to_a_deleted_one(create_keeper, steps):
    keeper = create_populated_keeper(create_keeper)

    push_operations(keeper, *build_operations(keeper, steps))

    records = pull_records(keeper)
    deleted_ids = [record_id for record_id, record in records.items() if record is None]
    values = [value for record in records.values() if record for value in record.values()]
    assert [value for value in values if value in deleted_ids] == []
