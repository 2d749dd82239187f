"""The plausibility rules for an uploaded session."""

from collections.abc import Mapping
from datetime import UTC, date, datetime, timedelta

from repless_api.sessions.schemas import RejectionReason, SessionUpload

MAX_SESSION_SEC = 4 * 60 * 60
MAX_DAILY_SEC = 24 * 60 * 60
MAX_CLOCK_SKEW = timedelta(seconds=30)
MIN_ENDED_AT = datetime(2026, 1, 1, tzinfo=UTC)

# A session can be paused, so its start may precede its end by more than its active time.
MAX_START_TO_END_DURATION = timedelta(hours=24)
MIN_UTC_OFFSET = timedelta(hours=-12)
MAX_UTC_OFFSET = timedelta(hours=14)


def find_rejection_reason(
    upload: SessionUpload, active_sec_by_date: Mapping[date, int], now: datetime
) -> RejectionReason | None:
    """`active_sec_by_date` holds the user's accepted totals per UTC date of `ended_at`."""
    if upload.active_sec > MAX_SESSION_SEC:
        return RejectionReason.TOO_LONG
    if upload.ended_at > now + MAX_CLOCK_SKEW:
        return RejectionReason.IN_FUTURE
    if upload.ended_at < MIN_ENDED_AT:
        return RejectionReason.TOO_OLD
    if upload.local_date and not is_local_date_possible(upload.local_date, upload.ended_at):
        return RejectionReason.INVALID_LOCAL_DATE
    if active_sec_by_date.get(get_utc_date(upload.ended_at), 0) + upload.active_sec > MAX_DAILY_SEC:
        return RejectionReason.DAILY_LIMIT_EXCEEDED
    return None


def is_local_date_possible(local_date: date, ended_at: datetime) -> bool:
    min_date = get_utc_date(ended_at - MAX_START_TO_END_DURATION + MIN_UTC_OFFSET)
    max_date = get_utc_date(ended_at + MAX_UTC_OFFSET)
    return min_date <= local_date <= max_date


def resolve_local_date(upload: SessionUpload) -> date:
    started_at = upload.ended_at - timedelta(seconds=upload.active_sec)
    return upload.local_date or get_utc_date(started_at)


def get_utc_date(timestamp: datetime) -> date:
    return timestamp.astimezone(UTC).date()
