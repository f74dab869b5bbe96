"""The messages of push and pull. The variants for each record type are built from RECORD_TYPES."""

from typing import Annotated, Any, Literal, Union, get_args
from uuid import UUID

from pydantic import BaseModel, Field, GetPydanticSchema, RootModel, create_model
from pydantic_core import core_schema

from ikemori.accounts.models import RecordType
from ikemori.accounts.schemas import SyncedRecordResponse
from ikemori.core.errors import ErrorResponse
from ikemori.core.schemas import QuerySchema, RequestSchema, ResponseSchema
from ikemori.sync.record_types import RECORD_TYPES

MAX_OPERATIONS_PER_PUSH = 500
MAX_REVISION = 2**53 - 1

Action = Literal["create", "update", "delete"]


class Operation(RequestSchema):
    """An operation whose `fields` are yet to be validated with one of `FIELDS_SCHEMAS`."""

    id: UUID
    action: Action
    record_type: RecordType
    record_id: UUID
    fields: Any = None
    revision: int | None = Field(
        default=None,
        strict=True,
        ge=0,
        le=MAX_REVISION,
        description="Only for a record returned after a restore: the revision of `fields`.",
    )


class Change(ResponseSchema):
    record_type: RecordType
    record_id: UUID
    record: Any
    revision: int


def _create_literal(value: str) -> Any:
    return Literal[value]


def _create_nullable(schema: type[BaseModel]) -> Any:
    return schema | None


def _create_update_schema(name: str, fields_schema: type[RequestSchema]) -> type[RequestSchema]:
    """Return `fields_schema` with every field optional. Null is valid only where it already is."""
    fields: dict[str, Any] = {
        field_name: (field.rebuild_annotation(), Field(default=None, alias=field.alias))
        for field_name, field in fields_schema.model_fields.items()
    }
    return create_model(name, __base__=RequestSchema, **fields)


def _create_fields_schemas() -> dict[tuple[RecordType, Action], type[RequestSchema]]:
    schemas: dict[tuple[RecordType, Action], type[RequestSchema]] = {}
    for record_type, definition in RECORD_TYPES.items():
        if fields_schema := definition.fields_schema:
            name = f"{definition.model.__name__}UpdateFields"
            schemas[record_type, "create"] = fields_schema
            schemas[record_type, "update"] = _create_update_schema(name, fields_schema)
    return schemas


def _create_operation_variant(record_type: RecordType, action: Action) -> type[BaseModel]:
    ignored_fields = (dict[str, Any] | None, Field(default=None, description="Ignored."))
    fields: Any = FIELDS_SCHEMAS.get((record_type, action), ignored_fields)
    return create_model(
        f"{RECORD_TYPES[record_type].model.__name__}{action.title()}Operation",
        __base__=Operation,
        action=_create_literal(action),
        record_type=_create_literal(record_type),
        fields=fields,
    )


def _create_union_schema(name: str, variants: list[type[BaseModel]]) -> type[BaseModel]:
    """Return a union that has its own `name` in the OpenAPI file."""
    union: Any = Union[tuple(variants)]  # noqa: UP007
    return create_model(name, __base__=RootModel, root=union)


def _document_as(schema: type[BaseModel]) -> GetPydanticSchema:
    """Describe a value as `schema` in the OpenAPI file, and pass it through unvalidated."""
    return GetPydanticSchema(
        get_pydantic_core_schema=lambda _source, handler: core_schema.json_or_python_schema(
            json_schema=handler.generate_schema(schema),
            python_schema=core_schema.any_schema(),
            serialization=core_schema.simple_ser_schema("any"),
        )
    )


FIELDS_SCHEMAS = _create_fields_schemas()
CHANGE_SCHEMAS = {
    record_type: create_model(
        f"{definition.model.__name__}Change",
        __base__=Change,
        record_type=_create_literal(record_type),
        record=_create_nullable(definition.record_schema),
    )
    for record_type, definition in RECORD_TYPES.items()
}
SyncOperation = _create_union_schema(
    "SyncOperation",
    [
        _create_operation_variant(record_type, action)
        for record_type, definition in RECORD_TYPES.items()
        if definition.fields_schema
        for action in get_args(Action)
    ],
)
SyncChange = _create_union_schema("SyncChange", list(CHANGE_SCHEMAS.values()))
SyncRecord = _create_union_schema(
    "SyncRecord", [definition.record_schema for definition in RECORD_TYPES.values()]
)


class PushQuery(QuerySchema):
    epoch: str | None = Field(
        default=None,
        description="The epoch of the last pull. Another one is refused with 409 `epochChanged`.",
    )


class PushRequest(RequestSchema):
    # Each operation is validated when it is applied, so that an invalid one fails alone.
    operations: list[Annotated[object, _document_as(SyncOperation)]] = Field(
        max_length=MAX_OPERATIONS_PER_PUSH
    )


class OperationResult(ResponseSchema):
    id: str = Field(description="The id of the operation, or an empty string if it had none.")
    status: int = Field(description="200, or the 4xx status of `error`.")
    record: Annotated[SyncedRecordResponse, _document_as(SyncRecord)] | None = Field(
        description="The stored record. Null if it is deleted or the operation failed."
    )
    error: ErrorResponse | None


class PushResponse(ResponseSchema):
    results: list[OperationResult]
    revision: int = Field(description="The account's revision after the push.")


class PullQuery(QuerySchema):
    cursor: int = Field(default=0, ge=0, le=MAX_REVISION)


class PullResponse(ResponseSchema):
    changes: list[Annotated[Change, _document_as(SyncChange)]]
    cursor: int
    has_more: bool
    epoch: str = Field(description="Changes when a backup is restored, which voids the cursor.")
    backup_revision: int | None = Field(
        description="The last revision that the restored backup held. Null if there was none."
    )
