from uuid import UUID

from ikemori.core.errors import ApiError
from ikemori.sync.schemas import OperationResult


def push_operations(owner_id: UUID, raw_operations: list[object]) -> list[OperationResult]:
    raise ApiError(503, "serviceUnavailable", "Push is not available")
