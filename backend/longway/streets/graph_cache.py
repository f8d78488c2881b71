"""Graphs assembled from tiles, kept within a memory budget."""

from datetime import datetime
from threading import Lock
from time import monotonic
from typing import NamedTuple

from cachetools import LRUCache

from longway.routing.errors import ErrorCode, RoutingError
from longway.routing.geometry import Bounds
from longway.routing.graph import StreetGraph, build_graph
from longway.routing.types import Position
from longway.streets.repository import list_regions, list_tile_sizes, load_edges
from longway.streets.tiles import TileRange

REGION_REFRESH_INTERVAL_S = 1.0
DEFAULT_CACHE_SIZE_MB = 75.0
# A point, with its share of the edges, matrix and index, takes about 100 bytes.
POINTS_PER_MB = 10_000
# A miss also loads the tiles around it, for the requests that follow. Sizes are of stored tiles.
MAX_PREFETCH_TILE_MARGIN = 12
MAX_NEW_AREA_BYTES = 6_000_000
MAX_GROWN_AREA_BYTES = 11_000_000


class RegionVersion(NamedTuple):
    imported_at: datetime
    bounds: Bounds


class CachedArea(NamedTuple):
    # The part of `loaded` that spans the requests which caused it to be loaded.
    requested: TileRange
    loaded: TileRange


def plan_area(requested: TileRange, max_bytes: int) -> CachedArea | None:
    """Pad `requested` as far as `max_bytes` allows. Return None if it is too large as it is."""
    sizes = list_tile_sizes(requested.pad(MAX_PREFETCH_TILE_MARGIN))
    for margin in range(MAX_PREFETCH_TILE_MARGIN, -1, -1):
        padded = requested.pad(margin)
        if sum(size for x, y, size in sizes if padded.contains(TileRange(x, y, x, y))) <= max_bytes:
            return CachedArea(requested, padded)
    return None


class GraphCache:
    """The router's source of graphs. It notices an import within REGION_REFRESH_INTERVAL_S."""

    def __init__(self, size_mb: float = DEFAULT_CACHE_SIZE_MB) -> None:
        self._lock = Lock()
        self._regions: list[RegionVersion] = []
        self._refreshed_at = -REGION_REFRESH_INTERVAL_S
        max_point_count = size_mb * POINTS_PER_MB
        # A graph above the budget evicts all others, and still serves the requests of its walk.
        self._graphs: LRUCache[CachedArea, StreetGraph] = LRUCache(
            max_point_count, lambda graph: min(len(graph.points), max_point_count)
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

    def is_covered(self, position: Position, margin_m: float) -> bool:
        is_fresh = monotonic() - self._refreshed_at < REGION_REFRESH_INTERVAL_S
        if is_fresh and self._is_in_known_region(position, margin_m):
            return True
        self.refresh_regions()
        return self._is_in_known_region(position, margin_m)

    def get_graph(self, bounds: Bounds) -> StreetGraph | None:
        requested = TileRange.from_bounds(bounds)
        with self._lock:
            for area in self._graphs:
                if area.loaded.contains(requested):
                    return self._graphs[area]
            area = self._plan_miss(requested)
            edges = load_edges(area.loaded)
            if edges is None:
                return None
            self._evict_for(len(edges.node_keys))
            graph = self._graphs[area] = build_graph(edges)
            return graph

    def _plan_miss(self, requested: TileRange) -> CachedArea:
        """Prefer to grow a neighbouring area: overlapping ones would hold the same tiles twice."""
        for neighbour in [area for area in self._graphs if area.loaded.overlaps(requested)]:
            if grown := plan_area(neighbour.requested.union(requested), MAX_GROWN_AREA_BYTES):
                del self._graphs[neighbour]
                return grown
        return plan_area(requested, MAX_NEW_AREA_BYTES) or CachedArea(requested, requested)

    def _evict_for(self, point_count: int) -> None:
        """Evict before building, because a build briefly needs twice the memory of its graph."""
        while self._graphs and self._graphs.currsize + point_count > self._graphs.maxsize:
            self._graphs.popitem()

    def _is_in_known_region(self, position: Position, margin_m: float) -> bool:
        return any(region.bounds.pad(margin_m).contains(position) for region in self._regions)
