import pytest

from longway.streets import graph_cache
from tests.streets import StreetMap


@pytest.fixture
def count_loads(server, monkeypatch):
    """Route along a street at each y in turn, and return the running count of tile loads."""
    loaded_ranges, load_edges = [], graph_cache.load_edges

    def load_and_record(tiles):
        loaded_ranges.append(tiles)
        return load_edges(tiles)

    def route_and_count(ys):
        town = StreetMap()
        for y in set(ys):
            town.add_way((0, y), (400, y))
        server.import_map(town)
        counts = []
        for y in ys:
            server.get_route((0, y), (400, y))
            counts.append(len(loaded_ranges))
        return counts

    monkeypatch.setattr(graph_cache, "load_edges", load_and_record)
    return route_and_count


def limit_cache(server, point_count):
    size_mb = point_count / graph_cache.POINTS_PER_MB
    server.app.extensions["graph_cache"] = graph_cache.GraphCache(size_mb)


def test_request_near_an_earlier_one_loads_nothing(count_loads):
    assert count_loads([0, 10_000]) == [1, 1]


def test_least_recently_used_area_is_evicted(server, count_loads):
    limit_cache(server, point_count=4)
    assert count_loads([0, 90_000, 0, 180_000, 0, 90_000]) == [1, 2, 2, 3, 3, 4]


def test_area_larger_than_the_cache_still_serves_its_next_request(server, count_loads):
    limit_cache(server, point_count=1)
    assert count_loads([0, 0]) == [1, 1]


def test_request_at_the_border_of_an_area_grows_that_area(server, count_loads, monkeypatch):
    monkeypatch.setattr(graph_cache, "MAX_PREFETCH_TILE_MARGIN", 0)
    limit_cache(server, point_count=4)
    assert count_loads([0, 1_500, 0, 1_500]) == [1, 2, 2, 2]
