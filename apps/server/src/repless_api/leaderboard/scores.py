"""Writes to the scores and score_counts tables, which always change in one transaction.

Callers hold the row locks of the users. To prevent deadlocks, every transaction locks users
before score counts, and each of the two in key order.
"""

from collections import Counter
from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from repless_api.database import db
from repless_api.leaderboard.calculation import ScoreKey, calculate_scores
from repless_api.leaderboard.models import Score, ScoreCount
from repless_api.users.models import User

# The change of ScoreCount.user_count per (board, score).
CountDeltas = Mapping[tuple[str, int], int]


def refresh_scores(users: Sequence[User], now: datetime) -> None:
    """Make the score rows of `users` match their sessions, and delete those of past weeks."""
    listed_user_ids = [user.id for user in users if user.display_name is not None]
    new_scores = calculate_scores(listed_user_ids, now)
    rows = db.session.scalars(select(Score).where(Score.user_id.in_([user.id for user in users])))
    row_by_key = {ScoreKey(row.user_id, row.board): row for row in rows}

    deltas = Counter((key.board, score) for key, score in new_scores.items())
    deltas.subtract((row.board, row.score) for row in row_by_key.values())

    for key in row_by_key.keys() - new_scores.keys():
        db.session.delete(row_by_key[key])
    for key, score in new_scores.items():
        row = row_by_key.get(key)
        if row is None:
            db.session.add(
                Score(user_id=key.user_id, board=key.board, score=score, achieved_at=now)
            )
        elif row.score != score:
            row.score = score
            row.achieved_at = now
    db.session.flush()
    apply_count_deltas(deltas)


def delete_scores(user_id: UUID) -> None:
    statement = delete(Score).where(Score.user_id == user_id).returning(Score.board, Score.score)
    apply_count_deltas(dict.fromkeys(db.session.execute(statement), -1))


def apply_count_deltas(deltas: CountDeltas) -> None:
    """Call this once per transaction and last: users with equal scores share these row locks."""
    rows = [
        {"board": board, "score": score, "user_count": delta}
        for (board, score), delta in sorted(deltas.items())
        if delta != 0
    ]
    if not rows:
        return
    statement = insert(ScoreCount)
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[ScoreCount.board, ScoreCount.score],
            set_={"user_count": ScoreCount.user_count + statement.excluded.user_count},
        ),
        rows,
    )
