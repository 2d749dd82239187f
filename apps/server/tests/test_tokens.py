from datetime import timedelta

import jwt
import pytest

from tests.helpers import ApiClient

pytestmark = pytest.mark.usefixtures("clock")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/me"),
        ("PUT", "/me"),
        ("DELETE", "/me"),
        ("POST", "/sessions"),
        ("GET", "/leaderboard"),
        ("DELETE", "/auth/token"),
    ],
)
def test_route_requires_a_token(client, method, path):
    response = client.send(method, path)
    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer ä", "Basic YTpi"])
def test_malformed_authorization_header_is_rejected(client, header):
    assert client.send("GET", "/me", headers={"Authorization": header}).status_code == 401


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("k" * 32), "HS256"), (None, "none")]
)
def test_token_without_the_server_signature_is_rejected(user, key, algorithm):
    claims = jwt.decode(user.token, options={"verify_signature": False})
    user.token = jwt.encode(claims, key, algorithm)
    assert user.send("GET", "/me").status_code == 401


@pytest.mark.parametrize(("age_days", "expected_status"), [(364, 200), (365, 401)])
def test_token_expires_after_a_year(user, clock, age_days, expected_status):
    clock.shift(timedelta(days=age_days))
    assert user.send("GET", "/me").status_code == expected_status


def test_revoked_token_is_rejected(user):
    assert user.send("DELETE", "/auth/token").status_code == 204
    assert user.send("GET", "/me").status_code == 401


def test_revocation_keeps_the_tokens_of_other_phones(app, user):
    ApiClient(app).sign_in().send("DELETE", "/auth/token")
    assert user.send("GET", "/me").status_code == 200
