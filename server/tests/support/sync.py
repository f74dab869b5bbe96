"""Builds operations and calls push and pull."""

from uuid import uuid4

TIME = "2026-06-01T08:00:00Z"
DAY = "2026-06-01"
# The required fields of each type, apart from the id of its pond or koi.
REQUIRED_FIELDS = {
    "pond": {"name": "Garden", "volumeL": 12000},
    "waterTest": {"takenAt": TIME, "pH": 7.5},
    "feedingPlan": {"foodType": "staple", "gramsPerDay": 50, "feedsPerDay": 2, "computedAt": TIME},
    "pondEvent": {"at": TIME, "type": "waterChange"},
    "reminder": {"title": "Clean the filter", "type": "filterCleaning", "dueAt": TIME},
    "koi": {"name": "Hana", "variety": "kohaku"},
    "measurement": {"date": DAY, "lengthCm": 42},
    "historyEvent": {"date": DAY, "type": "note"},
    "photo": {"takenAt": TIME},
}


def build_operation(action, record_type, record_id, fields=None):
    return {
        "id": str(uuid4()),
        "action": action,
        "recordType": record_type,
        "recordId": str(record_id),
        "fields": fields,
    }


def build_create(record_type, record_id=None, **fields):
    fields = REQUIRED_FIELDS[record_type] | fields
    return build_operation("create", record_type, record_id or uuid4(), fields)


def build_update(record_type, record_id, **fields):
    return build_operation("update", record_type, record_id, fields)


def build_delete(record_type, record_id):
    return build_operation("delete", record_type, record_id)


def push_operations(keeper, *operations):
    """Return the results of `operations`."""
    response = keeper.client.post("/sync", json={"operations": operations})
    assert response.status_code == 200, response.text
    return response.json["results"]


def push_operation(keeper, operation):
    return push_operations(keeper, operation)[0]


def get_outcome(result):
    """Return 200 for a success, and `(status, code)` for a failure."""
    return (result["status"], result["error"]["code"]) if result["error"] else result["status"]


def create_record(keeper, record_type, **fields):
    """Create a record through sync and return its id."""
    result = push_operation(keeper, build_create(record_type, **fields))
    assert result["status"] == 200, result
    return result["record"]["id"]


def pull_changes(keeper, cursor=0):
    """Return the changes of every page after `cursor`, and the final cursor."""
    changes = []
    while True:
        page = keeper.client.get("/sync", query_string={"cursor": cursor}).json
        changes += page["changes"]
        cursor = page["cursor"]
        if not page["hasMore"]:
            return changes, cursor


def pull_records(keeper):
    """Return the account's records by id. A deleted one is None."""
    changes, _cursor = pull_changes(keeper)
    return {change["recordId"]: change["record"] for change in changes}
