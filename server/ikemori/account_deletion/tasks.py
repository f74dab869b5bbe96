import logging

from celery import shared_task
from sqlalchemy.exc import SQLAlchemyError

from ikemori.account_deletion import service
from ikemori.core.database import db_session

logger = logging.getLogger(__name__)


@shared_task
def purge_closed_accounts() -> None:
    for profile_id in service.list_purgeable_profile_ids():
        try:
            service.purge_account(profile_id)
        except (OSError, SQLAlchemyError):
            # One account that cannot be purged must not block the others.
            logger.exception("Purging profile %s failed", profile_id)
            db_session.rollback()
