import os
from contextlib import contextmanager
from datetime import timedelta

import pytest
import requests

from dev.databases import create_temporary_database, drop_database
from dev.processes import (
    LOOPBACK_HOST,
    find_free_port,
    is_server_healthy,
    run_python_module,
    wait_until,
)
from dev.sample_data import register_sample_data
from repless_api.config import parse_database_url
from tests.helpers import (
    EMAIL,
    ApiClient,
    count_rows,
    extract_code,
    run_python_to_completion,
)


@contextmanager
def run_dev_server(database_url, *options):
    port = find_free_port()
    arguments = ["dev", f"--host={LOOPBACK_HOST}", f"--port={port}", *options]
    with run_python_module(arguments, {"DATABASE_URL": database_url}) as process:
        wait_until(lambda: is_server_healthy(port))
        yield f"http://{LOOPBACK_HOST}:{port}"
    assert process.returncode == 0


def run_dev_entry_without_postgresql(database_name, *options):
    database_url = f"postgres://{LOOPBACK_HOST}:{find_free_port()}/{database_name}"
    environment = {**os.environ, "DATABASE_URL": database_url}
    return run_python_to_completion(["-m", "dev", *options], environment)


@pytest.fixture
def missing_database_url():
    with create_temporary_database() as url:
        drop_database(parse_database_url(url))
        yield url


def test_preview_signs_in_with_the_printed_code_on_a_new_database(missing_database_url, capfd):
    with run_dev_server(missing_database_url) as base_url:
        requests.post(f"{base_url}/auth/code", json={"email": EMAIL})
        body = {"email": EMAIL, "code": extract_code(capfd.readouterr().out)}
        headers = {"Origin": "http://localhost:8081"}
        response = requests.post(f"{base_url}/auth/verify", json=body, headers=headers)
    assert response.status_code == 200
    assert response.headers["Access-Control-Expose-Headers"] == "Date, Retry-After"


def test_end_to_end_options_give_an_empty_database_and_smtp(create_test_app, inbox):
    with create_temporary_database() as url:
        app = create_test_app(database_url=url)
        with run_dev_server(url):
            assert count_rows(app, "users") > 100
        options = ["--reset-database", "--no-sample-data", f"--smtp-port={inbox.port}"]
        with run_dev_server(url, *options) as base_url:
            requests.post(f"{base_url}/auth/code", json={"email": EMAIL})
        assert (count_rows(app, "users"), len(inbox.messages)) == (0, 1)


def test_unreachable_postgresql_is_reported_in_one_line():
    result = run_dev_entry_without_postgresql("repless_test")
    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert "Start PostgreSQL, or set DATABASE_URL" in line


@pytest.mark.parametrize("database_name", ["repless", "repless_latest"])
def test_reset_refuses_a_database_that_is_not_for_tests(database_name):
    result = run_dev_entry_without_postgresql(database_name, "--reset-database")
    assert result.returncode == 1
    assert f"refuses to drop '{database_name}'" in result.stderr


def test_sample_leaderboard_is_still_full_next_week(clock, app):
    register_sample_data(app)
    user = ApiClient(app).sign_in()
    clock.shift(timedelta(weeks=1))
    assert len(user.get_leaderboard()["entries"]) == 100
