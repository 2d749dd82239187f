"""Issuing, verification and revocation of Bearer tokens."""

from collections.abc import Callable
from datetime import datetime, timedelta
from functools import wraps
from uuid import UUID

import jwt
from flask import g, request
from flask.typing import ResponseReturnValue
from sqlalchemy import delete

from repless_api.auth.keys import derive_token_key
from repless_api.auth.models import AuthToken
from repless_api.database import db
from repless_api.errors import UnauthorizedError

TOKEN_LIFETIME = timedelta(days=365)


def issue_token(user_id: UUID, now: datetime) -> str:
    """Insert a token row in the caller's transaction and return its JWT."""
    token = AuthToken(user_id=user_id, expires_at=now + TOKEN_LIFETIME)
    db.session.add(token)
    db.session.flush()
    claims = {"jti": str(token.id), "sub": str(user_id), "exp": token.expires_at}
    return jwt.encode(claims, derive_token_key())


def authenticate_request() -> AuthToken:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError
    try:
        claims = jwt.decode(
            authorization.token, derive_token_key(), options={"require": ["jti", "exp"]}
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError from None
    token = db.session.get(AuthToken, UUID(claims["jti"]))
    if token is None:
        raise UnauthorizedError
    return token


def require_token(view: Callable[[], ResponseReturnValue]) -> Callable[[], ResponseReturnValue]:
    """Respond with 401 unless the request has a valid token. Enables get_current_token."""

    @wraps(view)
    def call_authenticated_view() -> ResponseReturnValue:
        g.auth_token = authenticate_request()
        return view()

    return call_authenticated_view


def get_current_token() -> AuthToken:
    token: AuthToken = g.auth_token
    return token


def delete_token(token_id: UUID) -> None:
    db.session.execute(delete(AuthToken).where(AuthToken.id == token_id))
    db.session.commit()


def delete_expired_tokens(now: datetime) -> None:
    db.session.execute(delete(AuthToken).where(AuthToken.expires_at <= now))
    db.session.commit()
