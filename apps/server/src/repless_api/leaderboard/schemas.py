from datetime import datetime
from enum import StrEnum

from pydantic import Field

from repless_api.schemas import ApiModel


class LeaderboardPeriod(StrEnum):
    WEEKLY = "weekly"
    ALL_TIME = "alltime"


class LeaderboardQuery(ApiModel):
    period: LeaderboardPeriod


class LeaderboardEntry(ApiModel):
    rank: int = Field(description="Equal scores share a rank: 1, 2, 2, 4.")
    display_name: str
    country_code: str | None
    score: int = Field(description="Weekly: active minutes. All-time: best streak in days.")
    is_current_user: bool


class CurrentUserEntry(ApiModel):
    rank: int | None = Field(description="Null while the user has no display name or no score.")
    display_name: str | None
    country_code: str | None
    score: int


class Leaderboard(ApiModel):
    period: LeaderboardPeriod
    entries: list[LeaderboardEntry] = Field(description="The top 100, highest score first.")
    current_user: CurrentUserEntry
    weekly_reset_at: datetime = Field(description="The next Monday, 00:00 UTC.")
