from functools import partial
from typing import IO
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from ikemori.accounts.models import Profile
from ikemori.accounts.revisions import lock_profiles
from ikemori.core.blocking import run_blocking
from ikemori.core.database import db_session, get_current_time
from ikemori.core.errors import NotFoundError
from ikemori.core.realtime import emit_event
from ikemori.ponds.limits import check_pond_editable
from ikemori.ponds.models import Pond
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
from ikemori.ponds.spreadsheet_import.storage import insert_tests, select_new_tests

ROWS_PER_PROGRESS_EVENT = 2_500


def import_water_tests(
    profile: Profile, pond_id: UUID, file: IO[bytes], options: ImportOptions, query: ImportQuery
) -> ImportResponse:
    """Store the readable rows of `file` that the pond lacks, all in one transaction."""
    zone = ZoneInfo(_get_editable_pond(profile, pond_id).time_zone)
    # Reading takes seconds for a large file, so the connection returns to the pool meanwhile.
    db_session.commit()
    parsed_rows, response = _read_file(profile, pond_id, file, options, zone)

    if query.dry_run:
        new_tests = select_new_tests(pond_id, parsed_rows, zone)
    else:
        # The lock keeps a concurrent import of the same file from passing the duplicate check too.
        lock_profiles(profile.id)
        _get_editable_pond(profile, pond_id)
        new_tests = select_new_tests(pond_id, parsed_rows, zone)
        insert_tests(profile.id, pond_id, new_tests)
    db_session.commit()

    listed_rows = parsed_rows[: query.max_tests]
    response.water_tests = [ImportedWaterTest.model_validate(row.test) for row in listed_rows]
    response.new_count = len(new_tests)
    response.duplicate_count = len(parsed_rows) - len(new_tests)
    return response


def _read_file(
    profile: Profile, pond_id: UUID, file: IO[bytes], options: ImportOptions, zone: ZoneInfo
) -> tuple[list[ParsedRow], ImportResponse]:
    """Return the readable rows, and a response without tests. The cells are freed on return."""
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
    return parsed_rows, ImportResponse(
        water_tests=[],
        row_errors=[result for result in results if isinstance(result, ImportRowError)],
        new_count=0,
        duplicate_count=0,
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
