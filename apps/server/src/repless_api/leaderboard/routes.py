from datetime import UTC, datetime

from flask import Blueprint

from repless_api.auth.tokens import get_current_token, require_token
from repless_api.leaderboard.ranking import load_leaderboard
from repless_api.leaderboard.schemas import Leaderboard, LeaderboardQuery
from repless_api.openapi import define_operation

blueprint = Blueprint("leaderboard", __name__)


@blueprint.get("/leaderboard")
@require_token
@define_operation("getLeaderboard", Leaderboard)
def get_leaderboard(query: LeaderboardQuery) -> Leaderboard:
    """Get the top 100 and the signed-in user's own row."""
    return load_leaderboard(query.period, get_current_token().user, datetime.now(UTC))
