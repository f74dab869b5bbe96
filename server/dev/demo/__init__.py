"""Demo data. Each `step_*` module has `seed_demo_data(profile)`; they run in name order."""

from importlib import import_module
from pkgutil import iter_modules

from sqlalchemy import select

from ikemori.accounts.models import Profile
from ikemori.core.database import db_session

DEMO_EMAIL = "demo@ikemori.test"


def seed_demo_account() -> None:
    """Create the demo account and its data, unless the account exists."""
    if db_session.scalar(select(Profile.id).where(Profile.email == DEMO_EMAIL)):
        return
    profile = Profile(email=DEMO_EMAIL, display_name="Demo Koi Garden", plan="premium")
    db_session.add(profile)
    db_session.flush()
    for module in iter_modules(__path__):
        if module.name.startswith("step_"):
            import_module(f"{__name__}.{module.name}").seed_demo_data(profile)
            db_session.flush()
    db_session.commit()
