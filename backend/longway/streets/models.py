"""The database holds streets, and nothing about any walker."""

from datetime import datetime

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import JSON, DateTime, ForeignKey, Index, MetaData
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from longway.routing.geometry import Bounds


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
        }
    )


db = SQLAlchemy(model_class=Model)


class Region(Model):
    """One imported file."""

    __tablename__ = "region"

    id: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(unique=True)
    imported_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    west: Mapped[float] = mapped_column(default=0.0)
    south: Mapped[float] = mapped_column(default=0.0)
    east: Mapped[float] = mapped_column(default=0.0)
    north: Mapped[float] = mapped_column(default=0.0)
    edge_count: Mapped[int] = mapped_column(default=0)

    @property
    def bounds(self) -> Bounds:
        return Bounds(self.west, self.south, self.east, self.north)


class Tile(Model):
    """The edges of one region that start in one cell of the tile grid."""

    __tablename__ = "tile"
    __table_args__ = (Index("ix_tile_x_y", "x", "y"),)

    region_id: Mapped[int] = mapped_column(ForeignKey("region.id"), primary_key=True)
    x: Mapped[int] = mapped_column(primary_key=True)
    y: Mapped[int] = mapped_column(primary_key=True)
    names: Mapped[list[str]] = mapped_column(JSON)
    edges: Mapped[bytes]
