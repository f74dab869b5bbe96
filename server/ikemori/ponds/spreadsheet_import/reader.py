"""Decides how the columns of a table are read, then reads its rows into water tests."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time
from functools import cache
from typing import NamedTuple
from zoneinfo import ZoneInfo

from ikemori.core.errors import ApiError
from ikemori.core.translations import Language
from ikemori.ponds.spreadsheet_import import dates, values
from ikemori.ponds.spreadsheet_import.fields import (
    VALUE_FIELDS,
    CellError,
    DateOrder,
    ImportField,
    Unit,
)
from ikemori.ponds.spreadsheet_import.files import Table, check_row_count
from ikemori.ponds.spreadsheet_import.headers import (
    Row,
    map_columns,
    normalize_header,
    split_header,
)
from ikemori.ponds.spreadsheet_import.schemas import (
    ImportColumn,
    ImportOptions,
    ImportQuestion,
    ImportRowError,
)
from ikemori.ponds.water_rules import WaterParameter

# A test without a time is placed at noon, where it keeps its date in the most time zones.
DEFAULT_TIME = time(12)
MAX_QUOTED_LENGTH = 60


class ParsedTest(NamedTuple):
    """A tenth of the size of an `ImportedWaterTest`. The values are in `VALUE_FIELDS` order."""

    taken_at: datetime
    note: str | None
    temp_c: float | None
    ph: float | None
    ammonia_mg_l: float | None
    nitrite_mg_l: float | None
    nitrate_mg_l: float | None
    kh_dh: float | None
    gh_dh: float | None


@dataclass(frozen=True, slots=True)
class ParsedRow:
    test: ParsedTest
    # The date in the pond's time zone if the row has no time, and otherwise None.
    day: date | None


class TableReader:
    """Reads the rows of `table` under the detected layout and the keeper's `options`."""

    def __init__(
        self,
        table: Table,
        options: ImportOptions,
        language: Language,
        now: datetime,
        zone: ZoneInfo,
    ) -> None:
        self.headers, self.rows = split_header(table.rows)
        check_row_count(len(self.rows))
        if not self.rows:
            raise ApiError(422, "emptySpreadsheet", "file has no data rows")
        self._year = options.year
        self._now = now
        self._zone = zone
        # A date is parsed in several passes, and a log repeats the same few readings.
        self._parse_date_cell = cache(dates.parse_date_cell)
        self._parse_value = cache(values.parse_value)
        self._column_count = max(len(self.headers), *(len(row.cells) for row in self.rows))
        self._max_width = self._find_max_width() if table.is_delimited_text else self._column_count
        self._mapping = self._build_mapping(options)
        self._units = {
            field: options.units.get(field) or self._detect_unit(field)
            for field in VALUE_FIELDS
            if field in self._mapping
        }
        # Only Japanese keepers write a two-digit year first.
        orders: list[DateOrder] = ["dayFirst", "monthFirst"]
        if language == "ja":
            orders.append("yearFirst")
        date_cells = map(self._parse_date_cell, self._list_cells("takenAt"))
        self.date_order = options.date_order or dates.detect_date_order(date_cells, orders)
        self._orders = [self.date_order] if self.date_order else orders

    def read_rows(self, rows: Iterable[Row]) -> list[ParsedRow | ImportRowError]:
        return [self._read_row(row) for row in rows]

    def describe_columns(self) -> list[ImportColumn]:
        fields = {index: field for field, index in self._mapping.items()}
        units = {self._mapping[field]: unit for field, unit in self._units.items()}
        choices = {self._mapping[field]: list(values.UNIT_FACTORS[field]) for field in self._units}
        columns = [
            ImportColumn(
                index=index,
                header=self._get_header(index)[:MAX_QUOTED_LENGTH],
                sample=self._find_sample(index),
                field=fields.get(index),
                unit=units.get(index),
                unit_choices=choices.get(index, []),
            )
            for index in range(self._column_count)
        ]
        return [column for column in columns if column.header or column.sample or column.field]

    def list_questions(self) -> list[ImportQuestion]:
        questions = []
        if "takenAt" not in self._mapping:
            questions.append(ImportQuestion(option="columnMapping", field="takenAt", example=""))
        if not self._units:
            questions.append(ImportQuestion(option="columnMapping", field=None, example=""))
        ambiguous, yearless = [], []
        for text in self._list_cells("takenAt"):
            readings = dates.list_distinct_readings(self._parse_date_cell(text), self._orders)
            if len(readings) > 1:
                ambiguous.append(text.strip())
            if any(not parts.year for parts in readings):
                yearless.append(text.strip())
        if ambiguous:
            example = ambiguous[0]
            questions.append(ImportQuestion(option="dateOrder", field="takenAt", example=example))
        if yearless and self._year is None:
            questions.append(ImportQuestion(option="year", field="takenAt", example=yearless[0]))
        for field, unit in self._units.items():
            if unit is None and values.UNIT_FACTORS[field]:
                example = self._find_sample(self._mapping[field])
                questions.append(ImportQuestion(option="units", field=field, example=example))
        return questions

    def _find_max_width(self) -> int:
        """Return the header's width, plus the blank cells with which the usual row ends."""
        [(usual_width, _count)] = Counter(len(row.cells) for row in self.rows).most_common(1)
        if not self.headers:
            return usual_width
        extra_cells = (row.cells[len(self.headers) :] for row in self.rows)
        has_extra_text = any("".join(cells).strip() for cells in extra_cells)
        return len(self.headers) if has_extra_text else max(len(self.headers), usual_width)

    def _build_mapping(self, options: ImportOptions) -> dict[ImportField, int]:
        chosen = {field: i for field, i in options.column_mapping.items() if i is not None}
        indexes = list(chosen.values())
        if len(set(indexes)) < len(indexes) or max(indexes, default=0) >= self._column_count:
            message = f"options.columnMapping needs distinct columns below {self._column_count}"
            raise ApiError(422, "invalidInput", f"{message}, got {indexes}")
        detected = {
            field: index
            for field, index in map_columns(self.headers).items()
            if field not in options.column_mapping and index not in indexes
        }
        return detected | chosen

    def _detect_unit(self, field: WaterParameter) -> Unit | None:
        header = normalize_header(self._get_header(self._mapping[field]))
        if unit := values.find_unit(field, header):
            return unit
        is_ambiguous = values.is_unit_ambiguous(field, self._list_cells(field))
        return None if is_ambiguous else values.get_metric_unit(field)

    def _get_header(self, index: int) -> str:
        return self.headers[index] if index < len(self.headers) else ""

    def _list_cells(self, field: ImportField) -> Sequence[str]:
        index = self._mapping.get(field)
        return [row.get_cell(index) for row in self.rows]

    def _find_sample(self, index: int) -> str:
        cells = (row.get_cell(index).strip() for row in self.rows)
        return next(filter(None, cells), "")[:MAX_QUOTED_LENGTH]

    def _read_row(self, row: Row) -> ParsedRow | ImportRowError:
        try:
            return self._parse_row(row)
        except CellError as error:
            return ImportRowError(
                line=row.line,
                code=error.code,
                field=error.field,
                value=error.value.strip()[:MAX_QUOTED_LENGTH],
                message=str(error),
            )

    def _parse_row(self, row: Row) -> ParsedRow:
        if len(row.cells) > self._max_width:
            # An unquoted decimal comma shifts every later value into the wrong column.
            reason = f"must have at most {self._max_width} cells"
            raise CellError("tooManyCells", None, ", ".join(row.cells), reason)
        taken_at, day = self._parse_instant(row)
        readings: dict[str, float | None] = dict.fromkeys(VALUE_FIELDS)
        for field, unit in self._units.items():
            readings[field] = self._parse_value(field, row.get_cell(self._mapping[field]), unit)
        if all(value is None for value in readings.values()):
            raise CellError("noValues", None, "", "must have at least one water value")
        note = values.parse_note(row.get_cell(self._mapping.get("note")))
        return ParsedRow(ParsedTest(taken_at, note, *readings.values()), day)

    def _parse_instant(self, row: Row) -> tuple[datetime, date | None]:
        text = row.get_cell(self._mapping.get("takenAt"))
        cell = self._parse_date_cell(text)
        day = dates.resolve_date(text, cell, self._orders, self._year)
        time_of_day = dates.parse_time_cell(row.get_cell(self._mapping.get("time")))
        time_of_day = time_of_day or cell.time_of_day
        clock = time_of_day or time()
        earliest = datetime.combine(day, clock, clock.tzinfo or self._zone)
        if earliest > self._now:
            raise CellError("futureDate", "takenAt", text, "must not be in the future")
        if time_of_day is not None:
            return earliest.astimezone(UTC), None
        return min(datetime.combine(day, DEFAULT_TIME, self._zone), self._now).astimezone(UTC), day
