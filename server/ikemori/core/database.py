"""The declarative base and the database session of the current app context."""

import logging
from collections.abc import Callable
from datetime import UTC, datetime
from typing import Any, ClassVar, Literal, cast

from flask import Flask, current_app, g
from sqlalchemy import BigInteger, DateTime, Double, Engine, MetaData, Text, create_engine, event
from sqlalchemy.engine import make_url
from sqlalchemy.orm import DeclarativeBase, Session, SessionTransaction
from werkzeug.local import LocalProxy

logger = logging.getLogger(__name__)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: DateTime(timezone=True),
        float: Double,
        int: BigInteger,
        str: Text,
        Literal: Text,
    }


def get_current_time() -> datetime:
    return datetime.now(UTC)


def create_database_engine(database_url: str) -> Engine:
    # SQLAlchemy maps the common `postgresql://` scheme to psycopg 3, which is not installed.
    url = make_url(database_url).set(drivername="postgresql+psycopg2")
    return create_engine(
        url,
        pool_pre_ping=True,
        pool_size=10,
        max_overflow=10,
        hide_parameters=True,
        connect_args={"connect_timeout": 5, "options": "-c timezone=UTC"},
    )


def init_database(app: Flask, database_url: str) -> None:
    app.extensions["engine"] = create_database_engine(database_url)
    app.teardown_appcontext(_close_session)


def get_engine() -> Engine:
    engine: Engine = current_app.extensions["engine"]
    return engine


def _get_session() -> Session:
    if "db_session" not in g:
        g.db_session = Session(get_engine(), expire_on_commit=False)
    session: Session = g.db_session
    return session


def _close_session(_error: BaseException | None) -> None:
    if session := g.pop("db_session", None):
        session.close()


db_session = cast(Session, LocalProxy(_get_session))


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` when the current transaction commits. It must not use `db_session`."""
    db_session.info.setdefault("commit_callbacks", []).append(callback)


def run_after_rollback(callback: Callable[[], object]) -> None:
    """Call `callback` if the current transaction ends before a commit is attempted.

    A commit that raises may still have reached the database, so it does not call `callback`.
    """
    db_session.info.setdefault("rollback_callbacks", []).append(callback)


def _run_callbacks(callbacks: list[Callable[[], object]]) -> None:
    for callback in callbacks:
        try:
            callback()
        except Exception:
            # The transaction has ended, so a callback must not change the response.
            logger.exception("Transaction callback %r failed", callback)


@event.listens_for(Session, "before_commit")
def _discard_rollback_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info.pop("rollback_callbacks", None)


@event.listens_for(Session, "after_commit")
def _run_commit_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        _run_callbacks(session.info.pop("commit_callbacks", []))


@event.listens_for(Session, "after_transaction_end")
def _finish_transaction(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop("commit_callbacks", None)
        _run_callbacks(session.info.pop("rollback_callbacks", []))
