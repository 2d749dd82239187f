from uuid import uuid4

import hypothesis
import pytest
import time_machine
from flask_migrate import upgrade
from redis import Redis
from sqlalchemy import text

from dev.databases import connect_to_database, create_temporary_database
from dev.processes import build_production_environment
from repless_api.app import create_app
from repless_api.config import AppSettings, parse_database_url
from repless_api.database import Base, db
from tests.helpers import NOW, ApiClient, RecordingMailer, build_session
from tests.smtp_server import run_smtp_server

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
hypothesis.settings.load_profile("seeded")


def build_settings(environment):
    return AppSettings(**{name.lower(): value for name, value in environment.items()})


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        app = create_app(build_settings(build_production_environment(url)), RecordingMailer())
        with app.app_context():
            upgrade()
            db.engine.dispose()
        yield url


@pytest.fixture
def environment(database_url):
    """Production settings for an empty, migrated database and an unused Redis key prefix."""
    environment = build_production_environment(database_url)
    yield environment
    with connect_to_database(parse_database_url(database_url)) as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(text(f"DELETE FROM {table.name}"))
    with Redis.from_url(environment["REDIS_URL"]) as redis:
        for key in redis.scan_iter(f"{environment['REDIS_KEY_PREFIX']}:*"):
            redis.delete(key)


@pytest.fixture
def settings(environment):
    return build_settings(environment)


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def create_test_app(settings, mailer):
    apps = []

    def create_app_with_overrides(mailer=mailer, **overrides):
        apps.append(create_app(settings.model_copy(update=overrides), mailer))
        return apps[-1]

    yield create_app_with_overrides
    for app in apps:
        with app.app_context():
            db.engine.dispose()


@pytest.fixture
def app(create_test_app):
    return create_test_app()


@pytest.fixture
def client(app):
    return ApiClient(app)


@pytest.fixture
def create_user(app):
    def create_signed_in_user(display_name=None, weekly_minutes=0):
        user = ApiClient(app).sign_in(f"{uuid4().hex}@example.com")
        if display_name:
            user.update_account(display_name)
        if weekly_minutes:
            user.upload_sessions(build_session(weekly_minutes * 60))
        return user

    return create_signed_in_user


@pytest.fixture
def user(app):
    user = ApiClient(app).sign_in()
    user.update_account("Lena", "DE")
    return user


@pytest.fixture
def clock():
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


@pytest.fixture
def inbox():
    with run_smtp_server() as inbox:
        yield inbox
