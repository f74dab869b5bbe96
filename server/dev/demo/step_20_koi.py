"""Ten living koi and one deceased, with measurements, history and a three-generation family."""

from datetime import date, timedelta
from math import exp
from typing import NamedTuple
from uuid import uuid4

from sqlalchemy import select

from ikemori.accounts.models import Profile
from ikemori.accounts.revisions import save_records
from ikemori.core.database import db_session, get_current_time
from ikemori.koi.models import HistoryEvent, HistoryEventType, Koi, Measurement, Sex
from ikemori.ponds.models import Pond

MEASUREMENT_INTERVAL_DAYS = 182
GROWTH_RATE_PER_YEAR = 0.42


class DemoKoi(NamedTuple):
    name: str
    variety: str
    sex: Sex
    age_years: int
    length_cm: float
    breeder: str
    pond_name: str = "Garden"


# In the order of the koi list, which starts with the last added.
DEMO_KOI = [
    DemoKoi("Hana", "kohaku", "f", 6, 58, "Demo Koi Garden"),
    DemoKoi("Sumi", "showa", "m", 5, 54, "Red Maple Koi"),
    DemoKoi("Kinta", "yamabukiOgon", "m", 7, 62, "Golden Scale Fisheries"),
    DemoKoi("Aoi", "asagi", "f", 4, 46, "Snow Valley Koi Farm"),
    DemoKoi("Momiji", "taishoSanke", "f", 2, 44, "Demo Koi Garden", "Quarantine"),
    DemoKoi("Maru", "tancho", "f", 3, 41, "Snow Valley Koi Farm", "Quarantine"),
    DemoKoi("Yuki", "shiroUtsuri", "m", 4, 49, "Red Maple Koi"),
    DemoKoi("Mochi", "chagoi", "f", 5, 68, "Golden Scale Fisheries"),
    DemoKoi("Riku", "taishoSanke", "m", 5, 47, "Red Maple Koi"),
    DemoKoi("Taro", "tancho", "m", 10, 55, "Snow Valley Koi Farm"),
    DemoKoi("Beni", "kohaku", "f", 11, 71, "Snow Valley Koi Farm"),
]

# Koi name, days before today, type and text.
DEMO_EVENTS: list[tuple[str, int, HistoryEventType, str]] = [
    ("Hana", 590, "note", "Spawned with Riku overnight. Moved the brushes to the fry tank."),
    ("Hana", 430, "treatment", "Split in the left pectoral fin cleaned. Healed in three weeks."),
    ("Hana", 120, "note", "The red has deepened and its edges are sharper than last year."),
    ("Sumi", 260, "note", "New black is coming through on the shoulder."),
    ("Mochi", 75, "note", "First to the surface, and now takes food from the hand."),
    ("Momiji", 8, "treatment", "Salt raised to 0.3 % over three days after flashing."),
    ("Maru", 20, "note", "Arrived in good condition. Four weeks of quarantine."),
]


def build_measurements(koi: Koi, demo_koi: DemoKoi, last_date: date) -> list[Measurement]:
    """Sample a von Bertalanffy curve that reaches `demo_koi.length_cm` on `last_date`."""
    final_share = 1 - exp(-GROWTH_RATE_PER_YEAR * demo_koi.age_years)
    measurements = []
    for index in range(demo_koi.age_years * 2 - 1):
        measured_on = last_date - timedelta(days=index * MEASUREMENT_INTERVAL_DAYS)
        if koi.acquired_on and measured_on < koi.acquired_on:
            break
        # Koi grow little in winter, so every second measurement lies above the curve.
        age_years = demo_koi.age_years - index / 2 + (0.3 if index % 2 else 0)
        share = 1 - exp(-GROWTH_RATE_PER_YEAR * age_years)
        length_cm = round(demo_koi.length_cm * share / final_share * 2) / 2
        is_weighed = koi.sex == "f"
        measurements.append(
            Measurement(
                koi_id=koi.id,
                date=measured_on,
                length_cm=length_cm,
                weight_g=int(round(0.0156 * length_cm**3, -1)) if is_weighed else None,
                method="manual" if index % 3 else "photo",
            )
        )
    return measurements


def seed_demo_data(profile: Profile) -> None:
    today = get_current_time().date()
    statement = select(Pond).where(Pond.owner_id == profile.id)
    pond_ids = {pond.name: pond.id for pond in db_session.scalars(statement)}
    koi_by_name = {
        demo_koi.name: Koi(
            id=uuid4(),
            created_at=get_current_time() - timedelta(minutes=index),
            pond_id=pond_ids[demo_koi.pond_name],
            name=demo_koi.name,
            variety=demo_koi.variety,
            sex=demo_koi.sex,
            birth_year=today.year - demo_koi.age_years,
            breeder=demo_koi.breeder,
            acquired_on=today - timedelta(days=(demo_koi.age_years - 1) * 365 + 30),
        )
        for index, demo_koi in enumerate(DEMO_KOI)
    }
    beni, hana, riku, momiji = (koi_by_name[name] for name in ("Beni", "Hana", "Riku", "Momiji"))
    beni.status = "deceased"
    beni.died_on = today - timedelta(days=200)
    koi_by_name["Maru"].acquired_on = today - timedelta(days=20)
    koi_by_name["Sumi"].traits = ["ginrin"]
    save_records(profile.id, list(koi_by_name.values()))
    db_session.flush()

    hana.mother_id, hana.father_id = beni.id, koi_by_name["Taro"].id
    momiji.mother_id, momiji.father_id = hana.id, riku.id
    riku.external_mother = {"name": "Ume", "variety": "taishoSanke"}

    for demo_koi in DEMO_KOI:
        koi = koi_by_name[demo_koi.name]
        last_date = (koi.died_on or today) - timedelta(days=13)
        save_records(profile.id, build_measurements(koi, demo_koi, last_date))

    events = [
        HistoryEvent(
            koi_id=koi_by_name[name].id,
            date=today - timedelta(days=day_count),
            type=event_type,
            text=text,
        )
        for name, day_count, event_type, text in DEMO_EVENTS
    ]
    move = HistoryEvent(
        koi_id=momiji.id,
        date=today - timedelta(days=9),
        type="move",
        text="Quarantine",
        from_pond_id=pond_ids["Garden"],
        pond_id=pond_ids["Quarantine"],
    )
    save_records(profile.id, [*events, move])
