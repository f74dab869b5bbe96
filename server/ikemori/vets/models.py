from datetime import date

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ikemori.core.database import Base


class Vet(Base):
    __tablename__ = "vets"
    __table_args__ = (
        Index("ix_vets_position", text("cube(ARRAY[x, y, z])"), postgresql_using="gist"),
    )

    # The OpenStreetMap id, such as `node/1`, or a digest of the name and the coordinates.
    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    address: Mapped[str | None]
    phone: Mapped[str | None]
    website: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    # The position on the unit sphere. Straight-line distance between such points has the same
    # order as surface distance, so the index yields the nearest rows at any latitude.
    x: Mapped[float]
    y: Mapped[float]
    z: Mapped[float]
    data_date: Mapped[date]
