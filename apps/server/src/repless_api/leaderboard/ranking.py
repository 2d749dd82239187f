"""Leaderboard reads. Their cost does not grow with the number of users."""

from datetime import datetime, timedelta

from sqlalchemy import func, select

from repless_api.database import db
from repless_api.leaderboard.boards import get_current_board, get_week_start
from repless_api.leaderboard.calculation import ScoreKey, calculate_scores
from repless_api.leaderboard.models import Score, ScoreCount
from repless_api.leaderboard.schemas import (
    CurrentUserEntry,
    Leaderboard,
    LeaderboardEntry,
    LeaderboardPeriod,
)
from repless_api.users.models import User

TOP_ENTRY_COUNT = 100


def load_leaderboard(period: LeaderboardPeriod, user: User, now: datetime) -> Leaderboard:
    board = get_current_board(period, now)
    return Leaderboard(
        period=period,
        entries=load_top_entries(board, user),
        current_user=load_current_user_entry(board, user, now),
        weekly_reset_at=get_week_start(now) + timedelta(weeks=1),
    )


def load_top_entries(board: str, user: User) -> list[LeaderboardEntry]:
    """Among equal scores, the user who reached the score first is listed first."""
    statement = (
        select(Score.user_id, Score.score, User.display_name, User.country_code)
        .join(User)
        .where(Score.board == board)
        .order_by(Score.score.desc(), Score.achieved_at, Score.user_id)
        .limit(TOP_ENTRY_COUNT)
    )
    rows = db.session.execute(statement).all()
    rank_by_score: dict[int, int] = {}
    return [
        LeaderboardEntry(
            rank=rank_by_score.setdefault(score, position),
            display_name=display_name,
            country_code=country_code,
            score=score,
            is_current_user=user_id == user.id,
        )
        for position, (user_id, score, display_name, country_code) in enumerate(rows, start=1)
    ]


def load_current_user_entry(board: str, user: User, now: datetime) -> CurrentUserEntry:
    if user.display_name is None:
        # An unlisted user has no score row.
        score, rank = calculate_scores([user.id], now).get(ScoreKey(user.id, board), 0), None
    else:
        score, rank = load_score_and_rank(board, user)
    return CurrentUserEntry(
        rank=rank, display_name=user.display_name, country_code=user.country_code, score=score
    )


def load_score_and_rank(board: str, user: User) -> tuple[int, int | None]:
    higher_user_count = (
        select(func.coalesce(func.sum(ScoreCount.user_count), 0))
        .where(ScoreCount.board == Score.board, ScoreCount.score > Score.score)
        .scalar_subquery()
    )
    statement = select(Score.score, higher_user_count + 1).where(
        Score.user_id == user.id, Score.board == board
    )
    row = db.session.execute(statement).one_or_none()
    return (row[0], row[1]) if row else (0, None)
