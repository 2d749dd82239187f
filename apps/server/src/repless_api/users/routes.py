from datetime import UTC, datetime

from flask import Blueprint

from repless_api.auth.tokens import get_current_token, require_token
from repless_api.openapi import BODY_ERROR_STATUSES, define_operation
from repless_api.users.accounts import delete_user, update_user
from repless_api.users.models import User
from repless_api.users.schemas import Account, AccountUpdate

blueprint = Blueprint("users", __name__)


def serialize_account(user: User) -> Account:
    return Account(
        user_id=user.id,
        email=user.email,
        display_name=user.display_name,
        country_code=user.country_code,
    )


@blueprint.get("/me")
@require_token
@define_operation("getAccount", Account)
def get_account() -> Account:
    """Get the signed-in user's account."""
    return serialize_account(get_current_token().user)


@blueprint.put("/me")
@require_token
@define_operation("updateAccount", Account, (*BODY_ERROR_STATUSES, 409))
def update_account(json: AccountUpdate) -> Account:
    """Set the display name and the country."""
    return serialize_account(update_user(get_current_token().user_id, json, datetime.now(UTC)))


@blueprint.delete("/me")
@require_token
@define_operation("deleteAccount", None)
def delete_account() -> tuple[str, int]:
    """Delete the account with its sessions, scores and tokens."""
    delete_user(get_current_token().user)
    return "", 204
