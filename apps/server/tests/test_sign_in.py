from datetime import timedelta

import pytest

from repless_api.auth import codes
from repless_api.mail import MailDeliveryError
from tests.helpers import EMAIL, ApiClient, build_wrong_code, execute_sql, get_invalid_fields

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def code(client, mailer):
    client.request_code()
    return mailer.get_last_code()


def test_verify_returns_a_token_for_the_account(client, code):
    credentials = client.verify_code(code).json
    client.token = credentials["token"]
    assert client.send("GET", "/me").json["userId"] == credentials["userId"]


def test_second_sign_in_returns_the_same_account(app):
    assert ApiClient(app).sign_in().user_id == ApiClient(app).sign_in().user_id


def test_code_response_is_the_same_for_known_and_unknown_addresses(client, user):
    known, unknown = client.request_code(EMAIL), client.request_code("unknown@example.com")
    assert (known.status_code, known.data) == (unknown.status_code, unknown.data) == (204, b"")


def test_verify_error_is_the_same_for_known_and_unknown_addresses(client, user):
    known = client.verify_code("123456", EMAIL)
    assert known.json == client.verify_code("123456", "unknown@example.com").json


def test_verify_rejects_wrong_code(client, code):
    response = client.verify_code(build_wrong_code(code))
    assert (response.status_code, response.json["code"]) == (401, "invalid_code")


def test_verify_rejects_code_of_another_address(client, code):
    assert client.verify_code(code, "other@example.com").status_code == 401


def test_verify_rejects_used_code(client, code):
    client.verify_code(code)
    assert client.verify_code(code).status_code == 401


@pytest.mark.parametrize(("age_sec", "expected_status"), [(599, 200), (600, 401)])
def test_code_expires_after_ten_minutes(client, code, clock, age_sec, expected_status):
    clock.shift(timedelta(seconds=age_sec))
    assert client.verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_is_invalid_after_five_failures(client, code, failure_count, expected_status):
    for _ in range(failure_count):
        client.verify_code(build_wrong_code(code))
    assert client.verify_code(code).status_code == expected_status


def test_new_code_replaces_the_previous_code(client, monkeypatch):
    monkeypatch.setattr(codes, "generate_code", iter(["111111", "222222"]).__next__)
    client.request_code()
    client.request_code()
    assert [client.verify_code(code).status_code for code in ("111111", "222222")] == [401, 200]


def test_code_keeps_its_leading_zeros(monkeypatch):
    monkeypatch.setattr(codes.secrets, "randbelow", lambda _limit: 42)
    assert codes.generate_code() == "000042"


def test_stored_state_holds_neither_code_nor_address(app, code):
    [row] = execute_sql(app, "SELECT email_hash, code_hash FROM sign_in_states")
    assert code.encode() not in row.code_hash
    assert EMAIL.encode() not in row.email_hash


def test_code_is_invalid_under_another_secret_key(create_test_app, code):
    app = create_test_app()
    app.config["SECRET_KEY"] = "another-key"
    assert ApiClient(app).verify_code(code).status_code == 401


@pytest.mark.parametrize("email", ["  Lena@Example.COM\n", "ｌｅｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ"])
def test_address_is_normalized(client, code, email):
    assert client.verify_code(code, email).status_code == 200


def test_international_domain_is_converted_to_ascii(client, mailer):
    client.request_code("lena@MÜLLER.example.com")
    assert mailer.messages[0][0] == "lena@xn--mller-kva.example.com"


@pytest.mark.parametrize("typed_code", ["123 456", " 123456\n", "１２３４５６"])
def test_code_is_normalized(client, monkeypatch, typed_code):
    monkeypatch.setattr(codes, "generate_code", lambda: "123456")
    client.request_code()
    assert client.verify_code(typed_code).status_code == 200


@pytest.mark.parametrize(
    "email",
    [
        "",
        "lena",
        "lena@",
        "a@example.com, b@example.com",
        "a@example.com\r\nBcc: b@example.com",
        "=?utf-8?q?a?=@example.com",
        "a\0@example.com",
        "a" * 250 + "@example.com",
        None,
        5,
    ],
)
def test_invalid_address_is_named(client, email):
    assert get_invalid_fields(client.request_code(email)) == ["email"]


@pytest.mark.parametrize("typed_code", ["", "12345", "1234567", "abcdef", 123456, None])
def test_malformed_code_is_named(client, typed_code):
    assert get_invalid_fields(client.verify_code(typed_code)) == ["code"]


def test_failed_delivery_keeps_the_previous_code(client, mailer, code):
    mailer.error = MailDeliveryError()
    client.request_code()
    assert client.verify_code(code).status_code == 200
