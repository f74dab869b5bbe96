"""Lookups that answer 404 for the records of another account."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import contains_eager

from ikemori.core.database import db_session
from ikemori.core.errors import NotFoundError
from ikemori.devices.models import Device, Gateway
from ikemori.ponds.models import Pond

_SELECT_OWN_POND = select(Pond).filter_by(id=bindparam("id"), owner_id=bindparam("owner_id"))


def get_own_pond(owner_id: UUID, pond_id: UUID) -> Pond:
    if pond := db_session.scalar(_SELECT_OWN_POND, {"id": pond_id, "owner_id": owner_id}):
        return pond
    raise NotFoundError("pond", pond_id)


def get_own_gateway(owner_id: UUID, gateway_id: UUID) -> Gateway:
    if gateway := db_session.scalar(select(Gateway).filter_by(id=gateway_id, owner_id=owner_id)):
        return gateway
    raise NotFoundError("gateway", gateway_id)


def get_own_device(owner_id: UUID, device_id: UUID) -> Device:
    statement = (
        select(Device)
        .join(Device.gateway)
        .options(contains_eager(Device.gateway))
        .where(Device.id == device_id, Gateway.owner_id == owner_id)
    )
    if device := db_session.scalar(statement):
        return device
    raise NotFoundError("device", device_id)
