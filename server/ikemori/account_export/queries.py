"""The export's queries. Columns are listed, to exclude credentials and other accounts' data."""

from typing import Any
from uuid import UUID

from sqlalchemy import BindParameter, Select, select

from ikemori.advisor.models import AdvisorMessage, AdvisorThread
from ikemori.alerts.models import Alert
from ikemori.billing.models import Subscription
from ikemori.breeding.models import PairingResult
from ikemori.core.database import Base
from ikemori.devices.models import Device, DeviceRun, Gateway, HourlyReading, Panel, Schedule
from ikemori.energy.models import EnergySettings
from ikemori.inbox.models import InboxMessage, InboxThread, Report
from ikemori.market.models import Listing
from ikemori.ponds.models import Pond
from ikemori.studio.models import StudioCard
from ikemori.transfers.models import Transfer

Queries = dict[str, Select[*tuple[Any, ...]]]


def build_export_queries(profile_id: BindParameter[UUID]) -> Queries:
    return {
        **_build_assistant_queries(profile_id),
        **_build_market_queries(profile_id),
        **_build_equipment_queries(profile_id),
        "subscription": _select_columns(Subscription, "source expires_at is_active").where(
            Subscription.profile_id == profile_id
        ),
    }


def _select_columns(model: type[Base], column_names: str) -> Select[*tuple[Any, ...]]:
    return select(*(getattr(model, name) for name in column_names.split()))


def _build_assistant_queries(profile_id: BindParameter[UUID]) -> Queries:
    is_own_thread = AdvisorThread.owner_id == profile_id
    return {
        "advisorThread": _select_columns(AdvisorThread, "id title updated_at").where(is_own_thread),
        "advisorMessage": _select_columns(
            AdvisorMessage,
            "id thread_id created_at role headline text steps needs_vet photo_id koi_id water_test",
        )
        .join(AdvisorThread)
        .where(is_own_thread)
        .order_by(AdvisorMessage.position),
        "studioCard": _select_columns(
            StudioCard, "id koi_id created_at code name variety sex birth_year length_cm is_public"
        ).where(StudioCard.owner_id == profile_id),
        "pairingResult": _select_columns(
            PairingResult, "id created_at analysis reasoning image_url"
        ).where(PairingResult.owner_id == profile_id),
    }


def _build_market_queries(profile_id: BindParameter[UUID]) -> Queries:
    is_own_thread = (InboxThread.buyer_id == profile_id) | (InboxThread.seller_id == profile_id)
    transfer_columns = "id created_at status koi_name variety"
    return {
        "listing": _select_columns(
            Listing, "id koi_id created_at status name price currency town country description"
        ).where(Listing.seller_id == profile_id),
        "inboxMessage": _select_columns(InboxMessage, "thread_id created_at text")
        .add_columns((InboxMessage.sender_id == profile_id).label("is_own"))
        .add_columns(Listing.name.label("listing_name"))
        .join(InboxThread, InboxThread.id == InboxMessage.thread_id)
        .join(Listing, Listing.id == InboxThread.listing_id)
        .where(is_own_thread)
        .order_by(InboxMessage.thread_id, InboxMessage.number),
        "report": _select_columns(Report, "id created_at reason text").where(
            Report.reporter_id == profile_id
        ),
        # The other party's address is left out: the sender may never have known it.
        "sentTransfer": _select_columns(Transfer, transfer_columns).where(
            Transfer.from_id == profile_id
        ),
        "receivedTransfer": _select_columns(Transfer, transfer_columns).where(
            Transfer.to_id == profile_id
        ),
    }


def _build_equipment_queries(profile_id: BindParameter[UUID]) -> Queries:
    is_own_gateway = Gateway.owner_id == profile_id
    is_own_pond = Pond.owner_id == profile_id
    return {
        "gateway": _select_columns(Gateway, "id pond_id created_at kind name last_seen").where(
            is_own_gateway
        ),
        "device": _select_columns(
            Device,
            "id gateway_id channel name mode follows_price target_temp_c has_thermostat"
            " grams_per_second litres_per_minute refill_below_pct",
        )
        .join(Gateway)
        .where(is_own_gateway),
        "schedule": _select_columns(Schedule, "id device_id cron action max_price_per_kwh grams")
        .join(Device, Device.id == Schedule.device_id)
        .join(Gateway, Gateway.id == Device.gateway_id)
        .where(is_own_gateway),
        "deviceRun": _select_columns(
            DeviceRun, "pond_id device_id started_at ends_at litres_per_minute"
        )
        .join(Pond)
        .where(is_own_pond)
        .order_by(DeviceRun.started_at),
        "hourlyReading": _select_columns(HourlyReading, "gateway_id at temp_c level_pct power_w")
        .join(Gateway)
        .where(is_own_gateway)
        .order_by(HourlyReading.gateway_id, HourlyReading.at),
        "panel": _select_columns(Panel, "id name device_ids").where(Panel.owner_id == profile_id),
        "alert": _select_columns(Alert, "pond_id at cause source_name value ack_at resolved_at")
        .where(Alert.owner_id == profile_id)
        .order_by(Alert.at),
        "energySettings": select(*EnergySettings.__table__.columns).join(Pond).where(is_own_pond),
    }
