"""Builds small OpenStreetMap files from coordinates in metres, and reads routes back in metres."""

from dataclasses import dataclass, field
from itertools import pairwise
from math import cos, dist, radians
from xml.etree.ElementTree import Element, ElementTree, SubElement

# Close to a tile corner, so that most test streets cross tile borders.
ORIGIN = (10.9993, 49.9996)
METRES_PER_DEGREE = 111_195.08
SCALE = (METRES_PER_DEGREE * cos(radians(ORIGIN[1])), METRES_PER_DEGREE)


def to_position(point):
    return [ORIGIN[0] + point[0] / SCALE[0], ORIGIN[1] + point[1] / SCALE[1]]


def to_point(position):
    return (
        round((position[0] - ORIGIN[0]) * SCALE[0]),
        round((position[1] - ORIGIN[1]) * SCALE[1]),
    )


def list_points(route):
    return [to_point(position) for position in route["geometry"]]


def list_maneuvers(route):
    return [step["maneuver"] for step in route["steps"]]


def list_instructions(route):
    return [step["instruction"] for step in route["steps"]]


def measure_line(points):
    return sum(dist(start, end) for start, end in pairwise(points))


def add_tags(element, tags):
    for key, value in tags.items():
        SubElement(element, "tag", k=key, v=value)


@dataclass
class StreetMap:
    """Ways that share a point share its node. A third coordinate makes a separate node."""

    ways: list = field(default_factory=list)
    node_tags: dict = field(default_factory=dict)
    missing_nodes: set = field(default_factory=set)
    multipolygons: list = field(default_factory=list)

    def add_way(self, *points, highway="residential", **tags):
        self.ways.append((points, {"highway": highway, **tags}))
        return self

    def add_area(self, *points, **tags):
        self.ways.append(((*points, points[0]), tags))
        return self

    def add_multipolygon(self, *outlines, **tags):
        way_ids = range(len(self.ways) + 1, len(self.ways) + len(outlines) + 1)
        self.ways += [(outline, {}) for outline in outlines]
        self.multipolygons.append((way_ids, {"type": "multipolygon", **tags}))
        return self

    def add_grid(self, xs, ys):
        for y in ys:
            self.add_way(*((x, y) for x in xs), name=f"Street {y}")
        for x in xs:
            self.add_way(*((x, y) for y in ys), name=f"Avenue {x}")
        return self

    def tag_node(self, point, **tags):
        self.node_tags[point] = tags
        return self

    def write(self, path):
        # An id follows from the point, so that two files agree on their common nodes.
        node_ids = {
            point: hash(tuple(value + 10**7 for value in point)) % 10**10 + 1
            for points, _ in self.ways
            for point in points
        }
        root = Element("osm", version="0.6")
        for point, node_id in sorted(node_ids.items(), key=lambda item: item[1]):
            if point not in self.missing_nodes:
                lon, lat = to_position(point)
                node = SubElement(root, "node", id=str(node_id), lon=f"{lon:.7f}", lat=f"{lat:.7f}")
                add_tags(node, self.node_tags.get(point, {}))
        for way_id, (points, tags) in enumerate(self.ways, start=1):
            way = SubElement(root, "way", id=str(way_id))
            for point in points:
                SubElement(way, "nd", ref=str(node_ids[point]))
            add_tags(way, tags)
        for relation_id, (way_ids, tags) in enumerate(self.multipolygons, start=1):
            relation = SubElement(root, "relation", id=str(relation_id))
            for way_id in way_ids:
                SubElement(relation, "member", type="way", ref=str(way_id), role="outer")
            add_tags(relation, tags)
        ElementTree(root).write(path, encoding="utf-8", xml_declaration=True)
        return path
