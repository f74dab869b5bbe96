"""Custom control panels. After a downgrade they can still be used and deleted."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select

from ikemori.accounts.models import Profile
from ikemori.core.database import db_session
from ikemori.core.errors import ApiError, NotFoundError
from ikemori.devices.models import Device, Gateway, Panel
from ikemori.devices.schemas import PanelFields

MAX_PANELS = 20

_SELECT_PANELS = select(Panel).filter_by(owner_id=bindparam("owner_id")).order_by(Panel.created_at)


def list_panels(owner_id: UUID) -> Sequence[Panel]:
    return db_session.scalars(_SELECT_PANELS, {"owner_id": owner_id}).all()


def create_panel(profile: Profile, fields: PanelFields) -> Panel:
    if len(list_panels(profile.id)) >= MAX_PANELS:
        raise ApiError(422, "tooManyPanels", f"An account has at most {MAX_PANELS} panels")
    return _save_panel(profile, Panel(owner_id=profile.id), fields)


def replace_panel(profile: Profile, panel_id: UUID, fields: PanelFields) -> Panel:
    return _save_panel(profile, _lock_own_panel(profile.id, panel_id), fields)


def delete_panel(owner_id: UUID, panel_id: UUID) -> None:
    db_session.delete(_lock_own_panel(owner_id, panel_id))
    db_session.commit()


def _save_panel(profile: Profile, panel: Panel, fields: PanelFields) -> Panel:
    if profile.plan != "premium":
        raise ApiError(402, "premiumRequired", "Panels need the premium plan", {"limit": "panels"})
    statement = select(Device.id).join(Gateway).where(Gateway.owner_id == profile.id)
    if unknown_ids := set(fields.device_ids) - set(db_session.scalars(statement)):
        raise NotFoundError("device", unknown_ids.pop())
    panel.name = fields.name
    panel.device_ids = list(dict.fromkeys(fields.device_ids))
    db_session.add(panel)
    db_session.commit()
    return panel


def _lock_own_panel(owner_id: UUID, panel_id: UUID) -> Panel:
    statement = select(Panel).filter_by(id=panel_id, owner_id=owner_id).with_for_update()
    if panel := db_session.scalar(statement):
        return panel
    raise NotFoundError("panel", panel_id)
