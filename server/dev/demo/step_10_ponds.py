"""Two ponds: "Garden" with a year of weekly tests, and "Quarantine" with a falling KH."""

import math
import random
from datetime import datetime, timedelta

from ikemori.accounts.models import Profile
from ikemori.accounts.revisions import save_records
from ikemori.core.database import db_session, get_current_time
from ikemori.ponds.models import FeedingPlan, Pond, WaterTest

TIME_ZONE = "Europe/Berlin"
# A nitrite peak while the filter catches up in spring: mg/L by age in weeks.
NITRITE_PEAK = {10: 0.08, 9: 0.22, 8: 0.6, 7: 0.38, 6: 0.2, 5: 0.12, 4: 0.08}
# Age in days, temperature, pH, nitrate and KH.
QUARANTINE_VALUES = [
    (31, 20.0, 7.8, 5, 6),
    (24, 20.5, 7.7, 10, 6),
    (17, 21.0, 7.6, 15, 5),
    (10, 21.5, 7.4, 20, 4),
    (3, 21.5, 7.3, 25, 3),
]


def build_garden_tests(pond: Pond, now: datetime) -> list[WaterTest]:
    """Return a year of tests whose seasons end in early summer, whatever the date of `now`."""
    generator = random.Random(1)
    tests = []
    for age_weeks in range(52):
        temp_c = 14 + 9 * math.cos(2 * math.pi * (age_weeks + 7.5) / 52)
        nitrite_mg_l = NITRITE_PEAK.get(age_weeks, generator.choice([0, 0.02, 0.05]))
        tests.append(
            WaterTest(
                pond_id=pond.id,
                taken_at=now - timedelta(weeks=age_weeks, days=2),
                temp_c=round(temp_c + generator.uniform(-0.5, 0.5), 1),
                ph=round(generator.uniform(7.5, 7.8), 1),
                ammonia_mg_l=0.25 if age_weeks in (9, 10) else 0,
                nitrite_mg_l=nitrite_mg_l,
                nitrate_mg_l=5 * round((temp_c + generator.uniform(0, 10)) / 5),
                kh_dh=generator.choice([5, 6, 6, 7]),
                gh_dh=generator.choice([7, 8, 8]),
                note="The filter is still waking up after winter." if age_weeks == 8 else None,
            )
        )
    return tests


def build_quarantine_tests(pond: Pond, now: datetime) -> list[WaterTest]:
    return [
        WaterTest(
            pond_id=pond.id,
            taken_at=now - timedelta(days=age_days),
            temp_c=temp_c,
            ph=ph,
            ammonia_mg_l=0,
            nitrite_mg_l=0.05,
            nitrate_mg_l=nitrate_mg_l,
            kh_dh=kh_dh,
            gh_dh=7,
        )
        for age_days, temp_c, ph, nitrate_mg_l, kh_dh in QUARANTINE_VALUES
    ]


def seed_demo_data(profile: Profile) -> None:
    now = get_current_time()
    garden = Pond(
        name="Garden",
        volume_l=12_000,
        lat=52.52,
        lng=13.4,
        time_zone=TIME_ZONE,
        created_at=now - timedelta(days=370),
    )
    quarantine = Pond(
        name="Quarantine", volume_l=2_000, time_zone=TIME_ZONE, created_at=now - timedelta(days=35)
    )
    save_records(profile.id, [garden, quarantine])
    db_session.flush()
    plan = FeedingPlan(
        pond_id=garden.id, food_type="growth", grams_per_day=384, feeds_per_day=3, computed_at=now
    )
    save_records(
        profile.id,
        [*build_garden_tests(garden, now), *build_quarantine_tests(quarantine, now), plan],
    )
