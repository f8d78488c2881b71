"""Foot access rules: from OpenStreetMap tags to way types and flags."""

from collections.abc import Mapping
from enum import Enum, auto

from longway.routing.edges import WayFlag, WayType

Tags = Mapping[str, str]

WAY_TYPES = {
    "footway": WayType.PATH,
    "path": WayType.PATH,
    "cycleway": WayType.PATH,
    "bridleway": WayType.PATH,
    "steps": WayType.STEPS,
    "pedestrian": WayType.PEDESTRIAN,
    "track": WayType.TRACK,
    "service": WayType.SERVICE,
    "living_street": WayType.RESIDENTIAL,
    "residential": WayType.RESIDENTIAL,
    "unclassified": WayType.RESIDENTIAL,
    "tertiary": WayType.TERTIARY,
    "secondary": WayType.SECONDARY,
    "primary": WayType.PRIMARY,
    "trunk": WayType.PRIMARY,
}
PATH_TYPES = {
    "sidewalk": WayType.SIDEWALK,
    "crossing": WayType.CROSSING,
    "traffic_island": WayType.CROSSING,
}
MINOR_SERVICES = {"alley", "driveway", "parking_aisle", "drive-through", "emergency_access"}
ALLOWED_VALUES = {"yes", "designated", "permissive", "destination", "official", "use_sidepath"}
DENIED_VALUES = {"no", "private", "customers", "permit", "military"}
EASY_SAC_SCALES = {"strolling", "hiking"}
SIDEWALK_KEYS = ("sidewalk", "sidewalk:both", "sidewalk:left", "sidewalk:right")
SIDEWALK_VALUES = {"yes", "both", "left", "right"}
BLOCKING_BARRIERS = {"wall", "fence", "city_wall", "retaining_wall", "hedge"}
GREEN_AREA_TAGS = (
    ("leisure", "park"),
    ("leisure", "garden"),
    ("leisure", "nature_reserve"),
    ("leisure", "common"),
    ("landuse", "forest"),
    ("landuse", "recreation_ground"),
    ("landuse", "village_green"),
    ("landuse", "meadow"),
    ("natural", "wood"),
    ("natural", "heath"),
    ("natural", "beach"),
)
# A node without one of these keys cannot be a barrier.
BARRIER_KEYS = ("barrier", "locked", "entrance")


class Passage(Enum):
    OPEN = auto()
    TIME_RESTRICTED = auto()
    BLOCKED = auto()


def is_set(tags: Tags, key: str) -> bool:
    return tags.get(key, "no") != "no"


def is_denied(tags: Tags) -> bool:
    if tags.get("foot") in ALLOWED_VALUES:
        return False
    return tags.get("foot") in DENIED_VALUES or tags.get("access") in DENIED_VALUES


def is_time_restricted(tags: Tags) -> bool:
    conditions = tags.get("foot:conditional")
    if conditions is None and tags.get("foot") not in ALLOWED_VALUES:
        conditions = tags.get("access:conditional")
    values = {condition.partition("@")[0].strip() for condition in (conditions or "").split(";")}
    return (
        not values.isdisjoint(DENIED_VALUES)
        or tags.get("opening_hours", "24/7") != "24/7"
        or tags.get("locked:conditional", "").startswith("yes")
    )


def is_walkable(tags: Tags, highway: str) -> bool:
    if (
        is_denied(tags)
        or is_set(tags, "motorroad")
        or is_set(tags, "indoor")
        or tags.get("route") == "ferry"
        or tags.get("sac_scale", "hiking") not in EASY_SAC_SCALES
    ):
        return False
    has_foot_tag = tags.get("foot") in ALLOWED_VALUES
    if highway == "trunk":
        sidewalks = {tags.get(key) for key in SIDEWALK_KEYS}
        return has_foot_tag or "separate" in sidewalks or not sidewalks.isdisjoint(SIDEWALK_VALUES)
    return has_foot_tag or highway not in ("cycleway", "bridleway")


def classify_way(tags: Tags) -> tuple[WayType, int] | None:
    """Return the type and flags of a way, or None if it is of no use to a walker."""
    highway = tags.get("highway", "").removesuffix("_link")
    way_type = WAY_TYPES.get(highway)
    is_closed = not is_walkable(tags, highway)
    if way_type is None or (is_closed and way_type < WayType.RESIDENTIAL):
        return None
    if way_type is WayType.PATH:
        way_type = PATH_TYPES.get(tags.get("footway") or tags.get(highway, ""), way_type)
    elif way_type is WayType.SERVICE and tags.get("service") in MINOR_SERVICES:
        way_type = WayType.MINOR_SERVICE

    sidewalks = {tags.get(key) for key in SIDEWALK_KEYS}
    has_sidepath = tags.get("foot") == "use_sidepath" or (
        "separate" in sidewalks and sidewalks.isdisjoint(SIDEWALK_VALUES)
    )
    is_tunnel = is_set(tags, "tunnel") and tags["tunnel"] != "building_passage"
    flags = (
        is_set(tags, "bridge") * WayFlag.BRIDGE
        | is_tunnel * WayFlag.TUNNEL
        | is_time_restricted(tags) * WayFlag.TIME_RESTRICTED
        | has_sidepath * WayFlag.HAS_SIDEPATH
        | is_closed * WayFlag.CLOSED
    )
    return way_type, flags


def classify_node(tags: Tags) -> Passage:
    is_opening = is_set(tags, "entrance") or tags.get("foot") in ALLOWED_VALUES
    is_solid = tags.get("barrier") in BLOCKING_BARRIERS and not is_opening
    if is_solid or tags.get("locked") == "yes" or is_denied(tags):
        return Passage.BLOCKED
    return Passage.TIME_RESTRICTED if is_time_restricted(tags) else Passage.OPEN


def classify_green_area(tags: Tags) -> WayFlag:
    """Return the flag that an area with one of GREEN_AREA_TAGS gives to the paths in it."""
    return WayFlag.TIME_RESTRICTED if is_time_restricted(tags) else WayFlag.GREEN
