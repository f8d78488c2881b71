from collections.abc import Iterable, Sequence
from datetime import UTC, datetime

from sqlalchemy import ColumnElement, delete, func, insert, select

from longway.routing.edges import Edges, concatenate_edges, merge_regions
from longway.routing.geometry import Bounds
from longway.streets.models import Region, Tile, db
from longway.streets.tiles import TileKey, TileRange, decode_edges, encode_edges


def list_regions() -> Sequence[Region]:
    return db.session.scalars(select(Region).order_by(Region.name)).all()


def delete_region(name: str) -> bool:
    """Delete a region in the current transaction, and tell whether it existed."""
    region_id = db.session.scalar(select(Region.id).where(Region.name == name).with_for_update())
    if region_id is None:
        return False
    db.session.execute(delete(Tile).where(Tile.region_id == region_id))
    db.session.execute(delete(Region).where(Region.id == region_id))
    return True


def replace_region(name: str, tiles: Iterable[tuple[TileKey, Edges]]) -> Region:
    """Store a region in the current transaction. `tiles` must not be empty."""
    delete_region(name)
    region = Region(name=name, imported_at=datetime.now(UTC))
    db.session.add(region)
    db.session.flush()
    corners, edge_count = [], 0
    for (x, y), edges in tiles:
        row = {"x": x, "y": y, "names": edges.names, "edges": encode_edges(edges)}
        db.session.execute(insert(Tile).values(region_id=region.id, **row))
        corners += [edges.positions.min(axis=0).tolist(), edges.positions.max(axis=0).tolist()]
        edge_count += len(edges)
    region.west, region.south, region.east, region.north = Bounds.from_positions(corners)
    region.edge_count = edge_count
    return region


def filter_by_range(tiles: TileRange) -> ColumnElement[bool]:
    return Tile.x.between(tiles.min_x, tiles.max_x) & Tile.y.between(tiles.min_y, tiles.max_y)


def list_tile_sizes(tiles: TileRange) -> list[tuple[int, int, int]]:
    """Return x, y and the size in bytes of each stored tile in the range."""
    query = select(Tile.x, Tile.y, func.length(Tile.edges)).where(filter_by_range(tiles))
    return [(x, y, size) for x, y, size in db.session.execute(query)]


def load_edges(tiles: TileRange) -> Edges | None:
    """Load a range in one statement, so that a concurrent import is seen whole or not at all."""
    rows = db.session.execute(
        select(Tile.region_id, Tile.edges, Tile.names)
        .where(filter_by_range(tiles))
        # Where regions overlap, the latest import comes first and so takes precedence.
        .order_by(Tile.region_id.desc(), Tile.y, Tile.x)
    ).all()
    if not rows:
        return None
    edges = concatenate_edges([decode_edges(row.edges, row.names) for row in rows])
    return edges if rows[0].region_id == rows[-1].region_id else merge_regions(edges)
