from flask import Request, Response, current_app, jsonify
from flask_smorest import Blueprint
from marshmallow import Schema
from webargs.flaskparser import FlaskParser

from longway.api.schemas import (
    ApiErrorSchema,
    HealthSchema,
    RouteRequestSchema,
    RouteResponseSchema,
)
from longway.routing.limits import (
    MAX_BODY_BYTES,
    MAX_DISTANCE_M,
    MAX_START_SNAP_DISTANCE_M,
    MAX_TARGET_SNAP_DISTANCE_M,
)
from longway.routing.router import find_routes
from longway.routing.types import RouteRequest
from longway.streets.graph_cache import GraphCache


class JsonBodyParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> object:
        """Decode with the app's JSON provider, whatever the Content-Type."""
        req.get_data()
        # Werkzeug cuts a chunked body off at the limit, and raises 413 only on the next read.
        req.stream.read(1)
        return req.get_json(force=True)


class JsonBlueprint(Blueprint):
    ARGUMENTS_PARSER = JsonBodyParser()


blueprint = JsonBlueprint("routing", __name__, description="Walking routes")

ROUTE_LIMITS = (
    f"The straight line from `from` through `via` to `to` may be {MAX_DISTANCE_M} m long. "
    f"`from` snaps to a street within {MAX_START_SNAP_DISTANCE_M} m, and `to` and `via` to one "
    f"within {MAX_TARGET_SNAP_DISTANCE_M} m. The body may be {MAX_BODY_BYTES} bytes."
)
UNAVAILABLE = "The database is down or holds no streets."


def get_graph_cache() -> GraphCache:
    graph_cache: GraphCache = current_app.extensions["graph_cache"]
    return graph_cache


@blueprint.post("/route")
@blueprint.doc(operationId="createRoute", description=ROUTE_LIMITS)
@blueprint.arguments(RouteRequestSchema())
@blueprint.response(200, RouteResponseSchema)
@blueprint.alt_response(413, schema=ApiErrorSchema, description="The body is too large.")
@blueprint.alt_response(422, schema=ApiErrorSchema, description="Invalid request, or no route.")
@blueprint.alt_response(503, schema=ApiErrorSchema, description=UNAVAILABLE)
def create_route(route_request: RouteRequest) -> Response:
    """Compute a walking route"""
    route, *alternatives = find_routes(route_request, get_graph_cache())
    # A Response bypasses the schema's dump, which would take longer than the search.
    response = jsonify({**route, "alternatives": alternatives})
    response.headers["Cache-Control"] = "no-store"
    return response


@blueprint.get("/health")
@blueprint.doc(operationId="getHealth")
@blueprint.response(200, HealthSchema)
@blueprint.alt_response(503, schema=ApiErrorSchema, description=UNAVAILABLE)
def get_health() -> dict[str, str]:
    """Report whether streets can be served"""
    get_graph_cache().refresh_regions()
    return {"status": "ok"}
