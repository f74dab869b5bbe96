"""Storefronts with listings, a shop catalogue, two threads and an incoming transfer."""

from datetime import timedelta
from pathlib import Path
from typing import NamedTuple
from uuid import uuid4

from sqlalchemy import select

from dev.demo.step_20_koi import DemoKoi, build_measurements
from ikemori.accounts.models import Profile
from ikemori.accounts.revisions import save_records
from ikemori.core.database import db_session, get_current_time
from ikemori.inbox.models import InboxMessage, InboxThread
from ikemori.koi.models import Koi, Sex
from ikemori.market.models import Listing
from ikemori.market.schemas import ListingFields
from ikemori.market.service import save_listing
from ikemori.shop.catalogue_file import read_catalogue
from ikemori.shop.service import replace_catalogue
from ikemori.transfers.schemas import TransferRequest
from ikemori.transfers.service import start_transfer

CATALOGUE_PATH = Path(__file__).parent / "products.csv"


class DemoSeller(NamedTuple):
    name: str
    town: str
    country: str
    currency: str


SELLERS = {
    "canal-side-koi": DemoSeller("Canal Side Koi", "Utrecht", "NL", "EUR"),
    "red-maple-koi": DemoSeller("Red Maple Koi", "Bremen", "DE", "EUR"),
    "fjord-koi": DemoSeller("Fjord Koi", "Bergen", "NO", "NOK"),
    "snow-valley": DemoSeller("Snow Valley Koi Farm", "Ojiya", "JP", "JPY"),
}
# Seller, name, variety, sex, age in years, length and price in minor units; oldest listing first.
LISTINGS: list[tuple[str, str, str, Sex, int, float, int]] = [
    ("snow-valley", "Fubuki", "kumonryu", "m", 3, 48, 85000),
    ("fjord-koi", "Nordlys", "shusui", "f", 4, 51, 620000),
    ("canal-side-koi", "Kiku", "kikusui", "m", 2, 33, 19500),
    ("red-maple-koi", "Akane", "benigoi", "f", 5, 61, 54000),
    ("snow-valley", "Hinode", "kohaku", "f", 4, 66, 320000),
    ("canal-side-koi", "Sora", "asagi", "f", 3, 44, 38000),
    ("fjord-koi", "Gull", "yamabukiOgon", "m", 4, 55, 490000),
    ("canal-side-koi", "Kaen", "showa", "f", 4, 57, 125000),
    ("red-maple-koi", "Kuri", "chagoi", "f", 5, 64, 72000),
    ("canal-side-koi", "Kumo", "shiroUtsuri", "m", 3, 45, 54000),
    ("red-maple-koi", "Tsuru", "tancho", "f", 2, 38, 46000),
    ("canal-side-koi", "Nishiki", "taishoSanke", "f", 4, 52, 89000),
]
DESCRIPTION = (
    "Raised outdoors and eats from the hand. Viewing by appointment; "
    "we bag with oxygen for the journey."
)


def add_listing(seller: Profile, location: DemoSeller, koi: Koi, price: int) -> Listing:
    values = {"town": location.town, "country": location.country, "currency": location.currency}
    fields = ListingFields(**values, price=price, description=DESCRIPTION)
    return save_listing(koi.id, seller, fields)


def add_koi(seller: Profile, demo_koi: DemoKoi) -> Koi:
    today = get_current_time().date()
    koi = Koi(
        name=demo_koi.name,
        variety=demo_koi.variety,
        sex=demo_koi.sex,
        birth_year=today.year - demo_koi.age_years,
        breeder=demo_koi.breeder,
        external_mother={"name": "Sakura", "variety": demo_koi.variety},
        external_father={"name": "Daichi", "variety": demo_koi.variety},
    )
    save_records(seller.id, [koi])
    db_session.flush()
    save_records(seller.id, build_measurements(koi, demo_koi, today - timedelta(days=9)))
    return koi


def add_thread(listing: Listing, buyer: Profile, texts: list[str], hours_ago: int) -> InboxThread:
    """Add messages that alternate between buyer and seller. The last one is unread."""
    sender_ids = [buyer.id, listing.seller_id]
    thread = InboxThread(listing_id=listing.id, buyer_id=buyer.id, seller_id=listing.seller_id)
    db_session.add(thread)
    db_session.flush()
    for index, text in enumerate(texts):
        thread.message_count = index + 1
        thread.last_message_at = get_current_time() - timedelta(hours=hours_ago, minutes=-9 * index)
        thread.set_read_count(sender_ids[index % 2], thread.message_count)
        message = InboxMessage(
            thread_id=thread.id,
            number=thread.message_count,
            idempotency_key=uuid4(),
            sender_id=sender_ids[index % 2],
            text=text,
            created_at=thread.last_message_at,
        )
        db_session.add(message)
    return thread


def seed_demo_data(profile: Profile) -> None:
    replace_catalogue(read_catalogue(CATALOGUE_PATH.read_bytes()))
    profile.storefront_slug = "demo-koi-garden"
    aoi = db_session.scalars(select(Koi).filter_by(owner_id=profile.id, name="Aoi")).one()
    own_listing = add_listing(profile, DemoSeller("", "Arnhem", "NL", "EUR"), aoi, 42000)

    sellers = {
        slug: Profile(email=f"{slug}@ikemori.test", display_name=seller.name, storefront_slug=slug)
        for slug, seller in SELLERS.items()
    }
    db_session.add_all(sellers.values())
    db_session.flush()
    listings = {}
    for slug, name, variety, sex, age_years, length_cm, price in LISTINGS:
        demo_koi = DemoKoi(name, variety, sex, age_years, length_cm, SELLERS[slug].name)
        koi = add_koi(sellers[slug], demo_koi)
        listings[name] = add_listing(sellers[slug], SELLERS[slug], koi, price)

    add_thread(own_listing, sellers["fjord-koi"], ["Has Aoi overwintered outdoors?"], hours_ago=2)
    texts = [
        "I will take Sora. Can I collect her on Saturday?",
        "Saturday suits us. I have sent you her records.",
    ]
    thread = add_thread(listings["Sora"], profile, texts, hours_ago=26)
    request = TransferRequest(koiId=listings["Sora"].koi_id, threadId=thread.id)
    start_transfer(sellers["canal-side-koi"], request)
