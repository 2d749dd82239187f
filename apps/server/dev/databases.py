"""Creation and removal of whole databases, for the dev entry, the tests and the benchmark."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import URL, Connection, NullPool, create_engine, text
from sqlalchemy.exc import OperationalError

from dev.app import get_database_url
from repless_api.config import parse_database_url
from repless_api.database import CONNECT_TIMEOUT_SEC

MAINTENANCE_DATABASE = "postgres"


@contextmanager
def connect_to_database(url: URL) -> Iterator[Connection]:
    engine = create_engine(
        url,
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SEC},
    )
    with engine.connect() as connection:
        yield connection


def execute_database_statement(url: URL, template: str) -> None:
    """Execute `template`, with the quoted name of the database at `url` in place of `{}`."""
    with connect_to_database(url.set(database=MAINTENANCE_DATABASE)) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote_identifier(str(url.database))
        connection.execute(text(template.format(quoted_name)))


def create_database(url: URL) -> None:
    execute_database_statement(url, "CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")


def create_database_if_missing(url: URL) -> None:
    try:
        with connect_to_database(url):
            return
    except OperationalError:
        # If the cause is not a missing database, this raises too.
        create_database(url)


def drop_database(url: URL) -> None:
    execute_database_statement(url, "DROP DATABASE IF EXISTS {} WITH (FORCE)")


def is_test_database(url: URL) -> bool:
    return "test" in str(url.database).split("_")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database on the development server, and drop it afterwards."""
    url = parse_database_url(get_database_url()).set(database=f"repless_test_{uuid4().hex}")
    create_database(url)
    try:
        yield url.render_as_string(hide_password=False)
    finally:
        drop_database(url)
