"""Streams the walkable ways and the green areas of an OpenStreetMap file.

Each pass reads one kind of object, so their order in the file does not matter.
"""

from collections import defaultdict
from collections.abc import Iterator
from functools import cached_property
from pathlib import Path
from typing import NamedTuple

import osmium
import shapely
from osmium.filter import KeyFilter, TagFilter

from longway.routing.edges import WayFlag, WayType
from longway.streets.access import (
    BARRIER_KEYS,
    GREEN_AREA_TAGS,
    Passage,
    classify_green_area,
    classify_node,
    classify_way,
)

OSMIUM_UNITS_PER_MICRODEGREE = 10
# About 20 km. A longer segment has a misplaced node, and would be staged in thousands of tiles.
MAX_SEGMENT_MICRODEGREES = 200_000


class Node(NamedTuple):
    id: int
    x_microdegrees: int
    y_microdegrees: int
    is_time_restricted: bool


class Way(NamedTuple):
    way_type: WayType
    flags: int
    name: str
    nodes: list[Node]


class GreenArea(NamedTuple):
    flag: WayFlag
    geometry: shapely.Geometry


def detach_node(node: Node, neighbour: Node) -> Node:
    """Return a node at the same position that only the segment to `neighbour` has."""
    return node._replace(id=-node.id - neighbour.id)


def list_outline(way: osmium.osm.Way) -> list[tuple[float, float]]:
    return [(node.lon, node.lat) for node in way.nodes if node.location.valid()]


class OsmReader:
    def __init__(self, path: Path, scratch_directory: Path) -> None:
        self._path = path
        # Node locations are indexed in a file, because those of a country exceed the memory.
        index = osmium.index.create_map(f"sparse_file_array,{scratch_directory / 'nodes'}")
        self._locations = osmium.NodeLocationsForWays(index)
        self._locations.ignore_errors()
        self._barriers: dict[int, Passage] = {}
        self.incomplete_way_count = 0

    def read_nodes(self) -> None:
        processor = osmium.FileProcessor(self._path, osmium.osm.NODE)
        for node in processor.with_filter(self._locations).with_filter(KeyFilter(*BARRIER_KEYS)):
            if (passage := classify_node(dict(node.tags))) is not Passage.OPEN:
                self._barriers[node.id] = passage

    def iterate_ways(self) -> Iterator[Way]:
        for way in self._iterate_located_ways(KeyFilter("highway")):
            tags = dict(way.tags)
            if classification := classify_way(tags):
                name = " ".join((tags.get("name") or tags.get("ref", "")).split())
                for run in self._list_located_runs(way):
                    for nodes in self._cut_at_barriers(run):
                        yield Way(*classification, name, nodes)

    def iterate_green_areas(self) -> Iterator[GreenArea]:
        green_filter = TagFilter(*GREEN_AREA_TAGS)
        for way in self._iterate_located_ways(green_filter):
            if len(outline := list_outline(way)) > 3 and way.is_closed():
                yield GreenArea(classify_green_area(dict(way.tags)), shapely.Polygon(outline))

        relations = osmium.FileProcessor(self._path, osmium.osm.RELATION).with_filter(green_filter)
        flags: dict[int, WayFlag] = {}
        relations_by_way = defaultdict(list)
        for relation in relations:
            assert isinstance(relation, osmium.osm.Relation)
            flags[relation.id] = classify_green_area(dict(relation.tags))
            for member in relation.members:
                if member.type == "w":
                    relations_by_way[member.ref].append(relation.id)
        outlines = defaultdict(list)
        # osmium's IdFilter would be faster, but its memory grows with the range of the ids.
        for way in self._iterate_located_ways():
            if way.id in relations_by_way and len(outline := list_outline(way)) > 1:
                line = shapely.LineString(outline)
                for relation_id in relations_by_way[way.id]:
                    outlines[relation_id].append(line)
        for relation_id, lines in outlines.items():
            if not (area := shapely.build_area(shapely.MultiLineString(lines))).is_empty:
                yield GreenArea(flags[relation_id], area)

    @cached_property
    def _unpublished_locations(self) -> dict[int, osmium.osm.Location]:
        """Editors give new nodes negative ids, which osmium's index leaves out."""
        return {
            node.id: osmium.osm.Location(node.lon, node.lat)
            for node in osmium.FileProcessor(self._path, osmium.osm.NODE)
            if isinstance(node, osmium.osm.Node) and node.id < 0
        }

    def _iterate_located_ways(self, *filters: osmium.BaseFilter) -> Iterator[osmium.osm.Way]:
        processor = osmium.FileProcessor(self._path, osmium.osm.WAY)
        for way_filter in filters:
            processor.with_filter(way_filter)
        for way in processor.with_filter(self._locations):
            assert isinstance(way, osmium.osm.Way)
            yield way

    def _list_located_runs(self, way: osmium.osm.Way) -> list[list[Node]]:
        """Return the stretches of a way whose nodes are all in the file."""
        runs: list[list[Node]] = [[]]
        for reference in way.nodes:
            location = reference.location
            if reference.ref < 0:
                location = self._unpublished_locations.get(reference.ref, location)
            if not location.valid():
                runs.append([])
                continue
            node = Node(
                reference.ref,
                round(location.x / OSMIUM_UNITS_PER_MICRODEGREE),
                round(location.y / OSMIUM_UNITS_PER_MICRODEGREE),
                self._barriers.get(reference.ref) is Passage.TIME_RESTRICTED,
            )
            previous = runs[-1][-1] if runs[-1] else None
            if previous and (
                abs(node.x_microdegrees - previous.x_microdegrees) > MAX_SEGMENT_MICRODEGREES
                or abs(node.y_microdegrees - previous.y_microdegrees) > MAX_SEGMENT_MICRODEGREES
            ):
                runs.append([])
            if node != previous:
                runs[-1].append(node)
        self.incomplete_way_count += len(runs) > 1
        return [run for run in runs if len(run) > 1]

    def _cut_at_barriers(self, nodes: list[Node]) -> Iterator[list[Node]]:
        """Keep the way on both sides of a blocking node, but disconnect the sides."""
        piece: list[Node] = []
        for index, node in enumerate(nodes):
            if self._barriers.get(node.id) is not Passage.BLOCKED:
                piece.append(node)
                continue
            if index > 0:
                yield [*piece, detach_node(node, nodes[index - 1])]
            piece = [detach_node(node, nodes[index + 1])] if index + 1 < len(nodes) else []
        if piece:
            yield piece
