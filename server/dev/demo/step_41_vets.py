"""Invented practices around five cities. The phone numbers are in ranges reserved for fiction."""

from ikemori.accounts.models import Profile
from ikemori.core.database import get_current_time
from ikemori.vets.import_file import ImportedVet
from ikemori.vets.service import store_vets

# Name, address, phone, latitude and longitude.
PRACTICES = [
    ("Fischpraxis am Kanal", "Uferweg 12, 10999 Berlin", "+49 30 23125001", 52.496, 13.421),
    ("Tierklinik Seerose", "Teichstraße 4, 13187 Berlin", "+49 30 23125002", 52.571, 13.409),
    ("Praxis für Koi und Exoten", "Am Schilf 7, 12555 Berlin", "+49 30 23125003", 52.445, 13.575),
    ("Tierarztpraxis Havelblick", "Seeallee 31, 14467 Potsdam", None, 52.401, 13.059),
    ("Landtierarzt Spreeaue", "Dorfanger 2, 15907 Lübben", "+49 30 23125004", 51.942, 13.893),
    ("Lily Pond Aquatic Vets", "8 Heron Walk, London", "+44 20 7946 0001", 51.532, -0.105),
    ("Millpond Animal Hospital", "41 Weir Lane, Richmond", "+44 20 7946 0002", 51.461, -0.303),
    ("Nøkkerosen Dyreklinikk", "Damveien 5, Oslo", None, 59.936, 10.765),
    ("Dierenkliniek De Waterlelie", "Vijverlaan 18, Utrecht", None, 52.102, 5.139),
    ("すいれん動物病院", "東京都世田谷区", None, 35.646, 139.653),
]


def seed_demo_data(_profile: Profile) -> None:
    today = get_current_time().date()
    store_vets(
        [
            ImportedVet(f"demo/{index}", name, address, phone, None, lat, lng, today)
            for index, (name, address, phone, lat, lng) in enumerate(PRACTICES)
        ]
    )
