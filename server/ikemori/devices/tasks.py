import logging
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from ikemori.core.database import db_session
from ikemori.core.errors import NotFoundError
from ikemori.devices import readings, service
from ikemori.devices.models import Gateway

logger = logging.getLogger(__name__)

CHECK_INTERVAL = timedelta(seconds=30)
PONDS_PER_BATCH = 50


# A task that has waited a whole interval is dropped, because a newer one is queued behind it.
@shared_task(expires=CHECK_INTERVAL.seconds)
def check_equipment() -> None:
    """Queue the check of every pond that has equipment, the longest unchecked first."""
    statement = select(Gateway.pond_id).order_by(Gateway.checked_at)
    pond_ids = [str(pond_id) for pond_id in dict.fromkeys(db_session.scalars(statement))]
    db_session.close()
    for start in range(0, len(pond_ids), PONDS_PER_BATCH):
        check_ponds.delay(pond_ids[start : start + PONDS_PER_BATCH])


@shared_task(expires=CHECK_INTERVAL.seconds)
def check_ponds(pond_ids: list[str]) -> None:
    for pond_id in pond_ids:
        try:
            service.check_pond(UUID(pond_id))
        except NotFoundError:
            logger.info("Pond %s was deleted before its check", pond_id)
        except Exception:
            # One pond's failure must not leave the others unchecked.
            logger.exception("Check of pond %s failed", pond_id)
        finally:
            db_session.close()


@shared_task
def downsample_readings() -> None:
    readings.downsample_readings()
