from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, desc
from sqlalchemy.orm import Mapped, mapped_column

from repless_api.database import Base
from repless_api.users.models import User


class Score(Base):
    """A listed user's score. Users without a display name, and scores of 0, have no row."""

    __tablename__ = "scores"
    __table_args__ = (Index("ix_scores_ranking", "board", desc("score"), "achieved_at", "user_id"),)

    # No cascade: deleting a score must also decrement its ScoreCount.
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    board: Mapped[str] = mapped_column(primary_key=True)
    score: Mapped[int]
    achieved_at: Mapped[datetime]


class ScoreCount(Base):
    """The number of Score rows per board and score. A rank is a sum over these rows."""

    __tablename__ = "score_counts"

    board: Mapped[str] = mapped_column(primary_key=True)
    score: Mapped[int] = mapped_column(primary_key=True)
    user_count: Mapped[int]
