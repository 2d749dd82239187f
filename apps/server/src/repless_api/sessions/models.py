from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from repless_api.database import Base
from repless_api.users.models import User


class WorkoutSession(Base):
    __tablename__ = "workout_sessions"
    __table_args__ = (
        # Covering indexes for the daily cap and weekly score, and for the streak.
        Index(None, "user_id", "ended_at", postgresql_include=["active_sec"]),
        Index(None, "user_id", "local_date", postgresql_include=["active_sec"]),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    # The app generates the id, so it is unique only per user.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    ended_at: Mapped[datetime]
    active_sec: Mapped[int]
    local_date: Mapped[date]
