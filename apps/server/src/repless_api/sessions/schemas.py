import re
from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, BeforeValidator, Field, RootModel

from repless_api.schemas import ApiModel

MAX_SESSIONS_PER_REQUEST = 100
ISO_DATE_PREFIX = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")


def require_iso_format(value: object) -> object:
    """Reject the Unix timestamps that pydantic accepts for dates; their unit is ambiguous."""
    if not (isinstance(value, str) and ISO_DATE_PREFIX.match(value)):
        raise ValueError("must be an ISO 8601 string")
    return value


class SessionUpload(ApiModel):
    id: UUID
    ended_at: Annotated[AwareDatetime, BeforeValidator(require_iso_format)]
    active_sec: int = Field(ge=0, strict=True)
    local_date: Annotated[date, BeforeValidator(require_iso_format)] | None = Field(
        default=None,
        description="The phone's date at the start of the session. Default: the UTC date.",
    )


SessionUploadList = Annotated[
    list[SessionUpload], Field(min_length=1, max_length=MAX_SESSIONS_PER_REQUEST)
]


def wrap_single_session(body: object) -> object:
    # Validating before wrapping keeps a list index out of the field paths of errors.
    return [SessionUpload.model_validate(body)] if isinstance(body, dict) else body


class SessionUploadRequest(RootModel[list[SessionUpload]]):
    """One session, or an array of up to 100."""

    root: Annotated[
        SessionUploadList,
        BeforeValidator(
            wrap_single_session, json_schema_input_type=SessionUpload | SessionUploadList
        ),
    ]


class RejectionReason(StrEnum):
    TOO_LONG = "too_long"
    IN_FUTURE = "in_future"
    TOO_OLD = "too_old"
    INVALID_LOCAL_DATE = "invalid_local_date"
    DAILY_LIMIT_EXCEEDED = "daily_limit_exceeded"


class RejectedSession(ApiModel):
    id: UUID
    reason: RejectionReason


class SessionUploadResult(ApiModel):
    accepted_ids: list[UUID] = Field(description="Includes ids that were accepted earlier.")
    rejected: list[RejectedSession]
