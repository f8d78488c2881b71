"""Graphs assembled from tiles, kept within a memory budget."""

from datetime import datetime
from threading import Lock
from time import monotonic
from typing import NamedTuple

from cachetools import LRUCache

from longway.routing.errors import ErrorCode, RoutingError
from longway.routing.geometry import Bounds
from longway.routing.graph import StreetGraph, build_graph
from longway.routing.types import Floats
from longway.streets.repository import list_regions, list_tile_sizes, load_edges
from longway.streets.tiles import TileRange

REGION_REFRESH_INTERVAL_S = 1.0
# About 75 MB: a point and its share of the edges, matrix and index take about 100 bytes.
MAX_CACHED_POINT_COUNT = 750_000
# A miss also loads the tiles around it, while the total stays small, for the requests that follow.
MAX_PREFETCH_TILE_MARGIN = 12
MAX_PREFETCH_BYTES = 6_000_000


class RegionVersion(NamedTuple):
    imported_at: datetime
    bounds: Bounds


def add_prefetch_margin(required: TileRange) -> TileRange:
    sizes = list_tile_sizes(required.pad(MAX_PREFETCH_TILE_MARGIN))
    for margin in range(MAX_PREFETCH_TILE_MARGIN, 0, -1):
        padded = required.pad(margin)
        total = sum(size for x, y, size in sizes if padded.contains(TileRange(x, y, x, y)))
        if total <= MAX_PREFETCH_BYTES:
            return padded
    return required


def measure_cache_size(graph: StreetGraph) -> int:
    # A graph above the budget evicts all others, and still serves the requests of its walk.
    return min(len(graph.points), MAX_CACHED_POINT_COUNT)


class GraphCache:
    """The router's source of graphs. It notices an import within REGION_REFRESH_INTERVAL_S."""

    def __init__(self) -> None:
        self._lock = Lock()
        self._regions: list[RegionVersion] = []
        self._refreshed_at = -REGION_REFRESH_INTERVAL_S
        self._graphs: LRUCache[TileRange, StreetGraph] = LRUCache(
            MAX_CACHED_POINT_COUNT, measure_cache_size
        )

    def refresh_regions(self) -> None:
        regions = [RegionVersion(region.imported_at, region.bounds) for region in list_regions()]
        with self._lock:
            if regions != self._regions:
                self._regions = regions
                self._graphs.clear()
            self._refreshed_at = monotonic()
        if not regions:
            raise RoutingError(ErrorCode.SERVICE_UNAVAILABLE, "No streets have been imported.")

    def is_covered(self, position: Floats, margin_m: float) -> bool:
        is_fresh = monotonic() - self._refreshed_at < REGION_REFRESH_INTERVAL_S
        if is_fresh and self._is_in_known_region(position, margin_m):
            return True
        self.refresh_regions()
        return self._is_in_known_region(position, margin_m)

    def get_graph(self, bounds: Bounds) -> StreetGraph | None:
        required = TileRange.from_bounds(bounds)
        with self._lock:
            for tiles in self._graphs:
                if tiles.contains(required):
                    return self._graphs[tiles]
            tiles = add_prefetch_margin(required)
            edges = load_edges(tiles)
            if edges is None:
                return None
            self._evict_for(len(edges.node_keys))
            graph = self._graphs[tiles] = build_graph(edges)
            return graph

    def _evict_for(self, point_count: int) -> None:
        """Evict before building, because a build briefly needs twice the memory of its graph."""
        while self._graphs and self._graphs.currsize + point_count > self._graphs.maxsize:
            self._graphs.popitem()

    def _is_in_known_region(self, position: Floats, margin_m: float) -> bool:
        return any(region.bounds.pad(margin_m).contains(position) for region in self._regions)
