"""Creation, update and deletion of accounts."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from repless_api.auth.codes import delete_sign_in_state
from repless_api.database import db
from repless_api.errors import ApiError, UnauthorizedError
from repless_api.leaderboard.scores import delete_scores, refresh_scores
from repless_api.schemas import ErrorCode, FieldError
from repless_api.users.display_names import build_display_name_key
from repless_api.users.models import User
from repless_api.users.schemas import AccountUpdate


def get_or_create_user_id(email: str) -> UUID:
    # Unlike DO NOTHING, the no-op update returns the existing row and locks it against deletion.
    statement = (
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User.id)
    )
    return db.session.scalars(statement).one()


def lock_user(user_id: UUID) -> User:
    """Lock the user's row, which serializes every change to their sessions and scores."""
    user = db.session.get(User, user_id, with_for_update=True, populate_existing=True)
    if user is None:
        # A concurrent request deleted the account after this one was authenticated.
        raise UnauthorizedError
    return user


def update_user(user_id: UUID, update: AccountUpdate, now: datetime) -> User:
    user = lock_user(user_id)
    user.display_name = update.display_name
    user.display_name_key = build_display_name_key(update.display_name)
    user.country_code = update.country_code
    try:
        db.session.flush()
    except IntegrityError:
        field_error = FieldError(field="displayName", message="is taken")
        raise ApiError(
            ErrorCode.DISPLAY_NAME_TAKEN, "Another user has this display name.", [field_error]
        ) from None
    # The first display name adds the user to the leaderboard.
    refresh_scores([user], now)
    db.session.commit()
    return user


def delete_user(user: User) -> None:
    """Delete every row about `user`. Tokens and sessions cascade."""
    # Sign-in also locks the sign-in state before the user; the same order prevents a deadlock.
    delete_sign_in_state(user.email)
    lock_user(user.id)
    delete_scores(user.id)
    db.session.delete(user)
    db.session.commit()
