from datetime import UTC, datetime

from flask import Blueprint

from repless_api.auth.tokens import get_current_token, require_token
from repless_api.openapi import BODY_ERROR_STATUSES, define_operation
from repless_api.sessions.schemas import SessionUploadRequest, SessionUploadResult
from repless_api.sessions.upload import store_sessions

blueprint = Blueprint("sessions", __name__)


@blueprint.post("/sessions")
@require_token
@define_operation("uploadSessions", SessionUploadResult, BODY_ERROR_STATUSES)
def upload_sessions(json: SessionUploadRequest) -> SessionUploadResult:
    """Upload finished sessions.

    Each id appears once in the response. An id that this user has uploaded before is accepted
    again and counted once, so a request can be repeated safely.
    """
    return store_sessions(get_current_token().user_id, json.root, datetime.now(UTC))
