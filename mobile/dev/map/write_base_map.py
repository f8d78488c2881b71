"""Converts an OpenStreetMap extract to the GeoJSON base map of the browser preview."""

import argparse
import json
from collections.abc import Iterable, Iterator
from pathlib import Path
from typing import Any

import osmium
from osmium.osm import Area, NodeRef, TagList, Way

COORDINATE_DECIMALS = 6

# (layer, OSM key, OSM values), in order of precedence. None matches every value.
LayerRules = list[tuple[str, str, set[str] | None]]

AREA_RULES: LayerRules = [
    ("building", "building", None),
    ("water", "natural", {"water"}),
    ("water", "waterway", {"riverbank"}),
    ("water", "landuse", {"basin", "reservoir"}),
    ("park", "leisure", {"garden", "park", "pitch", "playground"}),
    ("park", "landuse", {"allotments", "cemetery", "forest", "grass", "meadow", "village_green"}),
    ("park", "natural", {"grassland", "scrub", "wetland", "wood"}),
]
LINE_RULES: LayerRules = [
    ("stream", "waterway", {"canal", "river", "stream"}),
    ("main-road", "highway", {"motorway", "trunk", "primary", "secondary", "tertiary"}),
    ("street", "highway", {"living_street", "pedestrian", "residential", "unclassified"}),
    ("street", "highway", {"motorway_link", "trunk_link", "primary_link", "secondary_link"}),
    ("path", "highway", {"cycleway", "footway", "path", "service", "steps", "track"}),
]


def find_layer(tags: TagList, rules: LayerRules) -> str | None:
    for layer, key, values in rules:
        if key in tags and (values is None or tags[key] in values):
            return layer
    return None


def get_coordinates(nodes: Iterable[NodeRef]) -> list[tuple[float, float]]:
    return [
        (round(node.lon, COORDINATE_DECIMALS), round(node.lat, COORDINATE_DECIMALS))
        for node in nodes
        if node.location.valid()
    ]


def create_feature(layer: str, geometry_type: str, coordinates: list[Any]) -> dict[str, Any]:
    geometry = {"type": geometry_type, "coordinates": coordinates}
    return {"type": "Feature", "properties": {"layer": layer}, "geometry": geometry}


def read_features(extract_path: Path) -> Iterator[dict[str, Any]]:
    keys = {key for _, key, _ in AREA_RULES + LINE_RULES}
    processor = osmium.FileProcessor(extract_path).with_areas()
    for entity in processor.with_filter(osmium.filter.KeyFilter(*keys)):
        if isinstance(entity, Area) and (layer := find_layer(entity.tags, AREA_RULES)):
            for outer_ring in entity.outer_rings():
                rings = [outer_ring, *entity.inner_rings(outer_ring)]
                yield create_feature(layer, "Polygon", [get_coordinates(ring) for ring in rings])
        elif isinstance(entity, Way) and (layer := find_layer(entity.tags, LINE_RULES)):
            coordinates = get_coordinates(entity.nodes)
            if len(coordinates) > 1:
                yield create_feature(layer, "LineString", coordinates)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("extract_path", type=Path)
    parser.add_argument("output_path", type=Path)
    arguments = parser.parse_args()
    features = list(read_features(arguments.extract_path))
    collection = {"type": "FeatureCollection", "features": features}
    arguments.output_path.write_text(json.dumps(collection, separators=(",", ":")))


if __name__ == "__main__":
    main()
