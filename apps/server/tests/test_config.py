import pytest

from dev.app import SECRET_KEY as DEVELOPMENT_SECRET_KEY
from dev.processes import build_production_environment
from repless_api.config import load_production_settings, parse_database_url


@pytest.fixture(autouse=True)
def set_valid_environment(monkeypatch):
    for name, value in build_production_environment("postgresql:///repless_test").items():
        monkeypatch.setenv(name, value)


def test_smtp_security_defaults_to_starttls(monkeypatch):
    monkeypatch.delenv("SMTP_SECURITY")
    assert load_production_settings().smtp_security == "starttls"


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "REDIS_URL", "SECRET_KEY", "SMTP_HOST", "SMTP_PORT", "MAIL_FROM"]
)
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)
    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_production_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", DEVELOPMENT_SECRET_KEY),
        ("SECRET_KEY", "changeme" * 8),
        ("DATABASE_URL", "mysql://user:hunter2@127.0.0.1/repless"),
        ("DATABASE_URL", "postgresql://127.0.0.1"),
        ("DATABASE_URL", "hunter2"),
        ("REDIS_URL", "memory://"),
        ("SMTP_PORT", "70000"),
        ("SMTP_SECURITY", "ssl"),
        ("SMTP_PASSWORD", "hunter2"),
        ("MAIL_FROM", "Repless"),
        ("TRUSTED_PROXY_COUNT", "-1"),
    ],
)
def test_invalid_variable_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)
    with pytest.raises(SystemExit, match=name) as exit_info:
        load_production_settings()
    assert value not in str(exit_info.value)


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_uses_psycopg(scheme):
    assert parse_database_url(f"{scheme}://127.0.0.1/repless").drivername == "postgresql+psycopg"
