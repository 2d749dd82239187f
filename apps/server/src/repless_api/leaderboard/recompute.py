"""Repair of the derived tables from the sessions. Safe to run during uploads."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select, tuple_, union_all

from repless_api.database import db
from repless_api.leaderboard.models import Score, ScoreCount
from repless_api.leaderboard.scores import apply_count_deltas, refresh_scores
from repless_api.users.models import User

# An upload waits for at most one batch.
USER_BATCH_SIZE = 500
COUNT_REPAIR_LOCK_ID = 1


def recompute_leaderboard(now: datetime, batch_size: int = USER_BATCH_SIZE) -> None:
    last_user_id = None
    while users := lock_user_batch(last_user_id, batch_size):
        refresh_scores(users, now)
        db.session.commit()
        last_user_id = users[-1].id
    repair_score_counts()
    delete_empty_score_counts()


def lock_user_batch(last_user_id: UUID | None, batch_size: int) -> Sequence[User]:
    statement = select(User).order_by(User.id).limit(batch_size).with_for_update()
    if last_user_id is not None:
        statement = statement.where(User.id > last_user_id)
    return db.session.scalars(statement).all()


def repair_score_counts() -> None:
    """Add the difference between the actual and the stored counts.

    One statement reads both tables from one snapshot. Uploads change both tables atomically, so
    the difference stays correct while they continue, and no table lock is needed.
    """
    # Two concurrent repairs would each add the same difference.
    db.session.execute(select(func.pg_advisory_xact_lock(COUNT_REPAIR_LOCK_ID)))
    terms = union_all(
        select(Score.board, Score.score, func.count().label("term")).group_by(
            Score.board, Score.score
        ),
        select(ScoreCount.board, ScoreCount.score, -ScoreCount.user_count),
    ).subquery()
    statement = select(terms.c.board, terms.c.score, func.sum(terms.c.term)).group_by(
        terms.c.board, terms.c.score
    )
    rows = db.session.execute(statement)
    apply_count_deltas({(board, score): int(delta) for board, score, delta in rows})
    db.session.commit()


def delete_empty_score_counts() -> None:
    # Skipping locked rows means that this never waits, so it cannot deadlock with an upload.
    empty_keys = (
        select(ScoreCount.board, ScoreCount.score)
        .where(ScoreCount.user_count == 0)
        .with_for_update(skip_locked=True)
    )
    db.session.execute(
        delete(ScoreCount).where(tuple_(ScoreCount.board, ScoreCount.score).in_(empty_keys))
    )
    db.session.commit()
