from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, field_validator

from ikemori.core.realtime import SocketEvent
from ikemori.core.schemas import MAX_YEAR, MIN_YEAR, QuerySchema, RequestSchema, ResponseSchema
from ikemori.media.uploads import UploadedFile
from ikemori.ponds.schemas import WaterValuesResponse
from ikemori.ponds.spreadsheet_import.fields import (
    DateOrder,
    ImportField,
    RowErrorCode,
    Unit,
)
from ikemori.ponds.spreadsheet_import.values import UNIT_FACTORS
from ikemori.ponds.water_rules import WaterParameter


class ImportOptions(RequestSchema):
    """The keeper's corrections. Whatever is absent is detected from the file."""

    column_mapping: dict[ImportField, Annotated[int, Field(ge=0)] | None] = Field(
        default={}, description="The zero-based column of a field, or null to leave it out."
    )
    units: dict[WaterParameter, Unit] = Field(default={})
    date_order: DateOrder | None = None
    year: Annotated[int, Field(ge=MIN_YEAR, le=MAX_YEAR)] | None = Field(
        default=None, description="The year of every date that has none."
    )
    sheet_index: Annotated[int, Field(ge=0)] | None = None

    @field_validator("units")
    @classmethod
    def check_units(cls, units: dict[WaterParameter, Unit]) -> dict[WaterParameter, Unit]:
        for field, unit in units.items():
            if unit not in UNIT_FACTORS[field]:
                raise ValueError(f"{unit} is not a unit of {field}")
        return units


class ImportForm(QuerySchema):
    file: UploadedFile
    options: ImportOptions = ImportOptions()


class ImportQuery(QuerySchema):
    dry_run: bool = False
    max_tests: Annotated[int, Field(ge=0)] | None = Field(
        default=None, description="Truncates `waterTests` in the response, not the import."
    )


class ImportedWaterTest(WaterValuesResponse):
    note: str | None


class ImportRowError(ResponseSchema):
    line: int = Field(description="The one-based line of a CSV file, or row of a sheet.")
    code: RowErrorCode
    field: ImportField | None
    value: str
    message: str


class ImportColumn(ResponseSchema):
    index: int
    header: str
    sample: str = Field(description="The first cell of the column that is not blank.")
    field: ImportField | None
    unit: Unit | None
    unit_choices: list[Unit]


class ImportQuestion(ResponseSchema):
    """An option that must be set before the affected rows can be read."""

    option: Literal["columnMapping", "units", "dateOrder", "year"]
    field: ImportField | None
    example: str


class ImportResponse(ResponseSchema):
    water_tests: list[ImportedWaterTest] = Field(description="Every readable row, in file order.")
    row_errors: list[ImportRowError]
    new_count: int
    duplicate_count: int = Field(description="Readable rows that the pond already holds.")
    columns: list[ImportColumn]
    date_order: DateOrder | None = Field(description="Null if no date depends on it, or unknown.")
    questions: list[ImportQuestion]
    sheet_names: list[str]
    sheet_index: int


class ImportProgressEvent(SocketEvent):
    pond_id: UUID
    read_row_count: int
    total_row_count: int
