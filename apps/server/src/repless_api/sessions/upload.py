"""Idempotent storage of uploaded sessions."""

from collections import Counter
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import Date, cast, func, select

from repless_api.database import db
from repless_api.leaderboard.scores import refresh_scores
from repless_api.sessions.models import WorkoutSession
from repless_api.sessions.rules import (
    MAX_CLOCK_SKEW,
    MIN_ENDED_AT,
    find_rejection_reason,
    get_utc_date,
    resolve_local_date,
)
from repless_api.sessions.schemas import RejectedSession, SessionUpload, SessionUploadResult
from repless_api.users.accounts import lock_user


def store_sessions(
    user_id: UUID, uploads: Sequence[SessionUpload], now: datetime
) -> SessionUploadResult:
    """Accept or reject `uploads` in order, and update the scores in the same transaction."""
    user = lock_user(user_id)
    uploads = remove_duplicate_ids(uploads)
    stored_ids = load_stored_ids(user_id, uploads)
    active_sec_by_date = load_active_sec_by_date(user_id, uploads, now)
    result = SessionUploadResult(accepted_ids=[], rejected=[])

    for upload in uploads:
        if upload.id in stored_ids:
            result.accepted_ids.append(upload.id)
        elif reason := find_rejection_reason(upload, active_sec_by_date, now):
            result.rejected.append(RejectedSession(id=upload.id, reason=reason))
        else:
            db.session.add(build_session(user_id, upload))
            active_sec_by_date[get_utc_date(upload.ended_at)] += upload.active_sec
            result.accepted_ids.append(upload.id)

    if db.session.new:
        db.session.flush()
        refresh_scores([user], now)
    db.session.commit()
    return result


def remove_duplicate_ids(uploads: Sequence[SessionUpload]) -> list[SessionUpload]:
    first_upload_by_id: dict[UUID, SessionUpload] = {}
    for upload in uploads:
        first_upload_by_id.setdefault(upload.id, upload)
    return list(first_upload_by_id.values())


def load_stored_ids(user_id: UUID, uploads: Sequence[SessionUpload]) -> set[UUID]:
    statement = select(WorkoutSession.id).where(
        WorkoutSession.user_id == user_id,
        WorkoutSession.id.in_([upload.id for upload in uploads]),
    )
    return set(db.session.scalars(statement))


def load_active_sec_by_date(
    user_id: UUID, uploads: Sequence[SessionUpload], now: datetime
) -> Counter[date]:
    """Return the stored totals per UTC date. Only the dates of `uploads` are complete."""
    # Clamping keeps the date arithmetic in range for timestamps that the rules will reject.
    end_times = [
        min(max(upload.ended_at, MIN_ENDED_AT), now + MAX_CLOCK_SKEW) for upload in uploads
    ]
    utc_date = cast(func.timezone("UTC", WorkoutSession.ended_at), Date).label("utc_date")
    statement = (
        select(utc_date, func.sum(WorkoutSession.active_sec))
        .where(
            WorkoutSession.user_id == user_id,
            WorkoutSession.ended_at > min(end_times) - timedelta(days=1),
            WorkoutSession.ended_at < max(end_times) + timedelta(days=1),
        )
        .group_by(utc_date)
    )
    return Counter(dict(db.session.execute(statement).all()))


def build_session(user_id: UUID, upload: SessionUpload) -> WorkoutSession:
    return WorkoutSession(
        user_id=user_id,
        id=upload.id,
        ended_at=upload.ended_at,
        active_sec=upload.active_sec,
        local_date=resolve_local_date(upload),
    )
