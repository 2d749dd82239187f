"""The base class of request and response bodies, and the error body."""

from enum import StrEnum

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """A body whose fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


class ErrorCode(StrEnum):
    MALFORMED_REQUEST = "malformed_request"
    UNAUTHORIZED = "unauthorized"
    INVALID_CODE = "invalid_code"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    DISPLAY_NAME_TAKEN = "display_name_taken"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type"
    VALIDATION_FAILED = "validation_failed"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    SERVICE_UNAVAILABLE = "service_unavailable"


class FieldError(ApiModel):
    field: str = Field(description="Path of the field, such as `email` or `2.activeSec`.")
    message: str


class ErrorResponse(ApiModel):
    """The body of every 4xx and 5xx response."""

    code: ErrorCode
    message: str = Field(description="Technical English, not for display.")
    fields: list[FieldError]
