"""Every failure leaves the server as {code, message, field?}."""

from http import HTTPStatus

from flask import Flask, Response, current_app, jsonify
from sqlalchemy.exc import SQLAlchemyError
from werkzeug.exceptions import (
    BadRequest,
    HTTPException,
    MethodNotAllowed,
    NotFound,
    RequestEntityTooLarge,
    UnprocessableEntity,
)

from longway.routing.errors import ErrorCode, RoutingError
from longway.routing.limits import MAX_BODY_BYTES

STATUS_BY_CODE = {
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.BODY_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


def create_error_response(code: ErrorCode, message: str, field: str | None = None) -> Response:
    body = {"code": code, "message": message}
    response = jsonify(body if field is None else {**body, "field": field})
    response.status_code = STATUS_BY_CODE.get(code, HTTPStatus.UNPROCESSABLE_ENTITY)
    return response


def handle_validation_error(error: UnprocessableEntity) -> Response:
    # webargs attaches marshmallow's messages to the exception, grouped by location.
    field, messages = next(iter(vars(error)["data"]["messages"]["json"].items()))
    if field == "_schema":
        return create_error_response(ErrorCode.INVALID_REQUEST, "The body must be a JSON object.")
    return create_error_response(ErrorCode.INVALID_REQUEST, f"{field}: {messages[0]}", field)


def handle_http_error(error: HTTPException) -> Response:
    match error:
        case UnprocessableEntity():
            return handle_validation_error(error)
        case BadRequest():
            message = "The body is not valid JSON, or holds NaN or Infinity."
            return create_error_response(ErrorCode.INVALID_REQUEST, message)
        case RequestEntityTooLarge():
            message = f"The body exceeds {MAX_BODY_BYTES} bytes."
            return create_error_response(ErrorCode.BODY_TOO_LARGE, message)
        case NotFound():
            return create_error_response(ErrorCode.NOT_FOUND, "No endpoint has this path.")
        case MethodNotAllowed():
            response = create_error_response(ErrorCode.METHOD_NOT_ALLOWED, "Method not allowed.")
            response.allow.update(error.valid_methods or [])
            return response
        case _:
            return create_error_response(ErrorCode.INTERNAL_ERROR, f"{error.name}.")


def handle_routing_error(error: RoutingError) -> Response:
    return create_error_response(error.code, str(error), error.field)


def handle_database_error(error: SQLAlchemyError) -> Response:
    # The exception's text can hold tile numbers, which locate the walker.
    current_app.logger.error("Database query failed: %s", type(error).__name__)
    return create_error_response(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.")


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(RoutingError, handle_routing_error)
    app.register_error_handler(SQLAlchemyError, handle_database_error)
