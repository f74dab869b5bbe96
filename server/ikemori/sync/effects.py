"""What a push causes in other features."""

from collections.abc import Collection
from uuid import UUID

from ikemori.devices.pairing import release_pond_devices
from ikemori.transfers.closing import close_koi_offers


def apply_push_effects(
    owner_id: UUID, removed_koi_ids: Collection[UUID], deleted_pond_ids: Collection[UUID]
) -> None:
    """React to koi that died or were deleted, and to deleted ponds.

    Runs in the transaction of the push, under the owner's profile lock, before the push writes or
    deletes any row. It must not commit, and must leave network calls to `run_after_commit`.
    An id can name a record that has no row, because a phone deleted it before it was stored.
    """
    if removed_koi_ids:
        close_koi_offers(removed_koi_ids)
    release_pond_devices(deleted_pond_ids)
