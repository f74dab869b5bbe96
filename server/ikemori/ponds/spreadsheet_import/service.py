from collections import Counter
from collections.abc import Hashable, Sequence
from datetime import date, datetime, timedelta
from functools import partial
from typing import IO, Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import insert, select

from ikemori.accounts.models import Profile
from ikemori.accounts.revisions import lock_profiles, reserve_revisions
from ikemori.core.blocking import run_blocking
from ikemori.core.database import db_session, get_current_time
from ikemori.core.errors import NotFoundError
from ikemori.core.realtime import emit_event
from ikemori.ponds.limits import check_pond_editable
from ikemori.ponds.models import Pond, WaterTest
from ikemori.ponds.spreadsheet_import.files import (
    IMPORT_LIMITS,
    create_size_error,
    get_encodings,
    read_table,
)
from ikemori.ponds.spreadsheet_import.reader import ParsedRow, TableReader
from ikemori.ponds.spreadsheet_import.schemas import (
    ImportedWaterTest,
    ImportOptions,
    ImportProgressEvent,
    ImportQuery,
    ImportResponse,
    ImportRowError,
)

ROWS_PER_PROGRESS_EVENT = 2_500
CONTENT_NAMES = [name for name in ImportedWaterTest.model_fields if name != "taken_at"]


def import_water_tests(
    profile: Profile, pond_id: UUID, file: IO[bytes], options: ImportOptions, query: ImportQuery
) -> ImportResponse:
    """Store the readable rows of `file` that the pond lacks, all in one transaction."""
    zone = ZoneInfo(_get_editable_pond(profile, pond_id).time_zone)
    # Reading takes seconds for a large file, so the connection returns to the pool meanwhile.
    db_session.commit()
    content = file.read(IMPORT_LIMITS["fileBytes"] + 1)
    if len(content) > IMPORT_LIMITS["fileBytes"]:
        raise create_size_error("fileBytes")
    table = run_blocking(
        partial(read_table, content, options.sheet_index, get_encodings(profile.language))
    )
    reader = run_blocking(
        partial(TableReader, table, options, profile.language, get_current_time(), zone)
    )
    results = _read_with_progress(reader, profile.id, pond_id)
    parsed_rows = [result for result in results if isinstance(result, ParsedRow)]

    if query.dry_run:
        new_tests = _select_new_tests(pond_id, parsed_rows, zone)
    else:
        # The lock keeps a concurrent import of the same file from passing the duplicate check too.
        lock_profiles(profile.id)
        _get_editable_pond(profile, pond_id)
        new_tests = _select_new_tests(pond_id, parsed_rows, zone)
        _insert_tests(profile.id, pond_id, new_tests)
    db_session.commit()

    return ImportResponse(
        water_tests=[row.test for row in parsed_rows[: query.max_tests]],
        row_errors=[result for result in results if isinstance(result, ImportRowError)],
        new_count=len(new_tests),
        duplicate_count=len(parsed_rows) - len(new_tests),
        columns=reader.describe_columns(),
        date_order=reader.date_order,
        questions=reader.list_questions(),
        sheet_names=table.sheet_names,
        sheet_index=table.sheet_index,
    )


def _get_editable_pond(profile: Profile, pond_id: UUID) -> Pond:
    pond = db_session.scalar(select(Pond).where(Pond.id == pond_id, Pond.owner_id == profile.id))
    if pond is None:
        raise NotFoundError("Pond", pond_id)
    check_pond_editable(profile, pond_id)
    return pond


def _read_with_progress(
    reader: TableReader, profile_id: UUID, pond_id: UUID
) -> list[ParsedRow | ImportRowError]:
    results = []
    for start in range(0, len(reader.rows), ROWS_PER_PROGRESS_EVENT):
        rows = reader.rows[start : start + ROWS_PER_PROGRESS_EVENT]
        results += run_blocking(partial(reader.read_rows, rows))
        event = ImportProgressEvent(
            pond_id=pond_id, read_row_count=len(results), total_row_count=len(reader.rows)
        )
        emit_event(profile_id, event)
    return results


def _select_new_tests(
    pond_id: UUID, rows: Sequence[ParsedRow], zone: ZoneInfo
) -> list[ImportedWaterTest]:
    """Return the tests of `rows` that no stored test equals. Each stored test matches one row.

    A row without a time matches a stored test of the same day at any time.
    """
    if not rows:
        return []
    instants = [row.test.taken_at for row in rows]
    margin = timedelta(days=1)
    statement = select(WaterTest.taken_at, *(getattr(WaterTest, name) for name in CONTENT_NAMES))
    stored_tests = db_session.execute(
        statement.where(
            WaterTest.pond_id == pond_id,
            WaterTest.taken_at.between(min(instants) - margin, max(instants) + margin),
        )
    )
    unmatched_counts: Counter[Hashable] = Counter()
    for stored in stored_tests:
        unmatched_counts[_build_match_key(stored.taken_at, stored)] += 1
        unmatched_counts[_build_match_key(stored.taken_at.astimezone(zone).date(), stored)] += 1

    new_tests = []
    for row in rows:
        key = _build_match_key(row.day or row.test.taken_at, row.test)
        if unmatched_counts[key]:
            unmatched_counts[key] -= 1
        else:
            new_tests.append(row.test)
    return new_tests


def _build_match_key(moment: date | datetime, test: Any) -> Hashable:
    values = [getattr(test, name) for name in CONTENT_NAMES if name != "note"]
    return moment, (test.note or "").strip(), *values


def _insert_tests(owner_id: UUID, pond_id: UUID, tests: Sequence[ImportedWaterTest]) -> None:
    if not tests:
        return
    shared_values = {"owner_id": owner_id, "pond_id": pond_id, "created_at": get_current_time()}
    rows = [
        {**test.model_dump(by_alias=False), **shared_values, "revision": revision}
        for test, revision in zip(tests, reserve_revisions(owner_id, len(tests)), strict=True)
    ]
    # RETURNING makes SQLAlchemy send the rows in batches, not one statement each.
    db_session.connection().execute(insert(WaterTest).returning(WaterTest.id), rows)
