from collections.abc import Iterator
from contextlib import closing
from dataclasses import dataclass
from itertools import chain
from pathlib import Path
from tempfile import TemporaryDirectory

import osmium
from tqdm import tqdm

from longway.routing.edges import Edges
from longway.streets.models import db
from longway.streets.osm_reader import OsmReader
from longway.streets.repository import replace_region
from longway.streets.staging import StagingStore
from longway.streets.tile_builder import build_tile
from longway.streets.tiles import TileKey


class StreetImportError(Exception):
    """The file cannot be imported. The database is unchanged."""


@dataclass(frozen=True)
class ImportSummary:
    edge_count: int
    incomplete_way_count: int


def stage_file(reader: OsmReader, store: StagingStore) -> list[TileKey]:
    with tqdm(
        desc="Indexing nodes", total=1, bar_format="{desc}: {percentage:3.0f}% [{elapsed}]"
    ) as bar:
        reader.read_nodes()
        bar.update()
    for way in tqdm(reader.iterate_ways(), desc="Reading streets", unit=" ways"):
        store.add_way(way)
    for area in tqdm(reader.iterate_green_areas(), desc="Reading parks", unit=" areas"):
        store.add_green_area(area)
    return store.index_tiles()


def build_tiles(store: StagingStore, keys: list[TileKey]) -> Iterator[tuple[TileKey, Edges]]:
    for key in tqdm(keys, desc="Writing tiles", unit=" tiles"):
        if edges := build_tile(key, *store.load_ways(key), store.load_green_areas(key)):
            yield key, edges


def import_region(path: Path, name: str) -> ImportSummary:
    """Store the streets of `path` as region `name`, replacing it in one transaction."""
    with (
        TemporaryDirectory(prefix="longway-import-") as directory,
        closing(StagingStore(Path(directory))) as store,
    ):
        reader = OsmReader(path, Path(directory))
        try:
            keys = stage_file(reader, store)
        except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
            message = f"{path} is not a complete .osm.pbf or .osm file: {error}"
            raise StreetImportError(message) from error
        tiles = build_tiles(store, keys)
        if (first_tile := next(tiles, None)) is None:
            raise StreetImportError(f"{path} holds no walkable way with located nodes.")
        edge_count = replace_region(name, chain([first_tile], tiles)).edge_count
        db.session.commit()
        return ImportSummary(edge_count, reader.incomplete_way_count)
