"""Validates one operation of a push."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic import BaseModel, ValidationError
from pydantic_core import to_json

from ikemori.core.errors import ApiError, convert_validation_error
from ikemori.sync.record_types import RECORD_TYPES, REFERENCES_FROM, Model, Reference
from ikemori.sync.schemas import FIELDS_SCHEMAS, Action, Operation


@dataclass(frozen=True)
class ValidOperation:
    id: UUID
    action: Action
    model: Model
    record_id: UUID
    # By column name: every writable column for a create, the given ones for an update.
    values: dict[str, Any]
    given_columns: set[str]
    revision: int | None

    def list_targets(self) -> list[tuple[Reference, UUID]]:
        """Return the id of each record that `values` refers to."""
        return [
            (reference, target_id)
            for reference in REFERENCES_FROM[self.model]
            if (target_id := self.values.get(reference.column))
        ]


def parse_operation(raw_operation: object) -> ValidOperation | ApiError:
    """Return the validated operation, or the 422 with which it fails."""
    try:
        operation = Operation.model_validate(raw_operation)
        definition = RECORD_TYPES[operation.record_type]
        if definition.fields_schema is None:
            return ApiError(422, "readOnlyRecord", f"{operation.record_type} is read-only")
        values, given_columns = _parse_fields(operation)
    except ValidationError as error:
        return convert_validation_error(error)
    return ValidOperation(
        id=operation.id,
        action=operation.action,
        model=definition.model,
        record_id=operation.record_id,
        values=values,
        given_columns=given_columns,
        revision=operation.revision,
    )


def get_raw_operation_id(raw_operation: object) -> str:
    operation_id = raw_operation.get("id") if isinstance(raw_operation, dict) else None
    return operation_id if isinstance(operation_id, str) else ""


def _parse_fields(operation: Operation) -> tuple[dict[str, Any], set[str]]:
    """Return the column values, and the names of those that are not defaults."""
    if operation.action == "delete":
        return {}, set()
    # Strict JSON mode reads ids and dates from strings, but not `true` or "7" as a number.
    schema = FIELDS_SCHEMAS[operation.record_type, operation.action]
    fields = schema.model_validate_json(to_json(operation.fields), strict=True)
    values = {
        name: _convert_to_column_value(value)
        for name, value in fields
        if operation.action == "create" or name in fields.model_fields_set
    }
    return values, fields.model_fields_set


def _convert_to_column_value(value: object) -> object:
    return value.model_dump(mode="json", by_alias=True) if isinstance(value, BaseModel) else value
