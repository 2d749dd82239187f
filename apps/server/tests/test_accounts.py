import pytest
from hypothesis import given
from hypothesis import strategies as st

from repless_api.database import Base
from repless_api.users.display_names import normalize_display_name
from tests.helpers import EMAIL, ApiClient, build_session, count_rows, get_invalid_fields

pytestmark = pytest.mark.usefixtures("clock")


def test_new_account_has_no_profile(client):
    assert client.sign_in().send("GET", "/me").json == {
        "userId": client.user_id,
        "email": EMAIL,
        "displayName": None,
        "countryCode": None,
    }


def test_profile_is_restored_on_another_phone(app, user):
    account = ApiClient(app).sign_in().send("GET", "/me").json
    assert (account["displayName"], account["countryCode"]) == ("Lena", "DE")


@pytest.mark.parametrize(
    "display_name",
    ["abc", "a" * 20, "山田太郎", "Дмитрий", "محمد", "علی\u200cرضا", "अर्जुन", "O'Neil", "💪" * 20],
)
def test_display_name_is_accepted_in_any_script(user, display_name):
    assert user.update_account(display_name).json["displayName"] == display_name


@pytest.mark.parametrize(
    ("display_name", "expected_name"),
    [
        ("  Lena \n", "Lena"),
        ("Lena \u3000 Berg", "Lena Berg"),
        ("Zoe\u0308", "Zoë"),
        (f"  {'a' * 20}  ", "a" * 20),
    ],
)
def test_display_name_is_normalized(user, display_name, expected_name):
    assert user.update_account(display_name).json["displayName"] == expected_name


@given(st.text(st.characters(categories=["L", "N", "Zs"]), max_size=4))
def test_display_name_normalization_is_idempotent(text):
    display_name = normalize_display_name(f"abc{text}")
    assert normalize_display_name(display_name) == display_name


@pytest.mark.parametrize(
    "display_name",
    ["ab", " ab ", "a" * 21, "    ", "a\nb", "ab\0", "a\u202ebc", "a\u2066bc", "\u3164" * 3, None],
)
def test_invalid_display_name_is_named(user, display_name):
    assert get_invalid_fields(user.update_account(display_name)) == ["displayName"]


@pytest.mark.parametrize(
    "display_name", ["Straße", "STRASSE", " straße ", "Ｓｔｒａｓｓｅ", "Stra\u200dße"]
)
def test_equivalent_display_name_is_taken(user, create_user, display_name):
    create_user("Straße")
    response = user.update_account(display_name)
    assert (response.status_code, response.json["code"]) == (409, "display_name_taken")


def test_conflict_keeps_the_previous_profile(user, create_user):
    create_user("Mika")
    user.update_account("Mika", "FR")
    assert user.send("GET", "/me").json["countryCode"] == "DE"


def test_user_can_change_the_case_of_their_display_name(user):
    assert user.update_account("LENA").json["displayName"] == "LENA"


def test_rename_releases_the_previous_display_name(user, create_user):
    user.update_account("Mika")
    assert create_user().update_account("Lena").status_code == 200


@pytest.mark.parametrize(("country_code", "expected"), [("jp", "JP"), ("XK", "XK"), (None, None)])
def test_country_code_is_normalized(user, country_code, expected):
    assert user.update_account("Lena", country_code).json["countryCode"] == expected


@pytest.mark.parametrize("country_code", ["", "D", "DEU", "ZZ", 49])
def test_invalid_country_code_is_named(user, country_code):
    assert get_invalid_fields(user.update_account("Lena", country_code)) == ["countryCode"]


def test_deletion_removes_every_row_about_the_user(app, user):
    user.upload_sessions(build_session())
    assert user.send("DELETE", "/me").status_code == 204
    table_names = Base.metadata.tables.keys() - {"score_counts"}
    assert [name for name in table_names if count_rows(app, name) > 0] == []


def test_deletion_ends_the_tokens_of_other_phones(app, user):
    ApiClient(app).sign_in().send("DELETE", "/me")
    assert user.send("GET", "/me").status_code == 401


def test_deletion_updates_the_ranks_of_other_users(create_user):
    first, second = create_user("First", 20), create_user("Second", 10)
    first.send("DELETE", "/me")
    assert second.get_rank() == 1


def test_sign_in_after_deletion_creates_a_new_account(app, user):
    user.send("DELETE", "/me")
    assert ApiClient(app).sign_in().user_id != user.user_id
