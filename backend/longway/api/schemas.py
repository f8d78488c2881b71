from typing import Any, get_args

import numpy as np
from marshmallow import Schema, ValidationError, fields, post_load

from longway.routing.errors import ErrorCode
from longway.routing.limits import MAX_AVOID_POINT_COUNT, MAX_DISTANCE_M
from longway.routing.types import Floats, Maneuver, Position, RouteRequest

POSITION_SCHEMA = {"type": "array", "items": {"type": "number"}, "minItems": 2, "maxItems": 2}
NUMBER_TYPES = (int, float)


def parse_position(value: object) -> Position:
    """One plain function, because a nested field per number costs more than the route."""
    if not (
        isinstance(value, list)
        and len(value) == 2
        and type(value[0]) in NUMBER_TYPES
        and type(value[1]) in NUMBER_TYPES
    ):
        raise ValidationError("A position must be two numbers, [longitude, latitude].")
    if not (-180 <= value[0] <= 180 and -90 <= value[1] <= 90):
        raise ValidationError("Longitude must be from -180 to 180 and latitude from -90 to 90.")
    return value[0], value[1]


class PositionField(fields.Field[Position]):
    def __init__(self, description: str, **kwargs: Any) -> None:
        super().__init__(metadata={**POSITION_SCHEMA, "description": description}, **kwargs)

    def _deserialize(self, value: object, *args: object, **kwargs: object) -> Position:
        return parse_position(value)


class LineField(fields.Field[Floats]):
    def _deserialize(self, value: object, *args: object, **kwargs: object) -> Floats:
        if not isinstance(value, list) or len(value) > MAX_AVOID_POINT_COUNT:
            raise ValidationError(f"Must be a list of at most {MAX_AVOID_POINT_COUNT} positions.")
        return np.array([parse_position(position) for position in value], dtype=np.float64)


class RouteRequestSchema(Schema):
    start = PositionField("Start, as [longitude, latitude].", data_key="from", required=True)
    end = PositionField("End, as [longitude, latitude].", data_key="to", required=True)
    via = PositionField("A point to pass. With `avoid` it only pulls the route to its side.")
    avoid = LineField(
        metadata={
            "type": "array",
            "items": POSITION_SCHEMA,
            "maxItems": MAX_AVOID_POINT_COUNT,
            "description": (
                f"A line of at most {MAX_DISTANCE_M} m to stay away from. Streets within 20 m "
                "of it cost about four times as much; they are not forbidden."
            ),
        }
    )

    @post_load
    def create_request(self, data: dict[str, Any], **kwargs: object) -> RouteRequest:
        return RouteRequest(**{name: value for name, value in data.items() if len(value) > 0})


class RouteStepSchema(Schema):
    instruction = fields.String(
        required=True, metadata={"description": "English, without distances or a full stop."}
    )
    distance_m = fields.Float(
        data_key="distanceM",
        required=True,
        metadata={"description": "Length from `fromIndex` to the next step."},
    )
    from_index = fields.Integer(
        data_key="fromIndex",
        required=True,
        metadata={"description": "Index in `geometry` of the vertex where the step begins."},
    )
    maneuver = fields.String(required=True, metadata={"enum": list(get_args(Maneuver))})


class RouteSchema(Schema):
    geometry = LineField(required=True, metadata={"type": "array", "items": POSITION_SCHEMA})
    distance_m = fields.Float(data_key="distanceM", required=True)
    duration_s = fields.Integer(
        data_key="durationS", required=True, metadata={"description": "At 5 km/h."}
    )
    steps = fields.List(
        fields.Nested(RouteStepSchema),
        required=True,
        metadata={"description": "The first step is `depart` and the last is `arrive`."},
    )


class RouteResponseSchema(RouteSchema):
    alternatives = fields.List(
        fields.Nested(RouteSchema),
        required=True,
        metadata={
            "description": (
                "With `via` and `avoid`: up to 12 more routes between the same ends, from the "
                "shortest to about 2.5 times the length of `avoid`. Otherwise empty."
            )
        },
    )


class HealthSchema(Schema):
    status = fields.String(required=True, metadata={"enum": ["ok"]})


class ApiErrorSchema(Schema):
    code = fields.Enum(ErrorCode, by_value=fields.String, required=True)
    message = fields.String(required=True)
    field = fields.String(metadata={"description": "The request field at fault, if one is."})
