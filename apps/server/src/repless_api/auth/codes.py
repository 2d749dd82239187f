"""One-time codes and the rate limits per e-mail address.

The limits are stored in the same row as the code, so one row lock makes them exact under
concurrent requests.
"""

import hmac
import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from repless_api.auth.keys import hash_code, hash_email
from repless_api.auth.models import SignInState
from repless_api.auth.schemas import CODE_LENGTH
from repless_api.database import db
from repless_api.errors import ApiError, RateLimitError
from repless_api.mail import MailDeliveryError, Mailer
from repless_api.schemas import ErrorCode, FieldError

CODE_LIFETIME_MINUTES = 10
MAX_FAILURES_PER_CODE = 5
LIMIT_WINDOW = timedelta(hours=1)
MAX_REQUESTS_PER_WINDOW = 5
MAX_FAILURES_PER_WINDOW = 10

MAIL_SUBJECT = "Your Repless sign-in code"
MAIL_BODY = """Your Repless sign-in code is {code}.

It works once and expires in {minutes} minutes.
If you didn't ask for it, you can ignore this e-mail.
"""


def send_code(email: str, mailer: Mailer, now: datetime) -> None:
    """Mail a new code. A failed delivery keeps the previous code and is not counted."""
    state = lock_sign_in_state(email, now)
    recent_times = enforce_limit(state.request_times, MAX_REQUESTS_PER_WINDOW, now)
    state.request_times = [*recent_times, now]
    # Releases the row lock and the connection for the duration of the delivery.
    db.session.commit()

    code = generate_code()
    try:
        body = MAIL_BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES)
        mailer.send_mail(email, MAIL_SUBJECT, body)
    except MailDeliveryError:
        state = lock_sign_in_state(email, now)
        state.request_times = [time for time in state.request_times if time != now]
        db.session.commit()
        raise

    state = lock_sign_in_state(email, now)
    state.code_hash = hash_code(email, code)
    state.code_expires_at = now + timedelta(minutes=CODE_LIFETIME_MINUTES)
    state.code_failure_count = 0
    db.session.commit()


def redeem_code(email: str, code: str, now: datetime) -> None:
    """Invalidate a correct `code` in the caller's transaction, or commit a failure and raise."""
    state = lock_sign_in_state(email, now)
    recent_times = enforce_limit(state.failure_times, MAX_FAILURES_PER_WINDOW, now)
    if is_code_valid(state, hash_code(email, code), now):
        state.code_hash = None
        return

    state.failure_times = [*recent_times, now]
    state.code_failure_count += 1
    db.session.commit()
    field_error = FieldError(field="code", message="is incorrect or expired")
    raise ApiError(ErrorCode.INVALID_CODE, "The code is incorrect or expired.", [field_error])


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def is_code_valid(state: SignInState, code_hash: bytes, now: datetime) -> bool:
    return (
        state.code_hash is not None
        and state.code_expires_at is not None
        and now < state.code_expires_at
        and state.code_failure_count < MAX_FAILURES_PER_CODE
        and hmac.compare_digest(state.code_hash, code_hash)
    )


def enforce_limit(times: list[datetime], max_count: int, now: datetime) -> list[datetime]:
    """Return the `times` within LIMIT_WINDOW. Raise RateLimitError if they reach `max_count`."""
    recent_times = [time for time in times if now - time < LIMIT_WINDOW]
    if len(recent_times) >= max_count:
        raise RateLimitError(retry_after=min(recent_times) + LIMIT_WINDOW - now)
    return recent_times


def lock_sign_in_state(email: str, now: datetime) -> SignInState:
    """Return the row of `email`, created if necessary and locked until the transaction ends."""
    statement = (
        insert(SignInState)
        .values(email_hash=hash_email(email), updated_at=now)
        .on_conflict_do_update(index_elements=[SignInState.email_hash], set_={"updated_at": now})
        .returning(SignInState)
        .execution_options(populate_existing=True)
    )
    return db.session.scalars(statement).one()


def delete_sign_in_state(email: str) -> None:
    db.session.execute(delete(SignInState).where(SignInState.email_hash == hash_email(email)))


def delete_expired_codes(now: datetime) -> None:
    """Clear expired codes, and delete the rows whose attempts no longer count towards a limit."""
    db.session.execute(delete(SignInState).where(SignInState.updated_at <= now - LIMIT_WINDOW))
    db.session.execute(
        update(SignInState)
        .where(SignInState.code_expires_at <= now)
        .values(code_hash=None, code_expires_at=None)
    )
    db.session.commit()
