from datetime import timedelta

import pytest

from repless_api.mail import MailDeliveryError
from tests.helpers import ApiClient, build_wrong_code


def request_codes(client, request_count):
    return [client.request_code().status_code for _ in range(request_count)]


def submit_wrong_codes(client, mailer, attempt_count):
    client.request_code()
    wrong_code = build_wrong_code(mailer.get_last_code())
    return [client.verify_code(wrong_code).status_code for _ in range(attempt_count)]


def request_code_from(client, remote_address, forwarded_for=None):
    return client.request_code(
        environ_base={"REMOTE_ADDR": remote_address},
        headers={"X-Forwarded-For": forwarded_for} if forwarded_for else {},
    )


@pytest.fixture
def create_limited_client(create_test_app):
    return lambda **overrides: ApiClient(
        create_test_app(sign_in_requests_per_client_hour=1, **overrides)
    )


def test_address_gets_five_codes_per_hour(client):
    assert request_codes(client, 6) == [204] * 5 + [429]


def test_retry_after_is_the_time_until_the_oldest_request_expires(clock, client):
    client.request_code()
    clock.shift(timedelta(minutes=20))
    request_codes(client, 4)
    assert client.request_code().headers["Retry-After"] == str(40 * 60)


def test_code_limit_ends_after_an_hour(clock, client):
    request_codes(client, 6)
    clock.shift(timedelta(hours=1))
    assert client.request_code().status_code == 204


def test_code_limit_does_not_affect_another_address(client):
    request_codes(client, 6)
    assert client.request_code("other@example.com").status_code == 204


def test_failed_delivery_does_not_count_towards_the_limit(client, mailer):
    mailer.error = MailDeliveryError()
    assert request_codes(client, 6) == [503] * 6


def test_address_gets_ten_failures_per_hour(client, mailer):
    assert submit_wrong_codes(client, mailer, 11) == [401] * 10 + [429]


def test_resend_does_not_reset_the_failure_limit(client, mailer):
    submit_wrong_codes(client, mailer, 5)
    submit_wrong_codes(client, mailer, 5)
    client.request_code()
    assert client.verify_code(mailer.get_last_code()).json["code"] == "rate_limited"


def test_resend_resets_the_failures_of_the_code(client, mailer):
    submit_wrong_codes(client, mailer, 5)
    assert client.sign_in().send("GET", "/me").status_code == 200


def test_failure_limit_ends_after_an_hour(clock, client, mailer):
    submit_wrong_codes(client, mailer, 11)
    clock.shift(timedelta(hours=1))
    assert client.sign_in().send("GET", "/me").status_code == 200


def test_client_limit_applies_across_addresses(create_limited_client):
    client = create_limited_client()
    client.request_code("first@example.com")
    response = client.request_code("second@example.com")
    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert 3000 < int(response.headers["Retry-After"]) <= 3601


def test_client_limit_applies_to_verification(create_limited_client):
    client = create_limited_client()
    assert [client.verify_code("123456").status_code for _ in range(2)] == [401, 429]


def test_client_limit_is_shared_between_app_instances(create_limited_client):
    create_limited_client().request_code()
    assert create_limited_client().request_code().status_code == 429


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 204),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
    ],
)
def test_client_is_an_ipv4_address_or_an_ipv6_network(
    create_limited_client, first_address, second_address, expected_status
):
    client = create_limited_client()
    request_code_from(client, first_address)
    assert request_code_from(client, second_address).status_code == expected_status


@pytest.mark.parametrize(("proxy_count", "expected_status"), [(0, 429), (1, 204)])
def test_forwarded_address_counts_only_behind_a_trusted_proxy(
    create_limited_client, proxy_count, expected_status
):
    client = create_limited_client(trusted_proxy_count=proxy_count)
    request_code_from(client, "127.0.0.1", "192.0.2.1")
    assert request_code_from(client, "127.0.0.1", "192.0.2.2").status_code == expected_status
