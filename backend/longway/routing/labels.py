"""What an instruction calls an edge.

A positive label is the index of a street name. Any other is the negated index of a description.
"""

import numpy as np

from longway.routing.edges import UNNAMED, Edges, WayFlag, WayType
from longway.routing.types import Ints

TYPE_DESCRIPTIONS = {
    WayType.PATH: "the path",
    WayType.SIDEWALK: "the pavement",
    WayType.CROSSING: "the crossing",
    WayType.STEPS: "the steps",
    WayType.PEDESTRIAN: "the walkway",
    WayType.TRACK: "the track",
    WayType.SERVICE: "the service road",
    WayType.MINOR_SERVICE: "the service road",
    WayType.RESIDENTIAL: "the street",
    WayType.TERTIARY: "the road",
    WayType.SECONDARY: "the main road",
    WayType.PRIMARY: "the main road",
}
DESCRIPTIONS = [
    *(TYPE_DESCRIPTIONS[way_type] for way_type in WayType),
    "the footbridge",
    "the underpass",
]
CROSSING_LABEL = -DESCRIPTIONS.index("the crossing")
FOOTBRIDGE_LABEL = -DESCRIPTIONS.index("the footbridge")
UNDERPASS_LABEL = -DESCRIPTIONS.index("the underpass")


def label_edges(edges: Edges) -> Ints:
    labels = -edges.way_types.astype(np.int32)
    is_path = edges.way_types == WayType.PATH
    labels[is_path & (edges.flags & WayFlag.BRIDGE != 0)] = FOOTBRIDGE_LABEL
    labels[is_path & (edges.flags & WayFlag.TUNNEL != 0)] = UNDERPASS_LABEL
    # A crossing's name is that of the street it crosses.
    is_named = (edges.name_indices != UNNAMED) & (edges.way_types != WayType.CROSSING)
    return np.where(is_named, edges.name_indices, labels)


def get_label_text(label: int, names: list[str]) -> str:
    return names[label] if label > 0 else DESCRIPTIONS[-label]
