from datetime import UTC, datetime

from flask import Blueprint, current_app

from repless_api.auth.codes import redeem_code, send_code
from repless_api.auth.schemas import CodeRequest, CodeVerification, Credentials
from repless_api.auth.tokens import delete_token, get_current_token, issue_token, require_token
from repless_api.database import db
from repless_api.openapi import BODY_ERROR_STATUSES, define_operation
from repless_api.users.accounts import get_or_create_user_id

blueprint = Blueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/code")
@define_operation("requestCode", None, (*BODY_ERROR_STATUSES, 429), is_public=True)
def request_code(json: CodeRequest) -> tuple[str, int]:
    """E-mail a one-time code.

    The response is the same whether or not the address has an account.
    """
    send_code(json.email, current_app.extensions["mailer"], datetime.now(UTC))
    return "", 204


@blueprint.post("/verify")
@define_operation("verifyCode", Credentials, (*BODY_ERROR_STATUSES, 401, 429), is_public=True)
def verify_code(json: CodeVerification) -> Credentials:
    """Exchange a code for a token.

    The first sign-in of an address creates its account.
    """
    now = datetime.now(UTC)
    redeem_code(json.email, json.code, now)
    user_id = get_or_create_user_id(json.email)
    token = issue_token(user_id, now)
    db.session.commit()
    return Credentials(token=token, user_id=user_id)


@blueprint.delete("/token")
@require_token
@define_operation("revokeToken", None)
def revoke_token() -> tuple[str, int]:
    """Revoke the token of this request."""
    delete_token(get_current_token().id)
    return "", 204
