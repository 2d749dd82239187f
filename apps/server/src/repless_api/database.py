"""The SQLAlchemy extension and the base class of the models."""

from datetime import datetime
from pathlib import Path

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, registry

from repless_api.config import parse_database_url

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"
CONNECT_TIMEOUT_SEC = 3

NAMING_CONVENTION = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "pk": "pk_%(table_name)s",
}


class Base(DeclarativeBase):
    metadata = MetaData(naming_convention=NAMING_CONVENTION)
    registry = registry(type_annotation_map={datetime: DateTime(timezone=True), str: Text})


db = SQLAlchemy(model_class=Base, session_options={"expire_on_commit": False})


def register_database(app: Flask, database_url: str) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = parse_database_url(database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SEC},
        # Keeps e-mail addresses out of exception messages, and so out of the logs.
        "hide_parameters": True,
        "pool_pre_ping": True,
        "pool_timeout": CONNECT_TIMEOUT_SEC,
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
