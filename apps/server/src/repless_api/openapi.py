"""Request validation and the OpenAPI document, both derived from the views' annotations."""

from collections.abc import Callable
from typing import Any

from flask import Request
from flask.typing import ResponseReturnValue
from pydantic import BaseModel, ValidationError
from spectree import Response, SecurityScheme, SpecTree
from spectree.models import SecureType, SecuritySchemeData

from repless_api.errors import ApiError
from repless_api.schemas import ErrorCode, ErrorResponse, FieldError

BEARER_SCHEME_NAME = "bearerToken"
METHODS_WITH_BODY = ("POST", "PUT")

ERROR_DESCRIPTIONS = {
    400: "The body is not valid JSON.",
    401: "The token or the sign-in code is not valid.",
    409: "The display name is taken.",
    413: "The body exceeds 64 kB.",
    415: "The Content-Type is not application/json.",
    422: "A field is invalid; `fields` names it.",
    429: "A rate limit is exceeded; the Retry-After header gives the delay in seconds.",
    503: "The database, Redis or the SMTP server is unavailable.",
}
BODY_ERROR_STATUSES = (400, 413, 415)
COMMON_ERROR_STATUSES = (422, 503)


def raise_request_error(
    request: Request, _response: object, error: Exception | None, *_context: object
) -> None:
    """Replace spectree's own error response, which echoes and logs the input values."""
    if request.method in METHODS_WITH_BODY:
        # Raises 400 or 415. spectree treats a body that it cannot parse as empty.
        request.get_json()
    if isinstance(error, ValidationError):
        fields = [
            FieldError(
                field=".".join(map(str, detail["loc"])) or "body",
                message=detail["msg"].removeprefix("Value error, "),
            )
            for detail in error.errors()
        ]
        raise ApiError(ErrorCode.VALIDATION_FAILED, "The request has invalid fields.", fields)


api = SpecTree(
    "flask",
    title="Repless API",
    version="1.0.0",
    before=raise_request_error,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent_name, child_name: child_name,
    security_schemes=[
        SecurityScheme(
            name=BEARER_SCHEME_NAME,
            data=SecuritySchemeData(type=SecureType.HTTP, scheme="bearer"),
        )
    ],
    security={BEARER_SCHEME_NAME: []},
)


def define_operation(
    operation_id: str,
    response_model: type[BaseModel] | None,
    error_statuses: tuple[int, ...] = (),
    *,
    is_public: bool = False,
) -> Callable[[Callable[..., Any]], Callable[..., ResponseReturnValue]]:
    """Document a view and validate its `json` and `query` parameters.

    The view responds with 200 and a `response_model`, or with 204 if that is None.
    """
    statuses = {*error_statuses, *COMMON_ERROR_STATUSES, *(() if is_public else (401,))}
    responses: dict[str, object] = (
        {"HTTP_200": response_model} if response_model else {"HTTP_204": None}
    )
    for status in sorted(statuses):
        responses[f"HTTP_{status}"] = (ErrorResponse, ERROR_DESCRIPTIONS[status])
    return api.validate(
        operation_id=operation_id,
        resp=Response(**responses),
        security=[] if is_public else None,
    )
