"""Calculation of scores from the stored sessions."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Integer, cast, func, select

from repless_api.database import db
from repless_api.leaderboard.boards import ALL_TIME_BOARD, get_week_start, get_weekly_board
from repless_api.sessions.models import WorkoutSession

MIN_STREAK_DAY_SEC = 60
SECONDS_PER_MINUTE = 60


class ScoreKey(NamedTuple):
    user_id: UUID
    board: str


def calculate_scores(user_ids: Sequence[UUID], now: datetime) -> dict[ScoreKey, int]:
    """Return the positive scores of `user_ids`, without those of past weeks."""
    return calculate_weekly_minutes(user_ids, now) | calculate_best_streaks(user_ids)


def calculate_weekly_minutes(user_ids: Sequence[UUID], now: datetime) -> dict[ScoreKey, int]:
    # Grouped by week, because the allowed clock skew can put a session into the next week.
    week = func.date_trunc("week", func.timezone("UTC", WorkoutSession.ended_at)).label("week")
    statement = (
        select(WorkoutSession.user_id, week, func.sum(WorkoutSession.active_sec))
        .where(WorkoutSession.user_id.in_(user_ids), WorkoutSession.ended_at >= get_week_start(now))
        .group_by(WorkoutSession.user_id, week)
    )
    return {
        ScoreKey(user_id, get_weekly_board(week_start)): active_sec // SECONDS_PER_MINUTE
        for user_id, week_start, active_sec in db.session.execute(statement)
        if active_sec >= SECONDS_PER_MINUTE
    }


def calculate_best_streaks(user_ids: Sequence[UUID]) -> dict[ScoreKey, int]:
    day_index = func.row_number().over(
        partition_by=WorkoutSession.user_id, order_by=WorkoutSession.local_date
    )
    # A date minus its index is the same for all consecutive dates, so it identifies a streak.
    streak_id = (WorkoutSession.local_date - cast(day_index, Integer)).label("streak_id")
    counted_days = (
        select(WorkoutSession.user_id, streak_id)
        .where(WorkoutSession.user_id.in_(user_ids))
        .group_by(WorkoutSession.user_id, WorkoutSession.local_date)
        .having(func.sum(WorkoutSession.active_sec) >= MIN_STREAK_DAY_SEC)
        .subquery()
    )
    streaks = (
        select(counted_days.c.user_id, func.count().label("day_count"))
        .group_by(counted_days.c.user_id, counted_days.c.streak_id)
        .subquery()
    )
    statement = select(streaks.c.user_id, func.max(streaks.c.day_count)).group_by(streaks.c.user_id)
    return {
        ScoreKey(user_id, ALL_TIME_BOARD): day_count
        for user_id, day_count in db.session.execute(statement)
    }
