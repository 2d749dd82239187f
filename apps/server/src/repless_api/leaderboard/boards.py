"""Board keys. There is one all-time board, and one weekly board per Monday-to-Sunday UTC week."""

from datetime import UTC, datetime, time, timedelta

from repless_api.leaderboard.schemas import LeaderboardPeriod

ALL_TIME_BOARD = "alltime"


def get_week_start(now: datetime) -> datetime:
    today = now.astimezone(UTC).date()
    return datetime.combine(today - timedelta(days=today.weekday()), time.min, UTC)


def get_weekly_board(week_start: datetime) -> str:
    return f"weekly:{week_start.date().isoformat()}"


def get_current_board(period: LeaderboardPeriod, now: datetime) -> str:
    if period is LeaderboardPeriod.ALL_TIME:
        return ALL_TIME_BOARD
    return get_weekly_board(get_week_start(now))
