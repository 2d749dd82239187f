"""The health check for load balancers."""

from typing import Literal

from flask import Blueprint
from sqlalchemy import select

from repless_api.database import db
from repless_api.openapi import define_operation
from repless_api.schemas import ApiModel

blueprint = Blueprint("health", __name__)


class Health(ApiModel):
    status: Literal["ok"]


@blueprint.get("/health")
@define_operation("getHealth", Health, is_public=True)
def get_health() -> Health:
    """Check that the database responds."""
    db.session.execute(select(1))
    return Health(status="ok")
