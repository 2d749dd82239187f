import logging

import pytest
from sqlalchemy import make_url

from dev.processes import LOOPBACK_HOST, find_free_port
from repless_api.mail import MailDeliveryError
from tests.helpers import EMAIL, ApiClient, build_session, build_wrong_code, get_invalid_fields

JSON_TYPE = "application/json"


def post_code_request(client, data, content_type=JSON_TYPE):
    return client.send("POST", "/auth/code", data=data, content_type=content_type)


def assert_error(response, expected_status, expected_code):
    assert (response.status_code, response.json["code"]) == (expected_status, expected_code)
    assert response.json.keys() == {"code", "message", "fields"}


@pytest.fixture
def app_without_redis(create_test_app):
    return create_test_app(redis_url=f"redis://{LOOPBACK_HOST}:{find_free_port()}")


def test_health_is_ok(client):
    assert client.send("GET", "/health").json == {"status": "ok"}


def test_responses_are_not_cacheable(user):
    assert user.send("GET", "/me").headers["Cache-Control"] == "no-store"


def test_unknown_path_is_404(client):
    assert_error(client.send("GET", "/unknown"), 404, "not_found")


def test_unsupported_method_is_405_with_the_allowed_methods(client):
    response = client.send("GET", "/sessions")
    assert_error(response, 405, "method_not_allowed")
    assert "POST" in response.allow


@pytest.mark.parametrize(
    "data",
    [b"", b"{", b"\xff\xfe", b'{"email": NaN}', b'{"email": "\\ud800"}', b"[" * 60_000],
    ids=["empty", "truncated", "not_utf8", "nan", "lone_surrogate", "deep_nesting"],
)
def test_malformed_json_is_400(client, data):
    assert_error(post_code_request(client, data), 400, "malformed_request")


@pytest.mark.parametrize("content_type", ["text/plain", "application/x-www-form-urlencoded"])
def test_other_content_type_is_415(client, content_type):
    assert_error(post_code_request(client, "{}", content_type), 415, "unsupported_media_type")


def test_body_that_is_not_an_object_is_named(client):
    assert get_invalid_fields(post_code_request(client, '"text"')) == ["body"]


def test_every_missing_field_is_named(client):
    assert get_invalid_fields(client.send("POST", "/auth/verify", json={})) == ["email", "code"]


def test_body_of_64_kb_is_accepted(client):
    assert post_code_request(client, f'{{"email": "{EMAIL}"}}'.ljust(65_536)).status_code == 204


@pytest.mark.parametrize("byte_count", [65_537, 1_000_000])
def test_body_over_64_kb_is_413(client, byte_count):
    assert_error(post_code_request(client, "{}".ljust(byte_count)), 413, "payload_too_large")


def test_unexpected_exception_is_500_without_its_message(client, mailer):
    mailer.error = RuntimeError("internal detail")
    response = client.request_code()
    assert_error(response, 500, "internal_error")
    assert "internal detail" not in response.text


def test_smtp_failure_is_503(client, mailer):
    mailer.error = MailDeliveryError()
    assert_error(client.request_code(), 503, "service_unavailable")


def test_health_is_503_without_the_database(create_test_app, database_url):
    url = make_url(database_url).set(host=LOOPBACK_HOST, port=find_free_port())
    client = ApiClient(create_test_app(database_url=url.render_as_string()))
    assert_error(client.send("GET", "/health"), 503, "service_unavailable")


def test_sign_in_is_503_without_redis(app_without_redis):
    client = ApiClient(app_without_redis)
    assert_error(client.request_code(), 503, "service_unavailable")
    assert_error(client.verify_code("123456"), 503, "service_unavailable")


def test_leaderboard_works_without_redis(user, app_without_redis):
    user.app = app_without_redis
    user.upload_sessions(build_session(600))
    assert user.get_score() == 10


def test_sign_out_works_without_redis(user, app_without_redis):
    user.app = app_without_redis
    assert user.send("DELETE", "/auth/token").status_code == 204


def test_logs_hold_no_code_token_or_address(client, mailer, caplog):
    caplog.set_level(logging.DEBUG)
    caplog.set_level(logging.INFO, "sqlalchemy.engine")
    client.sign_in()
    code = mailer.get_last_code()
    client.verify_code(build_wrong_code(code))
    client.send("POST", "/auth/verify", json={"email": EMAIL, "code": [code]})
    client.send("GET", "/me")
    log_text = "\n".join(caplog.messages)
    assert "INSERT INTO users" in log_text
    assert [value for value in (EMAIL, f"'{code}'", client.token) if value in log_text] == []
