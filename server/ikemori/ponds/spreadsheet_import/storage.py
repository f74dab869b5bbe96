"""Compares parsed tests with the stored ones, and inserts the new ones."""

from collections.abc import Hashable, Sequence
from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, func, insert, literal, select

from ikemori.accounts.revisions import reserve_revisions
from ikemori.core.database import db_session, get_current_time
from ikemori.ponds.models import WaterTest
from ikemori.ponds.spreadsheet_import.reader import ParsedRow, ParsedTest

BATCH_SIZE = 2_500
TEST_COLUMNS = [getattr(WaterTest, name) for name in ParsedTest._fields]


def select_new_tests(pond_id: UUID, rows: Sequence[ParsedRow], zone: ZoneInfo) -> list[ParsedTest]:
    """Return the tests of `rows` that no stored test equals. Each stored test matches one row.

    A row without a time matches a stored test of the same day at any time.
    """
    if not rows:
        return []
    keys = [_build_match_key(row.day or row.test.taken_at, row.test) for row in rows]
    instants = [row.test.taken_at for row in rows]
    margin = timedelta(days=1)
    statement = select(*TEST_COLUMNS).where(
        WaterTest.pond_id == pond_id,
        WaterTest.taken_at.between(min(instants) - margin, max(instants) + margin),
    )
    stored_rows = db_session.execute(statement.execution_options(yield_per=BATCH_SIZE))
    unmatched_counts = dict.fromkeys(keys, 0)
    for stored in map(ParsedTest._make, stored_rows):
        for moment in (stored.taken_at, stored.taken_at.astimezone(zone).date()):
            if (key := _build_match_key(moment, stored)) in unmatched_counts:
                unmatched_counts[key] += 1

    new_tests = []
    for row, key in zip(rows, keys, strict=True):
        if unmatched_counts[key]:
            unmatched_counts[key] -= 1
        else:
            new_tests.append(row.test)
    return new_tests


def _build_match_key(moment: date | datetime, test: ParsedTest) -> Hashable:
    _taken_at, note, *values = test
    return moment, (note or "").strip(), *values


def insert_tests(owner_id: UUID, pond_id: UUID, tests: Sequence[ParsedTest]) -> None:
    """Add `tests` to the pond. The caller commits."""
    if not tests:
        return
    revisions = reserve_revisions(owner_id, len(tests))
    for start in range(0, len(tests), BATCH_SIZE):
        batch = slice(start, start + BATCH_SIZE)
        _insert_batch(owner_id, pond_id, tests[batch], revisions[batch])


def _insert_batch(
    owner_id: UUID, pond_id: UUID, tests: Sequence[ParsedTest], revisions: range
) -> None:
    """Send one array per column, which costs far less to build and parse than a VALUES list."""
    arrays = [
        literal([getattr(test, column.key) for test in tests], ARRAY(column.type))
        for column in TEST_COLUMNS
    ]
    arrays.append(literal(list(revisions), ARRAY(WaterTest.revision.type)))
    source = func.unnest(*arrays).table_valued(*ParsedTest._fields, "revision").render_derived()
    rows = select(
        func.gen_random_uuid().label("id"),
        literal(owner_id).label("owner_id"),
        literal(pond_id).label("pond_id"),
        literal(get_current_time()).label("created_at"),
        *source.c,
    )
    db_session.execute(insert(WaterTest).from_select(list(rows.selected_columns.keys()), rows))
