from enum import StrEnum


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    OUTSIDE_COVERAGE = "outside_coverage"
    NO_ROUTE = "no_route"
    DISTANCE_TOO_LONG = "distance_too_long"
    BODY_TOO_LARGE = "body_too_large"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    SERVICE_UNAVAILABLE = "service_unavailable"
    INTERNAL_ERROR = "internal_error"


class RoutingError(Exception):
    """A valid request that has no answer. `field` names the request field at fault, if one is."""

    def __init__(self, code: ErrorCode, message: str, field: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.field = field
